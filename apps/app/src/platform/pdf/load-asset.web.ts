import { createProblem, ProblemError } from '@craftsman/domain/result';
import { findAsset } from './find-asset';

/** Rejects with the problem `pdfAssetMissing` if the asset is neither cached nor reachable. */
export async function loadAsset(fileName: string): Promise<Uint8Array> {
  const response = await fetch(findAsset<string>(fileName)).catch(() => null);
  if (!response?.ok) throw new ProblemError(createProblem('pdfAssetMissing'));
  return new Uint8Array(await response.arrayBuffer());
}
