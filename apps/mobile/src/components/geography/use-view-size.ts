import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { ViewSize } from '@fitness/domain/map';

/** Returns a view's size, which is `estimate` until its first layout, and its `onLayout`. */
export function useViewSize(estimate: ViewSize) {
  const [size, setSize] = useState(estimate);
  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen has no size.
    if (layout.width > 0) setSize({ width: layout.width, height: layout.height });
  }
  return { size, onLayout };
}
