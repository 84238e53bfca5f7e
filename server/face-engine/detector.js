import { cropSquare } from './crop.js';
import { distance, midpoint, place, placeSquare, scaleOf } from './geometry.js';
import { loadNetwork, probability } from './network.js';
import { roughYawOf } from './pose.js';

const SIZE = 128;
const MIN_CONFIDENCE = 0.5;
const CLOSER_LOOK = 0.4;
const NUMBERS_PER_ANCHOR = 16;
const KEY_POINTS = [4, 6, 8, 10, 12, 14];

function anchorGrid(cells, anchorsPerCell) {
  return Array.from({ length: cells * cells * anchorsPerCell }, (_, anchor) => {
    const cell = Math.floor(anchor / anchorsPerCell);
    return [cell % cells, Math.floor(cell / cells)].map((index) => ((index + 0.5) * SIZE) / cells);
  });
}

const ANCHORS = [...anchorGrid(16, 2), ...anchorGrid(8, 6)];

const runBlazeFace = await loadNetwork('blazeFace', SIZE);

function readCandidates(boxes, logits) {
  const candidates = [];
  logits.forEach((logit, anchor) => {
    const confidence = probability(logit);
    if (confidence < MIN_CONFIDENCE) return;
    const numbers = boxes.subarray(anchor * NUMBERS_PER_ANCHOR);
    const [x, y, side] = numbers;
    const [rightEye, leftEye, nose, mouth, rightEar, leftEar] = KEY_POINTS.map((at) => [
      numbers[at],
      numbers[at + 1],
    ]);
    const [anchorX, anchorY] = ANCHORS[anchor];
    candidates.push({
      confidence,
      x: anchorX + x,
      y: anchorY + y,
      side,
      run: leftEye[0] - rightEye[0],
      rise: leftEye[1] - rightEye[1],
      roughYaw: roughYawOf(midpoint([rightEye, leftEye, nose, mouth]), rightEar, leftEar),
    });
  });
  return candidates.sort((a, b) => b.confidence - a.confidence);
}

/** Several anchors answer for each face: groups them around the most confident. */
function groupByFace(candidates) {
  const groups = [];
  for (const candidate of candidates) {
    const group = groups.find(
      ([best]) => distance([best.x, best.y], [candidate.x, candidate.y]) < best.side / 2,
    );
    if (group) group.push(candidate);
    else groups.push([candidate]);
  }
  return groups;
}

/** The faces in a square of the picture, which need not lie wholly inside it. */
export async function detectWithin(picture, side, centre = [picture.width / 2, picture.height / 2]) {
  const placement = placeSquare({ centre, side, angle: 0 }, SIZE);
  const [boxes, logits] = await runBlazeFace(cropSquare(picture, placement, SIZE));
  return groupByFace(readCandidates(boxes, logits)).map((group) => {
    const total = group.reduce((sum, { confidence }) => sum + confidence, 0);
    const average = (key) =>
      group.reduce((sum, candidate) => sum + candidate[key] * candidate.confidence, 0) / total;
    return {
      centre: place(placement, average('x'), average('y')),
      side: average('side') * scaleOf(placement),
      angle: Math.atan2(average('rise'), average('run')),
      roughYaw: average('roughYaw'),
      confidence: group[0].confidence,
    };
  });
}

/** A face's size, less for being off centre or cut by the edge, as a passer-by's is. */
function prominenceOf({ centre, side }, { width, height }) {
  const shown = (middle, limit) =>
    (Math.min(limit, middle + side / 2) - Math.max(0, middle - side / 2)) / side;
  const offCentre = distance(centre, [width / 2, height / 2]) / Math.max(width, height);
  return side * shown(centre[0], width) * shown(centre[1], height) * (1 - offCentre / 2);
}

/** The faces in a picture as squares `{ centre, side, angle, roughYaw, confidence, prominence }`, chief first. */
export async function detectFaces(picture) {
  const longSide = Math.max(picture.width, picture.height);
  let faces = await detectWithin(picture, longSide);
  // The detector misses small faces. A closer look tells "too far" from "nobody there".
  if (faces.length === 0) faces = await detectWithin(picture, longSide * CLOSER_LOOK);
  return faces
    .map((face) => ({ ...face, prominence: prominenceOf(face, picture) }))
    .sort((a, b) => b.prominence - a.prominence);
}
