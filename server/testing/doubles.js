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
      return { ...GOOD_CAPTURE, ...scripted, ...(!steps.length && { livenessPassed: null }) };
    },
    isBusy: () => false,
    close: async () => {},
  };
}
