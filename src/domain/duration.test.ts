import { formatDuration } from './duration';

it.each([
  [0, '0:00'],
  [299.6, '5:00'],
  [239.9999, '4:00'],
  [3599.5, '1:00:00'],
  [180_061, '50:01:01'],
])('formats %d s as %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});
