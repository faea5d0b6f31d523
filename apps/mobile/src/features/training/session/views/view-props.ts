import type { SessionView, SetView } from '@fitness/domain/session-engine';

import type { SessionRunner } from '@/features/training/session/session-runner';
import type { SheetRequest } from '@/features/training/session/sheets/session-sheet';

export interface SessionViewProps {
  runner: SessionRunner;
  view: SessionView;
}

export interface SetViewProps {
  runner: SessionRunner;
  view: SetView;
}

export interface SheetOpener {
  /** Replaces the open sheet. */
  openSheet: (request: SheetRequest) => void;
}

export interface WeightedViewProps extends SetViewProps, SheetOpener {
  /** Opens the scanner, or manual entry in timer mode. */
  onWeightPress: () => void;
}
