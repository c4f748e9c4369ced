import type { CalendarDate } from '../calendarDate';
import { findBillAmount } from './bill/amount';
import { findDueDate } from './bill/dueDate';
import { findIban } from './bill/iban';
import { findInvoiceNumber } from './bill/invoiceNumber';
import { findPatientId, type NamedProfile } from './bill/patient';
import { findProvider } from './bill/provider';
import type { DocumentText } from './documentText';
import { findIssueDate } from './issueDate';
import { analyzeLayout, type Line } from './layout';
import type { LabelRule } from './matches';

interface BillContext {
  profiles: readonly NamedProfile[];
  /** The providers of the user's earlier bills. */
  knownProviders: readonly string[];
}

/** A field is `null` if the document omits it or is ambiguous. */
export interface ExtractedBill {
  amountCents: number | null;
  billDate: CalendarDate | null;
  invoiceNumber: string | null;
  dueDate: CalendarDate | null;
  iban: string | null;
  provider: string | null;
  profileId: string | null;
}

/** In order of precedence. */
const BILL_DATE_RULES: LabelRule[] = [
  [
    /\b(rechnungs|liquidations|beleg|quittungs|faktura|re|rg|rech|rechn)[. -]*(datum|dat|tag)$/,
    /\b(datum der rechnung|rechnungs?stellung( am)?)$/,
    /\b(rechnungs|re|rg)[. -]*(nr\.?|nummer) ?\/ ?-?datum \S+ \/$/,
  ],
  [
    /^(?!.*(ersetzt|storn|labor|offene|abzueglich|abzgl|laut|lt\.)).*(rechnung|liquidation|honorarnote|\b(re|rg)\b)s?[. -]*(nr\.?|nummer)?( [a-z]{1,4})?( \S*[\d/]\S*)* vom$/,
  ],
];

const PAGE_HEADING_LINE_COUNT = 6;
const ATTACHMENT_PATTERN =
  /^anlage\b|(eigen|fremd|dental|praxis)-?labor|labor(rechnung|beleg)|(dental|zahn)technik|materialbeleg/;

export function extractBill(
  text: DocumentText,
  { profiles, knownProviders }: BillContext,
): ExtractedBill {
  const lines = removeAttachments(analyzeLayout(text));
  const billDate = findIssueDate(lines, BILL_DATE_RULES);
  return {
    amountCents: findBillAmount(lines),
    billDate,
    invoiceNumber: findInvoiceNumber(lines),
    dueDate: findDueDate(lines, billDate),
    iban: findIban(lines),
    provider: findProvider(lines, knownProviders),
    profileId: findPatientId(lines, profiles),
  };
}

/** An attached lab bill has its own total, date, number and account. */
function removeAttachments(lines: Line[]): Line[] {
  const pageIndexes = new Set(lines.map(line => line.pageIndex));
  const billLines: Line[] = [];
  let invoiceNumber: string | null = null;
  for (const pageIndex of pageIndexes) {
    const pageLines = lines.filter(line => line.pageIndex === pageIndex);
    const pageInvoiceNumber = findInvoiceNumber(pageLines);
    invoiceNumber ??= pageInvoiceNumber;
    const hasOtherNumber =
      pageInvoiceNumber !== null && pageInvoiceNumber !== invoiceNumber;
    if (
      (hasOtherNumber || hasAttachmentHeading(pageLines)) &&
      findBillAmount(billLines) !== null
    ) {
      break;
    }
    billLines.push(...pageLines);
  }
  return billLines;
}

function hasAttachmentHeading(pageLines: Line[]): boolean {
  return pageLines
    .slice(0, PAGE_HEADING_LINE_COUNT)
    .some(({ text }) => ATTACHMENT_PATTERN.test(text) && !/\d,\d\d/.test(text));
}
