import { memoizeWeakly } from './memoize-weakly';

const NUMBERS = [1, 2];
const scaleNumbers = memoizeWeakly((numbers, factor) => numbers.map((number) => number * factor));

test('the same arguments give the same object', () => {
  expect(scaleNumbers(NUMBERS, 2)).toBe(scaleNumbers(NUMBERS, 2));
});

test('another option gives a new result', () => {
  scaleNumbers(NUMBERS, 2);

  expect(scaleNumbers(NUMBERS, 3)).toEqual([3, 6]);
});

test('another source leaves the first result cached', () => {
  const firstResult = scaleNumbers(NUMBERS, 2);

  scaleNumbers([5], 2);

  expect(scaleNumbers(NUMBERS, 2)).toBe(firstResult);
});
