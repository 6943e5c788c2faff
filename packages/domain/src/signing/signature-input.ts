import type { Point } from '../photos/geometry';
import { createProblem, type Problem } from '../result';

const MIN_STROKE_EXTENT = 8;

export interface SignatureInput {
  pngBytes: Uint8Array;
  signerName: string;
}

/** A tap leaves a dot, which alone is not a signature. */
export function containsStroke(strokes: Point[][]): boolean {
  return strokes.some(
    ([start, ...points]) =>
      start && points.some(({ x, y }) => Math.hypot(x - start.x, y - start.y) >= MIN_STROKE_EXTENT),
  );
}

export function listSignatureProblems(hasStroke: boolean, signerName: string): Problem[] {
  const problems: Problem[] = [];
  if (!hasStroke) problems.push(createProblem('signatureStrokeRequired', { field: 'strokes' }));
  if (signerName.trim() === '') {
    problems.push(createProblem('signerNameRequired', { field: 'signerName' }));
  }
  return problems;
}
