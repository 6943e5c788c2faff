import type { Problem } from '@craftsman/domain/result';
import { useState, type ReactNode } from 'react';
import { listProblems } from '../../data/store/list-problems';
import type { Store } from '../../data/store/store';
import { useStore } from '../../data/store/store-context';
import type { PickedFile } from '../../platform/picked-file';
import { Banner } from '../../ui/banner';
import { useLocalization } from '../../ui/localization';
import { ProgressBar } from '../../ui/progress';

/** Closing the banner shows the next problems. */
const MAX_VISIBLE_PROBLEM_COUNT = 4;
const NO_PROGRESS = { doneCount: 0, totalCount: 0 };

interface BatchImport {
  importFiles: (files: PickedFile[]) => Promise<void>;
  /** Shows the progress and each file that failed. */
  statusElement: ReactNode;
}

/** Imports files one after the other. A failure does not stop the other files. */
export function useBatchImport(
  importFile: (store: Store, file: PickedFile) => Promise<unknown>,
): BatchImport {
  const { t, translateProblem } = useLocalization();
  const store = useStore();
  const [progress, setProgress] = useState(NO_PROGRESS);
  const [problems, setProblems] = useState<Problem[]>([]);

  async function importFiles(files: PickedFile[]): Promise<void> {
    setProblems([]);
    setProgress((previous) => ({ ...previous, totalCount: previous.totalCount + files.length }));
    for (const file of files) {
      try {
        await importFile(store, file);
      } catch (error) {
        const fileProblems = listProblems(error);
        setProblems((previous) => [...previous, ...fileProblems]);
      }
      setProgress(({ doneCount, totalCount }) =>
        doneCount + 1 === totalCount ? NO_PROGRESS : { doneCount: doneCount + 1, totalCount },
      );
    }
  }

  const { doneCount, totalCount } = progress;
  const statusElement = (
    <>
      {totalCount > 0 && (
        <ProgressBar
          label={t('attachments.importing', { number: doneCount + 1, total: totalCount })}
          fraction={doneCount / totalCount}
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
  );
  return { importFiles, statusElement };
}
