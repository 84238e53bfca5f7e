import { CROWD_SAMPLE } from '../../rules/faceScore.js';
import { similarity } from '../face-engine/descriptor.js';

/** The approved templates, in memory. For each employee, the rest are their colleagues. */
export class Gallery {
  #descriptors = new Map();

  set(employeeId, descriptor) {
    if (descriptor) this.#descriptors.set(employeeId, descriptor);
    else this.#descriptors.delete(employeeId);
  }

  /** A face's similarity to each of a sample of the employee's colleagues, of bounded size. */
  compareWithSample(employeeId, descriptor) {
    const similarities = [];
    for (const [id, colleague] of this.#descriptors) {
      if (similarities.length === CROWD_SAMPLE) break;
      if (id !== employeeId) similarities.push(similarity(descriptor, colleague));
    }
    return similarities;
  }

  /** The best match for a face among all of the employee's colleagues, or null when none is above `floor`. */
  closestColleague(employeeId, descriptor, floor) {
    let closest = null;
    let best = floor;
    this.#descriptors.forEach((colleague, id) => {
      if (id === employeeId) return;
      const match = similarity(descriptor, colleague, best);
      if (match <= best) return;
      best = match;
      closest = { id, similarity: match };
    });
    return closest;
  }
}
