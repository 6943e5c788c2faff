import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';
import { useLocalization } from '../../ui/localization';
import type { Autosave } from './use-autosave';

export function SaveProblemsBanner({
  saveProblems,
  flushEdits,
}: Pick<Autosave<unknown>, 'saveProblems' | 'flushEdits'>): ReactNode {
  const { t, translateProblem } = useLocalization();
  const [problem] = saveProblems;
  return (
    problem && (
      <Banner
        tone="danger"
        message={translateProblem(problem)}
        action={{ label: t('common.retry'), onPress: flushEdits }}
      />
    )
  );
}
