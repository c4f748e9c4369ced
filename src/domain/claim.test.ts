import { buildBill } from '../../test/builders';
import { getDisplayStatus } from './claim';

// `buildBill` calculates the claims of a 100 € bill at 70 % and 30 %.

const SUBMITTED = { submittedDate: '2026-11-02' };
const CARE_BILL = {
  category: 'care',
  careHealthCents: 6_000,
  careCareCents: 4_000,
} as const;

describe('status', () => {
  it.each([
    [7_500, 'reimbursed'],
    [7_000, 'reimbursed'],
    [6_999, 'reimbursed'],
    [6_998, 'partly_reimbursed'],
    [1, 'partly_reimbursed'],
    [0, 'rejected'],
  ])(
    'with %i of 7000 cents reimbursed is %s',
    (reimbursedCents, expectedStatus) => {
      const { claims } = buildBill({ items: [{ reimbursedCents }] });

      expect(claims.benefits.status).toBe(expectedStatus);
    },
  );

  it('is tracked per payer', () => {
    const { claims } = buildBill({ benefits: SUBMITTED });

    expect(claims).toMatchObject({
      benefits: { status: 'submitted' },
      insurer: { status: 'not_submitted' },
    });
  });

  it('is not_applicable at a rate of 0', () => {
    const { claims } = buildBill({ insurerRate: 0, insurer: SUBMITTED });

    expect(claims.insurer.status).toBe('not_applicable');
  });

  it('is reimbursed when a payer pays despite a rate of 0', () => {
    const { claims } = buildBill({
      benefitRate: 0,
      items: [{ reimbursedCents: 5_000 }],
    });

    expect(claims.benefits.status).toBe('reimbursed');
  });
});

describe('a held-back bill', () => {
  it.each([
    ['insurer', 'held_back'],
    ['benefits', 'not_submitted'],
  ] as const)('is displayed for %s as %s', (payer, expectedStatus) => {
    expect(getDisplayStatus(buildBill({ holdForRefund: true }), payer)).toBe(
      expectedStatus,
    );
  });

  it('is open only with the benefits office', () => {
    expect(buildBill({ holdForRefund: true }).claims).toMatchObject({
      benefits: { openCents: 7_000, heldBackCents: 0 },
      insurer: { status: 'not_submitted', openCents: 0, heldBackCents: 3_000 },
    });
  });

  it('is not held back once the insurer has received it', () => {
    const { claims } = buildBill({ holdForRefund: true, insurer: SUBMITTED });

    expect(claims.insurer.heldBackCents).toBe(0);
  });
});

describe('discrepancy', () => {
  it.each([
    [10_000, 6_999, 'none'],
    [10_000, 6_998, 'open'],
    [10_000, 8_000, 'none'],
    [9_999, 7_000, 'open'],
    [10_001, 7_000, 'open'],
  ])(
    'with %i cents claimed and %i reimbursed is %s',
    (claimedCents, reimbursedCents, expectedDiscrepancy) => {
      const { claims } = buildBill({
        items: [{ claimedCents, reimbursedCents }],
      });

      expect(claims.benefits.discrepancy).toBe(expectedDiscrepancy);
    },
  );

  it('compares the claimed amount of the first notice only', () => {
    const { claims } = buildBill({
      items: [
        { claimedCents: 9_000 },
        { noticeId: 'notice-2', claimedCents: 1_000 },
      ],
    });

    expect(claims.benefits.claimedDifferenceCents).toBe(-1_000);
  });

  it('compares the claimed amount with the bill amount, not the eligible one', () => {
    const { claims } = buildBill({
      eligibleCents: 5_000,
      items: [{ claimedCents: 10_000, reimbursedCents: 3_500 }],
    });

    expect(claims.benefits.discrepancy).toBe('none');
  });

  it.each(['notice-1', 'notice-2'])(
    'adds a care part on %s to the health part on notice-1',
    noticeId => {
      const { claims } = buildBill({
        ...CARE_BILL,
        items: [
          { carePart: 'health', claimedCents: 6_000 },
          { carePart: 'care', claimedCents: 4_000, noticeId },
        ],
      });

      expect(claims.benefits.claimedDifferenceCents).toBe(0);
    },
  );

  it('takes a later item for a whole care bill as a top-up', () => {
    const { claims } = buildBill({
      ...CARE_BILL,
      items: [
        { carePart: 'health', claimedCents: 6_000 },
        { carePart: 'care', claimedCents: 4_000 },
        { noticeId: 'notice-2', claimedCents: 1_000 },
      ],
    });

    expect(claims.benefits.claimedDifferenceCents).toBe(0);
  });

  it('keeps the status when it is accepted', () => {
    const { claims } = buildBill({
      benefits: { acceptedDate: '2026-11-20' },
      items: [{ reimbursedCents: 6_000 }],
    });

    expect(claims.benefits).toMatchObject({
      status: 'partly_reimbursed',
      discrepancy: 'accepted',
    });
  });
});

describe('totals', () => {
  it('counts an unsubmitted share as open', () => {
    expect(buildBill().claims.benefits).toMatchObject({
      openCents: 7_000,
      submittedCents: 0,
      outstandingCents: 0,
    });
  });

  it('counts a submitted share as outstanding', () => {
    expect(buildBill({ benefits: SUBMITTED }).claims.benefits).toMatchObject({
      openCents: 0,
      submittedCents: 7_000,
      outstandingCents: 7_000,
    });
  });

  it('counts an answered share as submitted without a submission date', () => {
    const { claims } = buildBill({ items: [{ reimbursedCents: 6_000 }] });

    expect(claims.benefits).toMatchObject({
      openCents: 0,
      submittedCents: 7_000,
      reimbursedCents: 6_000,
    });
  });

  it.each([
    [6_000, {}, 1_000],
    [6_999, {}, 0],
    [8_000, {}, 0],
    [0, {}, 0],
    [6_000, { acceptedDate: '2026-11-20' }, 0],
    [6_000, { objectedDate: '2026-11-20' }, 1_000],
    [0, { objectedDate: '2026-11-20' }, 7_000],
    [0, { objectedDate: '2026-11-20', acceptedDate: '2026-11-21' }, 0],
  ])(
    'with %i cents reimbursed and %j leaves %i outstanding',
    (reimbursedCents, benefits, expectedCents) => {
      const { claims } = buildBill({ benefits, items: [{ reimbursedCents }] });

      expect(claims.benefits.outstandingCents).toBe(expectedCents);
    },
  );
});
