import { createProblem, createResult, type Result } from '../result';
import { getRecordDefinition, type CollectionName, type RecordOf } from './collections';
import { recordMetadata } from './record-definition';

interface Schema {
  allows: (value: unknown) => boolean;
}

interface ObjectSchema extends Schema {
  props: readonly { key: string; value: Schema }[];
}

/** Avoids arktype's error list, which has one entry per invalid array element. */
function listInvalidFields(schema: ObjectSchema, value: unknown): string[] {
  if (schema.allows(value)) return [];
  const fields: Record<string, unknown> = Object(value);
  return schema.props
    .filter((property) => !property.value.allows(fields[property.key]))
    .map((property) => property.key);
}

/** Checks `value` against the definition of `collection`. Unknown fields are kept. */
export function validateRecord<Name extends CollectionName>(
  collection: Name,
  value: unknown,
): Result<RecordOf<Name>> {
  const { fields } = getRecordDefinition<CollectionName>(collection);
  const problems = [
    ...listInvalidFields(recordMetadata, value),
    ...listInvalidFields(fields, value),
  ].map((field) => createProblem('invalidRecord', { field }));
  return createResult(value as RecordOf<Name>, problems);
}
