import type { Line } from '../layout';
import {
  findMatches,
  hasLabel,
  type LabelRule,
  type Match,
  selectByLabel,
} from '../matches';
import {
  findNames,
  joinAlternatives,
  matchesAny,
  normalizeText,
} from '../words';

export interface NamedProfile {
  id: string;
  name: string;
}

/** Capitalized words that precede a name without being part of it. */
const NON_NAME_WORD = joinAlternatives([
  /Pat|Patient(in|en)?|Bewohner(in)?|Klient(in)?|Kunde|Kundin|Person|Name/,
  /Herrn?|Frau|Kind(es)?|Tochter|Sohn(es)?|Ihre?[mnrs]?|Für/,
  /Behandlung|Aufenthalt|Untersuchung|Betreuung|Versorgung/,
  /Geb|Geburtsdatum/,
]);
const NAME_WORD = `(?!${NON_NAME_WORD}\\b)[A-ZÀ-ÞĀ-ž][A-Za-zÀ-ž-]+`;
/** "Lena von Berg" or "Musterfrau, Lena". */
const NAME_PATTERN = new RegExp(
  `(?<![A-Za-zÀ-ž])${NAME_WORD}(?:,? (?:von |van |de )?${NAME_WORD})*`,
  'g',
);

/** In order of precedence. */
const PATIENT_RULES: LabelRule[] = [
  [
    /\b(pat|patient(en|in|\/-?in|enname)?)( herrn?| frau)?$/, // "Patient/-in: Frau"
    /\bbehandelt(er?|e person| wurde)( herrn?| frau)?$/,
    /\b(bewohner|klient|leistungsempfaenger)(\/?in)?( herrn?| frau)?$/,
    /\b(gast|fahrgast|pflegebeduerftiger?)( herrn?| frau)?$/,
    /\b(tochter|sohn(es)?|kind(es)?|ehefrau|ehemann(es)?)$/,
    /\b(befoerderte|untersuchte|versorgte|betreute) person$/,
  ],
  [
    /\b(behandlung|untersuchung|betreuung|versorgung) (von|bei|fuer)( herrn| frau)?$/,
    /\b(aufenthalt|leistungen|bemuehungen|rechnung) (von|bei|fuer)( herrn| frau)?$/,
  ],
];
/** These also precede other text, so they count only before the name of a profile. */
const WEAK_PATIENT_LABELS = [
  /\b(fuer|name|betrifft|betr)( herrn?| frau)?$/,
  /\b(kunde|kundin|versicherter?|versicherte person)( herrn?| frau)?$/,
];

const BIRTH_DATE_PATTERN = /^,? ?(geb|\*)/;
/** A doctor or a street can have the same name as a profile. */
const OTHER_NAME_PATTERNS = [
  /\b(dr|prof|st|inh)\./,
  /inhaber|hebamme|praxis|klinik|apotheke/,
  /(str\.|strasse|weg|platz|allee) \d/,
];

/** Returns the id of the treated person, who is not always the addressee. */
export function findPatientId(
  lines: readonly Line[],
  profiles: readonly NamedProfile[],
): string | null {
  const profileNames = profiles.map(profile => profile.name);
  const names = findPatientMentions(lines, profileNames).flatMap(({ value }) =>
    findNames(value, profileNames),
  );
  const [profile, ...otherProfiles] = profiles.filter(({ name }) =>
    names.includes(name),
  );
  return profile !== undefined && otherProfiles.length === 0
    ? profile.id
    : null;
}

function findPatientMentions(
  lines: readonly Line[],
  profileNames: string[],
): Match<string>[] {
  const mentions = findMatches(lines, NAME_PATTERN, ([text]) => text);
  const profileMentions = mentions.filter(
    ({ value }) => findNames(value, profileNames).length > 0,
  );
  // A labelled patient without a profile must not fall back to the addressee.
  const nameMentions = mentions.filter(
    mention => mention.value.includes(' ') || profileMentions.includes(mention),
  );
  const groups = [
    selectByLabel(nameMentions, PATIENT_RULES),
    profileMentions.filter(({ textAfter }) =>
      BIRTH_DATE_PATTERN.test(textAfter),
    ),
    profileMentions.filter(mention => hasLabel(mention, WEAK_PATIENT_LABELS)),
    profileMentions.filter(mention => !isOtherName(mention)),
  ];
  return groups.find(group => group.length > 0) ?? [];
}

function isOtherName({ cell }: Match<string>): boolean {
  const [firstClause = ''] = cell.text.split(',');
  return matchesAny(normalizeText(firstClause), OTHER_NAME_PATTERNS);
}
