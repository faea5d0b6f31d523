import { NavigationContext } from 'expo-router/react-navigation';
import { createContext, type ReactNode, use, useEffect, useId, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;
/** The distance on each axis, in points, within which a second tap belongs to the first. */
const DOUBLE_TAP_SLOP = 32;

interface Tap {
  x: number;
  y: number;
  controlId: string;
  /** `repeating`: its control takes further taps. `interrupted`: that control has unmounted. */
  kind: 'single' | 'repeating' | 'interrupted';
}

function isNear(first: Tap, second: Tap): boolean {
  return Math.max(Math.abs(first.x - second.x), Math.abs(first.y - second.y)) < DOUBLE_TAP_SLOP;
}

function createTapFilter(onChange: (lastTap: Tap | null) => void) {
  let lastTap: Tap | null = null;

  function setLastTap(tap: Tap | null): void {
    lastTap = tap;
    onChange(tap);
  }

  /** Restarts the interval of an interrupted series, which then ends when the tapping stops. */
  function rejectTap(): void {
    if (lastTap !== null && lastTap.kind !== 'single') setLastTap({ ...lastTap });
  }

  return {
    rejectTap,
    /** Returns false if `tap` is the second half of a double tap. */
    acceptTap(tap: Tap): boolean {
      const isRepetition = lastTap?.kind === 'repeating' && lastTap.controlId === tap.controlId;
      if (lastTap !== null && isNear(lastTap, tap) && !isRepetition) {
        rejectTap();
        return false;
      }
      setLastTap(tap);
      return true;
    },
    removeControl(controlId: string): void {
      if (lastTap?.kind !== 'repeating' || lastTap.controlId !== controlId) return;
      setLastTap({ ...lastTap, kind: 'interrupted' });
    },
    expireTap(tap: Tap): void {
      if (lastTap === tap) setLastTap(null);
    },
  };
}

const TapFilterContext = createContext<ReturnType<typeof createTapFilter> | null>(null);

/**
 * Makes a double tap trigger one action. After a tap, a transparent view covers its position, so the second
 * tap reaches nothing that appeared there, be it a control, an input or a map. Controls also ask the
 * filter, because a second tap can be hit-tested before that view is mounted.
 */
export function DoubleTapGuard({ children }: { children: ReactNode }) {
  const [lastTap, setLastTap] = useState<Tap | null>(null);
  const [filter] = useState(() => createTapFilter(setLastTap));

  // The interval starts when the tap's result is committed, however long that took to render.
  useEffect(() => {
    if (lastTap === null) return;
    const timer = setTimeout(() => filter.expireTap(lastTap), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [filter, lastTap]);

  return (
    <TapFilterContext value={filter}>
      {children}
      {lastTap !== null && lastTap.kind !== 'repeating' && (
        <View
          aria-hidden
          collapsable={false}
          onStartShouldSetResponder={() => true}
          onResponderGrant={filter.rejectTap}
          style={[styles.cover, { left: lastTap.x, top: lastTap.y }]}
        />
      )}
    </TapFilterContext>
  );
}

/** Returns `onPress` without the second tap of a double tap, unless the control `isRepeatable`. */
export function useGuardedPress(onPress: (() => void) | undefined, isRepeatable = false) {
  const filter = use(TapFilterContext);
  const navigation = use(NavigationContext);
  const controlId = useId();
  useEffect(() => () => filter?.removeControl(controlId), [filter, controlId]);

  return (event?: GestureResponderEvent) => {
    // A screen still receives touches while it is being replaced.
    if (navigation?.isFocused() === false) return;
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    const kind = isRepeatable ? 'repeating' : 'single';
    // A screen reader or a keyboard presses without a position.
    if (x && y && filter?.acceptTap({ x, y, controlId, kind }) === false) return;
    onPress?.();
  };
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP_SLOP,
    height: 2 * DOUBLE_TAP_SLOP,
    margin: -DOUBLE_TAP_SLOP,
  },
});
