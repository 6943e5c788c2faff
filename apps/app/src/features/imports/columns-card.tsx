import { isVatRegistered } from '@craftsman/domain/company/vat';
import {
  createLayout,
  listHeaderCandidates,
  NO_HEADER,
  type SheetLayout,
} from '@craftsman/domain/imports/find-layout';
import type { ImportField } from '@craftsman/domain/imports/import-definition';
import { IMPORT_DEFINITIONS } from '@craftsman/domain/imports/import-kinds';
import { getCellText } from '@craftsman/domain/imports/import-table';
import { createExcerpt } from '@craftsman/domain/imports/read-rows';
import type { Translate } from '@craftsman/i18n/translator';
import { getFieldLabels } from '@craftsman/paperwork/exports/field-labels';
import Columns3 from 'lucide-react-native/icons/columns-3';
import { useMemo, useState, type ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import type { ImportSource } from '../../data/imports/preview-import';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { Card } from '../../ui/card';
import { SelectField } from '../../ui/fields/select-field';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { Sheet } from '../../ui/overlays/sheet';
import { Text } from '../../ui/text';

const IGNORED = 'ignored';

interface SourceColumn {
  index: number;
  heading: string;
  example: string;
  field: ImportField | null;
}

interface ColumnsProps {
  source: ImportSource;
  onChange: (layout: SheetLayout) => void;
}

/** Omits columns without data, of which Outlook writes dozens. */
function listFilledColumns({ sheet, layout }: ImportSource, t: Translate): SourceColumn[] {
  const dataRows = sheet.rows.slice(layout.headerIndex + 1);
  return layout.mapping.flatMap((field, index) => {
    const example = dataRows.find((cells) => (cells[index] ?? '') !== '')?.[index];
    if (example === undefined) return [];
    const heading =
      getCellText(sheet.rows[layout.headerIndex]?.[index]) ||
      t('imports.column', { number: index + 1 });
    return [{ index, heading: createExcerpt([heading]), example: createExcerpt([example]), field }];
  });
}

function MappingFields({
  source,
  columns,
  onChange,
}: ColumnsProps & { columns: SourceColumn[] }): ReactNode {
  const { t } = useLocalization();
  const showsVat = isVatRegistered(useCompany());
  const { kind, sheet, layout } = source;
  const definition = IMPORT_DEFINITIONS[kind];
  const labels = getFieldLabels(kind, t);
  const headerOptions = listHeaderCandidates(sheet).map((index) => ({
    value: String(index),
    label: createExcerpt(sheet.rows[index] ?? []),
  }));
  const fieldOptions = definition.fields
    .filter((field) => showsVat || field !== 'vatRate' || layout.mapping.includes(field))
    .map((field) => ({ value: field, label: labels[field] }));

  function mapColumn(columnIndex: number, value: ImportField | typeof IGNORED): void {
    const mapping = [...layout.mapping];
    mapping[columnIndex] = value === IGNORED ? null : value;
    onChange({ ...layout, mapping });
  }

  return (
    <>
      <SelectField
        label={t('imports.headerRow')}
        options={[{ value: String(NO_HEADER), label: t('imports.noHeaderRow') }, ...headerOptions]}
        value={String(layout.headerIndex)}
        onChange={(index) => onChange(createLayout(definition, sheet, Number(index), labels))}
      />
      {columns.map(({ index, heading, example, field }) => (
        <SelectField<ImportField | typeof IGNORED>
          key={index}
          label={heading}
          hint={t('settings.example', { example })}
          options={[{ value: IGNORED, label: t('imports.ignore') }, ...fieldOptions]}
          value={field ?? IGNORED}
          onChange={(value) => mapColumn(index, value)}
        />
      ))}
    </>
  );
}

function HeadingList({ label, columns }: { label: string; columns: SourceColumn[] }): ReactNode {
  if (columns.length === 0) return null;
  return (
    <Column>
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text>{columns.map(({ heading }) => heading).join(' · ')}</Text>
    </Column>
  );
}

/** Shows which columns are imported, and lets the user change that. */
export function ColumnsCard({ source, onChange }: ColumnsProps): ReactNode {
  const { t } = useLocalization();
  const [isEditing, setIsEditing] = useState(false);
  const columns = useMemo(() => listFilledColumns(source, t), [source, t]);
  const closeEditor = (): void => setIsEditing(false);

  return (
    <Card>
      <HeadingList
        label={t('imports.usedColumns')}
        columns={columns.filter(({ field }) => field)}
      />
      <HeadingList
        label={t('imports.ignoredColumns')}
        columns={columns.filter(({ field }) => !field)}
      />
      <ButtonBar>
        <Button
          icon={Columns3}
          label={t('imports.mapColumns')}
          onPress={() => setIsEditing(true)}
        />
      </ButtonBar>
      {isEditing && (
        <Sheet
          title={t('imports.mapColumns')}
          onClose={closeEditor}
          footer={
            <ButtonBar>
              <Button variant="primary" label={t('common.done')} onPress={closeEditor} />
            </ButtonBar>
          }
        >
          <MappingFields source={source} columns={columns} onChange={onChange} />
        </Sheet>
      )}
    </Card>
  );
}
