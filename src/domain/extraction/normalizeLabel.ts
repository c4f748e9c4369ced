import { joinAlternatives, normalizeText } from './words';

const IGNORED_TEXT_PATTERNS = [
  /(\bin )?(€|\beuro?\b)/, // "in EUR"
  /\([^()]*\)|\[[^[\]]*\]/, // "(bitte angeben)"
  /[:=_|()]/,
  /(\. ?){2,}/, // dot leaders
  /\b((mon|diens|donners|frei|sams|sonn)tag|mittwoch),?( den)? *$/, // "Montag, den"
  /\/( ?(invoice|no|number|due|date|total|amount)\b)+/, // the end of "Datum / Date"
];
const IGNORED_TEXT_PATTERN = new RegExp(
  joinAlternatives(IGNORED_TEXT_PATTERNS),
  'g',
);
const OUTER_PUNCTUATION_PATTERN = /^[ *>]+|[ .#>+-]+$/g;

/** Returns the form that label rules match: "Summe (netto) in €:" is "summe". */
export function normalizeLabel(text: string): string {
  if (text === '') {
    return text;
  }
  return normalizeText(text)
    .replace(IGNORED_TEXT_PATTERN, ' ')
    .replace(/ {2,}/g, ' ')
    .replace(OUTER_PUNCTUATION_PATTERN, '');
}
