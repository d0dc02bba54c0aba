import { execFileSync } from 'node:child_process';

import { parseDecimal } from '../domain/decimal';
import { getProtocol } from '../library/library';
import { createI18n } from './createI18n';
import { createFormatter } from './formatter';
import { getDefaultUnits, resolveLanguage } from './locale';

const british = createFormatter(createI18n('en').t, 'en-GB', 'metric');
const american = createFormatter(createI18n('en').t, 'en-US', 'imperial');
const spanish = createFormatter(createI18n('es').t, 'es-ES', 'metric');
const standard = getProtocol('msft-20m-8-0');

describe('scores', () => {
  it('keeps the point and the zero of 7.10 in Spanish', () => {
    const score = { level: 7, shuttle: 10 };

    expect(spanish.formatScore(standard, score, 'levelShuttle').text).toBe('7.10');
  });

  it('writes stages with the decimal separator of the locale', () => {
    const score = { level: 7, shuttle: 5 };

    expect(spanish.formatScore(standard, score, 'stages').text).toBe('6,5 periodos');
  });

  it('counts laps', () => {
    expect(american.formatScore(standard, { level: 6, shuttle: 1 }, 'laps').text).toBe('42 laps');
  });
});

describe('quantities', () => {
  it('gives pace per mile in imperial units', () => {
    expect(american.formatPace(12).text).toBe('8:03 min/mi');
  });

  it('gives distance in miles in imperial units', () => {
    expect(american.formatDistance(5000).text).toBe('3.11 mi');
  });

  it('keeps lanes in metres in imperial units', () => {
    expect(american.formatLaneDistance(1380).text).toBe('1,380 metres');
  });

  it('has no pace when standing still', () => {
    expect(british.formatPace(0).value).toBe('–:––');
  });

  it.each([british, spanish])('writes field text that parses back in $localeTag', (formatter) => {
    expect([1800, 10.13].map(formatter.formatInput).map(parseDecimal)).toEqual([1800, 10.13]);
  });
});

describe('dates', () => {
  it.each([
    ['2027-01-13', 'Today'],
    ['2027-01-12', 'Yesterday'],
    ['2026-12-31', '31 Dec 2026'],
  ])('names %s as %s on 13 January 2027', (date, expected) => {
    expect(british.formatDay(date, '2027-01-13')).toBe(expected);
  });

  // Jest cannot change the time zone of its own process.
  it('shows a goal date on its own day west of Greenwich', () => {
    const script = `const { createDateFormatter } = require('./src/i18n/dateFormatter');
      console.log(createDateFormatter(String, 'en-US').formatDate('2025-03-01'));`;

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      env: { ...process.env, TZ: 'America/Los_Angeles' },
      encoding: 'utf8',
    });

    expect(output.trim()).toBe('March 1, 2025');
  });
});

describe('device locale', () => {
  it.each([
    ['ca-ES', 'es'],
    ['es-MX', 'es'],
    ['fr-CA', 'en'],
  ])('gives %s the language %s', (localeTag, language) => {
    expect(resolveLanguage('system', localeTag)).toBe(language);
  });

  it.each([
    ['en-US', 'imperial'],
    ['en-GB', 'metric'],
    ['en', 'metric'],
  ])('gives %s %s units', (localeTag, units) => {
    expect(getDefaultUnits(localeTag)).toBe(units);
  });
});
