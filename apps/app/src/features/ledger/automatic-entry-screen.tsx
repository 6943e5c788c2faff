import { isVatRegistered } from '@craftsman/domain/company/vat';
import { getVatSettingOn } from '@craftsman/domain/company/vat-history';
import { getEntryType } from '@craftsman/domain/ledger/entry-type';
import type { LedgerEntry } from '@craftsman/domain/records/ledger-entry';
import type { ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { useRecord } from '../../data/store/use-record';
import { Banner } from '../../ui/banner';
import { Card, ListCard } from '../../ui/card';
import { useLocalization } from '../../ui/localization';
import { Screen } from '../../ui/screen';
import { ValueRow } from '../../ui/value-row';
import { useListBackHref } from '../common/use-back-href';
import { DocumentRow } from '../documents/document-row';
import { VatRateRows } from './vat-rate-rows';

export function AutomaticEntryScreen({ entry }: { entry: LedgerEntry }): ReactNode {
  const { t, formats } = useLocalization();
  const showsVat = isVatRegistered(getVatSettingOn(useCompany(), entry.date));
  const backHref = useListBackHref('/ledger');
  const invoice = useRecord('documents', entry.documentId);
  return (
    <Screen
      title={t(`ledger.types.${getEntryType(entry)}`)}
      subtitle={entry.supplier}
      backHref={backHref}
      width="form"
    >
      <Card>
        <ValueRow label={t('fields.date')} value={formats.formatDate(entry.date)} />
        <ValueRow
          bold
          label={t('fields.amount')}
          value={formats.formatMoney(entry.amount, entry.currency)}
        />
        {showsVat && <VatRateRows amounts={entry.vatSplit} />}
      </Card>
      <ListCard>{invoice && <DocumentRow document={invoice} />}</ListCard>
      <Banner tone="neutral" message={t('ledger.automaticHint')} />
    </Screen>
  );
}
