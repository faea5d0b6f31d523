import Hourglass from 'lucide-react-native/icons/hourglass';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';

import {
  type AnalysisErrorCode,
  MAX_DAILY_ANALYSIS_COUNT,
  MIN_ANALYSIS_SESSION_COUNT,
} from '@fitness/domain/analysis';
import { ApiError } from '@fitness/domain/api';

import { useLocalQuery } from '@/data/hooks';
import type { LocalStore } from '@/data/store/local-store';
import { useIsOnline } from '@/services/device-hooks';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { formatCount } from '@/ui/format';
import { Sheet } from '@/ui/sheet';
import { Skeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { colors } from '@/ui/tokens';
import { AnalysisText } from './analysis-text';
import { NextStepButton } from './next-step-button';
import { useRunAnalysis } from './use-run-analysis';

const LIMIT_ERROR_CODE: AnalysisErrorCode = 'analysis_limit_reached';

function countMissingSessions(store: LocalStore): number {
  return (
    MIN_ANALYSIS_SESSION_COUNT - store.totals.countFinishedSessions(MIN_ANALYSIS_SESSION_COUNT)
  );
}

function AnalysisFailure({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const isOnline = useIsOnline();
  if (error instanceof ApiError && error.errorCode === LIMIT_ERROR_CODE) {
    const message = `You can run ${MAX_DAILY_ANALYSIS_COUNT} analyses a day. Your saved ones are in Stats.`;
    return (
      <EmptyState
        icon={Hourglass}
        color={colors.analysis}
        title="That is all for today"
        message={message}
      />
    );
  }
  const content = isOnline
    ? {
        icon: TriangleAlert,
        color: colors.error,
        title: 'Analysis unavailable, try later',
        message: 'Trying again does not use up another of your analyses for today.',
      }
    : {
        icon: WifiOff,
        color: colors.rest,
        title: 'Offline',
        message: 'The analysis needs a connection.',
      };
  return (
    <EmptyState {...content}>
      <Button label="Retry" icon={RotateCw} onPress={onRetry} />
    </EmptyState>
  );
}

/** Runs an analysis and shows its result in a sheet. */
export function AnalyseButton(layoutProps: { isCompact?: boolean; isFlexible?: boolean }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const missingSessionCount = useLocalQuery(['sessions'], countMissingSessions);
  const run = useRunAnalysis();

  function openSheet(): void {
    setIsSheetOpen(true);
    if (missingSessionCount === 0 && !run.isPending) run.mutate();
  }

  function renderContent() {
    if (missingSessionCount > 0) {
      return (
        <EmptyState
          icon={Sparkles}
          color={colors.analysis}
          title={`${formatCount(missingSessionCount, 'more session')} to go`}
          message={`The analysis needs ${MIN_ANALYSIS_SESSION_COUNT} finished sessions to say something useful.`}
        />
      );
    }
    if (run.isError) return <AnalysisFailure error={run.error} onRetry={() => run.mutate()} />;
    if (!run.isSuccess) return <Skeleton rowCount={2} rowHeight={72} />;
    return (
      <>
        <AnalysisText text={run.data.text} />
        <NextStepButton nextStep={run.data.nextStep} onDone={() => setIsSheetOpen(false)} />
        <Text variant="caption">Based on your weekly totals, and saved in Stats.</Text>
      </>
    );
  }

  return (
    <>
      <Button label="Analyse with AI" icon={Sparkles} {...layoutProps} onPress={openSheet} />
      {isSheetOpen && (
        <Sheet title="Analysis" onClose={() => setIsSheetOpen(false)}>
          {renderContent()}
        </Sheet>
      )}
    </>
  );
}
