import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { IconButton } from './button';
import { SCROLL_DEFAULTS, ScrollInsetContext } from './screen';
import { Row } from './stack';
import { Text } from './text';
import { colors, radii, sizes, spacing } from './tokens';

const ENTRY_OFFSET = 240;
const DISMISS_DISTANCE = 90;

interface SheetProps {
  title: string;
  /** Called for Close, the backdrop, a downward drag and Android back. */
  onClose: () => void;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen's height. `children` then scroll themselves and set their own margins. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is mounted. iOS presents one modal at a time, so change
 * the content of a sheet instead of replacing it with another.
 */
export function Sheet({ title, onClose, footer, isFullHeight, children }: SheetProps) {
  const insets = useSafeAreaInsets();
  const offsetY = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offsetY.set(withTiming(0, { duration: 220 })), [offsetY]);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  // KeyboardAvoidingView does not avoid a keyboard that was open before it was mounted.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offsetY.set(withTiming(0));
      if (event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={styles.backdrop}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.container, { paddingTop: insets.top + spacing.md }]}
        >
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.sheet,
              isFullHeight && styles.fullHeight,
              { paddingBottom: insets.bottom },
              offsetStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Row>
                  <Text
                    role="heading"
                    variant="titleSmall"
                    numberOfLines={2}
                    style={styles.fullHeight}
                  >
                    {title}
                  </Text>
                  <IconButton label="Close" icon={X} onPress={onClose} />
                </Row>
              </View>
            </GestureDetector>
            {isFullHeight ? (
              <ScrollInsetContext value={0}>
                <View style={styles.fullHeight}>{children}</View>
              </ScrollInsetContext>
            ) : (
              <ScrollView {...SCROLL_DEFAULTS}>{children}</ScrollView>
            )}
            {footer ? <View style={styles.footer}>{footer}</View> : null}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.scrim },
  container: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  sheet: {
    width: '100%',
    maxWidth: 520,
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  fullHeight: { flex: 1 },
  header: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  footer: { gap: 10, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
});
