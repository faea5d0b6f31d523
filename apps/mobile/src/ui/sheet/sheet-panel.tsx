import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo, useState } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../button';
import { useGuardedPress } from '../double-tap-guard';
import { IsInSheetContext, SCROLL_DEFAULTS } from '../screen';
import { Row } from '../stack';
import { Title, TITLE_SIZES } from '../title';
import { colors, radii, sizes, spacing } from '../tokens';
import { SHEET_TRANSITION_MS, useSheetTransitions } from './use-sheet-transitions';

const ANIMATION = { duration: SHEET_TRANSITION_MS, easing: Easing.out(Easing.cubic) };
const HALF_HEIGHT_FRACTION = 0.6;
// Taps and horizontal scrolls inside the content do not drag the sheet.
const DRAG_ACTIVATION_RANGE: [number, number] = [-8, 8];
const DRAG_FAILURE_RANGE: [number, number] = [-16, 16];

export interface SheetProps {
  title: string;
  /** Called for Close, the backdrop, a downward drag and Android back. */
  onClose: () => void;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  /** Fills the screen's height. `children` then scroll themselves and set their own margins. */
  isFullHeight?: boolean;
  /** A full-height sheet without a footer opens at a lower detent, and a drag expands it. */
  isExpandable?: boolean;
  /** The content takes drags itself, as a map does, so they do not move the sheet. */
  hasPannableContent?: boolean;
  children: ReactNode;
}

interface SheetPanelProps extends SheetProps {
  id: string;
  isTop: boolean;
  isClosing: boolean;
  onExited: (id: string) => void;
}

export function SheetPanel(props: SheetPanelProps) {
  const { id, title, footer, isFullHeight, isExpandable, isTop, isClosing, onClose } = props;
  const insets = useSafeAreaInsets();
  const pressBackdrop = useGuardedPress(onClose);
  const { sheetRef, handleDismissal } = useSheetTransitions({
    isTop,
    isClosing,
    onClose,
    onExited: () => props.onExited(id),
  });

  const [containerHeight, setContainerHeight] = useState(0);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);
  const maxHeight = containerHeight - insets.top - spacing.md;
  const fittedHeight = isFullHeight
    ? maxHeight
    : headerHeight + contentHeight + footerHeight + insets.bottom;
  // The library rejects a snap point that is not positive.
  const height = Math.max(1, Math.min(fittedHeight, maxHeight));
  const snapPoints = useMemo(
    () => (isExpandable ? [height * HALF_HEIGHT_FRACTION, height] : [height]),
    [isExpandable, height],
  );

  // -1 is closed, and 0 is the lowest detent.
  const detentIndex = useSharedValue(-1);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, detentIndex.get() + 1) }));

  return (
    <View
      role="dialog"
      aria-label={title}
      aria-hidden={!isTop}
      collapsable={false}
      pointerEvents={isClosing ? 'none' : 'auto'}
      onAccessibilityEscape={onClose}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={pressBackdrop}
          style={styles.flexible}
        />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <View
          onLayout={({ nativeEvent }) => setContainerHeight(nativeEvent.layout.height)}
          // The closed position is fixed once the exit starts, although the keyboard closes too.
          style={[styles.container, isClosing ? { height: containerHeight } : styles.flexible]}
        >
          <BottomSheet
            ref={sheetRef}
            snapPoints={snapPoints}
            enableDynamicSizing={false}
            enablePanDownToClose
            enableContentPanningGesture={!props.hasPannableContent}
            activeOffsetY={DRAG_ACTIVATION_RANGE}
            failOffsetX={DRAG_FAILURE_RANGE}
            animationConfigs={ANIMATION}
            animatedIndex={detentIndex}
            handleComponent={null}
            backgroundComponent={null}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            style={styles.sheet}
            onClose={handleDismissal}
          >
            <View
              onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}
              style={styles.header}
            >
              <View style={styles.handle} />
              <Row>
                <Title size={TITLE_SIZES.small} numberOfLines={2} style={styles.flexible}>
                  {title}
                </Title>
                <IconButton label="Close" icon={X} onPress={onClose} />
              </Row>
            </View>
            <IsInSheetContext value={true}>
              {isFullHeight ? (
                <View style={styles.flexible}>{props.children}</View>
              ) : (
                <BottomSheetScrollView
                  {...SCROLL_DEFAULTS}
                  contentContainerStyle={[SCROLL_DEFAULTS.contentContainerStyle, styles.fitted]}
                  onContentSizeChange={(_width, newHeight) => setContentHeight(newHeight)}
                >
                  {props.children}
                </BottomSheetScrollView>
              )}
            </IsInSheetContext>
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={{ marginBottom: insets.bottom }}
            >
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </View>
          </BottomSheet>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  fitted: { flexGrow: 0 },
  scrim: { backgroundColor: colors.scrim },
  column: { flex: 1, alignItems: 'center', pointerEvents: 'box-none' },
  container: { width: '100%', maxWidth: 520, pointerEvents: 'box-none' },
  sheet: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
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
  footer: {
    gap: 10,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
