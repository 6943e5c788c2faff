import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useLayoutEffect, type ReactNode } from 'react';
import { Animated, Keyboard, Modal, Platform, useAnimatedValue } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import type { OverlayProps } from './overlay-props';

const FADE_IN = { toValue: 1, duration: 150, useNativeDriver: true };

/**
 * On iOS, a `Modal` that mounts while another one unmounts never appears, and two nested ones that
 * unmount together block all touches. A window overlay has neither fault. It also covers action
 * sheets, pickers and the share sheet, so `children` must not open those. Alerts stay on top.
 */
function IosOverlay({ onClose, children }: OverlayProps): ReactNode {
  const opacity = useAnimatedValue(0);
  useEffect(() => Animated.timing(opacity, FADE_IN).start(), [opacity]);
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return (
    <FullWindowOverlay>
      <Animated.View
        style={{ flex: 1, opacity }}
        onAccessibilityEscape={onClose}
        // Keeps a touch from bubbling to the control that rendered the overlay.
        onStartShouldSetResponder={() => true}
      >
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}

function AndroidOverlay({ onClose, children }: OverlayProps): ReactNode {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}

const PlatformOverlay = Platform.OS === 'ios' ? IosOverlay : AndroidOverlay;

export function Overlay({ children, ...props }: OverlayProps): ReactNode {
  // A stack keeps a covered screen mounted, whose overlay would stay above the new screen.
  const isScreenFocused = useIsFocused();
  const closeOverlay = useEffectEvent(props.onClose);
  useEffect(() => {
    if (!isScreenFocused) closeOverlay();
  }, [isScreenFocused]);

  // The screen's insets omit the bottom one above the tab bar, so the overlay measures its own.
  return (
    <PlatformOverlay {...props}>
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </PlatformOverlay>
  );
}
