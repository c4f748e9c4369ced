import type { Line } from '../layout';
import {
  findMatches,
  hasLabel,
  type LabelRule,
  type Match,
  selectByLabel,
} from '../matches';
import { findNames, normalizeText } from '../words';

export interface NamedProfile {
  id: string;
  name: string;
}

/** Capitalized words that precede a name without being part of it. */
const NON_NAME_PATTERN =
  /(?:Pat|Patient(?:in|en)?|Bewohner(?:in)?|Klient(?:in)?|Kund(?:e|in)|Person|Name|Kind(?:es)?|Tochter|Sohn(?:es)?|Ihre?[mnrs]?|Für|Behandlung|Aufenthalt|Untersuchung|Betreuung|Versorgung|Herrn?|Frau|Geb|Geburtsdatum)\b/;
const NAME_WORD = `(?!${NON_NAME_PATTERN.source})[A-ZÀ-ÞĀ-ž][A-Za-zÀ-ž-]+`;
const NAME_PATTERN = new RegExp(
  `(?<![A-Za-zÀ-ž])${NAME_WORD}(?:,? (?:von |van |de )?${NAME_WORD})*`,
  'g',
);

/** In order of precedence. */
const PATIENT_RULES: LabelRule[] = [
  [
    /\b(pat|patient(en|in|\/-?in|enname)?|behandelte(r| person)?|behandelt wurde)( herrn?| frau)?$/,
    /\b(bewohner|klient|leistungsempfaenger|(fahr)?gast|pflegebeduerftiger?)(\/?in)?( herrn?| frau)?$/,
    /\b(tochter|sohn(es)?|kind(es)?|ehe(frau|mann(es)?)|(befoerderte|untersuchte|versorgte|betreute) person)$/,
  ],
  [
    /\b(behandlung|aufenthalt|leistungen|bemuehungen|untersuchung|betreuung|versorgung|rechnung) (von|bei|fuer)( herrn| frau)?$/,
  ],
];
const WEAK_PATIENT_LABELS = [
  /\b(fuer|name|kunde|kundin|versicherter?( person)?|betrifft|betr)( herrn?| frau)?$/,
];

const BIRTH_DATE_PATTERN = /^,? ?(geb|\*)/;
const PROVIDER_PATTERN =
  /\b(dr|prof|st|inh)\.|inhaber|hebamme|praxis|klinik|apotheke|(str\.|strasse|weg|platz|allee) \d/;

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
    profileMentions.filter(
      ({ cell }) =>
        !PROVIDER_PATTERN.test(normalizeText(cell.text.replace(/,.*/, ''))),
    ),
  ];
  return groups.find(group => group.length > 0) ?? [];
}
