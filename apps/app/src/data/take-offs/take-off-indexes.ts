import type { TakeOff } from '@craftsman/domain/records/take-off';
import type { IndexDefinition } from '../store/index-definition';
import { invertKeyPart } from '../store/index-keys';

export const takeOffIndexes = {
  indexes: {
    byProject: (takeOff) => [
      takeOff.projectId,
      invertKeyPart(takeOff.date),
      invertKeyPart(takeOff.createdAt),
    ],
  },
} satisfies IndexDefinition<TakeOff>;
