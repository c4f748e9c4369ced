import { buildBill } from '../../test/builders';
import { createGiroCodePayload } from './payment';

const IBAN = 'DE89370400440532013000';
const RECIPIENT_INDEX = 5;
const AMOUNT_INDEX = 7;

function listPayloadLines(
  overrides: Parameters<typeof buildBill>[0],
): string[] {
  return createGiroCodePayload(buildBill({ iban: IBAN, ...overrides })).split(
    '\n',
  );
}

it('writes the fields in the order of EPC069-12', () => {
  const lines = listPayloadLines({
    provider: 'Dr. Müller',
    amountCents: 123_450,
    invoiceNumber: 'R-17',
  });

  expect(lines).toEqual([
    'BCD',
    '002',
    '1',
    'SCT',
    '',
    'Dr. Müller',
    IBAN,
    'EUR1234.50',
    '',
    '',
    'R-17',
  ]);
});

it('ends with the last field that has a value', () => {
  expect(listPayloadLines({ invoiceNumber: '' }).at(-1)).toBe('EUR100.00');
});

it('pays the amount to transfer instead of the bill amount', () => {
  expect(listPayloadLines({ transferCents: 5 })[AMOUNT_INDEX]).toBe('EUR0.05');
});

it('truncates the recipient to 70 characters', () => {
  expect(listPayloadLines({ provider: 'ä'.repeat(80) })[RECIPIENT_INDEX]).toBe(
    'ä'.repeat(70),
  );
});

it('replaces a line break inside a field', () => {
  expect(
    listPayloadLines({ provider: 'Praxis\r\nNord' })[RECIPIENT_INDEX],
  ).toBe('Praxis Nord');
});
