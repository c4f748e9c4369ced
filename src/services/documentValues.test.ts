import { readFixture } from '../../test/fixtures/readFixture';
import { addBill, addProfile } from '../../test/household';
import { openTestDevice } from '../../test/testDevice';
import type { ServiceContext } from './context';
import { storeDraftDocument } from './documents/storeDocument';
import { readBillValues, readNoticeValues } from './documentValues';

/** The values of `bills/gp-goae.pdf`. */
const FIXTURE_BILL = {
  provider: 'Dr. med. Helga Beispielmann',
  billDate: '2026-04-03',
  amountCents: 6_291,
};

async function storeFixture(
  context: ServiceContext,
  fileName: string,
): Promise<string> {
  const { id } = await storeDraftDocument(context, {
    kind: 'pdf',
    fileName,
    pageCount: 1,
    bytes: readFixture(fileName),
  });
  return id;
}

it("adds a known provider's category to the values of a bill", async () => {
  const { context } = await openTestDevice();
  await addBill(context, {
    provider: FIXTURE_BILL.provider,
    category: 'other',
  });
  const documentId = await storeFixture(context, 'bills/gp-goae.pdf');

  expect(await readBillValues(context, documentId)).toMatchObject({
    ...FIXTURE_BILL,
    category: 'other',
  });
});

it('drops a bill date in the future', async () => {
  const { context } = await openTestDevice({ today: '2026-04-02' });
  const documentId = await storeFixture(context, 'bills/gp-goae.pdf');

  expect(await readBillValues(context, documentId)).toMatchObject({
    billDate: null,
  });
});

it("links a notice's item to a bill that was never marked submitted", async () => {
  const { context } = await openTestDevice();
  await addProfile(context, { name: 'Erika' });
  const billId = await addBill(context, FIXTURE_BILL);
  const documentId = await storeFixture(
    context,
    'notices/benefits-table-deductible.pdf',
  );

  const { items } = await readNoticeValues(context, documentId);

  expect(items.find(item => item.bill?.id === billId)).toMatchObject({
    reimbursedCents: 4_404,
  });
});
