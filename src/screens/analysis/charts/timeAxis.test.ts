import { getDayStartMs } from '../../../domain/calendar';
import { createI18n } from '../../../i18n/createI18n';
import { createDateFormatter } from '../../../i18n/dateFormatter';
import { createTimeAxis } from './timeAxis';

const formatter = createDateFormatter(createI18n('en').t, 'en-GB');

describe('createTimeAxis', () => {
  it.each([
    ['no date', [], []],
    ['one date', ['2027-01-10'], ['10 Jan']],
    ['the same date twice', ['2027-01-10', '2027-01-10'], ['10 Jan']],
    ['consecutive dates', ['2027-01-09', '2027-01-10'], ['9 Jan', '10 Jan']],
    ['weeks', ['2026-12-21', '2027-01-10'], ['21 Dec', '31 Dec', '10 Jan']],
    ['years', ['2024-03-01', '2026-06-01'], ['1 Mar 2024', '1 Jun 2026']],
  ])('labels %s', (_name, dates, expectedLabels) => {
    const { ticks } = createTimeAxis(dates.map(getDayStartMs), '2027-01-13', formatter);

    expect(ticks.map((tick) => tick.label)).toEqual(expectedLabels);
  });
});
