import { buildBillInput } from '../../../test/builders';
import { billInputSchema, type BillInput } from './bill';

function parseBill(overrides: Partial<BillInput>) {
  return billInputSchema.safeParse(buildBillInput(overrides));
}

it.each([
  ['provider', 'x'.repeat(80)],
  ['amountCents', 1],
  ['amountCents', 999_999_999],
  ['reminderDays', 7],
  ['reminderDays', 180],
  ['billDate', '2024-02-29'],
  ['eligibleCents', 0],
  ['eligibleCents', 10_000],
  ['dueDate', '2026-10-01'],
])('accepts %s %j', (field, value) => {
  expect(parseBill({ [field]: value }).error).toBeUndefined();
});

it.each([
  ['provider', '  ', 'required'],
  ['provider', 'x'.repeat(81), 'text_too_long'],
  ['amountCents', 0, 'amount_zero'],
  ['amountCents', 10.5, 'amount_invalid'],
  ['amountCents', 1_000_000_000, 'amount_invalid'],
  ['reminderDays', 6, 'reminder_days_out_of_range'],
  ['reminderDays', 181, 'reminder_days_out_of_range'],
  ['billDate', '2026-02-29', 'date_invalid'],
  ['eligibleCents', 10_001, 'eligible_exceeds_amount'],
  ['eligibleCents', -1, 'amount_invalid'],
  ['dueDate', '2026-09-30', 'due_date_before_bill_date'],
  ['transferCents', 0, 'amount_zero'],
  ['iban', 'DE89370400440532013001', 'iban_invalid'],
  ['iban', 'DE8937040044053201300', 'iban_invalid'],
  ['iban', '0532013000', 'iban_invalid'],
])('rejects %s %j with %s', (field, value, message) => {
  expect(parseBill({ [field]: value }).error?.issues).toMatchObject([
    { path: [field], message },
  ]);
});

it.each([
  'DE89 3704 0044 0532 0130 00',
  'de89370400440532013000',
  ' IBAN: DE89\u00A03704\u00A00044 0532 0130 00\n',
  'DE89-3704-0044-0532-0130-00',
])('normalizes the IBAN %j', iban => {
  expect(parseBill({ iban }).data?.iban).toBe('DE89370400440532013000');
});

it.each([
  [6_000, 4_000, true],
  [null, 10_000, true],
  [6_000, 3_999, false],
  [6_000, 4_001, false],
  [null, null, false],
])(
  'validates care parts of %s and %s cents for 100 € as %s',
  (careHealthCents, careCareCents, isValid) => {
    expect(
      parseBill({ category: 'care', careHealthCents, careCareCents }).success,
    ).toBe(isValid);
  },
);

it('drops the care parts in another category', () => {
  const { data } = parseBill({
    category: 'doctor',
    careHealthCents: 1,
    careCareCents: 2,
  });

  expect(data).toMatchObject({ careHealthCents: null, careCareCents: null });
});
