import CURRENCIES from 'currency-codes/data.js';

// Decimals come from ISO 4217, not from Intl: that varies by phone, and gives the rupiah none.
const DECIMALS = new Map(CURRENCIES.map(({ code, digits }) => [code, digits]));

export const MOST_LINES = 100;
/** A slip's lines then add up to 15 digits at most, which a JSON number carries exactly. */
export const LARGEST_MINOR = 10 ** 13 - 1;

export const isCurrency = (code) => DECIMALS.has(code);

export const decimalsOf = (currency) => DECIMALS.get(currency);

/** 1400.35 dollars as 140035 cents. Null for an amount finer than the currency's smallest unit. */
export function toMinor(amount, currency) {
  const minor = Math.round(amount * 10 ** decimalsOf(currency));
  return toMajor(minor, currency) === amount ? minor : null;
}

export const toMajor = (minor, currency) => minor / 10 ** decimalsOf(currency);

/** `{earnings, deductions, net}` in minor units, of lines that are `{kind, minor}`. */
export function addUp(lines) {
  const sumOf = (wanted) => lines.reduce((sum, { kind, minor }) => sum + (kind === wanted ? minor : 0), 0);
  const [earnings, deductions] = [sumOf('earning'), sumOf('deduction')];
  return { earnings, deductions, net: earnings - deductions };
}

/** An amount in major units, as the API gives it: "4,750,000.50". */
export function formatAmount(amount, currency) {
  const [whole, fraction] = Math.abs(amount).toFixed(decimalsOf(currency)).split('.');
  const grouped = whole.replace(/\B(?=(\d{3})+$)/g, ',');
  return `${amount < 0 ? '-' : ''}${grouped}${fraction ? `.${fraction}` : ''}`;
}

/** "IDR 4,750,000.50" */
export const formatMoney = (amount, currency) => `${currency} ${formatAmount(amount, currency)}`;

/** Why an amount cannot be on a slip, or null. */
export function amountProblem(amount, currency) {
  const [decimals, largest] = [decimalsOf(currency), toMajor(LARGEST_MINOR, currency)];
  if (Math.abs(amount) > largest) return `An amount can be at most ${formatMoney(largest, currency)}`;
  if (toMinor(amount, currency) != null) return null;
  return `${currency} amounts have ${decimals ? `at most ${decimals}` : 'no'} decimals`;
}
