import { getProtocol, PROTOCOLS } from '../library/library';
import { createPracticeFormSchema, parseSpeedKmh } from './practiceForm';

const metricContext = {
  units: 'metric',
  protocol: getProtocol('msft-20m-8-0'),
  exactness: 'EXACT',
  notation: 'levelShuttle',
  initialSpeedKmh: 10.13,
};
const imperialContext = { ...metricContext, units: 'imperial' };
const validInput = {
  name: 'Repeats',
  mode: 'intervals',
  speed: '12',
  workS: '60',
  recoveryS: '60',
  repeats: '6',
  haptic: 'off',
};

function parseForm(changes, context = metricContext) {
  return createPracticeFormSchema(context).safeParse({ ...validInput, ...changes });
}

function listErrors(changes) {
  return parseForm(changes).error?.issues.map(({ path, message }) => `${path}: ${message}`) ?? [];
}

describe('ranges', () => {
  it.each([
    { speed: '4' },
    { speed: '25' },
    { workS: '10' },
    { recoveryS: '1800' },
    { repeats: '1' },
    { repeats: '50' },
  ])('accepts %j', (changes) => {
    expect(listErrors(changes)).toEqual([]);
  });

  it.each([
    [{ speed: '3.99' }, 'speed: speed'],
    [{ speed: '30' }, 'speed: speed'],
    [{ speed: '10,5,1' }, 'speed: speed'],
    [{ speed: '' }, 'speed: speed'],
    [{ workS: '9' }, 'workS: duration'],
    [{ workS: '60.5' }, 'workS: duration'],
    [{ recoveryS: '1801' }, 'recoveryS: duration'],
    [{ repeats: '51' }, 'repeats: repeats'],
    [{ name: '  ' }, 'name: nameMissing'],
    [{ name: 'x'.repeat(61) }, 'name: nameTooLong'],
    [{ mode: 'beepRhythm', speed: '7.9' }, 'speed: speedBelowLevelOne'],
  ])('rejects %j', (changes, expectedError) => {
    expect(listErrors(changes)).toEqual([expectedError]);
  });

  it('reports every invalid field at once', () => {
    expect(listErrors({ speed: '30', repeats: '0' })).toEqual(['speed: speed', 'repeats: repeats']);
  });

  it('ignores the hidden fields of a steady practice', () => {
    expect(listErrors({ mode: 'steady', repeats: '', recoveryS: '' })).toEqual([]);
  });
});

describe('speed', () => {
  it.each(['10,5', '10.5', ' 10,5 '])('reads %j as 10.5 km/h', (speed) => {
    expect(parseForm({ speed }).data.workout.targetSpeedKmh).toBe(10.5);
  });

  it('stores mph as km/h', () => {
    expect(parseSpeedKmh('10', imperialContext)).toBeCloseTo(16.09344, 9);
  });

  it('validates in mph', () => {
    expect(parseSpeedKmh('16', imperialContext)).toBeNull();
  });

  it('does not change the initial speed by showing it in mph', () => {
    expect(parseSpeedKmh('6.29', imperialContext)).toBe(10.13);
  });

  it.each(PROTOCOLS)('keeps each level of $id when its speed is typed in mph', (protocol) => {
    const speedsKmh = protocol.stages.map((stage) => stage.speedKmh);

    const parsedSpeedsKmh = speedsKmh.map((speedKmh) =>
      parseSpeedKmh((speedKmh / 1.609344).toFixed(2), { ...imperialContext, protocol }),
    );

    expect(parsedSpeedsKmh).toEqual(speedsKmh);
  });
});
