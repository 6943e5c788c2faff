import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ButtonBar } from '../../ui/button-bar';
import { Card } from '../../ui/card';
import { useLocalization } from '../../ui/localization';
import { Sheet } from '../../ui/overlays/sheet';
import { Screen, type ScreenProps } from '../../ui/screen';
import type { DraftForm } from './use-draft-form';

interface FormFrameProps {
  form: Pick<DraftForm<FieldValues>, 'submitForm' | 'hasRestoredDraft' | 'discardDraft'>;
  title: string;
  /** The fields. */
  children: ReactNode;
}

function SaveButton({ form, label }: Pick<FormFrameProps, 'form'> & { label?: string }): ReactNode {
  const { t } = useLocalization();
  return (
    <ButtonBar>
      <Button variant="primary" label={label ?? t('common.save')} onPress={form.submitForm} />
    </ButtonBar>
  );
}

function RestoredDraftBanner({ form }: Pick<FormFrameProps, 'form'>): ReactNode {
  const { t } = useLocalization();
  return (
    form.hasRestoredDraft && (
      <Banner
        message={t('common.draftRestored')}
        action={{ label: t('common.discard'), onPress: form.discardDraft }}
      />
    )
  );
}

export function FormScreen({
  form,
  children,
  ...screenProps
}: FormFrameProps & Pick<ScreenProps, 'backHref' | 'actions' | 'subtitle'>): ReactNode {
  return (
    <Screen {...screenProps} width="form" footer={<SaveButton form={form} />}>
      <RestoredDraftBanner form={form} />
      <Card>{children}</Card>
    </Screen>
  );
}

export function FormSheet({
  form,
  title,
  submitLabel,
  onClose,
  children,
}: FormFrameProps & { submitLabel?: string; onClose: () => void }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose} footer={<SaveButton form={form} label={submitLabel} />}>
      <RestoredDraftBanner form={form} />
      {children}
    </Sheet>
  );
}
