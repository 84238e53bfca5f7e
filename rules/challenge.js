const POSES = ['left', 'right', 'front'];
const PROMPT_COUNT = 3;

/**
 * The prompts that follow the first, straight-ahead frame. `random` gives a number in [0, 1).
 * A swing from one side right across to the other takes slow people too long, so `front` comes between.
 */
export function drawChallenge(random) {
  const side = () => (random() < 0.5 ? 'left' : 'right');
  return [side(), 'front', side()];
}

/** False for prompts that no release of the app draws, such as three `front`, which a still photo would pass. */
export const isChallenge = (steps) =>
  steps.length === PROMPT_COUNT &&
  steps.every((pose, index) => POSES.includes(pose) && pose !== (steps[index - 1] ?? 'front'));
