import { formatDocumentNumber } from '../numbering/document-number';
import type { Document } from '../records/document';
import { getStamp } from '../records/field-groups';
import { createConflict, type Conflict } from './conflict';

interface NumberClaim {
  id: string;
  number: string;
}

/** The numbers of the documents that are already stored. */
export interface NumberRegistry {
  /** Lists the stored claims to the numbers of `documents`. */
  listClaims(documents: Document[]): Promise<NumberClaim[]>;
  /** Returns the highest stored sequence with `numberPrefix`, or 0. */
  getLastSequence(numberPrefix: string): Promise<number>;
}

/** A conflict copy claims its number only once the user has decided to keep it. */
export function getClaimedNumber({ number, conflictOfId }: Document): string | null {
  return conflictOfId === null ? number : null;
}

export function createRenumbering(
  document: Document,
  previousNumber: string,
): Conflict<'documents'> {
  return createConflict({
    type: 'renumbered',
    collection: 'documents',
    kept: document,
    lost: { ...document, number: previousNumber },
    groups: ['number'],
  });
}

function assignSequence(document: Document, previousNumber: string, sequence: number): Document {
  return {
    ...document,
    number: formatDocumentNumber(document.numberPrefix, sequence),
    numberSequence: sequence,
    previousNumbers: [...document.previousNumbers, previousNumber],
    stamps: { ...document.stamps, number: getStamp(document, 'number') + 1 },
  };
}

/** Moves each of `documents` whose number is taken past every known number. `kept` is the result. */
export async function renumberDocuments(
  documents: Document[],
  registry: NumberRegistry,
): Promise<Conflict<'documents'>[]> {
  const claimants = documents.filter((document) => getClaimedNumber(document) !== null);
  if (claimants.length === 0) return [];
  const claims = await registry.listClaims(claimants);
  const ownerIds = new Map(claims.map(({ id, number }) => [number, id]));
  const lastSequences = new Map<string, number>();

  async function takeNextSequence(prefix: string): Promise<number> {
    const batchSequences = documents
      .filter(({ numberPrefix }) => numberPrefix === prefix)
      .map(({ numberSequence }) => numberSequence);
    const lastSequence = lastSequences.get(prefix) ?? (await registry.getLastSequence(prefix));
    const sequence = Math.max(lastSequence, ...batchSequences) + 1;
    lastSequences.set(prefix, sequence);
    return sequence;
  }

  const renumberings: Conflict<'documents'>[] = [];
  for (const document of claimants) {
    const number = document.number ?? '';
    if (!ownerIds.has(number)) ownerIds.set(number, document.id);
    if (ownerIds.get(number) === document.id) continue;
    const sequence = await takeNextSequence(document.numberPrefix);
    renumberings.push(createRenumbering(assignSequence(document, number, sequence), number));
  }
  return renumberings;
}
