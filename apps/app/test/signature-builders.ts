import { renderSignaturePng } from '../src/features/signing/render-signature-png';

/** A looping stroke that resembles handwriting. */
export function buildSignatureInput(signerName = 'Regula Müller') {
  const stroke = Array.from({ length: 220 }, (_, index) => ({
    x: index + 14 * Math.cos(index / 5),
    y: (34 - index / 9) * Math.sin(index / 5) + 7 * Math.sin(index / 13),
  }));
  return { pngBytes: renderSignaturePng([stroke]), signerName };
}
