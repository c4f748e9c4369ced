/** A word with the hyphen or space after it, where a line may break. */
const SEGMENT_PATTERN = /[^ -]*[ -]|[^ -]+/g;

/** Breaks after spaces and hyphens, and inside a word wider than `maxWidth`. */
export function wrapText(
  text: string,
  maxWidth: number,
  measureWidth: (text: string) => number,
): string[] {
  const isWithinWidth = (line: string) =>
    measureWidth(line.trimEnd()) <= maxWidth;
  if (isWithinWidth(text)) {
    return [text];
  }
  const segments = (text.match(SEGMENT_PATTERN) ?? []).flatMap(segment =>
    isWithinWidth(segment) ? segment : Array.from(segment),
  );

  const lines: string[] = [];
  let currentLine = '';
  for (const segment of segments) {
    if (currentLine !== '' && !isWithinWidth(currentLine + segment)) {
      lines.push(currentLine);
      currentLine = '';
    }
    currentLine += segment;
  }
  return [...lines, currentLine].map(line => line.trimEnd());
}
