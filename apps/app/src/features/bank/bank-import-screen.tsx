import type { Problem } from '@craftsman/domain/result';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactNode } from 'react';
import { listProblems } from '../../data/store/list-problems';
import { useStore } from '../../data/store/store-context';
import { pickFiles } from '../../platform/pick-files';
import type { PickedFile } from '../../platform/picked-file';
import { Banner } from '../../ui/banner';
import { DropZone } from '../../ui/drop-zone';
import { EmptyState } from '../../ui/empty-state';
import { useLocalization } from '../../ui/localization';
import { Spinner } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { ImportReview } from './import-review';
import { previewFiles, type ImportPreview } from './preview-files';

/** At most one field is set. */
interface ImportState {
  isReading?: boolean;
  problem?: Problem;
  preview?: ImportPreview;
  bookedCount?: number;
}

export function BankImportScreen(): ReactNode {
  const { t, translateProblem } = useLocalization();
  const store = useStore();
  const [{ isReading, problem, preview, bookedCount }, setState] = useState<ImportState>({});

  async function readFiles(files: PickedFile[]): Promise<void> {
    if (files.length === 0) return;
    setState({ isReading: true });
    try {
      setState({ preview: await previewFiles(store, files) });
    } catch (error) {
      setState({ problem: listProblems(error)[0] });
    }
  }

  if (preview) {
    return (
      <ImportReview
        preview={preview}
        onBooked={(lineCount) => setState({ bookedCount: lineCount })}
        onDiscard={() => setState({})}
      />
    );
  }
  const settingsAction = { label: t('navigation.settings'), href: '/settings/bank' };
  return (
    <Screen title={t('bank.title')} backHref="/money">
      {problem && (
        <Banner
          tone="danger"
          message={translateProblem(problem)}
          action={problem.code === 'foreignAccount' ? settingsAction : undefined}
        />
      )}
      {bookedCount !== undefined && (
        <Banner
          tone="success"
          message={t('bank.booked', { number: bookedCount })}
          action={{ label: t('navigation.ledger'), href: '/ledger' }}
        />
      )}
      {isReading ? (
        <Spinner />
      ) : (
        <EmptyState
          icon={Landmark}
          title={t('bank.introTitle')}
          message={t('bank.introMessage')}
          action={{
            label: t('bank.chooseFile'),
            onPress: () => void pickFiles({ multiple: true }).then(readFiles),
          }}
        />
      )}
      <DropZone onDrop={readFiles} />
    </Screen>
  );
}
