import type { LabelRule } from '../matches';

const PAYABLE_LABELS = [
  /\bzu (zahlen|bezahlen|ueberweisen|entrichten|begleichen)(der?|des)?( [a-z]*(betrag|anteil|summe|honorar)| sind)?$/,
  /\b(zahl|zahlungs|ueberweisungs|forderungs)(betrag|summe)$/,
];

const REMAINDER_LABELS = [
  /\b(rest(betrag|summe|zahlung|forderung)|noch offen)$/,
  /\b(offener|faelliger|verbleibender) [a-z]*betrag$/,
];

const PAYMENT_REQUEST_LABELS = [
  /\b(ueberweisen|zahlen|begleichen|bitten) sie,?( (bitte|uns|mir|daher|den|die|[a-z]*betrag|[a-z]*summe|in hoehe|von|insgesamt))*$/,
  /\bbitte (zahlen|ueberweisen)$/,
];

export const INVOICE_TOTAL_LABELS = [
  /(rechnungs|liquidations|\bend|\b(re|rg|rechn)\.?)[ -]?(end|gesamt)?(betrag|summe|preis)$/,
  /\bgesamt(forderung|liquidation)$/,
];

/** In order of precedence. */
export const TOTAL_RULES: LabelRule[] = [
  PAYABLE_LABELS,
  INVOICE_TOTAL_LABELS,
  [
    /\b(ihr |eigen|patienten|privat|selbstzahler)anteil$|\banteil (patient|bewohner)(in)?$/,
  ],
  [/\b(gesamt|brutto)[ -]?(betrag|summe|preis|honorar|entgelt|gebuehr)$/],
  PAYMENT_REQUEST_LABELS,
  [
    /(?<!zw\.?-|zwischen-)\b(summe|total|gesamt|insgesamt|gesamtkosten|brutto|zusammen)$/,
  ],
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
  /\b(berechne|liquidiere|ergibt|ergeben)|\b(ueber|in hoehe von|(ueberweisung|zahlung) von|erhalten)$/,
];
export const VAGUE_TOTAL_SUFFIX_PATTERN =
  /^[^.]{0,40}(zu (berechnen|liquidieren|ueberweisen|zahlen)|in rechnung|erhalten)/;

export const EXCLUDED_LABELS = [
  /uebertrag|skonto|\braten|\bdavon\b(?!.*zu zahlen)|\bseite|\bnetto[ -]|gegeben|^bar(geld)?$/,
  /^(enth\S* )?([\d,]+ ?% )?(mwst|ust|umsatzsteuer|mehrwertsteuer|rabatt|zuzahlung)\b/,
];

/** A forecast of the reimbursement. The own share that follows it is not payable. */
export const ESTIMATE_PATTERN = /voraussichtlich|unverbindlich/;

export const DOWN_PAYMENT_LABELS = [
  /\b(an|voraus|teil|akonto|abschlags)zahlung|\b(abschlag vom|vorkasse|vorschuss|akonto|angezahlt|guthaben)/,
  /\b(bereits|bisher|schon|abzgl\.|abzueglich) (\S+ )?(bezahlt|gezahlt|geleistet|erhalten|beglichen|zahlung)/,
  /^(bar )?(bezahlt|gezahlt)|\b(geleistete|erhaltene|ihre) zahlung$|\b(geleistete|erhaltene) zahlungen|\bzahlung(seingang)? vom/,
];

export const ARREARS_LABELS = [
  /mahn(gebuehr|kosten)|verzugszins|saldo(?! zu unser)|rueckstand|vormonat|offener? (posten|betrag aus|rechnung\b)/,
];

export const DEDUCTION_LABELS = [
  /abzgl|abzueglich|\.\/\.|minderung|rabatt|nachlass|abschlag|ermaessigung|gutschein|zuschuss|kasse|uebernahme|versicherung/,
];

export const SURCHARGE_LABELS = [
  /zzgl|zuzueglich|mwst|\bust\b|steuer|auslagen|kosten|porto|wegegeld|material|labor|zuschlag/,
];

/** Words between a label and its amount that do not change the meaning. */
export const QUALIFIER_PATTERN =
  /(,? (inkl|incl|einschl)\S*( \S+){1,4}| nach (minderung|abzug der minderung)| brutto| betraegt| belaeuft sich auf| \d+ ?%| ?\*+){1,3}$/;
