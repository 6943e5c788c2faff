import type { Document } from '@craftsman/domain/records/document';
import { invertKeyPart } from '../store/index-keys';
import type { IndexDefinition } from '../store/index-definition';

export const documentIndexes = {
  indexes: {
    byKind: (document) => [document.kind, invertKeyPart(document.date)],
    byCustomer: (document) =>
      document.customerId === null
        ? null
        : [document.customerId, document.kind, invertKeyPart(document.date)],
    byProject: (document) =>
      document.projectId === null ? null : [document.projectId, invertKeyPart(document.date)],
  },
} satisfies IndexDefinition<Document>;
