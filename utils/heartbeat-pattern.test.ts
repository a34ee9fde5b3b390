import { buildPattern, canAddTap, listBeatOffsetsMs } from './heartbeat-pattern';

test.each([
  [[], []],
  [[1000], []],
  [
    [1000, 1200, 1850],
    [200, 650],
  ],
])('taps at %j give the pattern %j', (tapTimesMs, expected) => {
  expect(buildPattern(tapTimesMs)).toEqual(expected);
});

test.each([
  [[], [0]],
  [
    [200, 650],
    [0, 200, 850],
  ],
])('the pattern %j has beats at %j', (pattern, expected) => {
  expect(listBeatOffsetsMs(pattern)).toEqual(expected);
});

test.each([
  [6000, true],
  [6001, false],
])('the 5 s limit counts from a first tap at 1000: %i is %s', (timeMs, expected) => {
  expect(canAddTap([1000, 3000], timeMs)).toBe(expected);
});

test.each([
  [0, true],
  [20, true],
  [21, false],
])('the limit of 20 intervals allows 21 taps: another after %i is %s', (tapCount, expected) => {
  const tapTimesMs = Array.from({ length: tapCount }, (_, index) => index * 100);

  expect(canAddTap(tapTimesMs, 4000)).toBe(expected);
});

test.each([1000, 999])('a tap at %i is refused after one at 1000', (timeMs) => {
  expect(canAddTap([1000], timeMs)).toBe(false);
});
