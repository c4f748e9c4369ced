import { buildBill, buildBillInput } from '../../test/builders';
import {
  exceedsFullCoverage,
  getRatesOnDate,
  resolveBillRates,
  truncateRateHistory,
} from './rates';

const FIRST_PERIOD = {
  benefitRate: 50,
  insurerRate: 50,
  validUntil: '2026-06-30',
};
const HISTORY = {
  benefitRate: 70,
  insurerRate: 30,
  earlierRates: [FIRST_PERIOD],
};

describe('getRatesOnDate', () => {
  it.each([
    ['2020-01-01', 50],
    ['2026-06-30', 50],
    ['2026-07-01', 70],
  ])('on %s returns %i %%', (date, expectedRate) => {
    expect(getRatesOnDate(HISTORY, date).benefitRate).toBe(expectedRate);
  });
});

describe('truncateRateHistory', () => {
  it('ends the current rates on the day before the new ones', () => {
    expect(truncateRateHistory(HISTORY, { date: '2028-03-01' })).toEqual([
      FIRST_PERIOD,
      { benefitRate: 70, insurerRate: 30, validUntil: '2028-02-29' },
    ]);
  });

  it('replaces rates that started on the same day', () => {
    expect(truncateRateHistory(HISTORY, { date: '2026-07-01' })).toEqual([
      FIRST_PERIOD,
    ]);
  });

  it('shortens the period in which a backdated change starts', () => {
    expect(truncateRateHistory(HISTORY, { date: '2026-04-01' })).toEqual([
      { ...FIRST_PERIOD, validUntil: '2026-03-31' },
    ]);
  });

  it('removes every period for rates that always applied', () => {
    expect(truncateRateHistory(HISTORY, 'always')).toEqual([]);
  });
});

describe('resolveBillRates', () => {
  const storedRates = { benefitRate: 80, insurerRate: 20 };

  it.each([
    [{ amountCents: 20_000 }, 80],
    [{ profileId: 'profile-2' }, 70],
    [{ treatmentDate: '2026-06-20' }, 50],
    [{ billDate: '2026-06-20' }, 50],
    [{ rateOverride: { benefitRate: 100, insurerRate: 0 } }, 100],
  ])(
    'after the edit %j of a bill at 80 %% returns %i %%',
    (changes, expectedRate) => {
      const rates = resolveBillRates(
        buildBillInput(changes),
        HISTORY,
        buildBill(storedRates),
      );

      expect(rates.benefitRate).toBe(expectedRate);
    },
  );

  it("returns to the profile's rates when the override is removed", () => {
    const storedBill = buildBill({ ...storedRates, rateOverride: storedRates });

    expect(resolveBillRates(buildBillInput(), HISTORY, storedBill)).toEqual({
      benefitRate: 70,
      insurerRate: 30,
    });
  });
});

describe('exceedsFullCoverage', () => {
  it.each([
    [30, false],
    [31, true],
  ])('at 70 %% and %i %% is %s', (insurerRate, isExceeded) => {
    expect(exceedsFullCoverage({ benefitRate: 70, insurerRate })).toBe(
      isExceeded,
    );
  });
});
