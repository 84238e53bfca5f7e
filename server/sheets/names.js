import { folded } from '../employees/directory.js';

// A very common name would otherwise be compared with half the company.
const MOST_RIVALS = 200;

export const wordsOf = (name) => folded(name).match(/[\p{L}\p{N}]+/gu) ?? [];

const shortens = (short, word) => /^\p{L}{1,4}$/u.test(short) && word.startsWith(short);

/** 0 unless one name is the other, with words left out, reordered or shortened. More for a closer fit. */
function likeness(one, other) {
  if (one.join('') === other.join('')) return Infinity;
  const [few, many] = one.length <= other.length ? [one, other] : [other, one];
  const [unlike, spare] = [
    few.filter((word) => !many.includes(word)),
    many.filter((word) => !few.includes(word)),
  ];
  const fits = unlike.every((word) => spare.some((long) => shortens(word, long) || shortens(long, word)));
  return fits && unlike.length < few.length ? few.length - unlike.length / 2 + 1 / many.length : 0;
}

/** Gives `check(name, employee)`: `{fits, rival}`, where a rival is another employee whom the name fits better. */
export function nameChecker(employees) {
  const bearers = new Map();
  for (const employee of employees) {
    const bearer = { employee, words: wordsOf(employee.fullName) };
    for (const word of bearer.words) (bearers.get(word) ?? bearers.set(word, []).get(word)).push(bearer);
  }
  return (name, employee) => {
    if (name === employee.fullName) return { fits: true };
    const words = wordsOf(name);
    const own = likeness(words, wordsOf(employee.fullName));
    const [rarest = []] = words
      .map((word) => bearers.get(word))
      .filter(Boolean)
      .sort((a, b) => a.length - b.length);
    const rival = rarest.slice(0, MOST_RIVALS).find((other) => likeness(words, other.words) > own)?.employee;
    return { fits: own > 0, rival };
  };
}
