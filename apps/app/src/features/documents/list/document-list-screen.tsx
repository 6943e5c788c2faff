import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { getDocumentSection } from '../../../data/documents/document-indexes';
import { listDocuments, type StageFilter } from '../../../data/documents/list-documents';
import { usePagedQuery } from '../../../data/store/use-query';
import { useToday } from '../../../data/store/use-today';
import { Chip } from '../../../ui/chip';
import { EmptyState } from '../../../ui/empty-state';
import { Row } from '../../../ui/layout';
import { useLocalization } from '../../../ui/localization';
import { PagedList } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';
import { useTheme } from '../../../ui/theme';
import { RecordSearchField } from '../../common/record-search-field';
import { NoSearchResults } from '../../common/no-search-results';
import { useTabBackHref } from '../../common/use-back-href';
import { SECTIONS } from '../../shell/sections';
import { getDueDateLabel } from '../document-name';
import { DocumentRow } from '../document-row';
import { DocumentTable } from './document-table';
import { STAGE_FILTERS, useListState } from './use-list-state';

interface StageChipsProps {
  stages: StageFilter[];
  value: StageFilter;
  onChange: (stage: StageFilter) => void;
}

function StageChips({ stages, value, onChange }: StageChipsProps): ReactNode {
  const { t } = useLocalization();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chips}
    >
      <Row role="radiogroup" aria-label={t('fields.status')}>
        {stages.map((stage) => (
          <Chip
            key={stage}
            role="radio"
            label={t(stage === 'all' ? 'common.all' : `documents.status.${stage}`)}
            selected={stage === value}
            onPress={() => onChange(stage)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

function DocumentListScreen({ kind }: { kind: 'quote' | 'invoice' }): ReactNode {
  const { t, formats } = useLocalization();
  const { hasSplitView } = useTheme();
  const backHref = useTabBackHref('/money');
  const section = getDocumentSection({ kind });
  const [{ stage, search, column, direction }, updateListState] = useListState(section);
  const order = column
    ? { column, descending: direction === 'descending', locale: formats.locale }
    : undefined;
  const documents = usePagedQuery(listDocuments, {
    section,
    stage,
    search,
    order,
    today: useToday(),
  });
  const emptyState = (
    <EmptyState
      icon={SECTIONS[section].icon}
      title={t('documents.emptyTitle')}
      message={stage === 'all' ? t(`documents.${section}.emptyMessage`) : undefined}
    />
  );

  return (
    <Screen
      title={t(`navigation.${section}`)}
      backHref={backHref}
      createAction={{ label: t(`documents.${section}.new`), href: `/${section}/new` }}
      width="full"
      scrolls={false}
      toolbar={
        <Row wrap gap="md">
          <View style={styles.search}>
            <RecordSearchField
              collections={['documents', 'projects', 'customers']}
              value={search}
              onChange={(text) => updateListState({ search: text })}
            />
          </View>
          <StageChips
            stages={STAGE_FILTERS[section]}
            value={stage}
            onChange={(newStage) => updateListState({ stage: newStage })}
          />
        </Row>
      }
    >
      {hasSplitView && documents.items?.length ? (
        <DocumentTable
          documents={documents}
          dueDateLabel={getDueDateLabel(kind, t)}
          order={order ?? { column: 'date', descending: true }}
          onOrderChange={(newOrder) =>
            updateListState({
              column: newOrder.column,
              direction: newOrder.descending ? 'descending' : 'ascending',
            })
          }
        />
      ) : (
        <PagedList
          {...documents}
          renderRow={(document) => (
            <DocumentRow document={document} customerName={document.customerName} />
          )}
          emptyState={search === '' ? emptyState : <NoSearchResults />}
        />
      )}
    </Screen>
  );
}

export function QuoteListScreen(): ReactNode {
  return <DocumentListScreen kind="quote" />;
}

export function InvoiceListScreen(): ReactNode {
  return <DocumentListScreen kind="invoice" />;
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: 280 },
  chips: { flexGrow: 0, maxWidth: '100%' },
});
