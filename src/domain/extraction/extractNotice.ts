import type { CalendarDate } from '../calendarDate';
import { mapPayers, type Payer } from '../payer';
import { findDates } from './dates';
import type { DocumentText } from './documentText';
import { selectIssueDate } from './issueDate';
import { analyzeLayout, type Line } from './layout';
import { classifyAmounts } from './notice/amountRoles';
import { findEntries } from './notice/entries';
import {
  type CandidateBill,
  type ExtractedNoticeItem,
  matchBills,
} from './notice/matchBills';
import {
  type ExtractedWithholding,
  findTotalPaid,
  findWithholdings,
} from './notice/totals';

export type { CandidateBill };

/** A field is `null` if the document omits it or is ambiguous. */
export interface ExtractedNotice {
  payer: Payer | null;
  noticeDate: CalendarDate | null;
  totalPaidCents: number | null;
  withholdings: ExtractedWithholding[];
  items: ExtractedNoticeItem[];
}

/** Each payer also mentions the other, so the one with more matching patterns wins. */
const PAYER_PATTERNS: Record<Payer, RegExp[]> = {
  benefits: [
    /beihilfe-?bescheid/,
    /beihilfe(stelle|nummer|-nr|antrag)|personal(nummer|-nr)/,
    /beihilfefaehig|bemessungssatz/,
    /festsetzung|festgesetzt/,
    /widerspruch|rechtsbehelf/,
    /kostendaempfung|\b(bbhv|bvo)\b/,
    /landesamt|verwaltungsamt|bezirksregierung|versorgungskasse/,
  ],
  insurer: [
    /(leistungs|erstattungs)(abrechnung|mitteilung|uebersicht)/,
    /kranken\S* (ag|a\. ?g|vvag)\b/, // "Krankenversicherung a. G."
    /versicherungs(schein|nummer|-nr)|vers\.-nr|\bvertrag/,
    /\btarif/,
    /selbstbe(halt|teiligung)|beitragsrueck/,
    /versicherte person|erstattungsfaehig/,
  ],
};

const NOTICE_DATE_LABELS = [
  /\b(bescheid|abrechnungs|festsetzungs)-?datum$/,
  /^\S*(bescheid|abrechnung|mitteilung|festsetzung)( nr\.? \S+)? vom$/, // "Beihilfebescheid Nr. 4 vom"
  /^\S*(bescheid|abrechnung|mitteilung)$/, // the date beside the title
];

/**
 * Reads a notice and links its items to `candidateBills` by amount, then by
 * date and person. A bill that does not await the payer also needs its date.
 */
export function extractNotice(
  text: DocumentText,
  candidateBills: readonly CandidateBill[],
): ExtractedNotice {
  const lines = analyzeLayout(text);
  const payer = findPayer(lines);
  const amounts = classifyAmounts(lines);
  const entries = findEntries(lines, amounts, [
    ...new Set(candidateBills.map(bill => bill.profileName)),
  ]);
  const withholdings = findWithholdings(amounts, entries);
  const firstItemLineIndex =
    entries[0]?.firstLineIndex ??
    amounts.find(amount => amount.isTableRow)?.line.index;
  const headingLines = lines.slice(0, firstItemLineIndex);
  return {
    payer,
    noticeDate: selectIssueDate(findDates(headingLines), [NOTICE_DATE_LABELS]),
    totalPaidCents: findTotalPaid(amounts, entries, withholdings),
    withholdings,
    items: matchBills(entries, candidateBills, payer),
  };
}

function findPayer(lines: Line[]): Payer | null {
  const text = lines.map(line => line.text).join(' ');
  const scores = mapPayers(
    payer => PAYER_PATTERNS[payer].filter(pattern => pattern.test(text)).length,
  );
  if (scores.benefits === scores.insurer) {
    return null;
  }
  return scores.benefits > scores.insurer ? 'benefits' : 'insurer';
}
