import type { FileAsset } from '@craftsman/domain/records/file-asset';
import { foldText } from '@craftsman/domain/text/fold-text';
import type { IndexDefinition } from '../store/index-definition';

export const fileIndexes = {
  indexes: {
    byProject: (file) =>
      file.purpose === 'attachment' && file.projectId !== null
        ? [file.projectId, foldText(file.name)]
        : null,
  },
} satisfies IndexDefinition<FileAsset>;
