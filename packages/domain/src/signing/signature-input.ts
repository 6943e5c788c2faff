import { createProblem, type Problem } from '../result';

export interface SignatureInput {
  pngBytes: Uint8Array;
  signerName: string;
}

export function listSignatureProblems(hasStroke: boolean, signerName: string): Problem[] {
  const problems: Problem[] = [];
  if (!hasStroke) problems.push(createProblem('signatureStrokeRequired', { field: 'strokes' }));
  if (signerName.trim() === '') {
    problems.push(createProblem('signerNameRequired', { field: 'signerName' }));
  }
  return problems;
}
