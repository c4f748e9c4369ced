/** The benefits office (Beihilfe) and the private health insurer (PKV). */
export const PAYERS = ['benefits', 'insurer'] as const;

export type Payer = (typeof PAYERS)[number];

export function mapPayers<Value>(
  getValue: (payer: Payer) => Value,
): Record<Payer, Value> {
  return { benefits: getValue('benefits'), insurer: getValue('insurer') };
}
