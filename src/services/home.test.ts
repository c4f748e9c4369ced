import {
  addBill,
  addNotice,
  addProfile,
  submitBill,
} from '../../test/household';
import { openTestDevice, TODAY } from '../../test/testDevice';
import { getYearRange } from '../domain/calendarDate';
import { sumCents } from '../domain/money';
import { PAYERS } from '../domain/payer';
import { getBillPage } from './billQueries';
import { deleteBill } from './bills';
import type { ServiceContext } from './context';
import { getHomeSummary, listActiveTasks } from './home';
import { markSubmitted, setObjectedDate } from './submissions';

describe('the totals of 2026', () => {
  let context: ServiceContext;

  // Each bill has its own power of ten, so a total identifies its bills.
  beforeAll(async () => {
    ({ context } = await openTestDevice());
    await addBill(context, { amountCents: 10, billDate: '2026-01-01' });
    await addBill(context, {
      amountCents: 100,
      billDate: '2026-12-31',
      holdForRefund: true,
    });
    const submittedId = await addBill(context, { amountCents: 1_000 });
    const answeredId = await addBill(context, { amountCents: 10_000 });
    const earlierId = await addBill(context, {
      amountCents: 100_000,
      billDate: '2025-12-31',
    });
    const deletedId = await addBill(context, {
      amountCents: 1_000_000,
      billDate: '2025-06-01',
    });
    await markSubmitted(context, {
      billIds: [submittedId, earlierId, deletedId],
      payers: [...PAYERS],
      date: TODAY,
      includesHeldBills: false,
    });
    await addNotice(context, {
      items: [{ billId: answeredId, reimbursedCents: 6_000 }],
    });
    await addNotice(context, {
      payer: 'insurer',
      items: [{ billId: answeredId, reimbursedCents: 4_000 }],
    });
    await deleteBill(context, deletedId);
  });

  describe.each([
    ['benefits', 'openCents', 77],
    ['benefits', 'submittedCents', 7_700],
    ['benefits', 'reimbursedCents', 6_000],
    ['benefits', 'outstandingCents', 1_700],
    ['insurer', 'openCents', 3],
    ['insurer', 'submittedCents', 3_300],
    ['insurer', 'reimbursedCents', 4_000],
    ['insurer', 'outstandingCents', 300],
  ] as const)('%s %s', (payer, name, expectedCents) => {
    it(`is ${expectedCents}`, async () => {
      const { totals } = await getHomeSummary(context, 2026);

      expect(totals[payer][name]).toBe(expectedCents);
    });

    it('is the sum of the bills behind its filter', async () => {
      const { bills } = await getBillPage(
        context,
        { dateRange: getYearRange(2026), total: { name, payer } },
        0,
      );

      const amounts = bills.map(bill => bill.claims[payer][name]);
      expect(amounts).not.toContain(0);
      expect(sumCents(amounts, cents => cents)).toBe(expectedCents);
    });
  });

  it('separates what is outstanding from earlier years', async () => {
    expect(await getHomeSummary(context, 2026)).toMatchObject({
      outstandingCents: 2_000,
      earlierOutstandingCents: 100_000,
    });
  });
});

describe('listActiveTasks', () => {
  it('finds each kind of task, also on bills of an earlier year', async () => {
    const { context } = await openTestDevice();
    const unpaidId = await addBill(context, { dueDate: '2027-03-01' });
    const unsubmittedId = await addBill(context, { billDate: '2026-03-01' });
    const shortId = await addBill(context);
    const unansweredId = await addBill(context);
    const objectedId = await addBill(context);
    await submitBill(context, unansweredId);
    await addNotice(context, {
      items: [
        { billId: unpaidId },
        { billId: shortId, reimbursedCents: 6_000 },
        { billId: objectedId, reimbursedCents: 0 },
      ],
    });
    await setObjectedDate(context, {
      billId: objectedId,
      payer: 'benefits',
      date: TODAY,
    });

    expect(await listActiveTasks(context, '2027-01-09')).toMatchObject([
      { kind: 'pay', bill: { id: unpaidId } },
      { kind: 'submit', bill: { id: unsubmittedId } },
      { kind: 'settle', bill: { id: shortId } },
      { kind: 'follow_up', bill: { id: unansweredId } },
      { kind: 'follow_up', bill: { id: objectedId } },
    ]);
  });

  it("uses the profile's filing deadline", async () => {
    const { context } = await openTestDevice();
    await addProfile(context, { filingDeadlineMonths: 24 });
    await addBill(context, { billDate: '2024-12-15' });

    expect(await listActiveTasks(context, TODAY)).toMatchObject([
      { kind: 'submit', dueDate: '2026-12-15' },
    ]);
  });

  it('omits a task that has not started', async () => {
    const { context } = await openTestDevice();
    await submitBill(context, await addBill(context), 'benefits', TODAY);

    expect(await listActiveTasks(context, TODAY)).toEqual([]);
  });
});
