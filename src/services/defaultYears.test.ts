import { addBill } from '../../test/household';
import { openTestDevice } from '../../test/testDevice';
import { getDefaultYears } from './defaultYears';

async function getYearsOn(today: string, billDates: string[]) {
  const { context } = await openTestDevice({ today });
  for (const billDate of billDates) {
    await addBill(context, { billDate });
  }
  return getDefaultYears(context);
}

it.each([
  [[], 2027],
  [['2025-12-20'], 2027],
  [['2026-12-20'], 2026],
  [['2026-12-20', '2027-01-04'], 2027],
])(
  'opens the overview of January 2027 with bills of %j on %i',
  async (billDates, expectedYear) => {
    const { overviewYear } = await getYearsOn('2027-01-09', billDates);

    expect(overviewYear).toBe(expectedYear);
  },
);

it.each([
  ['2027-01-09', ['2027-01-04'], 2027],
  ['2027-07-31', ['2026-12-20', '2027-01-04'], 2026],
  ['2027-08-01', ['2026-12-20', '2027-01-04'], 2027],
  ['2027-08-01', ['2026-12-20'], 2026],
])(
  'opens the tax summary of %s with bills of %j on %i',
  async (today, billDates, expectedYear) => {
    const { taxYear } = await getYearsOn(today, billDates);

    expect(taxYear).toBe(expectedYear);
  },
);
