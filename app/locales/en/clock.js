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
  officeUnknown: {
    title: 'Your office could not be loaded',
    message: 'You can still clock. Your position is checked when the punch is sent.',
  },
  note: {
    open: 'Can’t clock here?',
    explain: 'Say where you are, then take the face check. Your time is recorded, and HR will review it.',
    label: 'Note for HR',
    example: 'On floor 18, where the position is weak',
    next: 'Take the face check',
  },
  why: {
    waiting: 'Finding your position…',
    accuracy_too_low:
      'Your position is not accurate enough yet. Wait a moment, or move outdoors or near a window.',
    outside_geofence: 'You are {{distance}} from {{name}}. Move inside the circle to continue.',
    noPosition: 'Head office clocking needs your position.',
    ready: 'Next: a short face check.',
  },
  position: {
    timeout: {
      title: 'Could not find your position',
      message: 'Move outdoors or near a window, turn on Wi-Fi, then try again.',
    },
    indoorsOff: {
      title: 'Location Accuracy is off',
      message: 'Without it, this phone cannot find its position indoors.',
      action: 'Turn it on',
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
  result: {
    checking: 'Checking…',
    safe: 'Saved on this phone at {{time}}.',
    leave: 'Finish in the background',
    done: { in: 'Clocked in {{time}}', out: 'Clocked out {{time}}' },
    notDone: { in: 'Not clocked in', out: 'Not clocked out' },
    flagged: 'Your time is recorded. HR will review it.',
    duplicate: {
      in: 'Already clocked in',
      out: 'Already clocked out',
      message:
        'The time already recorded stands. If it is wrong, propose another from that day in Attendance.',
    },
    blocked: {
      title: 'Clocking is blocked for today',
      message: 'Your face was not recognised three times. HR knows, and can unblock you or enter your time.',
    },
    position: {
      title: 'The position could not be confirmed',
      noted: 'Your note has gone to HR with the punch.',
    },
    notReplaced: { title: 'This try did not pass', message: 'Your try at {{time}} is still kept for HR.' },
    headTurns: {
      title: 'The head turns could not be confirmed',
      kept: 'This punch is kept for HR, who will look at the pictures.',
      keptWithRetry: 'This punch is kept for HR. You can also retry: a check that passes replaces it.',
    },
    advice: {
      face_not_recognised:
        'Face the light and take off a mask, cap or dark glasses. Three of these in a day block clocking.',
      other_phone: 'If this is your new phone, tell HR, who can make it yours. Otherwise clock on your own.',
      frames_copied: 'Take the check in person each time. HR will compare the pictures.',
      out_of_order: 'Set this phone’s date and time to automatic. HR will check the time.',
      server_clock: 'Nothing is wrong with your phone. HR has been warned, and will check the time.',
    },
    saved: 'Saved {{time}}',
    queued: 'Will send when online',
  },
};
