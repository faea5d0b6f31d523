import { useIsFocused } from 'expo-router';
import { useId, useLayoutEffect } from 'react';

import { useRequiredContext } from '@/utilities/use-required-context';
import { SheetStackContext } from './sheet-host';
import type { SheetProps } from './sheet-panel';

/**
 * A bottom sheet that is open while it is mounted on the focused screen. A later sheet stacks on
 * an earlier one. `SheetHost` renders it, so `children` do not see a context of the screen.
 */
export function Sheet(props: SheetProps) {
  const { showSheet, closeSheet } = useRequiredContext(SheetStackContext, 'SheetStackContext');
  const id = useId();
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (isFocused) showSheet(id, props);
  }, [showSheet, id, isFocused, props]);
  useLayoutEffect(() => () => closeSheet(id), [closeSheet, id, isFocused]);

  return null;
}
