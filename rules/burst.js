// A burst is the frames shot all through a challenge. These rules choose the few that are measured closely,
// from `yaws`: each frame's rough yaw in the order taken, or null where no face was seen.
import { DIRECTIONS, facesCamera } from './liveness.js';

// Degrees from where the head started. Further than the ideal, a face is harder to recognise.
const IDEAL_TURN = 30;
const COST_OF_OVERTURNING = 0.3;
const CLEAR_TURN = 15;
const CLEAR_YAW = 8;
const COST_OF_NO_FACE = 1000;

const MOST_FRONTS = 4;

export const isBurst = (steps, frames) => frames.length > steps.length;

/** Frames to take the baseline and the identity from, best first. The earliest shows where the head started. */
function frontsOf(yaws) {
  const seen = [...yaws.keys()].filter((index) => yaws[index] !== null);
  const frontal = seen.filter((index) => facesCamera({ yaw: yaws[index] }));
  if (frontal.length > 0) return frontal;
  return [seen.toSorted((a, b) => Math.abs(yaws[a]) - Math.abs(yaws[b]))[0] ?? 0];
}

function costOf(step, turn) {
  if (turn === null) return COST_OF_NO_FACE;
  if (step === 'front') return Math.abs(turn);
  const shortfall = IDEAL_TURN - turn * DIRECTIONS[step];
  return Math.max(shortfall, -shortfall * COST_OF_OVERTURNING);
}

/** One frame for each of `steps`, in order and after frame `from`, which together fit them best. */
function bestFit([step, ...later], turns, from) {
  if (!step) return { cost: 0, frames: [] };
  let best = { cost: Infinity };
  for (let index = from + 1; index < turns.length - later.length; index++) {
    const rest = bestFit(later, turns, index);
    const cost = costOf(step, turns[index]) + rest.cost;
    if (cost < best.cost) best = { cost, frames: [index, ...rest.frames] };
  }
  return best;
}

/** The better of the frames on either side of a turn's own, if it shows that turn too. */
function witnessOf(step, turns, index) {
  return [index - 1, index + 1]
    .filter((other) => turns[other] * DIRECTIONS[step] >= CLEAR_TURN)
    .sort((a, b) => costOf(step, turns[a]) - costOf(step, turns[b]))
    .slice(0, 1);
}

const withoutRepeats = (sides) => sides.filter((side, index) => side !== sides[index - 1]).join();

/**
 * Whether the head's clear turns are other than those asked for, in that order. Repeating a turn is harmless.
 * Only a clear turn may answer a step, so no one recording answers two challenges by its lesser turns.
 */
function turnsUnasked(steps, sides, chosen) {
  const asked = steps.map((step) => DIRECTIONS[step] ?? 0);
  return (
    asked.some((side, step) => side && sides[chosen[step]] !== side) ||
    withoutRepeats(sides.filter(Boolean)) !== withoutRepeats(asked.filter(Boolean))
  );
}

/**
 * Which frames to measure, by index: `fronts`, to be tried in turn, and for each step its `candidates`, best
 * first. Pose alone chooses them, so a longer burst gives a print or a look-alike no more tries.
 * `strayed` means that the head also made a turn of its own.
 */
export function planBurst(steps, yaws) {
  const fronts = frontsOf(yaws);
  const start = Math.min(fronts[0], yaws.length - steps.length - 1);
  const rest = yaws[fronts[0]] ?? 0;
  // Before it first faces the camera, the head may be anywhere.
  const turns = yaws.map((yaw, index) => (yaw === null || index < fronts[0] ? null : yaw - rest));
  const sides = turns.map((turn, index) => {
    const side = Math.sign(turn);
    return turn * side >= CLEAR_TURN && yaws[index] * side >= CLEAR_YAW ? side : 0;
  });
  const chosen = bestFit(steps, turns, start).frames;
  return {
    fronts: fronts.slice(0, MOST_FRONTS),
    candidates: chosen.map((index, step) => [index, ...witnessOf(steps[step], turns, index)]),
    strayed: turnsUnasked(steps, sides, chosen),
  };
}
