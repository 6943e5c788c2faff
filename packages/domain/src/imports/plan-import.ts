import type { FieldsOf, RecordOf } from '../records/collections';
import { createProblem } from '../result';
import type { ImportCollection, ImportDefinition } from './import-definition';
import { createExcerpt, type RejectedRow, type ValidRow } from './read-rows';

/** Keeps matching linear when thousands of records share a name. */
const MAX_NAMESAKE_COUNT = 50;

export interface MatchedRow<Name extends ImportCollection> extends ValidRow<Name> {
  existing: RecordOf<Name>;
  changes: Partial<FieldsOf<Name>>;
}

export interface ImportPlan<Name extends ImportCollection = ImportCollection> {
  collection: Name;
  created: ValidRow<Name>[];
  updated: MatchedRow<Name>[];
  unchanged: MatchedRow<Name>[];
  rejected: RejectedRow[];
}

/** Returns a text that is equal for records with equal field values. */
function getFingerprint(
  definition: Pick<ImportDefinition<ImportCollection>, 'fields'>,
  fields: FieldsOf<ImportCollection>,
): string {
  return JSON.stringify(fields, [...definition.fields]);
}

/** Returns the fields of `existing` that importing `values` changes, with their new values. */
function getChanges<Name extends ImportCollection>(
  definition: ImportDefinition<Name>,
  values: Partial<FieldsOf<Name>>,
  existing: FieldsOf<Name>,
): Partial<FieldsOf<Name>> {
  const changedEntries = Object.entries(definition.applyValues(values, existing)).filter(
    ([field, value]) => value !== existing[field as keyof FieldsOf<Name>],
  );
  return Object.fromEntries(changedEntries) as Partial<FieldsOf<Name>>;
}

/** Pairs rows with records, key by key. Each record is paired with one row at most. */
function matchRows<Name extends ImportCollection>(
  definition: ImportDefinition<Name>,
  rows: ValidRow<Name>[],
  records: RecordOf<Name>[],
): Map<ValidRow<Name>, RecordOf<Name>> {
  const matches = new Map<ValidRow<Name>, RecordOf<Name>>();
  if (records.length === 0) return matches;

  const listKeys = (fields: FieldsOf<Name>): string[] => [
    getFingerprint(definition, fields),
    ...definition.listMatchKeys(fields),
  ];
  const unmatchedRows = new Map(rows.map((row) => [row, listKeys(row.fields)]));
  const unmatchedRecords = new Map(records.map((record) => [record, listKeys(record)]));
  const [firstKeys = []] = unmatchedRecords.values();

  for (const keyIndex of firstKeys.keys()) {
    const recordsByKey = new Map<string | undefined, RecordOf<Name>[]>();
    for (const [record, keys] of unmatchedRecords) {
      const key = keys[keyIndex];
      const namesakes = recordsByKey.get(key) ?? [];
      if (key && namesakes.length < MAX_NAMESAKE_COUNT)
        recordsByKey.set(key, [...namesakes, record]);
    }

    const isLastKey = keyIndex === firstKeys.length - 1;
    for (const [row, keys] of unmatchedRows) {
      const record = recordsByKey
        .get(keys[keyIndex])
        ?.find(
          (candidate) =>
            unmatchedRecords.has(candidate) &&
            !(isLastKey && definition.contradicts(row.values, candidate)),
        );
      if (!record) continue;
      matches.set(row, record);
      unmatchedRows.delete(row);
      unmatchedRecords.delete(record);
    }
  }
  return matches;
}

/** Decides what importing `rows` does to the existing, undeleted `records`. */
export function planImport<Name extends ImportCollection>(
  definition: ImportDefinition<Name>,
  rows: (ValidRow<Name> | RejectedRow)[],
  records: RecordOf<Name>[],
): ImportPlan<Name> {
  const plan: ImportPlan<Name> = {
    collection: definition.collection,
    created: [],
    updated: [],
    unchanged: [],
    rejected: [],
  };
  const rowsByFingerprint = new Map<string, ValidRow<Name>>();
  for (const row of rows) {
    if ('problems' in row) {
      plan.rejected.push(row);
      continue;
    }
    const fingerprint = getFingerprint(definition, row.fields);
    const firstRow = rowsByFingerprint.get(fingerprint);
    if (firstRow) {
      plan.rejected.push({
        rowNumber: row.rowNumber,
        excerpt: createExcerpt(Object.values(row.values)),
        problems: [createProblem('duplicateRow', { params: { row: firstRow.rowNumber } })],
      });
    } else rowsByFingerprint.set(fingerprint, row);
  }

  const distinctRows = [...rowsByFingerprint.values()];
  const matches = matchRows(definition, distinctRows, records);
  for (const row of distinctRows) {
    const existing = matches.get(row);
    if (!existing) {
      plan.created.push(row);
      continue;
    }
    const changes = getChanges(definition, row.values, existing);
    const outcome = Object.keys(changes).length > 0 ? 'updated' : 'unchanged';
    plan[outcome].push({ ...row, existing, changes });
  }
  return plan;
}
