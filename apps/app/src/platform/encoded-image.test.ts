import { expect, it } from 'vitest';
import { compressToTarget } from './encoded-image';

const compress = async (quality) => new Uint8Array(Math.round(quality * 100));

it.each([
  ['keeps the quality if the result fits', 80, 80],
  ['lowers the quality until the result fits', 65, 60],
  ['stops at the minimum quality', 1, 30],
])('%s', async (title, targetBytes, expectedLength) => {
  expect(await compressToTarget(compress, { quality: 0.8, targetBytes })).toHaveLength(
    expectedLength,
  );
});
