import { expect, it } from 'vitest';
import { createCsv } from './csv';

const createText = (...cells) => Buffer.from(createCsv([cells])).toString();

it('writes UTF-8 with a byte order mark and semicolons', () => {
  expect(createText('Müller; Söhne', '1234.50')).toBe('\ufeff"Müller; Söhne";1234.50\r\n');
});

it.each(['=1+1', '+41 79', '-2+3', '@SUM(A1)', '=A1\nB'])(
  'keeps %j from being evaluated',
  (cell) => {
    expect(createText(cell)).toBe(`\ufeff"'${cell}"\r\n`);
  },
);

it('leaves a negative amount a number', () => {
  expect(createText('-20.05')).toBe('\ufeff-20.05\r\n');
});
