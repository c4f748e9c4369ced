import type { CalendarDate } from './calendarDate';
import type { BillWithClaims } from './claim';
import { sumCents } from './money';
import { mapPayers, type Payer } from './payer';
import type { Notice, Withholding } from './records/notice';
import type { Profile } from './records/profile';

/** Who paid for one bill, or for several. */
export interface Costs {
  amountCents: number;
  /** The notices' items, before deductibles. */
  reimbursedCents: Record<Payer, number>;
  withheldCents: Record<Payer, number>;
  /** Includes `withheldCents`, `pendingCents` and `heldBackCents`. */
  outOfPocketCents: number;
  /** The part that a payer is still expected to reimburse. */
  pendingCents: number;
  /** The part that the user holds back for the premium refund. */
  heldBackCents: number;
}

/** `paidCents` plus out-of-pocket minus `excessCents` is the bills' amount. */
interface PayerPayments {
  /** After deductibles. Negative if they were withheld from another year's bills. */
  paidCents: Record<Payer, number>;
  /** Reimbursed above a bill's amount, as when both payers round up. */
  excessCents: number;
}

export interface AttributedWithholding extends Withholding {
  payer: Payer;
  noticeDate: CalendarDate;
  /** `null` only in a household without profiles. */
  profileId: string | null;
}

export function calculateBillCosts({
  amountCents,
  claims,
}: BillWithClaims): Costs {
  const reimbursedCents = mapPayers(payer => claims[payer].reimbursedCents);
  const outOfPocketCents = Math.max(
    0,
    amountCents - reimbursedCents.benefits - reimbursedCents.insurer,
  );
  const awaitedCents = sumCents(
    Object.values(claims),
    claim => claim.openCents + claim.outstandingCents,
  );
  const heldBackCents = Math.min(
    claims.insurer.heldBackCents,
    outOfPocketCents,
  );
  return {
    amountCents,
    reimbursedCents,
    withheldCents: { benefits: 0, insurer: 0 },
    outOfPocketCents,
    pendingCents: Math.min(awaitedCents, outOfPocketCents - heldBackCents),
    heldBackCents,
  };
}

export function calculateTotalCosts(
  bills: readonly BillWithClaims[],
  withholdings: readonly AttributedWithholding[],
): Costs {
  const billCosts = bills.map(calculateBillCosts);
  const withheldCents = mapPayers(payer =>
    sumCents(
      withholdings.filter(withholding => withholding.payer === payer),
      withholding => withholding.amountCents,
    ),
  );
  return {
    amountCents: sumCents(billCosts, costs => costs.amountCents),
    reimbursedCents: mapPayers(payer =>
      sumCents(billCosts, costs => costs.reimbursedCents[payer]),
    ),
    withheldCents,
    outOfPocketCents:
      sumCents(billCosts, costs => costs.outOfPocketCents) +
      sumWithheldCents({ withheldCents }),
    pendingCents: sumCents(billCosts, costs => costs.pendingCents),
    heldBackCents: sumCents(billCosts, costs => costs.heldBackCents),
  };
}

export function sumWithheldCents({
  withheldCents,
}: Pick<Costs, 'withheldCents'>): number {
  return withheldCents.benefits + withheldCents.insurer;
}

export function calculatePayerPayments(costs: Costs): PayerPayments {
  const paidCents = mapPayers(
    payer => costs.reimbursedCents[payer] - costs.withheldCents[payer],
  );
  const totalCents =
    paidCents.benefits + paidCents.insurer + costs.outOfPocketCents;
  return { paidCents, excessCents: totalCents - costs.amountCents };
}

/** From 0 to 100. Rounds down, so that 100 means complete. `totalCents` must be positive. */
export function calculateProgressPercent(
  partCents: number,
  totalCents: number,
): number {
  return Math.min(100, Math.max(0, Math.floor((partCents * 100) / totalCents)));
}

/** A withholding belongs to its notice's profile, else to the policyholder. */
export function attributeWithholdings(
  notices: readonly Notice[],
  profiles: readonly Profile[],
): AttributedWithholding[] {
  const policyholder =
    profiles.find(profile => profile.relation === 'self') ?? profiles[0];
  return notices.flatMap(({ payer, noticeDate, profileId, withholdings }) => {
    const profile = profiles.find(({ id }) => id === profileId) ?? policyholder;
    return withholdings.map(withholding => ({
      ...withholding,
      payer,
      noticeDate,
      profileId: profile?.id ?? null,
    }));
  });
}
