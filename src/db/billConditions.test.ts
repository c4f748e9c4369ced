import {
  addBill,
  addNotice,
  addProfile,
  editBill,
  submitBill,
} from '../../test/household';
import { openTestDevice, TODAY } from '../../test/testDevice';
import type { BillFilter } from '../domain/billFilter';
import { getYearRange } from '../domain/calendarDate';
import { getBillPage } from '../services/billQueries';
import { deleteBill } from '../services/bills';
import type { ServiceContext } from '../services/context';
import { setAcceptedDate } from '../services/submissions';

let context: ServiceContext;

async function listProviders(filter: BillFilter): Promise<string[]> {
  const { bills } = await getBillPage(context, filter, 0);
  return bills.map(bill => bill.provider).sort();
}

describe('search', () => {
  beforeAll(async () => {
    ({ context } = await openTestDevice());
    await addBill(context, {
      provider: 'Löwen-Apotheke',
      amountCents: 1_250,
      note: '20% Rabatt',
    });
    await addBill(context, {
      provider: "Dr. O'Neill",
      amountCents: 123_456,
      invoiceNumber: 'RE_77',
    });
    await addBill(context, {
      provider: 'Praxis Weiß',
      note: '„Spange“ von Yılmaz',
      profileId: await addProfile(context, { name: 'Jörg' }),
    });
  });

  it.each([
    ['löwen', 'Löwen-Apotheke'],
    ['LÖWEN', 'Löwen-Apotheke'],
    ['loewen', 'Löwen-Apotheke'],
    ['lowen', 'Löwen-Apotheke'],
    ['rabatt  apo', 'Löwen-Apotheke'],
    ['%', 'Löwen-Apotheke'],
    ['12,50 €', 'Löwen-Apotheke'],
    ['12.5', 'Löwen-Apotheke'],
    ['_', "Dr. O'Neill"],
    ['re_77', "Dr. O'Neill"],
    ["O'Neill", "Dr. O'Neill"],
    ['O’Neill', "Dr. O'Neill"],
    ['1.234,56', "Dr. O'Neill"],
    ['€1,234.56', "Dr. O'Neill"],
    ['1234', "Dr. O'Neill"],
    ['1.234', "Dr. O'Neill"],
    ['1234.5', "Dr. O'Neill"],
    ['1.234,', "Dr. O'Neill"],
    ['weiss', 'Praxis Weiß'],
    ['joerg', 'Praxis Weiß'],
    ['"spange"', 'Praxis Weiß'],
    ['yilmaz', 'Praxis Weiß'],
  ])('for %j finds only %s', async (searchText, expectedProvider) => {
    expect(await listProviders({ searchText })).toEqual([expectedProvider]);
  });

  it.each(['l%n', 'l_wen', 'löwen jörg', '\\'])(
    'for %j finds nothing',
    async searchText => {
      expect(await listProviders({ searchText })).toEqual([]);
    },
  );

  it('for blank text finds every bill', async () => {
    expect(await listProviders({ searchText: '  ' })).toHaveLength(3);
  });
});

describe('filters', () => {
  let benId: string;

  beforeAll(async () => {
    ({ context } = await openTestDevice());
    await addBill(context, {
      provider: 'held',
      billDate: '2025-12-31',
      holdForRefund: true,
    });
    await addBill(context, {
      provider: 'unpaid',
      billDate: '2026-01-01',
      treatmentDate: '2025-12-10',
      dueDate: '2026-02-01',
    });
    benId = await addProfile(context, { name: 'Ben' });
    const paidId = await addBill(context, {
      provider: 'paid',
      profileId: benId,
      dueDate: '2026-11-01',
      paidDate: '2026-10-15',
    });
    await submitBill(context, paidId, 'insurer');
    const shortId = await addBill(context, { provider: 'short' });
    const acceptedId = await addBill(context, { provider: 'accepted' });
    await addNotice(context, {
      items: [
        { billId: shortId, reimbursedCents: 6_000 },
        { billId: acceptedId, reimbursedCents: 0 },
      ],
    });
    await setAcceptedDate(context, {
      billId: acceptedId,
      payer: 'benefits',
      date: TODAY,
    });
    await deleteBill(context, await addBill(context, { provider: 'deleted' }));
  });

  it.each<[BillFilter, string[]]>([
    [
      { dateRange: getYearRange(2026) },
      ['accepted', 'paid', 'short', 'unpaid'],
    ],
    [{ dateRange: { endDate: '2025-12-31' } }, ['held']],
    [{ dateRange: { startDate: '2026-10-01' } }, ['accepted', 'paid', 'short']],
    [{ paidDateRange: getYearRange(2026) }, ['paid']],
    [{ treatmentYear: 2025 }, ['held', 'unpaid']],
    [{ benefitStatus: 'rejected' }, ['accepted']],
    [{ benefitStatus: 'submitted' }, []],
    [{ insurerStatus: 'submitted' }, ['paid']],
    [{ insurerStatus: 'held_back' }, ['held']],
    [{ isUnpaid: true }, ['unpaid']],
    [{ hasDiscrepancy: true }, ['short']],
    [{ total: { name: 'outstandingCents' } }, ['paid', 'short']],
    [{ total: { name: 'outstandingCents', payer: 'benefits' } }, ['short']],
    [{ treatmentYear: 2025, dateRange: getYearRange(2026) }, ['unpaid']],
  ])('%j selects %j', async (filter, expectedProviders) => {
    expect(await listProviders(filter)).toEqual(expectedProviders);
  });

  it('selects by profile', async () => {
    expect(await listProviders({ profileIds: [benId] })).toEqual(['paid']);
  });
});

it('does not select a submitted bill as held back', async () => {
  ({ context } = await openTestDevice());
  const billId = await addBill(context);
  await submitBill(context, billId, 'insurer');

  await editBill(context, billId, { holdForRefund: true });

  expect(await listProviders({ insurerStatus: 'held_back' })).toEqual([]);
});
