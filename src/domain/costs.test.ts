import fc from 'fast-check';
import { buildBill } from '../../test/builders';
import {
  calculateBillCosts,
  calculatePayerPayments,
  calculateProgressPercent,
  calculateTotalCosts,
  type AttributedWithholding,
} from './costs';

function buildAnsweredBill(
  amountCents: number,
  benefitsCents: number,
  insurerCents: number,
) {
  return buildBill({
    amountCents,
    items: [
      { payer: 'benefits', reimbursedCents: benefitsCents },
      { payer: 'insurer', reimbursedCents: insurerCents },
    ],
  });
}

function buildWithholding(amountCents: number): AttributedWithholding {
  return {
    year: 2026,
    amountCents,
    payer: 'benefits',
    noticeDate: '2026-11-12',
    profileId: null,
  };
}

describe('calculateBillCosts', () => {
  it('counts an unanswered bill as out-of-pocket and pending', () => {
    const bill = buildBill({ amountCents: 10_000 });

    expect(calculateBillCosts(bill)).toMatchObject({
      outOfPocketCents: 10_000,
      pendingCents: 10_000,
    });
  });

  it('separates the held-back share from the pending share', () => {
    const bill = buildBill({ amountCents: 10_000, holdForRefund: true });

    expect(calculateBillCosts(bill)).toMatchObject({
      pendingCents: 7_000,
      heldBackCents: 3_000,
    });
  });

  it('limits the pending amount to the bill when the rates exceed 100', () => {
    const bill = buildBill({
      amountCents: 10_000,
      benefitRate: 80,
      insurerRate: 50,
    });

    expect(calculateBillCosts(bill).pendingCents).toBe(10_000);
  });
});

describe('calculatePayerPayments', () => {
  it('subtracts a withholding from what its payer paid', () => {
    const costs = calculateTotalCosts(
      [buildAnsweredBill(40_000, 20_000, 20_000)],
      [buildWithholding(15_000)],
    );

    expect(calculatePayerPayments(costs).paidCents).toEqual({
      benefits: 5_000,
      insurer: 20_000,
    });
  });

  it('reports the cent by which both payers rounded up', () => {
    const costs = calculateTotalCosts(
      [buildAnsweredBill(10_005, 7_004, 3_002)],
      [],
    );

    expect(calculatePayerPayments(costs).excessCents).toBe(1);
  });

  it('reports an excess only for reimbursements above the bill amount', () => {
    const cents = fc.integer({ min: 1, max: 100_000 });
    const property = fc.property(
      cents,
      cents,
      cents,
      cents,
      (amountCents, benefitsCents, insurerCents, withheldCents) => {
        const costs = calculateTotalCosts(
          [buildAnsweredBill(amountCents, benefitsCents, insurerCents)],
          [buildWithholding(withheldCents)],
        );

        expect(calculatePayerPayments(costs).excessCents).toBe(
          Math.max(0, benefitsCents + insurerCents - amountCents),
        );
      },
    );

    fc.assert(property, { seed: 1 });
  });
});

it.each([
  [12_000, 80],
  [14_999, 99],
  [20_000, 100],
  [-100, 0],
])('calculateProgressPercent of %i in 15000 is %i', (partCents, expected) => {
  expect(calculateProgressPercent(partCents, 15_000)).toBe(expected);
});
