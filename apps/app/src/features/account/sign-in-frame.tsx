import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { createStyles, SPACING } from '../../ui/theme';
import { RequestErrorBanner } from './request-error-banner';
import type { ServerRequest } from './use-server-request';

interface SignInFrameProps {
  title: string;
  request?: ServerRequest;
  /** Stands below the card. */
  alternatives?: ReactNode;
  children: ReactNode;
}

export function SignInFrame({
  title,
  request,
  alternatives,
  children,
}: SignInFrameProps): ReactNode {
  return (
    <View role="main" style={useStyles().column}>
      <Screen title={title} backHref="/">
        {request && <RequestErrorBanner request={request} />}
        <Card>{children}</Card>
        {alternatives}
      </Screen>
    </View>
  );
}

const useStyles = createStyles(({ hasSidebar }) => ({
  column: {
    flex: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 500,
    paddingTop: hasSidebar ? 2 * SPACING.xxl : 0,
  },
}));
