import {
  addCalendarDays,
  countDaysBetween,
  toCalendarDate,
} from './calendarDate';

// Jest runs in Europe/Berlin, where the clocks change on 29 March and 25 October 2026.

it('takes the local date of a time shortly after midnight', () => {
  expect(toCalendarDate(new Date('2026-12-31T23:30Z'))).toBe('2027-01-01');
});

describe.each([
  ['2026-03-28', 2, '2026-03-30'],
  ['2026-03-30', -1, '2026-03-29'],
  ['2026-10-25', 1, '2026-10-26'],
  ['2028-02-28', 2, '2028-03-01'],
  ['2026-12-20', 30, '2027-01-19'],
])('%s plus %i days', (startDate, dayCount, endDate) => {
  it(`is ${endDate}`, () => {
    expect(addCalendarDays(startDate, dayCount)).toBe(endDate);
  });

  it('is counted back in whole days', () => {
    expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
  });
});
