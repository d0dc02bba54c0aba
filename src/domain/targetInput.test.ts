import { getProtocol, PROFILES } from '../library/library';
import { getTarget } from './profile';
import { createTargetInput, parseTargetInput } from './targetInput';

const standard = getProtocol('msft-20m-8-0');
const emptyInput = { level: '', shuttle: '', laps: '', stages: '' };

it('gives back the target of every profile from its prefilled fields', () => {
  const parsedTargets = PROFILES.map((profile) => {
    const protocol = getProtocol(profile.rhythmProtocolId);
    const input = createTargetInput(protocol, getTarget(profile), String);
    return parseTargetInput(protocol, profile.notation, input);
  });

  expect(parsedTargets).toEqual(PROFILES.map(getTarget));
});

it('reads stages typed with a decimal comma', () => {
  const input = { ...emptyInput, stages: ' 6,5' };

  expect(parseTargetInput(getProtocol('leger-20m-minute'), 'stages', input)).toEqual({
    level: 7,
    shuttle: 5,
  });
});

it.each([
  ['7.1', '1', 'level'],
  ['22', '1', 'level'],
  ['7', '11', 'shuttle'],
  ['7', '', 'shuttle'],
])('rejects level %j shuttle %j at the %s field', (level, shuttle, expectedField) => {
  expect(parseTargetInput(standard, 'levelShuttle', { ...emptyInput, level, shuttle })).toBe(
    expectedField,
  );
});
