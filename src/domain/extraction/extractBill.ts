import type { CalendarDate } from '../calendarDate';
import { findBillAmount } from './bill/amount';
import { removeAttachments } from './bill/attachments';
import { findDueDate } from './bill/dueDate';
import { findIban } from './bill/iban';
import { findInvoiceNumber } from './bill/invoiceNumber';
import { findPatientId, type NamedProfile } from './bill/patient';
import { findProvider } from './bill/provider';
import type { DocumentText } from './documentText';
import { findIssueDate } from './issueDate';
import { analyzeLayout } from './layout';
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
    /\b((datum|tag) (der rechnung|des bescheide?s)|rechnungs?stellung( am)?|invoice date)$/,
    /\brechnungs(-|datum) ?(\/|und|u\.) ?[a-z]+datum$/,
    /\b(rechnungs|re|rg)[. -]*(nr\.?|nummer) ?\/ ?-?datum \S+ \/$/,
  ],
  [
    /^(?!.*(ersetzt|storn|labor|offene|abzueglich|abzgl|laut|lt\.)).*(rechnung|liquidation|honorarnote|\b(re|rg)\b)s?[. -]*(nr\.?|nummer)?( [a-z]{1,4})?( [^\s\d/]*[\d/]\S*){0,4} (vom|v)$/,
    /^\S*(rechnung|liquidation)(?!.*(bestell|auftrag|verordn|rezept|plan)).* nr\.? \S+ vom$/,
  ],
  [
    /\b(abrechnungs|bescheid|kauf|verkaufs|bon)-?datum$/,
    /^(abgerechnet|berechnet|fakturiert) am$/,
    /^(quittung|beleg|\S*bescheid)( nr\.?)?( \S+)? vom$/,
  ],
];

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
