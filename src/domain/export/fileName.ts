/** Keeps a name of several segments below the file systems' 255 bytes. */
const MAX_SEGMENT_LENGTH = 40;

/** Joins `segments` with hyphens. Only their letters and digits reach the path. */
export function buildFileName(
  segments: readonly (string | number | null)[],
  extension: string,
): string {
  const words = segments.flatMap(segment => {
    const text = String(segment ?? '').slice(0, MAX_SEGMENT_LENGTH);
    return text.match(/[\p{L}\p{N}]+/gu) ?? [];
  });
  return `${words.join('-')}.${extension}`;
}
