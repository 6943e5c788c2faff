import { createNextNumber, type DocumentNumber } from '@craftsman/domain/numbering/next-number';
import { getCompany } from '../company/company';
import type { StoreReader } from '../store/store';

/** Hold this lock from reading the next number until it is stored. */
export const NUMBERING_LOCK = 'documentNumbering';
export const DEVICE_PREFIX_KEY = 'devicePrefix';

export async function getNextNumber(
  store: StoreReader,
  numberPrefix: string,
): Promise<DocumentNumber> {
  const [lastDocument] = await store.list('documents', 'bySeries', {
    prefix: [numberPrefix],
    limit: 1,
  });
  return createNextNumber(await getCompany(store), numberPrefix, lastDocument?.numberSequence ?? 0);
}
