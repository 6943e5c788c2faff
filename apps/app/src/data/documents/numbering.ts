import { createNextNumber, type DocumentNumber } from '@craftsman/domain/numbering/next-number';
import { getCompany } from '../company/company';
import type { StoreReader } from '../store/store';

/** Hold this lock from reading the next number until it is stored. */
export const NUMBERING_LOCK = 'documentNumbering';

/** Returns the highest sequence in use with `numberPrefix`, or 0. */
export async function getLastSequence(store: StoreReader, numberPrefix: string): Promise<number> {
  const range = { prefix: [numberPrefix], limit: 1 };
  const [lastDocument] = await store.list('documents', 'bySeries', range);
  return lastDocument?.numberSequence ?? 0;
}

export async function getNextNumber(
  store: StoreReader,
  numberPrefix: string,
): Promise<DocumentNumber> {
  const lastSequence = await getLastSequence(store, numberPrefix);
  return createNextNumber(await getCompany(store), numberPrefix, lastSequence);
}
