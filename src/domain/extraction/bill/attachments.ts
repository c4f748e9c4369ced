import type { Line } from '../layout';
import { findBillAmount } from './amount';
import { findInvoiceNumber } from './invoiceNumber';

const HEADING_LINE_COUNT = 6;
const ATTACHMENT_HEADING_PATTERN =
  /^anlage\b|(eigen|fremd|praxis)-?labor|labor(rechnung|beleg)|dental-?(labor|technik|studio|keramik)|zahntechni|materialbeleg/;
const PAYMENT_SLIP_PATTERN =
  /sepa-ueberweisung|zahlschein|ueberweisungstraeger/;

/** Drops attached lab bills, which have their own total, date, number and account. */
export function removeAttachments(lines: readonly Line[]): Line[] {
  const billLines: Line[] = [];
  let isInAttachment = false;
  for (const pageIndex of new Set(lines.map(line => line.pageIndex))) {
    const pageLines = lines.filter(line => line.pageIndex === pageIndex);
    isInAttachment ||= isAttachmentStart(pageLines, billLines);
    if (!isInAttachment || hasHeading(pageLines, PAYMENT_SLIP_PATTERN)) {
      billLines.push(...pageLines);
    }
  }
  return billLines;
}

function isAttachmentStart(pageLines: Line[], billLines: Line[]): boolean {
  if (
    !hasHeading(pageLines, ATTACHMENT_HEADING_PATTERN) &&
    !hasOtherInvoiceNumber(pageLines, billLines)
  ) {
    return false;
  }
  // An agency's cover letter is followed by the doctor's bill with the same total.
  const amountCents = findBillAmount(billLines);
  return amountCents !== null && amountCents !== findBillAmount(pageLines);
}

function hasOtherInvoiceNumber(pageLines: Line[], billLines: Line[]): boolean {
  const firstPageLines = billLines.filter(
    line => line.pageIndex === billLines[0]?.pageIndex,
  );
  const invoiceNumber = findInvoiceNumber(firstPageLines);
  const pageInvoiceNumber = findInvoiceNumber(pageLines);
  return (
    invoiceNumber !== null &&
    pageInvoiceNumber !== null &&
    pageInvoiceNumber !== invoiceNumber
  );
}

function hasHeading(pageLines: Line[], pattern: RegExp): boolean {
  return pageLines
    .slice(0, HEADING_LINE_COUNT)
    .some(({ text }) => pattern.test(text) && !/\d,\d\d/.test(text));
}
