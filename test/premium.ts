import { updateDeviceState } from '../src/db/deviceState';
import type { YearPlanInput } from '../src/domain/records/yearPlan';
import { createEmptyYearPlan } from '../src/domain/refund';
import type { ServiceContext } from '../src/services/context';
import { saveYearPlan } from '../src/services/refundPlans';
import { addBill } from './household';
import type { OpenTestDevice } from './testDevice';

export async function addBills(
  context: ServiceContext,
  billCount: number,
): Promise<void> {
  for (let billNumber = 1; billNumber <= billCount; billNumber++) {
    await addBill(context, { provider: `Praxis ${billNumber}` });
  }
}

/** A held-back bill at 50 % and 50 %. */
export function addHeldBill(
  context: ServiceContext,
  insurerShareCents: number,
  overrides: Parameters<typeof addBill>[1] = {},
): Promise<string> {
  return addBill(context, {
    amountCents: insurerShareCents * 2,
    rateOverride: { benefitRate: 50, insurerRate: 50 },
    holdForRefund: true,
    ...overrides,
  });
}

/** The household's plan for 2026. */
export function savePlan(
  context: ServiceContext,
  overrides: Partial<YearPlanInput> = {},
): Promise<void> {
  return saveYearPlan(context, {
    ...createEmptyYearPlan(2026, null),
    ...overrides,
  });
}

/** The state after the store has refunded the purchase. */
export async function revokePremium({
  context,
  controls,
}: OpenTestDevice): Promise<void> {
  controls.updateState({ purchaseId: null });
  await updateDeviceState(context.database, { isPremium: false });
}
