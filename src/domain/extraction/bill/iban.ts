import { countrySpecs, isValidIBAN } from 'ibantools';
import { getTextFrom, joinCells, type Line } from '../layout';
import { findMatches, hasLabel, type Match } from '../matches';
import { matchesAny } from '../words';

/** A country code with check digits, or one letter in a box of a payment slip. */
const IBAN_START_PATTERN = /[A-Z] ?[A-Z](?= ?\d ?\d)|^[A-Z]$/g;

/** Accounts for other purposes, and the patient's own account in a direct debit. */
const OTHER_ACCOUNT_LABELS = [
  /spende|foerderverein|barbetrag|taschengeld|nicht mehr|\b(alte|bisherige)s? (konto|bankverbindung|iban)/,
  /\bihre?[mrs]? (konto|iban|bankverbindung|girokonto)|lastschrift|mandat|\bkaeufer|abgebucht|eingezogen|zahlungspflichtige|\bzahler/,
];
const PAYMENT_ACCOUNT_LABELS = [
  /ueberweis|zahlbar|zahlung|zahlen|empfaenger|\bneue/,
];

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
  // Text before an earlier account number describes that account.
  return labels.some(text =>
    matchesAny(
      text.replace(/^.*[a-z]{2}\d\d[\d ]{12,}/, ''),
      OTHER_ACCOUNT_LABELS,
    ),
  );
}
