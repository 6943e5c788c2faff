import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Alert, Platform } from 'react-native';
import { Button } from '../button';
import { ButtonBar } from '../button-bar';
import { useLocalization } from '../localization';
import { Text } from '../text';
import { Sheet } from './sheet';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  destructive?: boolean;
}

type RequestConfirmation = (question: Question) => Promise<boolean>;

const ConfirmationContext = createContext<RequestConfirmation>(() => Promise.resolve(false));

/** For steps that cannot be undone. A reversible step runs at once and offers undo in a toast. */
export function useConfirmation(): RequestConfirmation {
  return use(ConfirmationContext);
}

export function ConfirmationProvider({ children }: { children: ReactNode }): ReactNode {
  const cancelLabel = useLocalization().t('common.cancel');
  const [pending, setPending] = useState<Question & { resolve: (isConfirmed: boolean) => void }>();

  const requestConfirmation = useCallback<RequestConfirmation>(
    (question) =>
      new Promise((resolve) => {
        if (Platform.OS === 'web') return setPending({ ...question, resolve });
        Alert.alert(question.title, question.message, [
          { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
          {
            text: question.confirmLabel,
            style: question.destructive ? 'destructive' : 'default',
            onPress: () => resolve(true),
          },
        ]);
      }),
    [cancelLabel],
  );

  function submitAnswer(isConfirmed: boolean): void {
    setPending(undefined);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmationContext value={requestConfirmation}>
      {children}
      {pending && (
        <Sheet
          title={pending.title}
          onClose={() => submitAnswer(false)}
          footer={
            <ButtonBar>
              <Button label={cancelLabel} onPress={() => submitAnswer(false)} />
              <Button
                label={pending.confirmLabel}
                variant={pending.destructive ? 'danger' : 'primary'}
                onPress={() => submitAnswer(true)}
              />
            </ButtonBar>
          }
        >
          <Text>{pending.message}</Text>
        </Sheet>
      )}
    </ConfirmationContext>
  );
}
