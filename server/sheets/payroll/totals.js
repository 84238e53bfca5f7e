import { isBlank } from '../reader/cells.js';
import { roundingLeeway } from './arithmetic.js';

/** Follows a sheet's `rows` in order, to check its total rows. A total may be its group's, so far, or the whole sheet's. */
export function totalsChecker(rows, columns) {
  const start = () => columns.map(() => ({ minor: 0, unit: 0, count: 0 }));
  function addTo(tallies, at) {
    for (const [place, tally] of tallies.entries()) {
      const { minor, unit } = columns[place].amounts[at];
      if (minor)
        Object.assign(tally, { minor: tally.minor + minor, unit: tally.unit + unit, count: tally.count + 1 });
    }
  }
  const [whole, soFar] = [start(), start()];
  let group = start();
  rows.forEach(({ isTotal }, at) => isTotal || addTo(whole, at));

  const differingFrom = (tallies, at) =>
    columns.find(({ amounts, index }, place) => {
      const [stated, tally] = [amounts[at], tallies[place]];
      const gap = Math.abs(Math.abs(tally.minor) - Math.abs(stated.minor));
      return !isBlank(rows[at].cells[index]) && gap > roundingLeeway([tally], stated);
    });
  /** The first column in which a row is none of the three totals, if any. */
  const differing = (at) => differingFrom(group, at) && differingFrom(soFar, at) && differingFrom(whole, at);

  return {
    differing,
    /** A total is told by its sums too, in any language. */
    addsUpOthers: (at) =>
      !/\d/.test(rows[at].employeeNo) &&
      soFar.some(({ count }) => count > 1) &&
      columns.some(({ amounts }) => amounts[at].minor) &&
      !differing(at),
    add: (at) => [group, soFar].forEach((tallies) => addTo(tallies, at)),
    endGroup: () => void (group = start()),
  };
}
