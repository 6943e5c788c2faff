import { sql, type RawBuilder } from 'kysely';

/** Uses the database's clock, which all server processes share. */
export function addMinutesToNow(minutes: number): RawBuilder<Date> {
  return sql`(now() + make_interval(mins => ${minutes}))`;
}
