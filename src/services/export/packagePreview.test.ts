import {
  addTextPdf,
  buildPackageOptions,
} from '../../../test/export/exportDocuments';
import {
  addBill,
  addNotice,
  addProfile,
  submitBill,
} from '../../../test/household';
import { savePlan } from '../../../test/premium';
import { openTestDevice } from '../../../test/testDevice';
import type { PackageOptions } from '../../domain/export/packageOptions';
import type { BillInput } from '../../domain/records/bill';
import type { ServiceContext } from '../context';
import { getPackagePreview } from './packagePreview';

let context: ServiceContext;

beforeEach(async () => {
  ({ context } = await openTestDevice());
});

async function addBillWithDocument(overrides: Partial<BillInput> = {}) {
  return addBill(context, {
    ...overrides,
    documentIds: [await addTextPdf(context, 'Bill')],
  });
}

async function addNoticeWithDocument(
  overrides: Parameters<typeof addNotice>[1] = {},
) {
  return addNotice(context, {
    ...overrides,
    documentIds: [await addTextPdf(context, 'Notice')],
  });
}

function getPreview(overrides: Partial<PackageOptions> = {}) {
  return getPackagePreview(context, buildPackageOptions(overrides));
}

async function listPackagedIds(overrides: Partial<PackageOptions> = {}) {
  const { packages } = await getPreview(overrides);
  return packages.flatMap(({ parts }) => parts.map(part => part.entry.id));
}

describe('getPackagePreview', () => {
  it('lists the bills of all years, oldest first', async () => {
    const januaryId = await addBillWithDocument({ billDate: '2026-01-05' });
    const decemberId = await addBillWithDocument({ billDate: '2025-12-20' });

    expect(await listPackagedIds({ year: null })).toEqual([
      decemberId,
      januaryId,
    ]);
  });

  it('filters by year', async () => {
    await addBillWithDocument({ billDate: '2026-01-01' });
    const billId = await addBillWithDocument({ billDate: '2025-12-31' });

    expect(await listPackagedIds({ year: 2025 })).toEqual([billId]);
  });

  it('filters by profile', async () => {
    await addBillWithDocument();
    const profileId = await addProfile(context, { name: 'Mia' });
    const billId = await addBillWithDocument({ profileId });

    expect(await listPackagedIds({ profileIds: [profileId] })).toEqual([
      billId,
    ]);
  });

  it.each([true, false])(
    'withholds a held-back bill from the insurer when excludesSubmitted is %s',
    async excludesSubmitted => {
      await addBillWithDocument({ holdForRefund: true });

      expect(
        await getPreview({ payer: 'insurer', excludesSubmitted }),
      ).toMatchObject({ packages: [], heldBillCount: 1 });
    },
  );

  it('includes a held-back bill for the benefits office', async () => {
    const billId = await addBillWithDocument({ holdForRefund: true });

    expect(await listPackagedIds({ payer: 'benefits' })).toEqual([billId]);
  });

  it('omits a bill that is not applicable for the payer', async () => {
    await addBillWithDocument({
      rateOverride: { benefitRate: 100, insurerRate: 0 },
    });

    expect(
      await listPackagedIds({ payer: 'insurer', excludesSubmitted: false }),
    ).toEqual([]);
  });

  it('omits a deselected bill', async () => {
    const deselectedId = await addBillWithDocument();
    const billId = await addBillWithDocument();

    expect(await listPackagedIds({ deselectedIds: [deselectedId] })).toEqual([
      billId,
    ]);
  });

  it('reports a bill without a document', async () => {
    const billId = await addBill(context);

    expect(await getPreview()).toMatchObject({
      packages: [],
      entriesWithoutDocument: [{ id: billId }],
    });
  });

  it('omits submitted bills and all notices with excludesSubmitted', async () => {
    await submitBill(context, await addBillWithDocument());
    await addNoticeWithDocument();

    expect(await listPackagedIds({ excludesSubmitted: true })).toEqual([]);
  });

  it('includes only the notices of the chosen payer', async () => {
    const noticeId = await addNoticeWithDocument({ payer: 'benefits' });
    await addNoticeWithDocument({ payer: 'insurer' });

    expect(
      await listPackagedIds({ payer: 'benefits', excludesSubmitted: false }),
    ).toEqual([noticeId]);
  });

  it('includes a notice of the next year that answers a bill', async () => {
    const billId = await addBillWithDocument({ billDate: '2025-12-20' });
    const noticeId = await addNoticeWithDocument({
      noticeDate: '2026-01-15',
      items: [{ billId }],
    });

    expect(
      await listPackagedIds({ year: 2025, excludesSubmitted: false }),
    ).toEqual([billId, noticeId]);
  });

  it.each([0, 51, 1.5])('rejects a limit of %d MB', async limitMegabytes => {
    await expect(getPreview({ limitMegabytes })).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });
});

describe('an expected premium refund', () => {
  let billId: string;

  beforeEach(async () => {
    billId = await addBillWithDocument();
    await savePlan(context, { expectedRefundCents: 40_000 });
  });

  it('is at risk from a package for the insurer', async () => {
    const { refundsAtRisk } = await getPreview({ payer: 'insurer' });

    expect(refundsAtRisk).toMatchObject([{ expectedRefundCents: 40_000 }]);
  });

  it('is not at risk from a package for the benefits office', async () => {
    const { refundsAtRisk } = await getPreview({ payer: 'benefits' });

    expect(refundsAtRisk).toEqual([]);
  });

  it('is not at risk from a deselected bill', async () => {
    const { refundsAtRisk } = await getPreview({
      payer: 'insurer',
      deselectedIds: [billId],
    });

    expect(refundsAtRisk).toEqual([]);
  });
});
