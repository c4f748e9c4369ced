import { readFileSync } from 'node:fs';
import { buildProgressOptions } from '../../../test/export/exportDocuments';
import { readPageTexts } from '../../../test/export/parsePdf';
import { addBill, addNotice, addProfile } from '../../../test/household';
import { openTestDevice } from '../../../test/testDevice';
import type { TaxSummaryOptions } from '../../domain/export/taxSummary';
import type { ServiceContext } from '../context';
import { getTaxSummary, shareTaxSummary } from './taxSummary';

const BY_BILL_DATE: TaxSummaryOptions = {
  year: 2026,
  profileIds: null,
  dateBasis: 'billDate',
};
const BY_PAID_DATE: TaxSummaryOptions = {
  ...BY_BILL_DATE,
  dateBasis: 'paidDate',
};

let context: ServiceContext;
let sharedPaths: string[];

beforeEach(async () => {
  const device = await openTestDevice({ isPremium: true });
  context = device.context;
  sharedPaths = device.files.sharedPaths;
});

/** 400 € at 50/50, reimbursed by both payers, with 150 € withheld. */
async function addBillWithDeductible() {
  const billId = await addBill(context, {
    amountCents: 40_000,
    rateOverride: { benefitRate: 50, insurerRate: 50 },
  });
  const items = [{ billId, claimedCents: 40_000, reimbursedCents: 20_000 }];
  await addNotice(context, { payer: 'insurer', items });
  await addNotice(context, {
    items,
    totalPaidCents: 5_000,
    withholdings: [{ year: 2026, amountCents: 15_000 }],
  });
}

async function exportText(
  overrides: Partial<Parameters<typeof shareTaxSummary>[1]> = {},
): Promise<string> {
  await shareTaxSummary(
    context,
    { options: BY_BILL_DATE, format: 'pdf', language: 'en', ...overrides },
    buildProgressOptions(),
  );
  return sharedPaths
    .flatMap(path =>
      path.endsWith('.csv') ? readFileSync(path, 'utf8') : readPageTexts(path),
    )
    .join(' ');
}

describe('getTaxSummary', () => {
  it('counts a withheld deductible as out-of-pocket', async () => {
    await addBillWithDeductible();

    const { costs } = await getTaxSummary(context, BY_BILL_DATE);

    expect(costs.outOfPocketCents).toBe(15_000);
  });

  it('omits the bills and deductibles of unselected people', async () => {
    await addBillWithDeductible();
    const profileId = await addProfile(context, {
      name: 'Mia',
      relation: 'child',
    });
    await addBill(context, { profileId, amountCents: 2_000 });

    const summary = await getTaxSummary(context, {
      ...BY_BILL_DATE,
      profileIds: [profileId],
    });

    expect(summary).toMatchObject({
      people: [{ name: 'Mia' }],
      costs: { outOfPocketCents: 2_000 },
    });
  });

  it.each([
    ['billDate', 0],
    ['paidDate', 1],
  ] as const)(
    'by %s, finds %d December bill that was paid in January',
    async (dateBasis, expectedCount) => {
      await addBill(context, {
        billDate: '2025-12-20',
        paidDate: '2026-01-05',
      });

      const { billCount } = await getTaxSummary(context, {
        ...BY_BILL_DATE,
        dateBasis,
      });

      expect(billCount).toBe(expectedCount);
    },
  );
});

describe('shareTaxSummary', () => {
  it('requires Premium', async () => {
    ({ context } = await openTestDevice({ isPremium: false }));

    await expect(exportText()).rejects.toMatchObject({
      code: 'premium_required',
    });
  });

  it.each([
    [
      'a bill with both reimbursements',
      'Praxis Nord Doctor €400.00 €200.00 €200.00',
    ],
    [
      'a withheld deductible',
      'Deductible (benefits office) – – – €150.00 €150.00',
    ],
    ['the totals', 'Total €400.00 €200.00 €200.00 €150.00 €150.00 €0.00 €0.00'],
    ['the disclaimer', 'gives no legal or tax advice'],
  ])('prints %s', async (_, expectedText) => {
    await addBillWithDeductible();

    expect(await exportText()).toContain(expectedText);
  });

  it('prints the pending and held-back parts beside the out-of-pocket amount', async () => {
    await addBill(context, { holdForRefund: true });

    expect(await exportText()).toContain('€100.00 €70.00 €30.00');
  });

  it('keeps the widest date on one line', async () => {
    await addBill(context, { billDate: '2026-05-28' });

    expect(await exportText()).toContain('28 May 2026');
  });

  it('says how many bills lack a payment date', async () => {
    await addBill(context, { paidDate: '2026-10-05' });
    await addBill(context, { paidDate: null });

    expect(await exportText({ options: BY_PAID_DATE })).toContain(
      '1 bill from 2026 has no payment date',
    );
  });

  it('follows the requested language', async () => {
    await addBill(context);

    expect(await exportText({ language: 'de' })).toContain(
      'Steuerübersicht 2026',
    );
  });

  it('writes the same rows as CSV', async () => {
    await addBillWithDeductible();

    const lines = (await exportText({ format: 'csv' })).trimEnd().split('\r\n');

    expect(lines.slice(1)).toEqual([
      '"Anna";01.10.2026;;"Praxis Nord";"Doctor";"";400,00;200,00;200,00;0,00;0,00;0,00;0,00;;',
      '"Anna";12.11.2026;;"Deductible (benefits office)";"Withheld";"";0,00;0,00;0,00;150,00;150,00;0,00;0,00;;',
    ]);
  });

  it('does not interpret translation syntax in an invoice number', async () => {
    await addBill(context, { invoiceNumber: '$t(title) {{year}} $&' });

    expect(await exportText({ format: 'csv' })).toContain(
      '"No. $t(title) {{year}} $&"',
    );
  });
});
