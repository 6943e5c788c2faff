import { findLayout, findSheet } from '@craftsman/domain/imports/find-layout';
import { IMPORT_DEFINITIONS, type ImportKind } from '@craftsman/domain/imports/import-kinds';
import type { Sheet, Workbook } from '@craftsman/domain/imports/import-table';
import { getFieldLabels, getUnitLabels } from '@craftsman/paperwork/exports/field-labels';
import { useState, type ReactNode } from 'react';
import { applyImport } from '../../data/imports/apply-import';
import type { ImportSource } from '../../data/imports/preview-import';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { SelectField } from '../../ui/fields/select-field';
import { useLocalization } from '../../ui/localization';
import { useToast } from '../../ui/overlays/toast';
import { ProgressBar } from '../../ui/progress';
import { Screen } from '../../ui/screen';
import { useProgressCommand } from '../common/use-progress-command';
import { ColumnsCard } from './columns-card';
import { PlanRows } from './plan-rows';
import { useImportPlan } from './use-import-plan';

interface ImportPreviewScreenProps {
  kind: ImportKind;
  fileName: string;
  sheets: Workbook;
  onClose: () => void;
}

export function ImportPreviewScreen({
  kind,
  fileName,
  sheets,
  onClose,
}: ImportPreviewScreenProps): ReactNode {
  const { t, translateProblem, formats } = useLocalization();
  const showToast = useToast();
  const definition = IMPORT_DEFINITIONS[kind];
  const createSource = (sheet: Sheet): ImportSource => ({
    kind,
    sheet,
    layout: findLayout(definition, sheet, getFieldLabels(kind, t)),
    unitLabels: getUnitLabels(t),
  });
  const [source, setSource] = useState(() => createSource(findSheet(definition, sheets)));
  const { plan, progress: readingProgress } = useImportPlan(source);
  const { progress: savingProgress, runWithProgress } = useProgressCommand();

  const [mappingProblem] = definition.checkMapping(source.layout.mapping);
  const changeCount = plan && !mappingProblem ? plan.created.length + plan.updated.length : 0;

  async function startImport(): Promise<void> {
    if (!plan) return;
    const result = await runWithProgress((store, onProgress) =>
      applyImport(store, plan, fileName, onProgress),
    );
    if (result.ok)
      showToast({
        message: t('imports.imported', { number: formats.formatQuantity(changeCount) }),
      });
    // After a failure the plan is outdated too, because some rows may have been written.
    onClose();
  }

  function renderPlan(): ReactNode {
    if (mappingProblem) return <Banner tone="warning" message={translateProblem(mappingProblem)} />;
    if (!plan) return <ProgressBar label={t('imports.reading')} fraction={readingProgress} />;
    return <PlanRows kind={kind} plan={plan} />;
  }

  const footer =
    savingProgress === undefined ? (
      <ButtonBar>
        <Button label={t('common.cancel')} onPress={onClose} />
        <Button
          variant="primary"
          label={t('imports.start')}
          disabled={changeCount === 0}
          onPress={startImport}
        />
      </ButtonBar>
    ) : (
      <ProgressBar label={t('imports.importing')} fraction={savingProgress} />
    );

  return (
    <Screen title={t('imports.preview')} subtitle={fileName} width="form" footer={footer}>
      {sheets.length > 1 && (
        <SelectField
          label={t('imports.sheet')}
          options={sheets.map(({ name }, index) => ({ value: String(index), label: name }))}
          value={String(sheets.indexOf(source.sheet))}
          onChange={(index) => setSource(createSource(sheets[Number(index)] ?? source.sheet))}
        />
      )}
      <ColumnsCard source={source} onChange={(layout) => setSource({ ...source, layout })} />
      {renderPlan()}
    </Screen>
  );
}
