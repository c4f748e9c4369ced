import { addBill, addNotice, editNotice, getClaim } from '../../test/household';
import { openTestDevice } from '../../test/testDevice';
import type { CalendarDate } from '../domain/calendarDate';
import { getBillDetail } from './billQueries';
import type { ServiceContext } from './context';
import { getNoticeDetail, getNoticePage } from './noticeQueries';
import { deleteNotice } from './notices';

let context: ServiceContext;
let billId: string;
/** Reimburses 60 € of the expected 70 € on 12 November. */
let noticeId: string;

async function getReimbursedCents(id = billId): Promise<number> {
  return (await getClaim(context, id)).reimbursedCents;
}

function addCorrection(replacesNoticeId: string, reimbursedCents: number) {
  return addNotice(context, {
    replacesNoticeId,
    noticeDate: '2026-11-20',
    items: [{ billId, reimbursedCents }],
  });
}

function addTopUp(noticeDate: CalendarDate) {
  return addNotice(context, {
    noticeDate,
    items: [{ billId, claimedCents: 1_000, reimbursedCents: 1_000 }],
  });
}

beforeEach(async () => {
  ({ context } = await openTestDevice());
  billId = await addBill(context);
  noticeId = await addNotice(context, {
    items: [{ billId, reimbursedCents: 6_000 }],
  });
});

describe('editing a notice', () => {
  it('recalculates the bill of a removed item', async () => {
    await editNotice(context, noticeId, { items: [] });

    expect(await getClaim(context, billId)).toMatchObject({
      status: 'not_submitted',
    });
  });

  it('moves the amount of a relinked item to its new bill', async () => {
    const otherBillId = await addBill(context);

    await editNotice(context, noticeId, {
      itemChanges: { billId: otherBillId },
    });

    expect(await getReimbursedCents(billId)).toBe(0);
    expect(await getReimbursedCents(otherBillId)).toBe(6_000);
  });

  it('moves the amount to a changed payer', async () => {
    await editNotice(context, noticeId, { payer: 'insurer' });

    const { claims } = await getBillDetail(context, billId);
    expect(claims).toMatchObject({
      benefits: { reimbursedCents: 0 },
      insurer: { reimbursedCents: 6_000 },
    });
  });

  it.each([
    { totalPaidCents: -1 },
    { itemChanges: { reimbursedCents: -1 } },
    { withholdings: [{ year: 26, amountCents: 1 }] },
  ])('rejects %j', async changes => {
    await expect(editNotice(context, noticeId, changes)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

it('recalculates the bills of a deleted notice', async () => {
  await deleteNotice(context, noticeId);

  expect(await getReimbursedCents()).toBe(0);
});

it('takes the earliest notice as the first one, whenever it was entered', async () => {
  await addTopUp('2026-11-11');

  expect(await getClaim(context, billId)).toMatchObject({
    claimedDifferenceCents: -9_000,
  });
});

describe('corrections', () => {
  it('count only the last one of a chain', async () => {
    await addCorrection(await addCorrection(noticeId, 6_500), 7_000);

    expect(await getReimbursedCents()).toBe(7_000);
  });

  it('remove the item of a bill that they omit', async () => {
    await addNotice(context, { replacesNoticeId: noticeId, items: [] });

    expect(await getReimbursedCents()).toBe(0);
  });

  it('restore the replaced notice when they are deleted', async () => {
    const correctionId = await addCorrection(noticeId, 7_000);

    await deleteNotice(context, correctionId);

    expect(await getReimbursedCents()).toBe(6_000);
  });

  it('keep the original replaced when the middle of a chain is deleted', async () => {
    const middleId = await addCorrection(noticeId, 6_500);
    await addCorrection(middleId, 7_000);

    await deleteNotice(context, middleId);

    expect(await getReimbursedCents()).toBe(7_000);
  });

  it('are limited to one per notice', async () => {
    await addCorrection(noticeId, 6_500);

    await expect(addCorrection(noticeId, 7_000)).rejects.toMatchObject({
      code: 'notice_already_replaced',
    });
  });

  it('keep replacing their original when an edit passes another replacesNoticeId', async () => {
    const correctionId = await addCorrection(noticeId, 7_000);

    await editNotice(context, correctionId, { replacesNoticeId: null });

    expect(await getReimbursedCents()).toBe(7_000);
  });

  it.each(['2026-11-12', '2026-11-15'])(
    'stay the first notice before a top-up of %s',
    async topUpDate => {
      await addTopUp(topUpDate);

      await addCorrection(await addCorrection(noticeId, 5_000), 6_000);

      expect(await getClaim(context, billId)).toMatchObject({
        discrepancy: 'none',
      });
    },
  );

  it('are the latest answer after an earlier top-up', async () => {
    await addTopUp('2026-11-15');

    await addCorrection(noticeId, 5_000);

    expect(await getClaim(context, billId)).toMatchObject({
      answeredDate: '2026-11-20',
    });
  });

  it('follow a changed date of an original that lacks their bill', async () => {
    await editNotice(context, noticeId, { items: [] });
    await addCorrection(noticeId, 6_000);
    await addTopUp('2026-11-10');

    await editNotice(context, noticeId, { noticeDate: '2026-11-01' });

    expect(await getClaim(context, billId)).toMatchObject({
      discrepancy: 'none',
    });
  });

  it('are linked from the notice that they replace', async () => {
    const correctionId = await addCorrection(noticeId, 7_000);

    const { correction } = await getNoticeDetail(context, noticeId);

    expect(correction?.id).toBe(correctionId);
  });
});

describe('getNoticePage', () => {
  it('lists the newest notice first and marks the replaced one', async () => {
    const correctionId = await addCorrection(noticeId, 7_000);

    const { notices } = await getNoticePage(context, null, 0);

    expect(notices).toMatchObject([
      { id: correctionId, isReplaced: false },
      { id: noticeId, isReplaced: true },
    ]);
  });

  it.each([
    ['benefits', 1],
    ['insurer', 0],
  ] as const)(
    "counts only that payer's discrepancies on a notice from %s",
    async (payer, discrepancyCount) => {
      await addNotice(context, {
        payer: 'insurer',
        items: [{ billId, reimbursedCents: 3_000 }],
      });

      const { notices } = await getNoticePage(context, payer, 0);

      expect(notices).toMatchObject([{ payer, discrepancyCount }]);
    },
  );

  it("does not count another notice's discrepancy", async () => {
    await addNotice(context, { items: [{ billId: await addBill(context) }] });

    const { notices } = await getNoticePage(context, null, 0);

    expect(notices.map(notice => notice.discrepancyCount)).toEqual([0, 1]);
  });

  it('reports a total that differs from the items', async () => {
    await editNotice(context, noticeId, { totalPaidCents: 5_900 });

    const { notices } = await getNoticePage(context, null, 0);

    expect(notices).toMatchObject([{ balance: { differenceCents: -100 } }]);
  });
});
