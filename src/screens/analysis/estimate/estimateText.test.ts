import { buildGoal } from '../../../../dev/sample/records';
import { createI18n } from '../../../i18n/createI18n';
import { createFormatter } from '../../../i18n/formatter';
import { getProtocol } from '../../../library/library';
import { describeGoalGap, describeLevel, describeTarget } from './estimateText';

const { t } = createI18n('en');
const formatter = createFormatter(t, 'en-GB', 'metric');

describe('describeLevel', () => {
  it.each([
    ['levelShuttle', 'level 8'],
    ['laps', '62–72 laps'],
    ['stages', '7–8 stages'],
  ] as const)('gives level 8 in %s as "%s"', (notation, expectedText) => {
    const protocol = getProtocol('pacer-20m');

    expect(describeLevel(8, { protocol, notation }, t)).toBe(expectedText);
  });
});

describe('describeTarget', () => {
  it('never presents a lowest scoring mark as a pass mark', () => {
    const goal = buildGoal('us-air-force-hamr-male-under-25');

    expect(describeTarget(goal, t, formatter)).toBe('42 laps (lowest scoring mark)');
  });
});

describe('describeGoalGap', () => {
  it.each([
    [7, /^That is 1 level below your goal of 8\.8/],
    [8, /a test could go either way\.$/],
    [9, /it is no promise\.$/],
  ])('compares lower level %p with a goal of 8.8', (lowerLevel, expectedText) => {
    expect(describeGoalGap(lowerLevel, buildGoal(), t, formatter)).toMatch(expectedText);
  });
});
