import type { Language } from './language';

export const MAX_AMOUNT_CENTS = 999_999_999;

const GROUP_SEPARATORS: Record<Language, string> = { de: '.', en: ',' };
const DECIMAL_SEPARATORS: Record<Language, string> = { de: ',', en: '.' };

const CURRENCY_PATTERN = /^(?:€|euro?)\s*|\s*(?:€|euro?)$/i;
/** Matches ",50", ".5", ",-" and a bare separator at the end of the text. */
const FRACTION_PATTERN = /([.,])(?:(\d{0,2})|[-–—]{1,2})$/;
const GROUPED_EUROS_PATTERN = /^[1-9]\d{0,2}([.,\s])\d{3}(?:\1\d{3})*$/;

/** Returns the cents in `text`, or `undefined` for invalid or ambiguous text. */
export function parseAmountCents(
  text: string,
  language: Language,
): number | undefined {
  const numberText = text.trim().replace(CURRENCY_PATTERN, '');
  const [, decimalSeparator, centDigits = ''] =
    FRACTION_PATTERN.exec(numberText) ?? [];
  const eurosText = numberText.replace(FRACTION_PATTERN, '');

  const hasDigits = eurosText !== '' || centDigits !== '';
  if (!hasDigits || !isValidEurosText(eurosText, decimalSeparator, language)) {
    return undefined;
  }
  const digits = eurosText.replace(/\D/g, '') + centDigits.padEnd(2, '0');
  const cents = Number.parseInt(digits, 10);
  return cents <= MAX_AMOUNT_CENTS ? cents : undefined;
}

function isValidEurosText(
  eurosText: string,
  decimalSeparator: string | undefined,
  language: Language,
): boolean {
  if (/^\d*$/.test(eurosText)) {
    return true;
  }
  const groupSeparator = GROUPED_EUROS_PATTERN.exec(eurosText)?.[1];
  if (groupSeparator === undefined || groupSeparator === decimalSeparator) {
    return false;
  }
  // "1,500" in German could be a mistyped 1.50 € as well as 1500 €.
  const isAmbiguous =
    groupSeparator === DECIMAL_SEPARATORS[language] &&
    decimalSeparator === undefined &&
    eurosText.split(groupSeparator).length === 2;
  return !isAmbiguous;
}

/** "1234,56": no grouping and no currency, for input fields and CSV. */
export function formatDecimalAmount(cents: number, language: Language): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const sign = cents < 0 ? '-' : '';
  return (
    sign + digits.slice(0, -2) + DECIMAL_SEPARATORS[language] + digits.slice(-2)
  );
}

/** "1.234,56 €" in German, with a no-break space, and "€1,234.56" in English. */
export function formatAmount(cents: number, language: Language): string {
  const sign = cents < 0 ? '−' : '';
  const numberText = formatDecimalAmount(Math.abs(cents), language).replace(
    /\B(?=(\d{3})+\D)/g,
    GROUP_SEPARATORS[language],
  );
  return language === 'de'
    ? `${sign}${numberText}\u00A0€`
    : `${sign}€${numberText}`;
}

/** Returns `ratePercent` of `cents`, with half a cent rounded up. */
export function calculateShareCents(
  cents: number,
  ratePercent: number,
): number {
  return Math.round((cents * ratePercent) / 100);
}

export function sumCents<Item>(
  items: readonly Item[],
  getCents: (item: Item) => number,
): number {
  return items.reduce((totalCents, item) => totalCents + getCents(item), 0);
}
