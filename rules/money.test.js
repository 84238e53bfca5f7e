import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatAmount, formatMoney, LARGEST_MINOR, MOST_LINES, toMajor, toMinor } from './money.js';
import { slipForm } from './slipForm.js';
import { readWrittenNumber } from './writtenNumber.js';

test('each currency has its own decimals', () => {
  assert.equal(formatMoney(4750000.5, 'IDR'), 'IDR 4,750,000.50');
  assert.equal(formatMoney(-1200, 'JPY'), 'JPY -1,200');
  assert.equal(formatMoney(0.125, 'KWD'), 'KWD 0.125');
  assert.equal(toMinor(0.125, 'USD'), null);
});

test('every possible net survives JSON, printing and reading back', () => {
  const most = LARGEST_MINOR * MOST_LINES;
  fc.assert(
    fc.property(
      fc.integer({ min: -most, max: most }),
      fc.constantFrom('JPY', 'USD', 'KWD'),
      (minor, currency) => {
        const sent = JSON.parse(JSON.stringify(toMajor(minor, currency)));
        const printed = formatAmount(sent, currency);
        assert.equal(toMinor(sent, currency), minor);
        assert.equal(Number(printed.replace(/[,.]/g, '')), minor);
        assert.equal(readWrittenNumber(printed).readings['.'], sent);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('a written number has a value for each decimal mark that fits it', () => {
  for (const [text, readings, unit] of [
    ['4.750.000,50', { ',': 4750000.5 }],
    ['Rp 4,750,000', { '.': 4750000 }, 'Rp'],
    ['Rp. 750.000,-', { ',': 750000 }, 'Rp.'],
    ['4 750 000,5 €', { ',': 4750000.5 }, '€'],
    ["4'750.25", { '.': 4750.25 }],
    ['47,50,000', { '.': 4750000 }],
    ['4,750', { '.': 4750, ',': 4.75 }],
    ['0.125', { '.': 0.125 }],
    ['.5', { '.': 0.5 }],
    ['($99.95)', { '.': -99.95 }, '$'],
    ['$ (99.95)', { '.': -99.95 }, '$'],
    ['99,95-', { ',': -99.95 }],
    ['−5', { '.': -5, ',': -5 }],
  ]) {
    assert.deepEqual(readWrittenNumber(text), { readings, unit }, text);
  }
  for (const text of [
    '',
    '.',
    '1.2.3',
    '1,23,4',
    '12 34',
    '4.75E+06',
    '(5',
    '--5',
    '2027-03',
    '1/2',
    '0x10',
  ]) {
    assert.equal(readWrittenNumber(text), null, text);
  }
});

test('the form reads a typed amount, unless it could be read two ways', () => {
  const typed = (amount) =>
    slipForm.validateSync({
      type: 'pay',
      period: '2027-03',
      currency: 'IDR',
      lines: [{ label: 'Pay', kind: 'earning', amount }],
    }).lines[0].amount;
  assert.equal(typed('4.750.000,50'), 4750000.5);
  assert.equal(typed('99,95'), 99.95);
  assert.throws(() => typed('750.000'), /two ways/);
  assert.throws(() => typed('5k'), /Enter an amount/);
  assert.throws(() => typed(' '), /Enter the amount/);
});
