import { router } from 'expo-router';
import type { KeyboardEvent, ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTheme } from './theme';

const SPACE_KEY_ROLES = ['checkbox', 'radio', 'switch', 'tab'];

export interface PressTarget {
  /** A route. Renders a link, and navigates there unless `onPress` is also given. */
  href?: string;
  onPress?: () => unknown;
}

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'>, PressTarget {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: a button or a link with hover and press feedback. */
export function Touchable({
  href,
  onPress,
  role = href ? 'link' : 'button',
  style,
  ...props
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  const hasBackground = StyleSheet.flatten(style)?.backgroundColor !== undefined;
  const hoveredStyle = hasBackground ? { opacity: 0.88 } : { backgroundColor: colors.hover };
  const pressedStyle = hasBackground ? { opacity: 0.7 } : { backgroundColor: colors.pressed };

  function handlePress(
    event?: GestureResponderEvent & { metaKey?: boolean; ctrlKey?: boolean },
  ): void {
    const opensNewTab = href !== undefined && (event?.metaKey || event?.ctrlKey);
    if (opensNewTab) return;
    event?.preventDefault();
    if (onPress) onPress();
    else if (href) router.navigate(href);
  }

  // react-native-web activates only buttons on the space key.
  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ' || !SPACE_KEY_ROLES.includes(role) || props.disabled) return;
    event.preventDefault();
    handlePress();
  }

  return (
    <Pressable
      onKeyDown={handleKeyDown}
      {...props}
      role={role}
      href={href}
      onPress={handlePress}
      style={({ hovered, pressed }) => [
        style,
        hovered && hoveredStyle,
        pressed && pressedStyle,
        props.disabled && { opacity: 0.45 },
      ]}
    />
  );
}
