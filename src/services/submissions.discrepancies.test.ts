import { buildMatchedItem } from '../../test/builders';
import {
  addBill,
  addNotice,
  addProfile,
  changeBenefitRate,
  editBill,
  editNotice,
  getClaim,
} from '../../test/household';
import { openTestDevice, TODAY } from '../../test/testDevice';
import { getBillDetail, listAwaitingBills } from './billQueries';
import type { ServiceContext } from './context';
import { getNoticeDetail } from './noticeQueries';
import { deleteNotice } from './notices';
import { setAcceptedDate, setObjectedDate } from './submissions';

let context: ServiceContext;

beforeEach(async () => {
  ({ context } = await openTestDevice());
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

    it("stays accepted when its notice gains another bill's item", async () => {
      const otherBill = await getBillDetail(context, await addBill(context));
      const { items } = await getNoticeDetail(context, noticeId);

      await editNotice(context, noticeId, {
        items: [...items, buildMatchedItem(otherBill)],
      });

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
