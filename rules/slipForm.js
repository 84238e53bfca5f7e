import { array, number, object, string } from 'yup';
import { requiredText } from './formFields.js';
import { MONTH_PATTERN } from './localTime.js';
import { amountProblem, decimalsOf, isCurrency, MOST_LINES } from './money.js';
import { possibleValues, readWrittenNumber } from './writtenNumber.js';

export const SLIP_TYPES = ['pay', 'holiday_bonus'];
export const LINE_KINDS = ['earning', 'deduction'];
export const LONGEST_LABEL = 100;

const PERIODS = {
  pay: [MONTH_PATTERN, 'Give the month, like 2027-03'],
  holiday_bonus: [/^[12]\d{3}$/, 'Give the year, like 2027'],
};

// Currencies with cents, in which 750.000 is how people write thousands.
const GROUPED_BY_POINTS = ['IDR', 'EUR', 'ARS', 'BRL', 'COP', 'DKK', 'RON', 'RSD', 'TRY', 'UYU'];

/** What typed text can mean in a currency: one value, none, or two. */
function valuesTyped(text, currency) {
  const written = readWrittenNumber(text);
  const unit = written?.unit?.toUpperCase();
  // After the digits, a word such as "k" or "jt" multiplies them.
  if (!written || (unit && unit !== currency && (isCurrency(unit) || /\d[^\d\p{Sc}]*\p{L}/u.test(text))))
    return [];
  const values = possibleValues(written);
  const [decimals, hasComma] = [decimalsOf(currency), text.includes(',')];
  if (values.length === 1) return values;
  if (decimals >= 3) return hasComma ? values : [written.readings['.']];
  return hasComma || decimals === 0 || GROUPED_BY_POINTS.includes(currency) ? [Math.max(...values)] : values;
}

/** A typed amount as a number, or as it is when it has no one meaning. Nothing typed is undefined. */
export function readTypedAmount(typed, currency) {
  if (typeof typed !== 'string') return typed;
  if (!typed.trim()) return undefined;
  const values = valuesTyped(typed, String(currency).trim().toUpperCase());
  return values.length === 1 ? values[0] : typed;
}

const amountField = number()
  .transform((value, typed) => (typeof typed === 'string' ? NaN : value))
  .typeError(({ originalValue }) => {
    const written = readWrittenNumber(String(originalValue));
    const values = written && !written.unit ? possibleValues(written) : [];
    return values.length > 1
      ? `This can be read two ways. Write ${values.join(' or ')}`
      : 'Enter an amount, like 1200.50';
  })
  .required('Enter the amount')
  .min(0, 'Enter the amount without a minus, and choose earning or deduction')
  .test('fits-currency', (amount, { from, createError }) => {
    // `from` holds the slip as it was typed.
    const currency = from[1]?.value.currency?.trim().toUpperCase();
    const message = amount != null && isCurrency(currency) && amountProblem(amount, currency);
    return message ? createError({ message }) : true;
  });

/** What the slips of one period share. */
export const slipPeriodForm = object({
  type: string().required('Choose pay or holiday bonus').oneOf(SLIP_TYPES, 'Choose pay or holiday bonus'),
  period: string()
    .trim()
    .required('Give the period')
    .when('type', ([type], period) =>
      SLIP_TYPES.includes(type) ? period.matches(...PERIODS[type]) : period,
    ),
  currency: string()
    .trim()
    .uppercase()
    .required('Enter the currency')
    .test('known', 'Use a three-letter code, like IDR or USD', (code) => !code || isCurrency(code)),
});

/** One employee's slip. An amount is a number in major units, or text such as "4.750.000,50". */
export const slipForm = slipPeriodForm
  .shape({
    lines: array(
      object({
        label: requiredText(LONGEST_LABEL, 'Name this line'),
        amount: amountField,
        kind: string()
          .required('Choose earning or deduction')
          .oneOf(LINE_KINDS, 'Choose earning or deduction'),
      }),
    )
      .required('Add at least one line')
      .min(1, 'Add at least one line')
      .max(MOST_LINES, `A slip has at most ${MOST_LINES} lines`),
  })
  .transform((slip) => ({
    ...slip,
    lines: slip.lines?.map((line) => ({ ...line, amount: readTypedAmount(line.amount, slip.currency) })),
  }));
