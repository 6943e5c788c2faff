import { hash } from 'node:crypto';

export type Random = ReturnType<typeof createRandom>;

/** Returns a generator whose values depend only on `seed`. */
export function createRandom(seed: string) {
  let drawCount = 0;
  /** Returns an integer from 0 up to, but excluding, `bound`. */
  const drawInteger = (bound: number) =>
    hash('sha256', `${seed}/${drawCount++}`, 'buffer').readUInt32BE() % bound;
  return { drawInteger, pickItem: <Item>(items: Item[]) => items[drawInteger(items.length)] };
}
