import { isVatRegistered } from '@craftsman/domain/company/vat';
import { createTakeOffLayout } from '@craftsman/paperwork/pdf/templates/take-off';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { useQuery } from '../../data/store/use-query';
import { loadTakeOffSheet } from '../../data/take-offs/take-offs';
import { Checkbox } from '../../ui/fields/checkbox';
import { useLocalization } from '../../ui/localization';
import { NotFoundScreen } from '../common/not-found-screen';
import { PdfScreen } from '../pdf/pdf-screen';

export function TakeOffSheetScreen(): ReactNode {
  const { t } = useLocalization();
  const company = useCompany();
  const sheet = useQuery(loadTakeOffSheet, useLocalSearchParams<{ id: string }>().id);
  const [showsPrices, setShowsPrices] = useState(true);
  if (sheet === undefined) return null;
  if (sheet === null) return <NotFoundScreen />;

  const { takeOff, calculation, letterhead } = sheet;
  const pricing = showsPrices
    ? { currency: company.currency, excludesVat: isVatRegistered(company) }
    : null;
  return (
    <PdfScreen
      title={t('create.takeOff')}
      backHref={`/take-offs/${takeOff.id}`}
      template={createTakeOffLayout}
      data={{ title: takeOff.title, date: takeOff.date, calculation, pricing }}
      letterhead={letterhead}
    >
      <Checkbox label={t('takeOffs.showPrices')} value={showsPrices} onChange={setShowsPrices} />
    </PdfScreen>
  );
}
