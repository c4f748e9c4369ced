import { buildBill } from '../../test/builders';
import {
  calculateRefundStatus,
  createEmptyYearPlan,
  getRefundRecommendation,
  isPlanOpen,
} from './refund';

const PLAN = {
  ...createEmptyYearPlan(2026, null),
  expectedRefundCents: 40_000,
};

function buildHeldBill(insurerShareCents: number) {
  return buildBill({
    amountCents: insurerShareCents,
    benefitRate: 0,
    insurerRate: 100,
    holdForRefund: true,
  });
}

it.each([
  [39_999, 0, 'wait'],
  [40_000, 0, 'submit_now'],
  [69_999, 30_000, 'wait'],
  [70_000, 30_000, 'submit_now'],
])(
  'against a refund of 40000 cents, %i held with a deductible of %i recommends "%s"',
  (heldCents, insurerDeductibleCents, expected) => {
    const plan = { ...PLAN, insurerDeductibleCents };

    const status = calculateRefundStatus(plan, [buildHeldBill(heldCents)]);

    expect(getRefundRecommendation(plan, status)).toBe(expected);
  },
);

it('yields 0 when the insurer deductible exceeds the held shares', () => {
  const plan = { ...PLAN, insurerDeductibleCents: 30_000 };

  const status = calculateRefundStatus(plan, [buildHeldBill(10_000)]);

  expect(status.submissionYieldCents).toBe(0);
});

it.each([
  [{ refundDecision: 'undecided' }, true],
  [{ refundDecision: 'wait' }, true],
  [{ refundDecision: 'submitted' }, false],
  [{ expectedRefundCents: 0 }, false],
] as const)('isPlanOpen with %j is %s', (overrides, expected) => {
  expect(isPlanOpen({ ...PLAN, ...overrides })).toBe(expected);
});
