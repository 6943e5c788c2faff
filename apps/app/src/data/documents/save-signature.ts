import type { Signature } from '@craftsman/domain/records/field-types';
import { assertNoProblems } from '@craftsman/domain/result';
import {
  listSignatureProblems,
  type SignatureInput,
} from '@craftsman/domain/signing/signature-input';
import { getLocalInstant } from '@craftsman/domain/time/plain-date';
import { saveFile } from '../files/file-content';
import type { Store } from '../store/store';

/** Stores the image, and returns the signature fields for the record that is being signed. */
export async function saveSignature(
  store: Store,
  { pngBytes, signerName }: SignatureInput,
  projectId: string | null,
): Promise<Signature> {
  assertNoProblems(listSignatureProblems(pngBytes.length > 0, signerName));
  const file = await saveFile(store, {
    purpose: 'signature',
    projectId,
    name: 'signature.png',
    mime: 'image/png',
    bytes: pngBytes,
  });
  return {
    signatureFileId: file.id,
    signerName: signerName.trim(),
    signedAt: getLocalInstant(store.getTime()),
  };
}
