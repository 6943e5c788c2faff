import type { Photo } from '@craftsman/domain/records/photo';
import type { Problem } from '@craftsman/domain/result';
import { useState } from 'react';
import { importPhoto } from '../../data/photos/import-photo';
import { listProblems } from '../../data/store/list-problems';
import { useStore } from '../../data/store/store-context';
import type { PickedFile } from '../../platform/picked-file';
import { Banner } from '../../ui/banner';
import { DropZone } from '../../ui/drop-zone';
import { useLocalization } from '../../ui/localization';
import { ProgressBar } from '../../ui/progress';
import { usePhotoPicker, type PhotoPicker } from './picker/use-photo-picker';

/** Closing the banner shows the next problems. */
const MAX_VISIBLE_PROBLEM_COUNT = 4;
const NO_PROGRESS = { doneCount: 0, totalCount: 0 };

/**
 * A photo picker that adds what is taken, chosen or dropped to a project. Its element also shows
 * the progress and each file that failed. A failure does not stop the other files.
 */
export function usePhotoImport(projectId: string, onImport?: (photo: Photo) => void): PhotoPicker {
  const { t, translateProblem } = useLocalization();
  const store = useStore();
  const [progress, setProgress] = useState(NO_PROGRESS);
  const [problems, setProblems] = useState<Problem[]>([]);
  const picker = usePhotoPicker(importFiles, { multiple: true });

  async function importFiles(files: PickedFile[]): Promise<void> {
    setProblems([]);
    setProgress(({ doneCount, totalCount }) => ({
      doneCount,
      totalCount: totalCount + files.length,
    }));
    for (const file of files) {
      try {
        const photo = await importPhoto(store, projectId, file);
        onImport?.(photo);
      } catch (error) {
        const fileProblems = listProblems(error);
        setProblems((previous) => [...previous, ...fileProblems]);
      }
      setProgress(({ doneCount, totalCount }) =>
        doneCount + 1 === totalCount ? NO_PROGRESS : { doneCount: doneCount + 1, totalCount },
      );
    }
  }

  return {
    ...picker,
    pickerElement: (
      <>
        {picker.pickerElement}
        <DropZone onDrop={importFiles} />
        {progress.totalCount > 0 && (
          <ProgressBar
            label={t('photos.importing', {
              number: progress.doneCount + 1,
              total: progress.totalCount,
            })}
            fraction={progress.doneCount / progress.totalCount}
          />
        )}
        {problems.length > 0 && (
          <Banner
            tone="danger"
            message={problems.slice(0, MAX_VISIBLE_PROBLEM_COUNT).map(translateProblem).join('\n')}
            action={{
              label: t('common.close'),
              onPress: () => setProblems(problems.slice(MAX_VISIBLE_PROBLEM_COUNT)),
            }}
          />
        )}
      </>
    ),
  };
}
