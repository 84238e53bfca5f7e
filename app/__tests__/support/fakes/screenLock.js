/** The phone's lock: its `level` (0 none, 1 passcode, 3 biometrics), and what the person's next `answer` is. */
export const screenLock = {
  reset: () => Object.assign(screenLock, { level: 3, answer: async () => ({ success: true }), prompts: 0 }),
};

export const localAuthentication = {
  SecurityLevel: { NONE: 0 },
  getEnrolledLevelAsync: async () => screenLock.level,
  authenticateAsync() {
    screenLock.prompts += 1;
    return screenLock.answer();
  },
};

export const privacy = { screenshotsBlocked: false, switcherBlurred: false };

const setter = (change) => async () => void Object.assign(privacy, change);

export const screenCapture = {
  preventScreenCaptureAsync: setter({ screenshotsBlocked: true }),
  allowScreenCaptureAsync: setter({ screenshotsBlocked: false }),
  enableAppSwitcherProtectionAsync: setter({ switcherBlurred: true }),
  disableAppSwitcherProtectionAsync: setter({ switcherBlurred: false }),
};
