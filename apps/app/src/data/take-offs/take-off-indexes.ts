import type { TakeOff } from '@craftsman/domain/records/take-off';
import { invertKeyPart } from '../store/index-keys';
import type { IndexDefinition } from '../store/index-definition';

export const takeOffIndexes = {
  indexes: { byProject: (takeOff) => [takeOff.projectId, invertKeyPart(takeOff.date)] },
} satisfies IndexDefinition<TakeOff>;
