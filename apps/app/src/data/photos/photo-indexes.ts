import { getPhotoStatus } from '@craftsman/domain/photos/photo-status';
import type { Photo } from '@craftsman/domain/records/photo';
import type { IndexDefinition } from '../store/index-definition';
import { invertKeyPart } from '../store/index-keys';

export const photoIndexes = {
  indexes: {
    byProject: (photo) => [photo.projectId, invertKeyPart(photo.takenAt)],
    byStatus: (photo) => [photo.projectId, getPhotoStatus(photo), invertKeyPart(photo.takenAt)],
  },
} satisfies IndexDefinition<Photo>;
