import { hasAmount } from '../amounts';
import type { Match } from '../matches';
import { matchesAny } from '../words';

const OTHER_BILL_LABELS = [
  /\b(ersetzt|storn|urspruenglich)/, // "ersetzt Rechnung Nr."
  /\b(offenen?|aus( der| unserer)?) rechnung/, // "Aus der Rechnung Nr."
  /\b(abzueglich|abzgl|laut|lt)\b/, // "abzgl. Rechnung vom"
  /(fremd|eigen)labor/,
];

/** Whether a number or date belongs to an earlier or an enclosed bill. */
export function isOtherBillReference({ label, line }: Match<unknown>): boolean {
  // Without an amount in its line, "Laborrechnung" is the title of this bill.
  const isLabCostRow = label.includes('laborrechnung') && hasAmount(line);
  return isLabCostRow || matchesAny(label, OTHER_BILL_LABELS);
}
