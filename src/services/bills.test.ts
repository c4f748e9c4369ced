import {
  addBill,
  addNotice,
  editBill,
  getClaim,
  submitBill,
} from '../../test/household';
import { addBills } from '../../test/premium';
import { openTestDevice } from '../../test/testDevice';
import { getBillDetail, listKnownProviders } from './billQueries';
import { deleteBill, saveBill, setPaidDate, setTransferAmount } from './bills';
import type { ServiceContext } from './context';
import { getNoticeDetail } from './noticeQueries';

let context: ServiceContext;

beforeEach(async () => {
  ({ context } = await openTestDevice());
});

describe('saveBill', () => {
  it('recalculates the status when the amount changes', async () => {
    const billId = await addBill(context);
    await addNotice(context, { items: [{ billId, reimbursedCents: 7_000 }] });

    await editBill(context, billId, { amountCents: 20_000 });

    expect(await getClaim(context, billId)).toMatchObject({
      status: 'partly_reimbursed',
      outstandingCents: 7_000,
    });
  });

  it('keeps the submission of an edited bill', async () => {
    const billId = await addBill(context);
    await submitBill(context, billId);

    await editBill(context, billId, { note: 'Kontrolle' });

    expect(await getClaim(context, billId)).toMatchObject({
      status: 'submitted',
    });
  });

  it('rejects invalid input', async () => {
    await expect(addBill(context, { provider: '' })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  it('rejects an unknown profileId', async () => {
    await expect(
      addBill(context, { profileId: 'unknown' }),
    ).rejects.toMatchObject({ code: 'not_found' });
  });

  it("makes the category of a provider's latest bill its suggestion", async () => {
    await addBill(context, { billDate: '2026-10-02', category: 'dentist' });
    await addBill(context, { billDate: '2026-10-01', category: 'doctor' });

    expect(await listKnownProviders(context)).toMatchObject([
      { category: 'dentist' },
    ]);
  });
});

describe('a deleted bill', () => {
  async function addDeletedBill() {
    const billId = await addBill(context);
    const noticeId = await addNotice(context, { items: [{ billId }] });
    const input = await getBillDetail(context, billId);
    await deleteBill(context, billId);
    return { billId, noticeId, input };
  }

  it('is not found', async () => {
    const { billId } = await addDeletedBill();

    await expect(getBillDetail(context, billId)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('leaves its item on the notice, unlinked', async () => {
    const { noticeId } = await addDeletedBill();

    const { items } = await getNoticeDetail(context, noticeId);

    expect(items).toMatchObject([{ bill: null, reimbursedCents: 7_000 }]);
  });

  it('is restored with its items when an open editor saves it', async () => {
    const { billId, input } = await addDeletedBill();

    await saveBill(context, { billId, input, documentIds: [] });

    expect(await getClaim(context, billId)).toMatchObject({
      status: 'reimbursed',
    });
  });

  it('is not restored above the free limit', async () => {
    const { billId, input } = await addDeletedBill();
    await addBills(context, 10);

    await expect(
      saveBill(context, { billId, input, documentIds: [] }),
    ).rejects.toMatchObject({ code: 'premium_required' });
  });
});

describe('setPaidDate', () => {
  it.each([
    [null, '2026-11-01', '2026-11-01'],
    ['2026-10-15', '2026-11-01', '2026-10-15'],
    ['2026-10-15', null, null],
  ])(
    'on a bill paid %s with %s results in %s',
    async (storedDate, paidDate, expectedDate) => {
      const billId = await addBill(context, { paidDate: storedDate });

      await setPaidDate(context, { billIds: [billId], paidDate });

      expect(await getBillDetail(context, billId)).toMatchObject({
        paidDate: expectedDate,
      });
    },
  );

  it('rejects an invalid date', async () => {
    const billIds = [await addBill(context)];

    await expect(
      setPaidDate(context, { billIds, paidDate: '2026-11-31' }),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

describe('setTransferAmount', () => {
  it.each([
    [4_000, 4_000],
    [10_000, null],
  ])(
    'stores %i cents of a 100 € bill as %s',
    async (transferCents, expectedCents) => {
      const billId = await addBill(context, { transferCents: 5_000 });

      await setTransferAmount(context, { billId, transferCents });

      expect(await getBillDetail(context, billId)).toMatchObject({
        transferCents: expectedCents,
      });
    },
  );
});
