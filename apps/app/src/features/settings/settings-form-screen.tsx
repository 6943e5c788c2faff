import type { ComponentProps, ReactNode } from 'react';
import { useLocalization } from '../../ui/localization';
import { useListBackHref } from '../common/use-back-href';
import { FormScreen } from '../forms/form-frame';

interface SettingsFormScreenProps extends Pick<
  ComponentProps<typeof FormScreen>,
  'form' | 'children'
> {
  section: 'company' | 'bank' | 'vat' | 'documents' | 'numbering';
}

export function SettingsFormScreen({ section, ...props }: SettingsFormScreenProps): ReactNode {
  const { t } = useLocalization();
  return (
    <FormScreen
      {...props}
      title={t(`settings.sections.${section}`)}
      backHref={useListBackHref('/settings')}
    />
  );
}
