import { useEffect, useState } from 'react';

import { createScanFilter, type Load, parseWeightCode } from '@fitness/domain/weights';

import { useSetting } from '@/data/hooks';
import type { Setting } from '@/data/store/settings';
import type { CameraFacing } from '@/services/camera';
import { useServices } from '@/services/services-context';

/** After a successful scan the scanner closes by itself, because the user's hands are full. */
const CLOSE_DELAY_MS = 8000;
const CONSENT_SETTING: Setting<boolean> = { key: 'hasScannerConsent', defaultValue: false };

type ScanState =
  | { status: 'closed' | 'searching' | 'invalid' }
  | {
      status: 'scanned';
      scannedLoad: Load;
      /** The load that the scan replaced. Null if there was none, or once it has been added. */
      previousLoad: Load | null;
      isDoubled: boolean;
    };

export type WeightScanner = ReturnType<typeof useWeightScanner>;

/** Turns scanned codes into loads. A scan replaces `load` at once, without a confirmation. */
export function useWeightScanner(load: Load | null, onLoadChange: (load: Load) => void) {
  const { camera, haptics } = useServices();
  const [hasConsent, setHasConsent] = useSetting(CONSENT_SETTING);
  const [preferredFacing, setPreferredFacing] = useState<CameraFacing>('front');
  const [state, setState] = useState<ScanState>({ status: 'closed' });
  const [acceptCode, setAcceptCode] = useState(createScanFilter);

  useEffect(() => {
    if (state.status !== 'scanned') return;
    const timer = setTimeout(() => setState({ status: 'closed' }), CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [state]);

  // Only the front camera counts, so it takes over after a scan.
  const isSearching = state.status === 'searching' || state.status === 'invalid';
  const facing = isSearching ? preferredFacing : 'front';

  return {
    state,
    facing,
    /** No code may be decoded while this is true. */
    isConsentPending: camera.isScannerReportingUsage && !hasConsent,
    grantConsent: () => setHasConsent(true),
    isOpen: state.status !== 'closed',
    open() {
      setAcceptCode(createScanFilter);
      setState({ status: 'searching' });
    },
    close: () => setState({ status: 'closed' }),
    switchCamera() {
      setPreferredFacing(facing === 'front' ? 'back' : 'front');
      setState({ status: 'searching' });
    },

    handleCode(code: string) {
      if (state.status === 'closed' || !acceptCode(code, performance.now())) return;
      // Reading the label again must not undo a pair or a sum.
      if (state.status === 'scanned' && state.scannedLoad.scannedCode === code.trim()) return;
      const weightKg = parseWeightCode(code);
      haptics.play(weightKg === null ? 'warning' : 'success');
      if (weightKg === null) return setState({ status: 'invalid' });
      const scannedLoad = { weightKg, scannedCode: code.trim() };
      onLoadChange(scannedLoad);
      setState({ status: 'scanned', scannedLoad, previousLoad: load, isDoubled: false });
    },

    /** Applies the sum of the scanned and the previous load. */
    applySum(summedLoad: Load) {
      onLoadChange(summedLoad);
      if (state.status === 'scanned') setState({ ...state, previousLoad: null });
    },

    /** Applies the load of a pair. */
    applyPair(doubledLoad: Load) {
      onLoadChange(doubledLoad);
      if (state.status === 'scanned') setState({ ...state, isDoubled: true });
    },
  };
}
