import { createFailure, createSuccess, type Result } from '@craftsman/domain/result';
import { XMLParser, XMLValidator } from 'fast-xml-parser';

/** Child elements by name, without namespace prefixes. `#text` and `@_<name>` hold strings. */
export type XmlElement = Record<string, unknown>;

export function listElements(parent: XmlElement | undefined, path: string): XmlElement[] {
  return path
    .split('/')
    .reduce(
      (elements, name) => elements.flatMap((element) => (element[name] ?? []) as XmlElement[]),
      parent ? [parent] : [],
    );
}

export function listTexts(parent: XmlElement | undefined, ...paths: string[]): string[] {
  return paths
    .flatMap((path) => listElements(parent, path))
    .map((element) => element['#text'])
    .filter((text): text is string => typeof text === 'string' && text !== '');
}

/** Returns the first text at any of `paths`, or an empty string. */
export function getText(parent: XmlElement | undefined, ...paths: string[]): string {
  return listTexts(parent, ...paths)[0] ?? '';
}

export function getAttribute(element: XmlElement | undefined, name: string): string {
  const value = element?.[`@_${name}`];
  return typeof value === 'string' ? value : '';
}

/** Values stay text, so amounts keep their decimals and references their leading zeros. */
export function parseXml(xml: string): Result<XmlElement> {
  // The parser by itself accepts a truncated file.
  if (XMLValidator.validate(xml) !== true) return createFailure('statementDamaged');
  const parser = new XMLParser({
    ignoreAttributes: false,
    removeNSPrefix: true,
    parseTagValue: false,
    alwaysCreateTextNode: true,
    htmlEntities: true,
  });
  try {
    return createSuccess(parser.parse(xml) as XmlElement);
  } catch {
    return createFailure('statementDamaged');
  }
}
