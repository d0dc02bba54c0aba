import * as fc from 'fast-check';

import {
  convertToFileTimeS,
  convertToPositionS,
  createRepeatTrack,
  createSingleTrack,
} from './cueTrack';

const repeatTrack = createRepeatTrack(60, 30);

test('a single track lasts from the countdown until its last sound has ended', () => {
  expect(createSingleTrack([{ sound: 'end', timeS: 100 }]).durationS).toBe(106.5);
});

test('a repeat track lasts exactly one work and one recovery phase', () => {
  expect(repeatTrack.durationS).toBe(90);
});

test('the end of a recovery is the countdown at the start of the file', () => {
  expect(convertToFileTimeS(repeatTrack, 87)).toBe(convertToFileTimeS(repeatTrack, -3));
});

test('a position after the end of a single track maps to the end of the file', () => {
  expect(convertToFileTimeS(createSingleTrack([{ sound: 'end', timeS: 10 }]), 99)).toBe(16.5);
});

test('a looped position is recovered from its file time and a rough expectation', () => {
  const positionS = fc.double({ min: -5, max: 4500, noNaN: true });
  const errorS = fc.double({ min: -44, max: 44, noNaN: true });
  fc.assert(
    fc.property(positionS, errorS, (position, error) => {
      const fileTimeS = convertToFileTimeS(repeatTrack, position);
      expect(convertToPositionS(repeatTrack, fileTimeS, position + error)).toBeCloseTo(position, 6);
    }),
    { seed: 1 },
  );
});
