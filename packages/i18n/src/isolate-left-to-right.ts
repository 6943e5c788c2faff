/** Keeps the groups of a phone number, an IBAN or a reference in order inside right-to-left text. */
export function isolateLeftToRight(text: string): string {
  return text === '' ? '' : `\u2066${text}\u2069`;
}
