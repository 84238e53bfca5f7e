const MOST_STEPS = 30_000;

function dot(one, other, from = 0) {
  let sum = 0;
  for (let at = from; at < one.length; at += 1) sum += one[at] * other[at];
  return sum;
}

/** R of the vectors' QR decomposition, by modified Gram-Schmidt. It consumes the vectors. */
function triangulate(vectors) {
  return vectors.map((vector, index) => {
    const length = Math.sqrt(dot(vector, vector));
    const unit = vector.map((value) => value / (length || 1));
    return vectors.map((later, at) => {
      if (at <= index) return at < index ? 0 : length;
      const along = dot(unit, later);
      for (let row = 0; row < unit.length; row += 1) later[row] -= along * unit[row];
      return along;
    });
  });
}

/**
 * The cheapest signs, each 1, -1 or 0, with which `terms` add up to `target` within `leeway` in every row; or null.
 * A term is `{values, costs}`: a number for each row, and what each sign that it may take costs.
 *
 * Triangular form settles the signs one by one from the last, so the search branches only where the rows leave a
 * choice: at a subtotal, a fixed allowance or a percentage. After MOST_STEPS it gives the best so far.
 */
export function findSigns(terms, target, leeway) {
  const scaled = (values) => values.map((value, row) => value / leeway[row]);
  const triangle = triangulate([...terms.map(({ values }) => scaled(values)), scaled(target)]);
  const choices = terms.map(({ costs }) =>
    Object.entries(costs)
      .map(([sign, cost]) => ({ sign: Number(sign), cost }))
      .sort((a, b) => a.cost - b.cost),
  );
  const signs = [...terms.map(() => 0), -1];
  const addsUp = () =>
    target.every(
      (sum, row) =>
        Math.abs(
          dot(
            terms.map(({ values }) => values[row]),
            signs,
          ) - sum,
        ) <= leeway[row],
    );
  let [best, lowest, steps] = [null, Infinity, 0];

  function search(index, missed, spent) {
    if (missed > target.length + 1 || spent >= lowest || ++steps > MOST_STEPS) return;
    if (index < 0) return void (addsUp() && ([best, lowest] = [signs.slice(0, -1), spent]));
    for (const { sign, cost } of choices[index]) {
      signs[index] = sign;
      search(index - 1, missed + dot(triangle[index], signs, index) ** 2, spent + cost);
    }
  }
  search(terms.length - 1, triangle.at(-1).at(-1) ** 2, 0);
  return best;
}

/**
 * How far, in minor units, amounts can be from their stated sum because each was rounded to what it shows.
 * Most whole amounts were never rounded, so they excuse no more than a ten-thousandth of the sum.
 * An amount that is itself a tally says how many it holds in `count`.
 */
export function roundingLeeway(amounts, sum) {
  let [units, count] = [sum.unit, 1];
  for (const amount of amounts.filter(({ minor }) => minor))
    [units, count] = [units + amount.unit, count + (amount.count ?? 1)];
  return Math.min(units / 2, Math.max(count / 2, Math.abs(sum.minor) / 10_000));
}

/**
 * Gives a Net's leeway in a sheet that rounds every Net to a whole amount, a hundred, five hundred or a thousand.
 * A formula must say so, or three rows show it with a step that is a thousandth of the largest Net at most.
 */
export function netLeewayIn(nets) {
  const byFormula = nets.every(({ isRounded }) => isRounded);
  const largest = nets.reduce((most, { minor, major }) => Math.max(most, Math.abs(minor) / major), 0);
  const isPlausible = (step) => step === 1 || step * (byFormula ? 100 : 1000) <= largest;
  const step = [1000, 500, 100, 1].find(
    (each) =>
      (byFormula || nets.length > 2) &&
      isPlausible(each) &&
      nets.every(({ minor, unit, major }) => unit === major && minor % (each * major) === 0),
  );
  return ({ major }) => (step ?? 0) * major - 1;
}
