import { CSV_MIME } from '@craftsman/paperwork/exports/csv';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { createListCsv, type ListName } from '../../data/exports/create-list-csv';
import { getToday } from '../../data/store/record-commands';
import type { Store } from '../../data/store/store';
import { exportFile } from '../../platform/export-file';
import { IconButton } from '../../ui/button';
import { ListCard } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useLocalization } from '../../ui/localization';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { useListBackHref } from '../common/use-back-href';
import { useCommand } from '../common/use-command';
import { SECTIONS } from '../shell/sections';

const LIST_NAMES: ListName[] = ['customers', 'catalog', 'invoices'];

export function ListExportScreen(): ReactNode {
  const { t } = useLocalization();
  const runCommand = useCommand();

  async function exportList(store: Store, list: ListName): Promise<void> {
    await exportFile({
      name: `${t(`navigation.${list}`)} ${getToday(store)}.csv`,
      mime: CSV_MIME,
      bytes: await createListCsv(store, list, t),
    });
  }

  return (
    <Screen
      title={t('settings.sections.export')}
      backHref={useListBackHref('/settings')}
      width="form"
    >
      <Text color="secondaryText">{t('exports.hint')}</Text>
      <ListCard>
        {LIST_NAMES.map((list) => (
          <ListRow
            key={list}
            icon={SECTIONS[list].icon}
            title={t(`navigation.${list}`)}
            action={
              <IconButton
                icon={Download}
                label={t('exports.save', { name: t(`navigation.${list}`) })}
                onPress={() => runCommand(exportList, list)}
              />
            }
          />
        ))}
      </ListCard>
    </Screen>
  );
}
