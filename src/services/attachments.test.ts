import { addDraftDocument } from '../../test/documents';
import { addBill } from '../../test/household';
import { openTestDevice } from '../../test/testDevice';
import { getBillDetail } from './billQueries';
import { saveBill } from './bills';

async function addBillWithDocument() {
  const { context } = await openTestDevice();
  const document = await addDraftDocument(context);
  const billId = await addBill(context, { documentIds: [document.id] });
  return {
    context,
    document,
    billId,
    input: await getBillDetail(context, billId),
  };
}

it('keeps a document that the editor never saw', async () => {
  const { context, document, billId, input } = await addBillWithDocument();

  await saveBill(context, { billId, input, documentIds: [] });

  expect((await getBillDetail(context, billId)).documents).toEqual([document]);
});

it('removes a document that the user removed', async () => {
  const { context, document, billId, input } = await addBillWithDocument();

  await saveBill(context, {
    billId,
    input,
    documentIds: [],
    removedDocumentIds: [document.id],
  });

  expect((await getBillDetail(context, billId)).documents).toEqual([]);
});
