import type { CalendarDate } from '../../calendarDate';
import { findDates } from '../dates';
import { selectIssueDate } from '../issueDate';
import type { Line } from '../layout';
import type { LabelRule } from '../matches';
import { DESCRIPTIVE_TITLE } from './invoiceNumber';
import { isOtherBillReference } from './otherBills';

/** Follows a title: " vom", " Nr. 12 vom", "snummer PT 118/26 v." */
const NUMBER_AND_PREPOSITION = [
  /s?([. -]*(nr\.?|nummer))?/,
  /( [a-z]{1,4})?/, // the prefix of the number
  /( [^\s\d/]*[\d/]\S*){0,4}/, // its groups, each with a digit or a slash
  /[ .-]* (vom|v)$/,
]
  .map(part => part.source)
  .join('');

/** In order of precedence. */
const BILL_DATE_RULES: LabelRule[] = [
  [
    /\b(rechnungs|liquidations|beleg|quittungs|faktura)[ -]*(datum|dat|tag)$/,
    /\b(re|rg|rech|rechn|liq)[. -]*(datum|dat|tag)$/, // "Rg.-Dat."
    /\b(datum|tag) (der rechnung|des bescheide?s)$/,
    /\brechnungs?stellung( am)?$/,
    /\binvoice date$/,
    /\brechnungs(-|datum) ?(\/|und|u\.) ?[a-z]+datum$/, // "Rechnungs-/Lieferdatum"
    /\b(rechnungs|beleg|re|rg)[. -]*(nr\.?|nummer) ?\/ ?-?datum \S+ \/$/, // "Rg.-Nr. / Datum: 12 /"
  ],
  [
    new RegExp(`(rechnung|liquidation|honorarnote)${NUMBER_AND_PREPOSITION}`),
    new RegExp(`${DESCRIPTIVE_TITLE}\\.?${NUMBER_AND_PREPOSITION}`),
    new RegExp(`\\b(re|rg)\\b\\.?${NUMBER_AND_PREPOSITION}`),
  ],
  [
    /\b(abrechnungs|bescheid|kauf|verkaufs|bon)-?datum$/,
    /^(abgerechnet|berechnet|fakturiert) am$/,
    new RegExp(`^(quittung|beleg|\\S*bescheid)${NUMBER_AND_PREPOSITION}`),
  ],
];

export function findBillDate(lines: readonly Line[]): CalendarDate | null {
  return selectIssueDate(
    findDates(lines).filter(date => !isOtherBillReference(date)),
    BILL_DATE_RULES,
  );
}
