import { parseLastInvoiceNumber } from '@craftsman/domain/backup/last-invoice-number';
import { use, useState, type ReactNode } from 'react';
import type { InspectedBackup } from '../../data/backup/inspect-backup';
import { restoreBackup } from '../../data/backup/restore-backup';
import { CompanyContext } from '../../data/company/use-company';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { TextField } from '../../ui/fields/text-field';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { StartRedirect } from '../../ui/navigation/navigator';
import { useToast } from '../../ui/overlays/toast';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/text';
import { useProgressCommand } from '../common/use-progress-command';

interface RestoreFormProps {
  backup: InspectedBackup;
  onCancel: () => void;
}

export function RestoreForm({ backup, onCancel }: RestoreFormProps): ReactNode {
  const { t, formats, translateProblem } = useLocalization();
  const showToast = useToast();
  const hasCompany = use(CompanyContext) !== null;
  const { progress, runWithProgress } = useProgressCommand();
  const [numberText, setNumberText] = useState(backup.lastInvoiceNumber);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isRestored, setIsRestored] = useState(false);
  const lastInvoice = parseLastInvoiceNumber(numberText, backup.invoicePrefixes);
  const { createdAt, missingFileCount } = backup.manifest;

  async function startRestore(): Promise<void> {
    setIsSubmitted(true);
    if (!lastInvoice.ok) return;
    const result = await runWithProgress((store, onProgress) =>
      restoreBackup(store, backup, lastInvoice.value, onProgress),
    );
    if (!result.ok) return;
    showToast({ message: t('backup.restored') });
    setIsRestored(true);
  }

  // Before the restored company has reached the context, the main layout redirects to onboarding.
  if (isRestored && hasCompany) return <StartRedirect />;
  if (progress !== undefined || isRestored)
    return <ProgressBar label={t('backup.working')} fraction={progress ?? 1} />;
  return (
    <>
      <Column>
        <Text variant="heading">{backup.company.name}</Text>
        <Text color="secondaryText">
          {t('backup.createdAt', { date: formats.formatDateTime(createdAt) })}
        </Text>
      </Column>
      {hasCompany && !backup.isSameFirm && (
        <Banner tone="warning" message={t('backup.replacesCompany')} />
      )}
      {missingFileCount > 0 && (
        <Banner tone="warning" message={t('backup.missingFiles', { number: missingFileCount })} />
      )}
      <TextField
        label={t('backup.lastInvoiceNumber')}
        hint={t('backup.lastInvoiceNumberHint')}
        error={
          isSubmitted && !lastInvoice.ok
            ? lastInvoice.problems.map(translateProblem).join(' ')
            : undefined
        }
        value={numberText}
        onChange={setNumberText}
        onSubmitEditing={startRestore}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <ButtonBar>
        <Button label={t('common.cancel')} onPress={onCancel} />
        <Button variant="primary" label={t('backup.restore')} onPress={startRestore} />
      </ButtonBar>
    </>
  );
}
