import type { BillInput } from '../../src/domain/records/bill';
import { FORMATS } from '../../src/i18n/formats';
import type { ServiceContext } from '../../src/services/context';
import { storeDraftDocument } from '../../src/services/documents/storeDocument';

/** Stores a one-page PDF that shows `bill`, and resolves its document id. */
export async function storeDemoInvoice(
  context: ServiceContext,
  bill: BillInput,
  patientName: string,
): Promise<string> {
  const { PDFDocument } = await import('@cantoo/pdf-lib');
  const { formatAmount, formatDate } = FORMATS.de;
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();

  page.drawText(bill.provider, { x: 60, y: 760, size: 22 });
  const lines = [
    `Rechnungsnummer: ${bill.invoiceNumber}`,
    `Rechnungsdatum: ${formatDate(bill.billDate)}`,
    `Patient: ${patientName} Beispiel`,
    '',
    'Für unsere Leistungen erlauben wir uns zu berechnen:',
    `Rechnungsbetrag: ${formatAmount(bill.amountCents)}`,
  ];
  page.drawText(lines.join('\n'), { x: 60, y: 690, size: 13, lineHeight: 22 });

  const document = await storeDraftDocument(context, {
    kind: 'pdf',
    fileName: `${bill.invoiceNumber}.pdf`,
    pageCount: 1,
    bytes: await pdf.save(),
  });
  return document.id;
}
