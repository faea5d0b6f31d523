import { useCallback, useEffect, useRef } from 'react';

/** Long enough for the models to load and compile on a slow phone. */
const FRAME_TIMEOUT_MS = 15_000;

/**
 * Calls `onTimeout` when an active camera delivers nothing, as when another app holds it.
 * Returns the function to call for each frame.
 */
export function useFrameTimeout(isActive: boolean, onTimeout: (error: Error) => void): () => void {
  const hasFrameRef = useRef(false);

  useEffect(() => {
    if (!isActive) return;
    hasFrameRef.current = false;
    const timer = setInterval(() => {
      if (!hasFrameRef.current) onTimeout(new Error(`no frame within ${FRAME_TIMEOUT_MS} ms`));
      hasFrameRef.current = false;
    }, FRAME_TIMEOUT_MS);
    return () => clearInterval(timer);
  }, [isActive, onTimeout]);

  return useCallback(() => {
    hasFrameRef.current = true;
  }, []);
}
