import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { findLastImport } from '../../data/imports/import-journal';
import { undoImport } from '../../data/imports/undo-import';
import { useQuery } from '../../data/store/use-query';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { Card, Section } from '../../ui/card';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { openSection } from '../../ui/navigation/navigator';
import { useConfirmation } from '../../ui/overlays/confirmation';
import { useToast } from '../../ui/overlays/toast';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { useProgressCommand } from '../common/use-progress-command';
import { SECTIONS } from '../shell/sections';

export function LastImportSection(): ReactNode {
  const { t, formats } = useLocalization();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { progress, runWithProgress } = useProgressCommand();
  const lastImport = useQuery(findLastImport);
  if (!lastImport) return null;
  const section = lastImport.collection === 'customers' ? 'customers' : 'catalog';

  async function handleUndo(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('imports.undo'),
      message: t('imports.undoMessage'),
      confirmLabel: t('common.undo'),
      destructive: true,
    });
    if (!isConfirmed) return;
    const result = await runWithProgress(undoImport);
    if (!result.ok) return;
    const number = result.value.keptCount;
    showToast({
      message: number === 0 ? t('imports.undone') : t('imports.undoneInPart', { number }),
    });
  }

  return (
    <Section title={t('imports.last')}>
      <Card>
        <Column>
          <Text bold>{lastImport.fileName}</Text>
          <Text variant="caption" color="secondaryText">
            {formats.formatDateTime(lastImport.importedAt)}
          </Text>
        </Column>
        {progress === undefined ? (
          <ButtonBar>
            <Button icon={Undo2} label={t('imports.undo')} onPress={handleUndo} />
            <Button
              icon={SECTIONS[section].icon}
              label={t('imports.showList')}
              onPress={() => openSection(SECTIONS[section].href)}
            />
          </ButtonBar>
        ) : (
          <ProgressBar label={t('imports.undo')} fraction={progress} />
        )}
      </Card>
    </Section>
  );
}
