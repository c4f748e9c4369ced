import type { LabelRule } from '../matches';
import { joinAlternatives } from '../words';

const PAYABLE_LABELS = [
  /\bzu (zahlen|bezahlen|ueberweisen|entrichten|begleichen)( sind)?$/,
  /\bzu (zahl|bezahl|ueberweis|entricht|begleich)ende[rs]? [a-z]*(betrag|anteil|summe|honorar)$/, // "zu zahlender Anteil"
  /\b(zahl|zahlungs|ueberweisungs|forderungs)(betrag|summe)$/,
];

const REMAINDER_LABELS = [
  /\brest(betrag|summe|zahlung|forderung)$/,
  /\b(offener|faelliger|verbleibender) [a-z]*betrag$/,
  /\bnoch offen$/,
];

const PAYMENT_REQUEST_LABELS = [
  // "Überweisen Sie bitte den Betrag in Höhe von"
  /\b(ueberweisen|zahlen|begleichen|bitten) sie,?( (bitte|uns|mir|daher|den|die|\w*betrag|\w*summe|in hoehe|von|insgesamt))*$/,
  /\bbitte (zahlen|ueberweisen)$/,
];

export const INVOICE_TOTAL_LABELS = [
  /(rechnungs|liquidations)[ -]?(end|gesamt)?(betrag|summe|preis)$/, // "Rechnungsendbetrag"
  /\b(re|rg|rechn)\.?[ -]?(betrag|summe)$/, // "Rg.-Betrag"
  /\bend[ -]?(betrag|summe|preis)$/,
  /\b(betrag|summe) (der|dieser) rechnung$/,
  /\bgesamt(forderung|liquidation)$/,
];

const OWN_SHARE_LABELS = [
  /\b(ihr |eigen|patienten|privat|selbstzahler)anteil$/,
  /\banteil (patient|bewohner)(in)?$/,
];

const GRAND_TOTAL_LABELS = [
  /\b(gesamt|brutto)[ -]?(betrag|summe|preis|honorar|entgelt|gebuehr)$/,
];

const SUM_LABELS = [
  /\b(?<!zw\.?-|zwischen-)summe$/, // not "Zw.-Summe"
  /\b(total|gesamt|insgesamt|gesamtkosten|brutto|zusammen)$/,
];

/** In order of precedence. */
export const TOTAL_RULES: LabelRule[] = [
  PAYABLE_LABELS,
  INVOICE_TOTAL_LABELS,
  OWN_SHARE_LABELS,
  GRAND_TOTAL_LABELS,
  PAYMENT_REQUEST_LABELS,
  SUM_LABELS,
  REMAINDER_LABELS,
];

/** Totals from which a down payment has already been subtracted. */
export const BALANCE_LABELS = [
  ...PAYABLE_LABELS,
  ...REMAINDER_LABELS,
  ...PAYMENT_REQUEST_LABELS,
];

/** Too vague to identify a total alone, but enough to confirm one. */
export const VAGUE_TOTAL_LABELS = [
  /summe|betrag|gesamt|total|honorar|forderung|entgelt|verguetung|wert$/,
  /\b(berechne|liquidiere|ergibt|ergeben)/,
  /\b(ueber|erhalten)$/, // "Rechnung über"
  /\b(in hoehe|ueberweisung|zahlung) von$/,
];

/** The same for the rest of the sentence after the amount. */
export const VAGUE_TOTAL_SUFFIXES = [
  /^[^.]{0,40}zu (berechnen|liquidieren|ueberweisen|zahlen)/,
  /^[^.]{0,40}(in rechnung|erhalten)/, // "dankend erhalten"
];

export const EXCLUDED_LABELS = [
  /uebertrag|\bseite/, // "Summe Seite 1"
  /skonto|\braten/, // "Gesamtbetrag bei Ratenzahlung"
  /\bdavon\b(?!.*zu zahlen)/, // "davon Material", but not "davon zu zahlen"
  /\bnetto[ -]/,
  /gegeben|^bar(geld)?$/, // cash tendered
  /^(enth\S* )?([\d,]+ ?% )?(mwst|ust|umsatzsteuer|mehrwertsteuer)\b/, // "enth. 19 % MwSt."
  /^([\d,]+ ?% )?(rabatt|zuzahlung)\b/,
];

/** A forecast of the reimbursement. The own share that follows it is not payable. */
export const ESTIMATE_PATTERN = /voraussichtlich|unverbindlich/;

export const DOWN_PAYMENT_LABELS = [
  /\b(an|voraus|teil|abschlags)zahlung/,
  /\b(abschlag vom|vorkasse|vorschuss|akonto|angezahlt|guthaben)/,
  /\b(bereits|bisher|schon|abzgl\.|abzueglich) (\S+ )?([bg]ezahlt|geleistet|erhalten|beglichen|zahlung)/, // "bereits bar bezahlt"
  /^(bar )?[bg]ezahlt/,
  /\b(geleistete|erhaltene) zahlung|\bihre zahlung$/,
  /\bzahlung(seingang)? vom/,
];

export const ARREARS_LABELS = [
  /mahn(gebuehr|kosten)|verzugszins/,
  /saldo|rueckstand|vormonat/,
  /offener? (posten|betrag aus|rechnung\b)/,
];

export const DEDUCTION_LABELS = [
  /abzgl|abzueglich|\.\/\./,
  /minderung|rabatt|nachlass|abschlag|ermaessigung|gutschein/,
  /zuschuss|kasse|uebernahme|versicherung/, // "Anteil Pflegekasse"
];

export const SURCHARGE_LABELS = [
  /zzgl|zuzueglich|zuschlag/,
  /mwst|\bust\b|steuer/,
  /auslagen|kosten|porto|wegegeld|material|labor/,
];

/** Words between a label and its amount that do not change the meaning. */
const QUALIFIERS = [
  /,? (inkl|incl|einschl)\S*( \S+){1,4}/, // "inkl. 19 % MwSt."
  / nach (abzug der )?minderung/,
  / (brutto|betraegt|belaeuft sich auf)/,
  / \d+ ?%/,
  / ?(?<!\*)\*+/, // a footnote mark, or the padding of "***53,62"
];
export const QUALIFIER_PATTERN = new RegExp(
  `${joinAlternatives(QUALIFIERS)}{1,3}$`,
);
