import { CSV_MIME } from '@craftsman/paperwork/exports/csv';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { createListCsv, type ListName } from '../../data/exports/create-list-csv';
import { getToday } from '../../data/store/record-commands';
import type { Store } from '../../data/store/store';
import { exportFile } from '../../platform/export-file';
import { ListCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { useListBackHref } from '../common/use-back-href';
import { useProgressCommand } from '../common/use-progress-command';
import { SECTIONS } from '../shell/sections';

const LIST_NAMES: ListName[] = ['customers', 'catalog', 'invoices'];

function ListExportRow({ list }: { list: ListName }): ReactNode {
  const { t } = useLocalization();
  const { colors } = useTheme();
  const { progress, runWithProgress } = useProgressCommand();
  const isBusy = progress !== undefined;
  const title = t(`navigation.${list}`);

  async function exportList(store: Store): Promise<void> {
    const bytes = await createListCsv(store, list, t);
    await exportFile({ name: `${title} ${getToday(store)}.csv`, mime: CSV_MIME, bytes });
  }

  return (
    <ListRow
      icon={SECTIONS[list].icon}
      title={title}
      subtitle={t('exports.save')}
      disabled={isBusy}
      onPress={() => runWithProgress(exportList)}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon glyph={Download} />
        )
      }
    />
  );
}

export function ListExportScreen(): ReactNode {
  const { t } = useLocalization();
  return (
    <Screen
      title={t('settings.sections.export')}
      backHref={useListBackHref('/settings')}
      width="form"
    >
      <Text color="secondaryText">{t('exports.hint')}</Text>
      <ListCard>
        {LIST_NAMES.map((list) => (
          <ListExportRow key={list} list={list} />
        ))}
      </ListCard>
    </Screen>
  );
}
