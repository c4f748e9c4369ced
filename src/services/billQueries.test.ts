import { buildBillInput } from '../../test/builders';
import {
  addBill,
  addNotice,
  addProfile,
  submitBill,
} from '../../test/household';
import { openTestDevice, TODAY } from '../../test/testDevice';
import type { BillFilter } from '../domain/billFilter';
import { getYearRange } from '../domain/calendarDate';
import { getIds } from '../utils/collections';
import {
  findDuplicateBill,
  getBillDetail,
  getBillPage,
  listBillIds,
} from './billQueries';
import { deleteBill } from './bills';
import type { ServiceContext } from './context';
import { PAGE_SIZE } from './paging';
import { setAcceptedDate } from './submissions';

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

describe('paging', () => {
  const newestFirstIds: string[] = [];

  beforeAll(async () => {
    ({ context } = await openTestDevice({ isPremium: true }));
    for (let index = 0; index < PAGE_SIZE + 1; index++) {
      newestFirstIds.unshift(
        await addBill(context, { billDate: '2026-10-31', amountCents: 100 }),
      );
    }
    newestFirstIds.push(
      await addBill(context, {
        billDate: '2026-10-01',
        amountCents: 7,
        provider: 'Labor',
      }),
    );
    newestFirstIds.push(
      await addBill(context, { billDate: '2026-09-30', amountCents: 500 }),
    );
    await deleteBill(
      context,
      await addBill(context, { billDate: '2026-10-15' }),
    );
  });

  it('returns each bill once, newest first', async () => {
    const firstPage = await getBillPage(context, {}, 0);
    const secondPage = await getBillPage(context, {}, 1);

    expect(getIds([...firstPage.bills, ...secondPage.bills])).toEqual(
      newestFirstIds,
    );
  });

  it.each([
    [0, true],
    [1, false],
  ])('at page index %i has hasNextPage %s', async (pageIndex, hasNextPage) => {
    expect(await getBillPage(context, {}, pageIndex)).toMatchObject({
      hasNextPage,
    });
  });

  it('totals a month across pages', async () => {
    const { centsByMonth } = await getBillPage(context, {}, 1);

    expect(centsByMonth).toEqual({
      '2026-10': (PAGE_SIZE + 1) * 100 + 7,
      '2026-09': 500,
    });
  });

  it('totals only the bills that match the filter', async () => {
    const { centsByMonth } = await getBillPage(
      context,
      { searchText: 'Labor' },
      0,
    );

    expect(centsByMonth).toEqual({ '2026-10': 7 });
  });

  it('lists the ids of all pages for "select all"', async () => {
    expect(new Set(await listBillIds(context, {}))).toEqual(
      new Set(newestFirstIds),
    );
  });
});

describe('findDuplicateBill', () => {
  let profileId: string;
  let storedBillId: string;

  beforeAll(async () => {
    ({ context } = await openTestDevice());
    profileId = await addProfile(context);
    storedBillId = await addBill(context, {
      billDate: '2026-05-20',
      treatmentDate: '2026-05-04',
      invoiceNumber: 'RE-1',
    });
    await addBill(context, { billDate: '2026-01-15', invoiceNumber: '' });
    await deleteBill(
      context,
      await addBill(context, { billDate: '2026-02-15' }),
    );
  });

  it.each([
    [{ billDate: '2026-05-20' }, true],
    [{ treatmentDate: '2026-05-04' }, true],
    [{ invoiceNumber: ' re-1' }, true],
    [{ billDate: '2026-05-20', amountCents: 10_001 }, false],
    [{ invoiceNumber: '' }, false],
    [{ billDate: '2026-02-15' }, false],
  ])('for a new bill with %j finds one: %s', async (fields, isFound) => {
    const duplicate = await findDuplicateBill(context, {
      ...buildBillInput({ profileId, ...fields }),
      billId: null,
    });

    expect(duplicate !== null).toBe(isFound);
  });

  it('ignores the bill that is being edited', async () => {
    const bill = await getBillDetail(context, storedBillId);

    expect(
      await findDuplicateBill(context, { ...bill, billId: bill.id }),
    ).toBeNull();
  });
});
