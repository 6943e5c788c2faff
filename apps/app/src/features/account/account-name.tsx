import type { Session } from '@craftsman/domain/services/auth-session';
import { isolateLeftToRight } from '@craftsman/i18n/isolate-left-to-right';
import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';

export function AccountName({ session }: { session: Session }): ReactNode {
  return (
    <Column>
      <Text bold>{isolateLeftToRight(session.email)}</Text>
      <Text variant="caption" color="secondaryText">
        {isolateLeftToRight(session.serverUrl)}
      </Text>
    </Column>
  );
}
