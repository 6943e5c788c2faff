export function joinNonEmpty(
  parts: (string | null | undefined | false)[],
  separator = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}
