import { useState, type ComponentProps, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Checkbox } from '../../ui/fields/checkbox';
import { Column } from '../../ui/layout';
import { useLocalization } from '../../ui/localization';
import { FormTextField } from '../forms/form-fields';

export function PasswordField<Input extends FieldValues, Output>(
  props: ComponentProps<typeof FormTextField<Input, Output>>,
): ReactNode {
  const { t } = useLocalization();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <Column>
      <FormTextField
        {...props}
        secureTextEntry={!isVisible}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Checkbox label={t('account.showPassword')} value={isVisible} onChange={setIsVisible} />
    </Column>
  );
}
