import { hasAmount } from '../amounts';
import type { Line } from '../layout';
import { matchesAny } from '../words';
import { findBillAmount } from './amount';
import { findInvoiceNumber } from './invoiceNumber';

type Page = Line[];

const HEADING_LINE_COUNT = 6;
const ATTACHMENT_HEADINGS = [
  /^anlage\b/,
  /(eigen|fremd|praxis)-?labor/,
  /laborrechnung|laborbeleg|materialbeleg/,
  /dental-?(labor|technik|studio|keramik)|zahntechni/,
];
const PAYMENT_SLIP_HEADINGS = [
  /sepa-ueberweisung|zahlschein|ueberweisungstraeger/,
];

/** Drops attached lab bills, which have their own total, date, number and account. */
export function removeAttachments(lines: readonly Line[]): Line[] {
  const pageIndexes = [...new Set(lines.map(line => line.pageIndex))];
  const pages = pageIndexes.map(pageIndex =>
    lines.filter(line => line.pageIndex === pageIndex),
  );
  const billPageCount = countBillPages(pages);
  return pages
    .filter(
      (page, index) =>
        index < billPageCount || hasHeading(page, PAYMENT_SLIP_HEADINGS),
    )
    .flat();
}

function countBillPages([firstPage = [], ...laterPages]: Page[]): number {
  const invoiceNumber = findInvoiceNumber(firstPage);
  let amountCents: number | null = null;
  let unsearchedLines = firstPage;
  for (const [index, page] of laterPages.entries()) {
    if (isDocumentStart(page, invoiceNumber)) {
      amountCents ??= findBillAmount(unsearchedLines);
      // An agency's cover letter is followed by the doctor's bill with the same total.
      if (amountCents !== null && amountCents !== findBillAmount(page)) {
        return index + 1;
      }
      unsearchedLines = [];
    }
    unsearchedLines = [...unsearchedLines, ...page];
  }
  return laterPages.length + 1;
}

function isDocumentStart(page: Page, invoiceNumber: string | null): boolean {
  if (hasHeading(page, ATTACHMENT_HEADINGS)) {
    return true;
  }
  const pageInvoiceNumber = findInvoiceNumber(page);
  return (
    invoiceNumber !== null &&
    pageInvoiceNumber !== null &&
    pageInvoiceNumber !== invoiceNumber
  );
}

function hasHeading(page: Page, headings: RegExp[]): boolean {
  return page
    .slice(0, HEADING_LINE_COUNT)
    .some(line => matchesAny(line.text, headings) && !hasAmount(line));
}
