import { getFilingDeadline, getObjectionDeadline } from './deadlines';

describe('getFilingDeadline', () => {
  it('assumes 12 months until the user chooses', () => {
    expect(getFilingDeadline('2026-10-01', null)).toBe('2027-10-01');
  });

  it.each([
    ['2026-12-31', 36, '2029-12-31'],
    ['2025-08-31', 18, '2027-02-28'],
    ['2026-08-31', 18, '2028-02-29'],
    ['2024-02-29', 12, '2025-02-28'],
    ['2024-02-29', 48, '2028-02-29'],
    ['2025-03-29', 12, '2026-03-29'],
    ['2024-10-25', 24, '2026-10-25'],
  ])(
    'for a bill of %s and %i months is %s',
    (billDate, monthCount, expectedDate) => {
      expect(getFilingDeadline(billDate, monthCount)).toBe(expectedDate);
    },
  );
});

describe('getObjectionDeadline', () => {
  it.each([
    ['2026-12-15', '2027-01-15'],
    ['2027-01-31', '2027-02-28'],
    ['2028-01-31', '2028-02-29'],
    ['2027-02-28', '2027-03-28'],
    ['2026-03-01', '2026-04-01'],
    ['2026-10-01', '2026-11-01'],
  ])('for a notice of %s is %s', (noticeDate, expectedDate) => {
    expect(getObjectionDeadline(noticeDate)).toBe(expectedDate);
  });
});
