import { isVatRegistered } from '@craftsman/domain/company/vat';
import type { TakeOff } from '@craftsman/domain/records/take-off';
import type { TakeOffCalculation } from '@craftsman/domain/take-offs/calculate-take-off';
import { listTakeOffProblems } from '@craftsman/domain/take-offs/convert-take-off';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useCompany } from '../../data/company/use-company';
import { convertTakeOffToQuote } from '../../data/take-offs/convert-take-off-to-quote';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { Column, Row } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { useToast } from '../../ui/overlays/toast';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { ValueRow } from '../../ui/value-row';
import { useCommand } from '../common/use-command';
import { getDocumentHref } from '../documents/document-href';
import { SaveProblemsBanner } from '../forms/save-problems-banner';
import type { Autosave } from '../forms/use-autosave';
import { formatQuantities } from './format-quantities';

interface TakeOffFooterProps {
  autosave: Autosave<TakeOff>;
  calculation: TakeOffCalculation;
  hasInvalidInputs: boolean;
}

/** The live totals, and the two ways to hand them to the customer. */
export function TakeOffFooter({
  autosave,
  calculation,
  hasInvalidInputs,
}: TakeOffFooterProps): ReactNode {
  const localization = useLocalization();
  const { t, formats, translateProblem } = localization;
  const company = useCompany();
  const runCommand = useCommand();
  const showToast = useToast();
  const Layout = useTheme().hasSidebar ? Row : Column;
  const takeOffId = autosave.record.id;

  async function validateAndSave(): Promise<boolean> {
    const messages = hasInvalidInputs
      ? [t('takeOffs.invalidInput')]
      : listTakeOffProblems(calculation).map(translateProblem);
    if (messages.length === 0) return autosave.flushEdits();
    showToast({ message: [...new Set(messages)].join('\n'), isError: true });
    return false;
  }

  async function openSheet(): Promise<void> {
    if (await validateAndSave()) router.push(`/take-offs/${takeOffId}/sheet`);
  }

  async function convertToQuote(): Promise<void> {
    if (!(await validateAndSave())) return;
    const quote = await runCommand(convertTakeOffToQuote, takeOffId);
    if (quote.ok) router.push(getDocumentHref(quote.value));
  }

  return (
    <>
      <SaveProblemsBanner {...autosave} />
      <Layout gap="sm" justify="space-between">
        <Column>
          <ValueRow
            bold
            label={t(isVatRegistered(company) ? 'pdf.netTotal' : 'fields.total')}
            value={formats.formatMoney(calculation.total, company.currency)}
          />
          <Text variant="caption" color="secondaryText">
            {formatQuantities(calculation.quantities, localization)}
          </Text>
        </Column>
        <ButtonBar>
          <Button icon={FileText} label={t('takeOffs.sheet')} onPress={openSheet} />
          <Button variant="primary" label={t('takeOffs.convertToQuote')} onPress={convertToQuote} />
        </ButtonBar>
      </Layout>
    </>
  );
}
