import type { Ref } from 'react';
import type { Text } from 'react-native';

/** Returns the ref of a heading that takes the focus after a navigation. A native stack moves it by itself. */
export function useHeadingFocus(): Ref<Text> {
  return null;
}
