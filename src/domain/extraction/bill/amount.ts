import { sumCents } from '../../money';
import { findAmounts } from '../amounts';
import type { Line } from '../layout';
import {
  getDistinctValues,
  hasLabel,
  type LabelRule,
  type Match,
  selectByLabel,
} from '../matches';
import { matchesAny } from '../words';

type Amount = Match<number>;

const PAYABLE_LABELS = [
  /\bzu (zahlen|bezahlen|ueberweisen|entrichten)(der?|des)?( [a-z]*(betrag|anteil|summe)| sind)?$/,
  /\b(zahl|zahlungs|ueberweisungs|forderungs)(betrag|summe)$/,
];
const BALANCE_LABELS = [
  /\b(rest(betrag|summe|zahlung|forderung)|(offener|faelliger|verbleibender) [a-z]*betrag|noch offen)$/,
];

/** In order of precedence. */
const TOTAL_RULES: LabelRule[] = [
  PAYABLE_LABELS,
  [
    /(rechnungs|liquidations|\bend|\b(re|rg|rechn)\.?)[ -]?(end|gesamt)?(betrag|summe|preis)$/,
    /\bgesamtforderung$/,
  ],
  [/\b(ihr |eigen|patienten|privat|beihilfe)anteil$/, ...BALANCE_LABELS],
  [/\b(gesamt|brutto)[ -]?(betrag|summe|preis|honorar|entgelt|gebuehr)$/],
  [
    /\b(ueberweisen|zahlen|begleichen|bitten) sie,?( (bitte|uns|mir|daher|den|die|betrag|von|insgesamt))*$/,
    /(betrag|summe|honorar|forderung|rechnung|ueberweisung|\bzahlung|gebuehr) (von|in hoehe von|ueber|i\. ?h\. ?v)( insgesamt)?$/,
    /\b(berechne|liquidiere)n? (ich|wir)( ihnen)?( insgesamt)?$/,
  ],
  [/\b(summe|total|gesamt|insgesamt|gesamtkosten|brutto|zusammen)$/],
  [
    /^(unser |mein |unsere )?(honorar|betrag|forderung|honorarsumme|summe (der|aller) [a-z]+)$/,
  ],
];

/** Words between a label and its amount that do not change the meaning. */
const QUALIFIER_PATTERN =
  /(,? (inkl|incl|einschl)\S*( \S+){0,3} (mwst|ust|[a-z]*steuer)| brutto| betraegt| belaeuft sich auf| \d+ ?%| ?\*+)+$/;

const EXCLUDED_LABELS = [
  /uebertrag|skonto|voraussichtlich|\bdavon\b|\bseite\b|\bnetto[ -]/,
  /^(enth\S* |zzgl\. )?([\d,]+ ?% )?(mwst|ust|umsatzsteuer|mehrwertsteuer|rabatt|zuzahlung)\b/,
];

const DOWN_PAYMENT_LABELS = [
  /\b(an|voraus|teil|akonto|abschlags)zahlung|\b(vorschuss|akonto|angezahlt|guthaben)/,
  /\b(bereits|bisher|schon|abzgl\.|abzueglich) (\S+ )?(bezahlt|gezahlt|geleistet|erhalten|beglichen|zahlung)/,
  /\b(geleistete|erhaltene) zahlung|\bzahlung(seingang)? vom/,
];
const ARREARS_LABELS = [
  /mahn(gebuehr|kosten)|verzugszins|saldo|rueckstand|vormonat|offener? (posten|betrag aus|rechnung)/,
];

/** Returns the bill's total before down payments and without arrears. */
export function findBillAmount(lines: readonly Line[]): number | null {
  const amounts = findAmounts(lines)
    .filter(({ value }) => value > 0)
    .map(simplifyLabels);
  const candidates = amounts.filter(
    ({ label }) =>
      !matchesAny(label, [
        ...EXCLUDED_LABELS,
        ...DOWN_PAYMENT_LABELS,
        ...ARREARS_LABELS,
      ]),
  );
  const total = selectTotal(selectByLabel(candidates, TOTAL_RULES), amounts);
  return total === undefined
    ? null
    : removeAdjustments(total, candidates, amounts);
}

function simplifyLabels(amount: Amount): Amount {
  // The title of a column of amounts does not label its first row as the total.
  const isInColumn = /^\W*[\d.]+,\d\d( ?\S+)?$/.test(amount.cell.textBelow);
  return {
    ...amount,
    label: amount.label.replace(QUALIFIER_PATTERN, ''),
    wrappedLabel: isInColumn
      ? ''
      : amount.wrappedLabel.replace(QUALIFIER_PATTERN, ''),
  };
}

/** Different totals with equal labels are accepted only if arithmetic explains them. */
function selectTotal(totals: Amount[], amounts: Amount[]): Amount | undefined {
  const values = getDistinctValues(totals);
  if (values.length <= 1) {
    return totals[0];
  }
  const sumOfValues = sumCents(values, value => value);
  const grandTotal = totals.find(({ value }) => value === sumOfValues - value);
  const [previousCents = 0, lastCents = 0] = values.slice(-2);
  const isDifferencePrinted = amounts.some(
    ({ value }) => value === Math.abs(lastCents - previousCents),
  );
  return (
    grandTotal ??
    totals.find(({ value }) => isDifferencePrinted && value === lastCents)
  );
}

function removeAdjustments(
  total: Amount,
  candidates: Amount[],
  amounts: Amount[],
): number | null {
  const downPaymentCents = sumLabelledAmounts(amounts, DOWN_PAYMENT_LABELS);
  const arrearsCents = sumLabelledAmounts(amounts, ARREARS_LABELS);
  const unadjustedCents = total.value + downPaymentCents - arrearsCents;
  const isUnadjustedPrinted = candidates.some(
    amount =>
      amount.value === unadjustedCents &&
      hasLabel(amount, [/summe|betrag|gesamt|total|honorar|wert$/]),
  );
  if (isUnadjustedPrinted) {
    return unadjustedCents;
  }
  if (downPaymentCents === 0 || !isBalance(total)) {
    return total.value;
  }
  const otherTotals = selectByLabel(
    candidates.filter(({ value }) => value > total.value),
    TOTAL_RULES,
  );
  return selectTotal(otherTotals, amounts)?.value ?? null;
}

function isBalance(amount: Amount): boolean {
  return hasLabel(amount, [...PAYABLE_LABELS, ...BALANCE_LABELS]);
}

function sumLabelledAmounts(amounts: Amount[], labels: LabelRule): number {
  const matches = amounts.filter(({ label }) => matchesAny(label, labels));
  return sumCents(getDistinctValues(matches), value => value);
}
