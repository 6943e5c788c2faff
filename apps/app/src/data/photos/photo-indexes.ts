import type { Photo } from '@craftsman/domain/records/photo';
import { invertKeyPart } from '../store/index-keys';
import type { IndexDefinition } from '../store/index-definition';

export const photoIndexes = {
  indexes: { byProject: (photo) => [photo.projectId, invertKeyPart(photo.takenAt)] },
} satisfies IndexDefinition<Photo>;
