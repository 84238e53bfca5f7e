const POSES = ['left', 'right', 'front'];
const PROMPT_COUNT = 3;

/** The prompts that follow the first, straight-ahead frame. `random` gives a number in [0, 1). */
export function drawChallenge(random) {
  const steps = [];
  while (steps.length < PROMPT_COUNT) {
    const choices = POSES.filter((pose) => pose !== (steps.at(-1) ?? 'front'));
    steps.push(choices[Math.floor(random() * choices.length)]);
  }
  return steps;
}

/** False for prompts that the app never draws, such as three `front`, which a still photo would pass. */
export const isChallenge = (steps) =>
  steps.length === PROMPT_COUNT &&
  steps.every((pose, index) => POSES.includes(pose) && pose !== (steps[index - 1] ?? 'front'));
