import type { CompanyFields } from '@craftsman/domain/records/company';
import { updateCompany } from '../../data/company/company';
import { useLocalization } from '../../ui/localization';
import { useToast } from '../../ui/overlays/toast';
import { useCommand } from '../common/use-command';

/** Returns a function that stores `changes`, confirms it, and resolves to whether it succeeded. */
export function useSaveCompany(): (submission: {
  changes: Partial<CompanyFields>;
}) => Promise<boolean> {
  const { t } = useLocalization();
  const runCommand = useCommand();
  const showToast = useToast();
  return async ({ changes }) => {
    const { ok } = await runCommand(updateCompany, changes);
    if (ok) showToast({ message: t('common.saved') });
    return ok;
  };
}
