import { type } from '../arktype';
import { createProblem, createResult, type Result } from '../result';
import { getRecordDefinition, type CollectionName, type RecordOf } from './collections';
import { recordMetadata } from './record-definition';

/** Checks `value` against the definition of `collection`. Unknown fields are kept. */
export function validateRecord<Name extends CollectionName>(
  collection: Name,
  value: unknown,
): Result<RecordOf<Name>> {
  const validators: ((value: unknown) => unknown)[] = [
    recordMetadata,
    getRecordDefinition(collection).fields,
  ];
  const problems = validators.flatMap((validate) => {
    const output = validate(value);
    if (!(output instanceof type.errors)) return [];
    return Array.from(output, (error) =>
      createProblem('invalidRecord', { field: error.path.join('.') }),
    );
  });
  return createResult(value as RecordOf<Name>, problems);
}
