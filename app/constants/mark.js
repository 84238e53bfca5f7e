/** The app's mark on a 100-unit square: a clock face whose hands make a tick. The icon is drawn from it too. */
export const MARK = {
  ground: '#23307A',
  ring: { d: 'M76.1 43A27 27 0 1 1 59.2 24.6', stroke: '#A5B4FF', width: 7.5 },
  hands: { d: 'M38 47L49 58L74 28', stroke: '#FFFFFF', width: 8.5 },
};
