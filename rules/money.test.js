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

test('the form reads an amount as people type it in its currency, or says how to write it', () => {
  const typed = (currency, amount) =>
    slipForm.validateSync({
      type: 'pay',
      period: '2027-03',
      currency,
      lines: [{ label: 'Pay', kind: 'earning', amount }],
    }).lines[0].amount;
  for (const [currency, text, amount] of [
    ['IDR', '4.750.000,50', 4750000.5],
    ['IDR', '750.000', 750000],
    ['idr', 'Rp 375.000', 375000],
    ['KWD', '750.125', 750.125],
    ['KWD', '1,750.125', 1750.125],
    ['USD', '$4,750', 4750],
    ['EUR', '99,95 €', 99.95],
    ['JPY', '4.750 JPY', 4750],
  ]) {
    assert.equal(typed(currency, text), amount, text);
  }
  assert.throws(() => typed('KWD', '750,125'), /Write 750125 or 750\.125/);
  assert.throws(() => typed('USD', '4.750'), /Write 4\.75 or 4750/);
  for (const text of ['5k', '5 jt', 'USD 5']) assert.throws(() => typed('IDR', text), /Enter an amount/);
  assert.throws(() => typed('IDR', ' '), /Enter the amount/);
  assert.throws(() => typed('IDR', '-750.000'), /without a minus/);
});
