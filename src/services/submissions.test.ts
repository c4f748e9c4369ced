import { addBill, getClaim, submitBill } from '../../test/household';
import { openTestDevice } from '../../test/testDevice';
import { PAYERS } from '../domain/payer';
import { getBillDetail, listAwaitingBills } from './billQueries';
import type { ServiceContext } from './context';
import {
  getSubmissionPreview,
  markSubmitted,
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
