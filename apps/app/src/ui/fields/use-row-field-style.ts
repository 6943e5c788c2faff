import { useWindowDimensions, type ViewStyle } from 'react-native';

/**
 * For a field in a wrapping row, which moves to the next line if its text is enlarged. A phone
 * reports that as `fontScale`, and a browser measures the label for `minWidth`.
 */
export function useRowFieldStyle(baseWidth: number): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: baseWidth * fontScale,
    minWidth: 'auto',
    maxWidth: '100%',
  };
}
