import { buildRun } from '../../dev/sample/records';
import { sessionRecordSchema } from './session';

const isValidTrack = (track) =>
  sessionRecordSchema.safeParse({ session: buildRun(), track }).success;

it.each([[[]], [[[0, 0, -90, 180]]], [[[5, 12.5, null, null]]]])(
  'accepts the track %j',
  (track) => {
    expect(isValidTrack(track)).toBe(true);
  },
);

it.each([
  [undefined],
  [[null]],
  [[[0, 0, 0]]],
  [[[-1, 0, 0, 0]]],
  [[[0, Infinity, 0, 0]]],
  [[[0, '5', 0, 0]]],
  [[[0, 0, 91, 0]]],
  [[[0, 0, 0, -181]]],
])('rejects the track %j', (track) => {
  expect(isValidTrack(track)).toBe(false);
});
