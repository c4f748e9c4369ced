/** Returns `text` in the form that all rules are written for: "Fällig" is "faellig". */
export function normalizeText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  // Most cells are ASCII, and `normalize` is a call into the platform on Hermes.
  if (!/[^ -~]/.test(lowerCaseText)) {
    return lowerCaseText;
  }
  return lowerCaseText
    .replace(/ä/g, 'ae')
    .replace(/ö/g, 'oe')
    .replace(/ü/g, 'ue')
    .replace(/ß/g, 'ss')
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');
}

export function splitWords(text: string): string[] {
  return normalizeText(text).match(/[a-z\d]+/g) ?? [];
}

/** Whether `text` contains all `words`, in any order. `false` for no words. */
export function hasAllWords(text: string, words: string[]): boolean {
  const textWords = splitWords(text);
  return words.length > 0 && words.every(word => textWords.includes(word));
}

/** Returns the `names` in `text`. "Anna" is dropped where "Anna Lena" matches too. */
export function findNames(text: string, names: readonly string[]): string[] {
  const foundNames = [...new Set(names)].filter(name =>
    hasAllWords(text, splitWords(name)),
  );
  return foundNames.filter(
    name =>
      !foundNames.some(
        other => other !== name && hasAllWords(other, splitWords(name)),
      ),
  );
}

export function matchesAny(text: string, patterns: readonly RegExp[]): boolean {
  return patterns.some(pattern => pattern.test(text));
}

/** Returns the source of a group that matches any of `patterns`. */
export function joinAlternatives(patterns: readonly RegExp[]): string {
  return `(?:${patterns.map(pattern => pattern.source).join('|')})`;
}

/** Rejoins a word that is hyphenated at the line break. */
export function joinWrappedText(upperText: string, lowerText: string): string {
  return /[a-zäöüß]-$/.test(upperText) && /^[a-zäöü]/.test(lowerText)
    ? upperText.slice(0, -1) + lowerText
    : `${upperText} ${lowerText}`;
}
