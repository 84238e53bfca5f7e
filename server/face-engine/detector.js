import { cropPlanes } from './crop.js';
import { distance, place, placeSquare, scaleOf } from './geometry.js';
import { loadNetwork, probability } from './network.js';

const SIZE = 128;
const MIN_CONFIDENCE = 0.5;
const NUMBERS_PER_ANCHOR = 16;

function anchorGrid(cells, anchorsPerCell) {
  return Array.from({ length: cells * cells * anchorsPerCell }, (_, anchor) => {
    const cell = Math.floor(anchor / anchorsPerCell);
    return [cell % cells, Math.floor(cell / cells)].map((index) => ((index + 0.5) * SIZE) / cells);
  });
}

const ANCHORS = [...anchorGrid(16, 2), ...anchorGrid(8, 6)];

const runBlazeFace = await loadNetwork('blazeFace', SIZE, { mean: [127.5, 127.5, 127.5], scale: 1 / 127.5 });

function readCandidates(boxes, logits) {
  const candidates = [];
  logits.forEach((logit, anchor) => {
    const confidence = probability(logit);
    if (confidence < MIN_CONFIDENCE) return;
    const [x, y, side, , rightEyeX, rightEyeY, leftEyeX, leftEyeY] = boxes.subarray(
      anchor * NUMBERS_PER_ANCHOR,
    );
    const [anchorX, anchorY] = ANCHORS[anchor];
    candidates.push({
      confidence,
      x: anchorX + x,
      y: anchorY + y,
      side,
      run: leftEyeX - rightEyeX,
      rise: leftEyeY - rightEyeY,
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

/** The faces in a picture as squares `{ centre, side, angle, confidence }`, largest first. */
export async function detectFaces(picture) {
  const { width, height } = picture;
  const placement = placeSquare(
    { centre: [width / 2, height / 2], side: Math.max(width, height), angle: 0 },
    SIZE,
  );
  const [boxes, logits] = await runBlazeFace(cropPlanes(picture, placement, SIZE, 2));
  return groupByFace(readCandidates(boxes, logits))
    .map((group) => {
      const total = group.reduce((sum, { confidence }) => sum + confidence, 0);
      const average = (key) =>
        group.reduce((sum, candidate) => sum + candidate[key] * candidate.confidence, 0) / total;
      return {
        centre: place(placement, average('x'), average('y')),
        side: average('side') * scaleOf(placement),
        angle: Math.atan2(average('rise'), average('run')),
        confidence: group[0].confidence,
      };
    })
    .sort((a, b) => b.side - a.side);
}
