import type BottomSheet from '@gorhom/bottom-sheet';
import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';

export const SHEET_TRANSITION_MS = 250;

interface SheetTransitionOptions {
  isTop: boolean;
  isClosing: boolean;
  onClose: () => void;
  onExited: () => void;
}

/** Keeps the library's position consistent with the owner, who alone decides whether a sheet is open. */
export function useSheetTransitions(options: SheetTransitionOptions) {
  const { isTop, isClosing, onClose } = options;
  const sheetRef = useRef<BottomSheet>(null);
  const [dismissalCount, setDismissalCount] = useState(0);
  const reportExit = useEffectEvent(options.onExited);
  const requestClose = useEffectEvent(onClose);

  // KeyboardAvoidingView does not avoid a keyboard that was open before it was mounted.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, [isClosing]);

  useEffect(() => {
    if (!isClosing) return;
    sheetRef.current?.forceClose();
    // The library reports no end for a sheet that is already closed or was never laid out.
    const timer = setTimeout(reportExit, SHEET_TRANSITION_MS);
    return () => clearTimeout(timer);
  }, [isClosing]);

  // A sheet that was dragged closed returns if its owner keeps it, as during "Discard changes?".
  useEffect(() => {
    if (dismissalCount === 0 || isClosing) return;
    const frameId = requestAnimationFrame(() => sheetRef.current?.snapToIndex(0));
    return () => cancelAnimationFrame(frameId);
  }, [dismissalCount, isClosing]);

  useEffect(() => {
    if (!isTop || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isTop]);

  function handleDismissal(): void {
    if (isClosing) return;
    onClose();
    setDismissalCount((count) => count + 1);
  }

  return { sheetRef, handleDismissal };
}
