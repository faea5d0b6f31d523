import type { PlayArea } from '@fitness/domain/bubble';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHudLayout } from '@/components/hud';
import { sizes, spacing } from '@/ui/tokens';

/** The room that `GameHud` takes: at the top in portrait, and at both sides in landscape. */
const READOUT_HEIGHT = { regular: 148, compact: 112 };
const LANDSCAPE_COLUMN_WIDTH = 168;

export function usePlayArea(): PlayArea {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { isLandscape, isCompact } = useHudLayout();
  if (isLandscape) {
    const sideWidth = Math.max(insets.left, insets.right) + LANDSCAPE_COLUMN_WIDTH;
    return {
      left: sideWidth,
      top: spacing.sm,
      right: width - sideWidth,
      bottom: height - spacing.sm,
    };
  }
  return {
    left: spacing.sm,
    top: insets.top + READOUT_HEIGHT[isCompact ? 'compact' : 'regular'],
    right: width - spacing.sm,
    bottom: height - insets.bottom - sizes.button - spacing.xl,
  };
}
