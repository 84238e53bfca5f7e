export default {
  mapOf: 'Map of {{name}} and the position',
  radius: 'Clock within {{radius}}',
  distance: 'Distance',
  accuracy: 'Accuracy',
  inside: 'Inside',
  outside: 'Outside',
  weak: 'Too weak',
  continue: 'Continue',
  noOffice: {
    title: 'No office is set for you',
    message: 'You can still clock, but HR will have to review it. Ask HR to set your location.',
  },
  why: {
    waiting: 'Finding your position…',
    accuracy_too_low:
      'Your position is not accurate enough yet. Wait a moment, or move outdoors or near a window.',
    outside_geofence: 'You are {{distance}} from {{name}}. Move inside the circle to continue.',
    noPosition: 'Head office clocking needs your position.',
    ready: 'Next: a five-second face check.',
  },
  position: {
    timeout: {
      title: 'Could not find your position',
      message: 'Move outdoors or near a window, turn on Wi-Fi, then try again.',
    },
    denied: {
      title: 'Location permission is off',
      message: 'Allow location for this app in Settings. It is read only while this screen is open.',
      inBrowser: 'Allow location for this site from the icon in the address bar, then try again.',
    },
    services_off: {
      title: 'Location services are off',
      message: 'Turn on Location in your phone’s settings, then try again.',
    },
    approximate: {
      title: 'Precise location is off',
      message:
        'An approximate position cannot show that you are at work. Turn on Precise location in Settings.',
    },
  },
  camera: {
    starting: 'Starting the camera…',
    shotFailed: 'The camera could not take the picture. Try again.',
    denied: {
      title: 'Camera permission is off',
      message: 'Attendance needs the camera. Allow it for this app in Settings, then come back.',
      inBrowser:
        'Attendance needs a camera. Connect one, allow it for this site from the icon in the address bar, then try again.',
    },
    failed: {
      title: 'The camera did not start',
      message: 'Close any other app that is using it, then try again.',
    },
  },
  liveness: {
    title: 'Face check',
    heading: 'Put your face in the oval',
    explain: 'Then follow three short prompts.',
    start: 'Start',
    hint: 'Face the light, with the phone at eye level',
    interrupted: 'The check was interrupted. Start again.',
    step: 'Step {{number}} of {{count}}',
    prompt: { front: 'Look straight ahead', left: 'Turn your head left', right: 'Turn your head right' },
    advice: {
      front: 'Hold still',
      left: 'About halfway to your shoulder, and hold',
      right: 'About halfway to your shoulder, and hold',
    },
  },
  result: {
    checking: 'Checking…',
    safe: 'Saved on this phone at {{time}}.',
    leave: 'Finish in the background',
    done: { in: 'Clocked in {{time}}', out: 'Clocked out {{time}}' },
    notDone: { in: 'Not clocked in', out: 'Not clocked out' },
    flagged: 'Your time is recorded. HR will review it.',
    faceTip:
      'Face the light and take off a mask, cap or dark glasses. Three of these in a day block clocking.',
    saved: 'Saved {{time}}',
    queued: 'Will send when online',
  },
};
