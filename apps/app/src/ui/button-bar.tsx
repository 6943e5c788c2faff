import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { Row } from './layout';
import { useTheme } from './theme';

/** Buttons that fill the width on a phone and stand at the end on a desktop. The main one is last. */
export function ButtonBar({ children }: { children: ReactNode }): ReactNode {
  const { hasSidebar } = useTheme();
  const itemStyle = { flexGrow: hasSidebar ? 0 : 1, maxWidth: '100%' } as const;
  return (
    <Row wrap justify="flex-end">
      {Children.map(children, (child) => child && <View style={itemStyle}>{child}</View>)}
    </Row>
  );
}
