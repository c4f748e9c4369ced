/** Joins the parts of a subtitle, such as "Anna · 14.10.2026", and skips empty ones. */
export function joinDetails(
  parts: readonly (string | null | undefined)[],
): string {
  return parts.filter(Boolean).join(' · ');
}
