import type { ImportKind } from '@craftsman/domain/imports/import-kinds';
import type { Workbook } from '@craftsman/domain/imports/import-table';
import { unwrapResult } from '@craftsman/domain/result';
import { readSheets } from '@craftsman/paperwork/imports/read-sheets';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import type { PickedFile } from '../../platform/picked-file';
import { useLocalization } from '../../ui/localization';
import { Spinner } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { useCommand } from '../common/use-command';
import { ImportPreviewScreen } from './import-preview-screen';

interface ImportFileScreenProps {
  kind: ImportKind;
  file: PickedFile;
  onClose: () => void;
}

/** Reads `file` and shows its preview. If the file is refused, it shows the reason and closes. */
export function ImportFileScreen({ kind, file, onClose }: ImportFileScreenProps): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const [sheets, setSheets] = useState<Workbook>();

  const readFile = useEffectEvent(async () => {
    const result = await runCommand(async () => unwrapResult(await readSheets(file)));
    if (result.ok) setSheets(result.value);
    else onClose();
  });
  useEffect(() => void readFile(), [file]);

  if (sheets)
    return (
      <ImportPreviewScreen kind={kind} fileName={file.name} sheets={sheets} onClose={onClose} />
    );
  return (
    <Screen title={t('imports.preview')} subtitle={file.name} width="form">
      <Spinner />
    </Screen>
  );
}
