import { BottomSheetFlatList, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useScrollToTop } from 'expo-router';
import { createContext, type ReactNode, use, useRef } from 'react';
import {
  FlatList,
  type FlatListProps,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sizes, spacing } from './tokens';
import { useRefreshControl } from './use-refresh-control';

/** True above the tab bar, which covers the bottom safe area itself. */
export const HasTabBarContext = createContext(false);

/** The bottom safe area that content may scroll under. It is zero above a footer. */
const ScrollInsetContext = createContext(0);

export const IsInSheetContext = createContext(false);

interface ScreenFrameProps {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Safe areas, keyboard avoidance, header and footer. `children` scroll themselves. */
export function ScreenFrame({ header, footer, children }: ScreenFrameProps) {
  const insets = useSafeAreaInsets();
  const bottomInset = use(HasTabBarContext) ? 0 : insets.bottom;
  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top + spacing.md,
          paddingBottom: bottomInset,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {header ? <View style={styles.header}>{header}</View> : null}
        <ScrollInsetContext value={footer ? 0 : bottomInset}>
          <View style={styles.body}>{children}</View>
        </ScrollInsetContext>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

interface ScreenProps extends ScreenFrameProps {
  onRefresh?: () => Promise<unknown>;
}

function useScrollProps<Scroller extends ScrollView | FlatList>(
  onRefresh: ScreenProps['onRefresh'],
) {
  const ref = useRef<Scroller>(null);
  useScrollToTop(ref);
  const scrollInset = use(ScrollInsetContext);
  return {
    ...SCROLL_DEFAULTS,
    ref,
    refreshControl: useRefreshControl(onRefresh),
    contentContainerStyle: [styles.content, { paddingBottom: spacing.xl + scrollInset }],
  };
}

/** Scrolling content with the standard margins and gaps, for a `ScreenFrame` or a `Sheet`. */
export function ScreenScrollView({
  children,
  onRefresh,
}: Pick<ScreenProps, 'children' | 'onRefresh'>) {
  const scrollProps = useScrollProps<ScrollView>(onRefresh);
  if (use(IsInSheetContext))
    return <BottomSheetScrollView {...SCROLL_DEFAULTS}>{children}</BottomSheetScrollView>;
  return (
    <UnderHomeBar>
      <ScrollView {...scrollProps}>{children}</ScrollView>
    </UnderHomeBar>
  );
}

function UnderHomeBar({ children }: { children: ReactNode }) {
  return <View style={[styles.body, { marginBottom: -use(ScrollInsetContext) }]}>{children}</View>;
}

/** A screen whose content scrolls, with the standard margins and gaps. */
export function Screen({ children, onRefresh, ...frameProps }: ScreenProps) {
  return (
    <ScreenFrame {...frameProps}>
      <ScreenScrollView onRefresh={onRefresh}>{children}</ScreenScrollView>
    </ScreenFrame>
  );
}

type ScreenListProps<Item> = Omit<FlatListProps<Item>, 'onRefresh' | 'decelerationRate'> &
  Pick<ScreenProps, 'onRefresh'>;

/** A virtualised list with the standard margins and gaps, for a `ScreenFrame` or a `Sheet`. */
export function ScreenList<Item>({ onRefresh, ...props }: ScreenListProps<Item>) {
  const scrollProps = useScrollProps<FlatList<Item>>(onRefresh);
  // In a sheet, a pull at the top of the list drags the sheet instead of refreshing.
  if (use(IsInSheetContext)) return <BottomSheetFlatList {...SCROLL_DEFAULTS} {...props} />;
  return (
    <UnderHomeBar>
      <FlatList {...scrollProps} {...props} />
    </UnderHomeBar>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  header: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.md },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.xl,
  },
  footer: { gap: 10, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.md },
});

export const SCROLL_DEFAULTS = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
  indicatorStyle: 'white',
} as const;
