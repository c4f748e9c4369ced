import {
  addBill,
  addNotice,
  addProfile,
  changeBenefitRate,
  editBill,
  editNotice,
  getClaim,
  submitBill,
} from '../../test/household';
import { openTestDevice, TODAY } from '../../test/testDevice';
import { PAYERS } from '../domain/payer';
import { getBillDetail, listAwaitingBills } from './billQueries';
import type { ServiceContext } from './context';
import { deleteNotice } from './notices';
import {
  getSubmissionPreview,
  markSubmitted,
  setAcceptedDate,
  setObjectedDate,
  undoSubmission,
} from './submissions';

let context: ServiceContext;

beforeEach(async () => {
  ({ context } = await openTestDevice());
});

describe('markSubmitted', () => {
  function submitToBothPayers(billIds: string[], includesHeldBills = false) {
    return markSubmitted(context, {
      billIds,
      payers: [...PAYERS],
      date: '2026-11-10',
      includesHeldBills,
    });
  }

  it('keeps the date of an earlier submission', async () => {
    const billId = await addBill(context);
    await submitBill(context, billId, 'benefits', '2026-11-02');

    await submitToBothPayers([billId]);

    const { submissions } = await getBillDetail(context, billId);
    expect(submissions).toMatchObject({
      benefits: { submittedDate: '2026-11-02' },
      insurer: { submittedDate: '2026-11-10' },
    });
  });

  it('sends a held-back bill only to the benefits office', async () => {
    const billId = await addBill(context, { holdForRefund: true });

    await submitToBothPayers([billId]);

    expect(await getBillDetail(context, billId)).toMatchObject({
      holdForRefund: true,
      claims: {
        benefits: { status: 'submitted' },
        insurer: { status: 'not_submitted' },
      },
    });
  });

  it('clears the hold with includesHeldBills', async () => {
    const billId = await addBill(context, { holdForRefund: true });

    await submitToBothPayers([billId], true);

    expect(await getBillDetail(context, billId)).toMatchObject({
      holdForRefund: false,
      claims: { insurer: { status: 'submitted' } },
    });
  });

  it('submits no bill when the date is before one of them', async () => {
    const billIds = [
      await addBill(context),
      await addBill(context, { billDate: '2026-11-11' }),
    ];

    await expect(submitToBothPayers(billIds)).rejects.toMatchObject({
      code: 'submission_before_bill_date',
    });

    expect(await listAwaitingBills(context, 'benefits')).toEqual([]);
  });

  it('accepts the bill date itself', async () => {
    const billId = await addBill(context, { billDate: '2026-11-10' });

    await submitToBothPayers([billId]);

    expect(await listAwaitingBills(context, 'benefits')).toMatchObject([
      { id: billId },
    ]);
  });

  it('rejects an invalid date', async () => {
    const billId = await addBill(context);

    await expect(
      submitBill(context, billId, 'benefits', '2026-11-31'),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

it('undoes a submission', async () => {
  const billId = await addBill(context);
  await submitBill(context, billId);

  await undoSubmission(context, { billId, payer: 'benefits' });

  expect(await getClaim(context, billId)).toMatchObject({
    status: 'not_submitted',
    outstandingCents: 0,
  });
});

it('previews how many bills each payer has yet to receive', async () => {
  const heldId = await addBill(context, { holdForRefund: true });
  const benefitsOnlyId = await addBill(context, {
    rateOverride: { benefitRate: 100, insurerRate: 0 },
  });

  const preview = await getSubmissionPreview(context, [heldId, benefitsOnlyId]);

  expect(preview).toMatchObject({
    billCounts: { benefits: 2, insurer: 1 },
    heldBillCount: 1,
  });
});

describe('a shortfall of 10 €', () => {
  let profileId: string;
  let billId: string;
  let noticeId: string;

  async function getDiscrepancy() {
    return (await getClaim(context, billId)).discrepancy;
  }

  beforeEach(async () => {
    profileId = await addProfile(context);
    billId = await addBill(context);
    noticeId = await addNotice(context, {
      items: [{ billId, reimbursedCents: 6_000 }],
    });
  });

  describe('that is accepted', () => {
    function acceptDiscrepancy() {
      return setAcceptedDate(context, {
        billId,
        payer: 'benefits',
        date: TODAY,
      });
    }

    beforeEach(acceptDiscrepancy);

    it.each([
      [
        'an undo',
        () =>
          setAcceptedDate(context, { billId, payer: 'benefits', date: null }),
      ],
      [
        'a new item',
        () => addNotice(context, { items: [{ billId, reimbursedCents: 500 }] }),
      ],
      [
        'a reduced item',
        () =>
          editNotice(context, noticeId, {
            itemChanges: { reimbursedCents: 600 },
          }),
      ],
      [
        'a higher bill amount',
        () => editBill(context, billId, { amountCents: 100_000 }),
      ],
      [
        'a higher rate',
        () => changeBenefitRate(context, profileId, 80, 'always'),
      ],
    ])('is open again after %s', async (_, applyChange) => {
      await applyChange();

      expect(await getDiscrepancy()).toBe('open');
    });

    it('is open again after the deletion of a top-up', async () => {
      const topUpId = await addNotice(context, {
        items: [{ billId, reimbursedCents: 900 }],
      });
      await acceptDiscrepancy();

      await deleteNotice(context, topUpId);

      expect(await getDiscrepancy()).toBe('open');
    });

    it('is open again after a correction that omits its top-up', async () => {
      const topUpId = await addNotice(context, {
        items: [{ billId, reimbursedCents: 900 }],
      });
      await acceptDiscrepancy();

      await addNotice(context, { replacesNoticeId: topUpId, items: [] });

      expect(await getDiscrepancy()).toBe('open');
    });

    it.each([
      [
        "the other payer's item",
        () => addNotice(context, { payer: 'insurer', items: [{ billId }] }),
      ],
      [
        'a note on the notice',
        () => editNotice(context, noticeId, { note: 'Geprüft' }),
      ],
      [
        'a note on the bill',
        () => editBill(context, billId, { note: 'Geprüft' }),
      ],
    ])('stays accepted after %s', async (_, applyChange) => {
      await applyChange();

      expect(await getDiscrepancy()).toBe('accepted');
    });

    it('stays accepted after the deletion of a replaced notice', async () => {
      await addNotice(context, {
        replacesNoticeId: noticeId,
        items: [{ billId, reimbursedCents: 6_500 }],
      });
      await acceptDiscrepancy();

      await deleteNotice(context, noticeId);

      expect(await getDiscrepancy()).toBe('accepted');
    });

    it('can still be objected to', async () => {
      await setObjectedDate(context, {
        billId,
        payer: 'benefits',
        date: TODAY,
      });

      expect(await getDiscrepancy()).toBe('objected');
    });
  });

  describe('with an objection', () => {
    beforeEach(() =>
      setObjectedDate(context, { billId, payer: 'benefits', date: TODAY }),
    );

    it.each([
      ['benefits', 1],
      ['insurer', 0],
    ] as const)(
      'makes %s owe an answer for %i bills',
      async (payer, expectedCount) => {
        expect(await listAwaitingBills(context, payer)).toHaveLength(
          expectedCount,
        );
      },
    );

    it('is open again when a new item refuses it', async () => {
      await addNotice(context, {
        noticeDate: TODAY,
        items: [{ billId, reimbursedCents: 0 }],
      });

      expect(await getDiscrepancy()).toBe('open');
    });

    it('keeps the objection when the item is edited', async () => {
      await editNotice(context, noticeId, {
        itemChanges: { reimbursedCents: 600 },
      });

      expect(await getDiscrepancy()).toBe('objected');
    });
  });
});
