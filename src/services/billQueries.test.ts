import { buildBillInput } from '../../test/builders';
import { addBill, addProfile } from '../../test/household';
import { openTestDevice } from '../../test/testDevice';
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

let context: ServiceContext;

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
