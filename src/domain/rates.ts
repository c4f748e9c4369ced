import { addCalendarDays, type CalendarDate } from './calendarDate';
import type { Bill, BillInput } from './records/bill';
import type { Profile, Rates } from './records/profile';

type RateHistory = Rates & Pick<Profile, 'earlierRates'>;
type BillDates = Pick<BillInput, 'billDate' | 'treatmentDate'>;
type RateCriteria = BillDates & Pick<BillInput, 'profileId' | 'rateOverride'>;

/** `always` corrects a mistake: the rates replace the whole history. */
export type RatesStart = { date: CalendarDate } | 'always';

export function getTreatmentDate(bill: BillDates): CalendarDate {
  return bill.treatmentDate ?? bill.billDate;
}

export function pickRates({ benefitRate, insurerRate }: Rates): Rates {
  return { benefitRate, insurerRate };
}

export function hasSameRates(left: Rates, right: Rates): boolean {
  return (
    left.benefitRate === right.benefitRate &&
    left.insurerRate === right.insurerRate
  );
}

export function getDefaultInsurerRate(benefitRate: number): number {
  return 100 - benefitRate;
}

export function exceedsFullCoverage(rates: Rates): boolean {
  return rates.benefitRate + rates.insurerRate > 100;
}

export function getRatesOnDate(
  history: RateHistory,
  date: CalendarDate,
): Rates {
  return pickRates(
    history.earlierRates.find(period => date <= period.validUntil) ?? history,
  );
}

/** Returns the periods of `history` that remain when new rates apply from `start`. */
export function truncateRateHistory(
  history: RateHistory,
  start: RatesStart,
): Profile['earlierRates'] {
  if (start === 'always') {
    return [];
  }
  const validUntil = addCalendarDays(start.date, -1);
  return [
    ...history.earlierRates.filter(period => period.validUntil < validUntil),
    { ...getRatesOnDate(history, validUntil), validUntil },
  ];
}

export function isAffectedByRateChange(
  bill: Bill,
  rates: Rates,
  start: RatesStart,
): boolean {
  const isInPeriod = start === 'always' || getTreatmentDate(bill) >= start.date;
  return isInPeriod && bill.rateOverride === null && !hasSameRates(bill, rates);
}

/** An edited bill keeps its stored rates unless what selects them changed. */
export function resolveBillRates(
  input: RateCriteria,
  profile: RateHistory,
  storedBill?: Bill,
): Rates {
  if (input.rateOverride) {
    return input.rateOverride;
  }
  const keepsStoredRates =
    storedBill?.rateOverride === null &&
    storedBill.profileId === input.profileId &&
    getTreatmentDate(storedBill) === getTreatmentDate(input);
  return keepsStoredRates
    ? pickRates(storedBill)
    : getRatesOnDate(profile, getTreatmentDate(input));
}
