import FileUp from 'lucide-react-native/icons/file-up';
import { use, useState, type ReactNode } from 'react';
import { inspectBackup, type InspectedBackup } from '../../data/backup/inspect-backup';
import { CompanyContext } from '../../data/company/use-company';
import { pickFiles } from '../../platform/pick-files';
import type { PickedFile } from '../../platform/picked-file';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { Card } from '../../ui/card';
import { DropZone } from '../../ui/drop-zone';
import { useLocalization } from '../../ui/localization';
import { ProgressBar } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useProgressCommand } from '../common/use-progress-command';
import { RestoreForm } from './restore-form';

export function RestoreScreen(): ReactNode {
  const { t } = useLocalization();
  const backHref = use(CompanyContext) ? '/settings/backup' : '/onboarding';
  const { progress, runWithProgress } = useProgressCommand();
  const [backup, setBackup] = useState<InspectedBackup>();

  async function inspectFile([file]: PickedFile[]): Promise<void> {
    if (!file) return;
    const result = await runWithProgress((store, onProgress) =>
      inspectBackup(store, file, onProgress),
    );
    if (result.ok) setBackup(result.value);
  }

  function renderStep(): ReactNode {
    if (backup) return <RestoreForm backup={backup} onCancel={() => setBackup(undefined)} />;
    if (progress !== undefined)
      return <ProgressBar label={t('imports.reading')} fraction={progress} />;
    return (
      <>
        <Text>{t('backup.restoreHint')}</Text>
        <DropZone onDrop={inspectFile} />
        <ButtonBar>
          <Button
            variant="primary"
            icon={FileUp}
            label={t('imports.chooseFile')}
            onPress={() => pickFiles({}).then(inspectFile)}
          />
        </ButtonBar>
      </>
    );
  }

  return (
    <Screen title={t('onboarding.restore')} backHref={backHref} width="form">
      <Card>{renderStep()}</Card>
    </Screen>
  );
}
