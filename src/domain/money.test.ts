import fc from 'fast-check';
import { LANGUAGES } from './language';
import {
  calculateShareCents,
  formatAmount,
  MAX_AMOUNT_CENTS,
  parseAmountCents,
} from './money';

describe.each(LANGUAGES)('parseAmountCents in "%s"', language => {
  it.each([
    ['100', 10_000],
    ['12,5', 1_250],
    ['12.50', 1_250],
    ['1.234,56', 123_456],
    ['1,234.56', 123_456],
    ['1 234,56', 123_456],
    ['1\u202F234,56', 123_456],
    ['€ 12,50', 1_250],
    ['12,50\u00A0€', 1_250],
    ['EUR 12.50', 1_250],
    ['12 Euro', 1_200],
    ['12,-', 1_200],
    ['12,--', 1_200],
    ['1.200,– €', 120_000],
    ['12,', 1_200],
    [',5', 50],
    ['0,07', 7],
    ['007', 700],
    ['0', 0],
    [' 19.99\n', 1_999],
    ['1.1', 110],
    ['1.234.567', 123_456_700],
    ['9.999.999,99', 999_999_999],
  ])('reads %j as %i cents', (text, expectedCents) => {
    expect(parseAmountCents(text, language)).toBe(expectedCents);
  });

  it.each([
    '',
    ' ',
    '€',
    ',',
    ',-',
    'abc',
    '-5',
    '12,50-',
    '1e3',
    '0x10',
    '$12',
    '12,3456',
    '0.500',
    '0,500',
    '1,2,3',
    '12..5',
    '1.23,45',
    '1,234,56',
    '1.234,567',
    '12 50',
    '12.10.2026',
    '10000000',
    '9'.repeat(400),
  ])('rejects %j', text => {
    expect(parseAmountCents(text, language)).toBeUndefined();
  });

  it('reads every formatted amount back', () => {
    fc.assert(
      fc.property(fc.nat(MAX_AMOUNT_CENTS), cents => {
        expect(parseAmountCents(formatAmount(cents, language), language)).toBe(
          cents,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('one separator before three digits', () => {
  it.each([
    ['1.500', 'de', 150_000],
    ['1.500', 'en', undefined],
    ['1,500', 'en', 150_000],
    ['1,500', 'de', undefined],
  ] as const)('reads %j in "%s" as %s', (text, language, expectedCents) => {
    expect(parseAmountCents(text, language)).toBe(expectedCents);
  });
});

describe('formatAmount', () => {
  it.each([
    [5, 'de', '0,05\u00A0€'],
    [99_999, 'de', '999,99\u00A0€'],
    [123_456_789, 'de', '1.234.567,89\u00A0€'],
    [123_456, 'en', '€1,234.56'],
    [-1_000, 'en', '−€10.00'],
  ] as const)(
    'formats %i cents in "%s" as %s',
    (cents, language, expectedText) => {
      expect(formatAmount(cents, language)).toBe(expectedText);
    },
  );
});

describe('calculateShareCents', () => {
  it.each([
    [10_000, 70, 7_000],
    [45, 70, 32],
    [1, 50, 1],
    [1, 49, 0],
    [10_000, 0, 0],
    [999_999_999, 100, 999_999_999],
  ])('rounds %i cents at %i %% to %i', (cents, rate, expectedCents) => {
    expect(calculateShareCents(cents, rate)).toBe(expectedCents);
  });
});
