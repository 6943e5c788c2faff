import { compareDecimals, isPositive } from '../money/decimal';

/** Clamps `amount` to the range between zero and `limit`, which may be negative. */
export function limitAmount(amount: string, limit: string): string {
  const [min, max] = isPositive(limit) ? ['0.00', limit] : [limit, '0.00'];
  if (compareDecimals(amount, min) < 0) return min;
  return compareDecimals(amount, max) > 0 ? max : amount;
}
