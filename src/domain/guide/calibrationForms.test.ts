import { createSpeedsFormSchema, parseStepCount } from './calibrationForms';

function parseSpeeds(texts: string[], units: 'metric' | 'imperial' = 'metric') {
  const speeds = texts.map((text) => ({ text }));
  return createSpeedsFormSchema(units).safeParse({ speeds });
}

describe('the speeds form', () => {
  it('accepts a decimal comma and surrounding spaces', () => {
    expect(parseSpeeds([' 9 ', '10,5']).data).toEqual([9, 10.5]);
  });

  it('converts mph to km/h', () => {
    expect(parseSpeeds(['5', '10'], 'imperial').data).toEqual([8.04672, 16.09344]);
  });

  it.each(['30', '3.9', '', '10,5,1', 'fast'])('rejects the speed "%s" at its field', (text) => {
    expect(parseSpeeds(['9', text]).error?.issues).toMatchObject([
      { path: ['speeds', 1, 'text'], message: 'outOfRange' },
    ]);
  });

  it.each(['9', '9,0', '9.02'])('rejects "%s" as a duplicate of 9', (text) => {
    expect(parseSpeeds(['9', text]).error?.issues).toMatchObject([
      { path: ['speeds', 1, 'text'], message: 'duplicate' },
    ]);
  });
});

describe('parseStepCount', () => {
  it.each([
    ['30', 60],
    [' 85 ', 170],
    ['130', 260],
  ])('converts "%s" steps in 30 s to %d per minute', (text, expectedSpm) => {
    expect(parseStepCount(text)).toBe(expectedSpm);
  });

  it.each(['', '29', '170', '85,5', '-85'])('rejects "%s"', (text) => {
    expect(parseStepCount(text)).toBeNull();
  });
});
