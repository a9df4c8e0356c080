import { expect, test } from 'vitest';
import { readHours, readNumber } from './numbers';

test.each([
  ['4,35', 'nl', 4.35],
  ['4.35', 'nl', 4.35],
  ['1.250,5', 'nl', 1250.5],
  ['1,250.5', 'nl', 1250.5],
  ['1.250', 'nl', 1250],
  ['1.250', 'en', 1.25],
  ['1,250', 'en', 1250],
  ['0.125', 'nl', 0.125],
  ['1.250.000', 'en', 1_250_000],
  [' 1 250,5 ', 'en', 1250.5],
  ['-,5', 'nl', -0.5],
  ['0', 'nl', 0],
  ['twaalf', 'nl', null],
  ['1.2.3', 'nl', null],
  ['1 2', 'nl', null],
  ['', 'nl', null],
])('%s typed in %s is %s', (typed, locale, expected) => {
  expect(readNumber(typed, locale)).toBe(expected);
});

test.each([
  ['1:30', 1.5],
  ['90m', 1.5],
  ['1u30', 1.5],
  ['1,5 uur', 1.5],
  ['2H', 2],
  ['1:75', null],
  ['-1', null],
])('the duration %s is %s hours', (typed, expected) => {
  expect(readHours(typed, 'nl')).toBe(expected);
});
