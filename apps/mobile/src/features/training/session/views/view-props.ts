import type { SessionView } from '@fitness/domain/session-engine';

import type { SessionRunner } from '@/features/training/session/session-runner';

export interface SessionViewProps {
  runner: SessionRunner;
  view: SessionView;
}

export interface WeightedViewProps extends SessionViewProps {
  /** Opens the scanner, or manual entry in timer mode. */
  onWeightPress: () => void;
}
