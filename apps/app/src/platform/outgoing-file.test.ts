import { expect, it } from 'vitest';
import { sanitizeFileName } from './outgoing-file';

it.each([
  ['Rechnung R/2027 Müller.pdf', 'Rechnung R 2027 Müller.pdf'],
  ['Bad [OG] 12 m^2.pdf', 'Bad OG 12 m 2.pdf'],
  ['../../etc/passwd', 'etc passwd'],
  ['a\r\nb\u202e.csv', 'a b.csv'],
  [`${'x'.repeat(300)}.pdf`, `${'x'.repeat(60)}.pdf`],
])('sanitises the file name %j', (name, expected) => {
  expect(sanitizeFileName(name)).toBe(expected);
});
