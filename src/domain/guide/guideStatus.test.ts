import { getGuideStatus } from './guideStatus';

const PERSONAL_INPUT = {
  guide: 'personal',
  targetSpeedKmh: 10.5,
  points: [
    { speedKmh: 9, cadenceSpm: 160 },
    { speedKmh: 12, cadenceSpm: 172 },
  ],
  hapticSupport: 'confirmed',
} as const;

describe('getGuideStatus', () => {
  it('takes the Personal Guide cadence from the calibration', () => {
    expect(getGuideStatus(PERSONAL_INPUT)).toEqual({ type: 'pulsing', cadenceSpm: 166 });
  });

  it('ignores the calibration for the Quick Guide', () => {
    const status = getGuideStatus({ ...PERSONAL_INPUT, guide: 'quick', targetSpeedKmh: 14 });
    expect(status).toEqual({ type: 'pulsing', cadenceSpm: 192 });
  });

  it('pulses before the test pulse has been answered', () => {
    expect(getGuideStatus({ ...PERSONAL_INPUT, hapticSupport: 'unknown' }).type).toBe('pulsing');
  });

  it.each([
    ['outsideCalibration', { targetSpeedKmh: 14 }],
    ['noTarget', { targetSpeedKmh: null }],
    ['uncalibrated', { points: [] }],
    ['off', { guide: 'off' }],
    ['unsupported', { hapticSupport: 'unsupported' }],
  ] as const)('is silent as %s with %j', (expectedType, change) => {
    expect(getGuideStatus({ ...PERSONAL_INPUT, ...change })).toEqual({ type: expectedType });
  });
});
