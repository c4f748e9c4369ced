import fc from 'fast-check';
import {
  addBill,
  addNotice,
  addProfile,
  changeBenefitRate,
  editBill,
  editNotice,
  submitBill,
} from '../../test/household';
import { savePlan } from '../../test/premium';
import { openTestDevice } from '../../test/testDevice';
import { selectAllRecords } from '../db/allRecords';
import { selectClaims } from '../db/claims';
import { PAYERS } from '../domain/payer';
import { getIds } from '../utils/collections';
import { getBillPage } from './billQueries';
import { deleteBill } from './bills';
import type { ServiceContext } from './context';
import { getNoticeDetail, getNoticePage } from './noticeQueries';
import { deleteNotice } from './notices';
import { recalculateClaims } from './storeRecords';
import {
  setAcceptedDate,
  setObjectedDate,
  undoSubmission,
} from './submissions';

const dateArbitrary = fc.constantFrom(
  '2026-10-01',
  '2026-10-15',
  '2026-11-02',
  '2026-11-20',
);

/** The arguments of one operation. The indexes select among the existing records. */
const valuesArbitrary = fc.record({
  billIndex: fc.nat(9),
  noticeIndex: fc.nat(9),
  payer: fc.constantFrom(...PAYERS),
  date: dateArbitrary,
  amountCents: fc.constantFrom(1_000, 10_000, 10_005),
  reimbursedCents: fc.constantFrom(0, 1_000, 3_000, 6_999, 7_000),
  benefitRate: fc.constantFrom(0, 50, 70, 100),
  holdForRefund: fc.boolean(),
});

type Values =
  typeof valuesArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface Step extends Values {
  profileId: string;
  billId: string;
  noticeId: string;
}

function buildItem({ billId, amountCents, reimbursedCents }: Step) {
  return { billId, claimedCents: amountCents, reimbursedCents };
}

function buildNotice(step: Step) {
  return { payer: step.payer, noticeDate: step.date, items: [buildItem(step)] };
}

const OPERATIONS: Record<
  string,
  (context: ServiceContext, step: Step) => Promise<unknown>
> = {
  addBill: (context, { amountCents, holdForRefund }) =>
    addBill(context, { amountCents, holdForRefund }),
  editBill: (context, { billId, amountCents, holdForRefund }) =>
    editBill(context, billId, { amountCents, holdForRefund }),
  deleteBill: (context, { billId }) => deleteBill(context, billId),
  submitBill: (context, { billId, payer, date }) =>
    submitBill(context, billId, payer, date),
  undoSubmission,
  setAcceptedDate,
  setObjectedDate,
  changeBenefitRate: (context, { profileId, benefitRate, date }) =>
    changeBenefitRate(context, profileId, benefitRate, { date }),
  releaseHeldBills: context =>
    savePlan(context, { refundDecision: 'submitted' }),
  addNotice: (context, step) => addNotice(context, buildNotice(step)),
  addCorrection: async (context, step) => {
    const { correction } = await getNoticeDetail(context, step.noticeId);
    if (correction === null) {
      await addNotice(context, {
        ...buildNotice(step),
        replacesNoticeId: step.noticeId,
      });
    }
  },
  editNotice: (context, { noticeId, payer, date }) =>
    editNotice(context, noticeId, { payer, noticeDate: date }),
  editItems: (context, step) =>
    editNotice(context, step.noticeId, { itemChanges: buildItem(step) }),
  removeItems: (context, { noticeId }) =>
    editNotice(context, noticeId, { items: [] }),
  deleteNotice: (context, { noticeId }) => deleteNotice(context, noticeId),
};

/** Creates a bill or a notice when none exists. */
async function selectTargets(
  context: ServiceContext,
  { billIndex, noticeIndex }: Values,
) {
  const { bills } = await getBillPage(context, {}, 0);
  const { notices } = await getNoticePage(context, null, 0);
  return {
    billId: bills[billIndex % bills.length]?.id ?? (await addBill(context)),
    noticeId:
      notices[noticeIndex % notices.length]?.id ?? (await addNotice(context)),
  };
}

async function expectCurrentClaims({ database }: ServiceContext) {
  const billIds = getIds(await selectAllRecords(database, 'bills'));
  const storedClaims = await selectClaims(database, billIds);

  await recalculateClaims(database, billIds);

  expect(storedClaims).toEqual(await selectClaims(database, billIds));
}

it('stores the claims that a recalculation gives, after any sequence of operations', async () => {
  const sequenceArbitrary = fc.array(
    fc.tuple(fc.constantFrom(...Object.values(OPERATIONS)), valuesArbitrary),
    { maxLength: 40, size: 'max' },
  );

  await fc.assert(
    fc.asyncProperty(sequenceArbitrary, async sequence => {
      const { context } = await openTestDevice({ isPremium: true });
      const profileId = await addProfile(context);
      for (const [runOperation, values] of sequence) {
        const targets = await selectTargets(context, values);
        await runOperation(context, { ...values, ...targets, profileId });
        await expectCurrentClaims(context);
      }
    }),
    { seed: 1, numRuns: 15, endOnFailure: true },
  );
});
