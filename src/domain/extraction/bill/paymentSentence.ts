import type { Match } from '../matches';
import { matchesAny } from '../words';

const PAYMENT_PATTERNS = [
  /\b(be|ein|rest)?zahl|ueberweis|begleich|entricht|regulier/,
  /ausgleich|auszugleichen|faellig|geldeingang/,
  /konto\b|betrag|\bnetto\b|ohne abzug/,
];

const OTHER_DEADLINE_PATTERNS = [
  /einw(a|ae|e)nd|widerspruch|reklam/, // objections
  /umtausch|rueckgabe|gueltig|garantie/, // returns, vouchers and warranties
  /\brate|teilzahlung/, // instalments
  /einreich|einzureichen/, // submission to a payer
];

/** "mit 2 % Skonto" in the same clause, unless the net term comes first. */
const DISCOUNT_AFTER_PATTERN =
  /^((?!netto|ohne abzug)[^,;\d])*[\d,]+ ?% skonto/;
/** "2 % Skonto bei Zahlung bis", unless the net term follows. */
const DISCOUNT_BEFORE_PATTERN = /skonto((?!netto|ohne abzug|oder)[^,;.\d])*$/;

/** A full stop after a long word, a particle or a year, which excludes most abbreviations. */
const SENTENCE_END_PATTERN =
  /(?<=[a-z]{5}|\b(?:an|ab|zu|ein|aus|uns|dank)|\d{4})[.!] /;

export function isPaymentDeadline(deadline: Match<unknown>): boolean {
  const sentence = getSentence(deadline);
  const labelledSentence = `${getLastSentence(deadline.label)} ${sentence}`;
  return (
    matchesAny(labelledSentence, PAYMENT_PATTERNS) &&
    !matchesAny(sentence, OTHER_DEADLINE_PATTERNS)
  );
}

export function isDiscountDeadline({
  label,
  textAfter,
}: Match<unknown>): boolean {
  return (
    DISCOUNT_BEFORE_PATTERN.test(label) ||
    DISCOUNT_AFTER_PATTERN.test(textAfter)
  );
}

/** The notice under § 286 BGB, as opposed to "binnen 14 Tagen, sonst tritt Verzug ein". */
export function isStatutoryDeadline(deadline: Match<unknown>): boolean {
  const sentence = getSentence(deadline);
  return (
    sentence.includes('verzug') && !/sonst|andernfalls|danach/.test(sentence)
  );
}

/** Returns the sentence around the value, without the value itself. */
function getSentence({ wrappedLabel, textAfter }: Match<unknown>): string {
  const start = getLastSentence(wrappedLabel);
  const [end = ''] = textAfter.startsWith('.')
    ? []
    : textAfter.split(SENTENCE_END_PATTERN);
  return `${start} ${end}`;
}

function getLastSentence(text: string): string {
  return text.split(SENTENCE_END_PATTERN).pop() ?? '';
}
