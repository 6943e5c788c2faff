import { findLanguage } from '@craftsman/i18n/languages';
import { loadTranslator, type Translator } from '@craftsman/i18n/translator';
import type { FastifyRequest } from 'fastify';

/** Uses the first supported language of the Accept-Language header. */
export function getRequestTranslator(request: FastifyRequest): Promise<Translator> {
  const ranges = (request.headers['accept-language'] ?? '').split(',', 10);
  const tags = ranges.map((range) => range.replace(/;.*/, '').trim());
  return loadTranslator(findLanguage(...tags).code);
}
