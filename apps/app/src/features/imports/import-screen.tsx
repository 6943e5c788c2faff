import type { ImportKind } from '@craftsman/domain/imports/import-kinds';
import { MAX_IMPORT_ROW_COUNT, MAX_IMPORT_SIZE_MB } from '@craftsman/domain/imports/import-table';
import { router, useLocalSearchParams } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { pickFiles } from '../../platform/pick-files';
import type { PickedFile } from '../../platform/picked-file';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { Card } from '../../ui/card';
import { DropZone } from '../../ui/drop-zone';
import { SegmentedField } from '../../ui/fields/segmented-field';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Spinner } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useListBackHref } from '../common/use-back-href';
import { LastImportSection } from './last-import-section';

/** The only entry point to the file readers, which keeps them out of the initial bundle. */
const ImportFileScreen = lazy(async () => ({
  default: (await import('./import-file-screen')).ImportFileScreen,
}));

export function ImportScreen(): ReactNode {
  const { t, formats } = useLocalization();
  const backHref = useListBackHref('/settings');
  const kind: ImportKind = useLocalSearchParams().kind === 'catalogue' ? 'catalogue' : 'customers';
  const [file, setFile] = useState<PickedFile>();

  // Phones report CSV and vCard files under many types, so the picker has no filter.
  async function chooseFile(): Promise<void> {
    const [pickedFile] = await pickFiles({});
    setFile(pickedFile);
  }

  if (file) {
    return (
      <Suspense fallback={<Spinner />}>
        <ImportFileScreen kind={kind} file={file} onClose={() => setFile(undefined)} />
      </Suspense>
    );
  }
  return (
    <Screen title={t('settings.sections.import')} backHref={backHref} width="form">
      <Card>
        <SegmentedField
          label={t('settings.sections.import')}
          labelHidden
          options={[
            { value: 'customers', label: t('navigation.customers') },
            { value: 'catalogue', label: t('navigation.catalog') },
          ]}
          value={kind}
          onChange={(value) => router.setParams({ kind: value })}
        />
        <Column gap="sm">
          <Text>{t(`imports.hints.${kind}`)}</Text>
          <Text variant="caption" color="secondaryText">
            {t('imports.limits', {
              size: MAX_IMPORT_SIZE_MB,
              rows: formats.formatQuantity(MAX_IMPORT_ROW_COUNT),
            })}
          </Text>
        </Column>
        <DropZone onDrop={([droppedFile]) => setFile(droppedFile)} />
        <ButtonBar>
          <Button
            variant="primary"
            icon={FileUp}
            label={t('imports.chooseFile')}
            onPress={chooseFile}
          />
        </ButtonBar>
      </Card>
      <LastImportSection />
    </Screen>
  );
}
