const HOLD_THE_TURN = 'Hold until the light changes';

export default {
  title: 'Face check',
  hint: 'Keep the phone still, at eye level',
  interrupted: 'The check was interrupted.',
  prompt: {
    first: 'Look at the camera',
    front: 'Look straight ahead',
    left: 'Turn your head left',
    right: 'Turn your head right',
  },
  advice: {
    first: 'Then turn to the side that lights up',
    front: 'Hold still',
    left: HOLD_THE_TURN,
    right: HOLD_THE_TURN,
  },
};
