import type englishCatalog from '../locales/en.json';

type PluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

type KeyPaths<Node> = {
  [Key in keyof Node & string]: Node[Key] extends string
    ? Key extends `${infer Stem}_${PluralCategory}`
      ? Stem
      : Key
    : `${Key}.${KeyPaths<Node[Key]>}`;
}[keyof Node & string];

/** The dot-separated path of a text in the catalogs, without its plural suffix. */
export type MessageKey = KeyPaths<typeof englishCatalog>;
