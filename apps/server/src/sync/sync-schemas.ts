import { COLLECTION_NAMES } from '@craftsman/domain/records/collections';
import { MAX_PULL_ROW_COUNT, MAX_PUSH_ROW_COUNT } from '@craftsman/domain/services/sync-transport';
import * as v from 'valibot';
import { MARK_PATTERN } from './commit-marks';

const mark = v.nullish(v.pipe(v.string(), v.regex(MARK_PATTERN)), null);
const queryInteger = v.pipe(v.string(), v.regex(/^\d{1,15}$/), v.transform(Number));
const groupValue = v.nullable(v.record(v.string(), v.unknown()));

export const collectionParamsSchema = v.object({ collection: v.picklist(COLLECTION_NAMES) });

export const countQuerySchema = v.object({
  mark,
  ...v.entriesFromList(COLLECTION_NAMES, v.optional(queryInteger)),
});

export const pullQuerySchema = v.object({
  mark,
  afterRevision: v.optional(queryInteger, '0'),
  limit: v.optional(
    v.pipe(queryInteger, v.minValue(1), v.maxValue(MAX_PULL_ROW_COUNT)),
    String(MAX_PULL_ROW_COUNT),
  ),
});

const pushRow = v.object({
  // The domain validates each record by itself, and keeps unknown fields.
  record: v.unknown(),
  replacedValues: v.nullish(v.record(v.string(), groupValue), null),
});

const identifiedRecord = v.object({ id: v.string() });

/** Each row is answered with the stored record, so repeated ids would multiply the response. */
function hasDistinctIds(rows: v.InferOutput<typeof pushRow>[]): boolean {
  const ids = rows.flatMap(({ record }) => (v.is(identifiedRecord, record) ? record.id : []));
  return new Set(ids).size === ids.length;
}

export const pushBodySchema = v.object({
  mark,
  lostMark: mark,
  deviceId: v.pipe(v.string(), v.uuid()),
  rows: v.pipe(
    v.array(v.unknown()),
    v.maxLength(MAX_PUSH_ROW_COUNT),
    v.array(pushRow),
    v.check(hasDistinctIds),
  ),
});

export type PushBody = v.InferOutput<typeof pushBodySchema>;
