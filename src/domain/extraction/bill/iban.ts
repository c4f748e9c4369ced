import { countrySpecs, isValidIBAN } from 'ibantools';
import { getTextFrom, joinCells, type Line } from '../layout';
import { findMatches, hasLabel, type Match } from '../matches';
import { matchesAny } from '../words';

/** A country code with check digits, or one letter in a box of a payment slip. */
const IBAN_START_PATTERN = /[A-Z] ?[A-Z](?= ?\d ?\d)|^[A-Z]$/g;

const OTHER_ACCOUNT_LABELS = [
  // Accounts for other purposes
  /spende|foerderverein|barbetrag|taschengeld/,
  // Closed accounts
  /nicht mehr|\b(alte|bisherige)s? (konto|bankverbindung|iban)/,
  // The patient's own account in a direct debit
  /\bihre?[mrs]? (konto|iban|bankverbindung|girokonto)/,
  /lastschrift|mandat|abgebucht|eingezogen/,
  /zahlungspflichtige|\bzahler|\bkaeufer/,
];
const PAYMENT_ACCOUNT_LABELS = [
  /ueberweis|zahlbar|zahlung|zahlen|empfaenger|\bneue/,
];

/** Text before an earlier IBAN in the label describes that account. */
const EARLIER_ACCOUNT_PATTERN = /^.*[a-z]{2}\d\d[\d ]{12,}/;

/** Prefers the account in the payment request to those in the letterhead or footer. */
export function findIban(lines: readonly Line[]): string | null {
  const ibans = lines.flatMap(findLineIbans);
  const otherIbans = ibans.filter(isOtherAccount).map(({ value }) => value);
  const providerIbans = ibans.filter(
    ({ value }) => !otherIbans.includes(value),
  );
  const iban =
    providerIbans.find(
      match =>
        match.line.pageIndex === providerIbans[0]?.line.pageIndex &&
        hasLabel(match, PAYMENT_ACCOUNT_LABELS),
    ) ?? providerIbans[0];
  return iban?.value ?? null;
}

/** An IBAN can continue in the line below or, on a payment slip, in the next cells. */
function findLineIbans(line: Line): Match<string>[] {
  return findMatches([line], IBAN_START_PATTERN, ({ index }, cell) => {
    const restOfLine = joinCells(line.cells.slice(line.cells.indexOf(cell)));
    return (
      parseIban(restOfLine.slice(index)) ?? parseIban(getTextFrom(cell, index))
    );
  });
}

function parseIban(text: string): string | undefined {
  const characters = text.replace(/[ .-]/g, '');
  const length = countrySpecs[characters.slice(0, 2)]?.chars ?? 0;
  const iban = characters.slice(0, length);
  return isValidIBAN(iban) ? iban : undefined;
}

function isOtherAccount({ cell, label, wrappedLabel }: Match<string>): boolean {
  const labels = cell.textAbove.endsWith('.') ? [label] : [label, wrappedLabel];
  return labels.some(text =>
    matchesAny(text.replace(EARLIER_ACCOUNT_PATTERN, ''), OTHER_ACCOUNT_LABELS),
  );
}
