export function createTestClock(start) {
  let now = new Date(start).getTime();
  return {
    now: () => now,
    set: (instant) => void (now = new Date(instant).getTime()),
    advance: (ms) => void (now += ms),
  };
}

const GOOD_CAPTURE = { problem: null, faceScore: 0.93, livenessPassed: true, turnedFaceInDoubt: false };

/** Stands in for the face check. `answer(fields)` sets what it finds from then on; an Error makes it fail. */
export function createScriptedFaceCheck() {
  let scripted = {};
  const templates = new Map();
  return {
    modelVersion: 'scripted',
    templates,
    answer: (fields = {}) => void (scripted = fields),
    enrol: async () => ({ template: Buffer.from('template') }),
    recompute: async () => Buffer.from('recomputed'),
    setTemplate: (employeeId, template) =>
      template ? templates.set(employeeId, template) : templates.delete(employeeId),
    findLookAlike: () => null,
    async judge({ steps }) {
      if (scripted instanceof Error) throw scripted;
      const used = [0, ...steps.map((_, step) => step + 1)];
      return { ...GOOD_CAPTURE, used, ...scripted, ...(!steps.length && { livenessPassed: null }) };
    },
    async surveySelfie() {
      if (scripted instanceof Error) throw scripted;
      return { found: true, brightness: 180, contrast: 60, ...scripted.selfie };
    },
    isBusy: () => false,
    close: async () => {},
  };
}
