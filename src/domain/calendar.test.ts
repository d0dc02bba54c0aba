import { addDays, countDays, getWeekStart } from './calendar';

it('counts whole days across a daylight saving change', () => {
  expect(countDays('2027-03-20', '2027-04-03')).toBe(14);
});

it('counts backwards to an earlier date', () => {
  expect(countDays('2027-01-02', '2026-12-31')).toBe(-2);
});

it('adds days across a leap day', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01');
});

it.each(['2027-01-04', '2027-01-10'])('starts the week of %s on Monday 4 January', (date) => {
  expect(getWeekStart(date)).toBe('2027-01-04');
});
