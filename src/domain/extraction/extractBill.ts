import type { CalendarDate } from '../calendarDate';
import { findBillAmount } from './bill/amount';
import { removeAttachments } from './bill/attachments';
import { findBillDate } from './bill/billDate';
import { findDueDate } from './bill/dueDate';
import { findIban } from './bill/iban';
import { findInvoiceNumber } from './bill/invoiceNumber';
import { findPatientId, type NamedProfile } from './bill/patient';
import { findProvider } from './bill/provider';
import type { DocumentText } from './documentText';
import { analyzeLayout } from './layout';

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

export function extractBill(
  text: DocumentText,
  { profiles, knownProviders }: BillContext,
): ExtractedBill {
  const lines = removeAttachments(analyzeLayout(text));
  const billDate = findBillDate(lines);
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
