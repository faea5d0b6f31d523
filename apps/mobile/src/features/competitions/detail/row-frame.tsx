import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { FadeIn, LinearTransition } from 'react-native-reanimated';

import { Touchable } from '@/ui/touchable';
import type { DisplayRow } from './leaderboard-text';

interface RowFrameProps {
  row: DisplayRow;
  /** Positions the frame in its parent. */
  style?: ViewStyle;
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Slides a leaderboard's row to its position, names it, and makes it a button if it has a menu. */
export function RowFrame({ row, style, contentStyle, children }: RowFrameProps) {
  return (
    <Animated.View layout={LinearTransition} entering={FadeIn} style={style}>
      {row.showMenu ? (
        <Touchable
          label={row.label}
          accessibilityHint="Shows options"
          style={contentStyle}
          onPress={row.showMenu}
        >
          {children}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={row.label} style={contentStyle}>
          {children}
        </View>
      )}
    </Animated.View>
  );
}
