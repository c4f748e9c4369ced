import { sumWithheldCents, type Costs } from '../costs';

/** The amount columns of the tax summary, in the order of both its formats. */
export const COST_COLUMNS = [
  'amount',
  'benefits',
  'insurer',
  'withheld',
  'outOfPocket',
  'pending',
  'heldBack',
] as const;

/** One amount for each of `COST_COLUMNS`. */
export function listColumnCents(costs: Costs): number[] {
  const centsByColumn = {
    amount: costs.amountCents,
    ...costs.reimbursedCents,
    withheld: sumWithheldCents(costs),
    outOfPocket: costs.outOfPocketCents,
    pending: costs.pendingCents,
    heldBack: costs.heldBackCents,
  };
  return COST_COLUMNS.map(column => centsByColumn[column]);
}
