import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Trophy from 'lucide-react-native/icons/trophy';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import {
  computeActiveMs,
  getSignalQuality,
  isUsableFix,
  type OutdoorActivity,
  type SignalQuality,
} from '@fitness/domain/routes';

import { useSoundSettings } from '@/components/hud';
import { useCancellationText } from '@/features/training/attempt-hooks';
import { useServices } from '@/services/services-context';
import { Badge } from '@/ui/badge';
import { Button, IconButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { SPORT_APPEARANCES } from '@/ui/sport-appearance';
import { Row } from '@/ui/stack';
import { colors, sizes } from '@/ui/tokens';
import { useActivityClock, usePolledTime } from './activity-clock-hooks';
import { useActivityActions, useLiveRoute } from './activity-hooks';
import { CurrentIntervalCard } from './intervals-card';
import { LiveMetrics } from './live-metrics';
import { MapPanel } from './map-panel';
import { useOutdoorContext } from './outdoor-provider';
import { RecorderHeader } from './recorder-header';
import { SPORT_TEXTS } from './route-format';
import { SignalBadge } from './signal-badge';

/** Shorter than a second, so that the clock skips none. */
const CLOCK_INTERVAL_MS = 500;

function StatusBadge({ isPaused, quality }: { isPaused: boolean; quality: SignalQuality }) {
  if (isPaused) return <Badge label="Paused" icon={Pause} color={colors.warning} />;
  if (quality !== 'good') return <SignalBadge quality={quality} />;
  return <Badge label="Recording" color={colors.live} hasDot />;
}

export function RecordingView({
  activity,
  onEnd,
}: {
  activity: OutdoorActivity;
  onEnd: () => void;
}) {
  const { device, speech } = useServices();
  const { isLocationRejected } = useOutdoorContext();
  const { isVoiceEnabled, toggleVoice } = useSoundSettings();
  const { pause, resume } = useActivityActions();
  const route = useLiveRoute(activity);
  const nowMs = usePolledTime(useActivityClock(activity).getTimestampMs, CLOCK_INTERVAL_MS);
  const { latestFix, points } = route;
  const cancellationText = useCancellationText(activity.competitionId, (text) => {
    if (isVoiceEnabled) void speech.speak(text);
  });

  const controls = (
    <Row gap={10}>
      <IconButton
        label={isVoiceEnabled ? 'Mute voice' : 'Unmute voice'}
        icon={isVoiceEnabled ? Volume2 : VolumeX}
        size={sizes.button}
        onPress={toggleVoice}
      />
      {activity.isPaused ? (
        <Button label="Resume" icon={Play} variant="accent" isFlexible onPress={resume} />
      ) : (
        <Button label="Pause" icon={Pause} variant="light" isFlexible onPress={pause} />
      )}
      <Button label="End" onPress={onEnd} />
    </Row>
  );

  return (
    <Screen
      header={<RecorderHeader title={SPORT_TEXTS[activity.sport].title} backLabel="Minimise" />}
      footer={controls}
    >
      {cancellationText !== null && (
        <Notice icon={Trophy} color={colors.warning} message={cancellationText} />
      )}
      {activity.plannedRun && (
        <CurrentIntervalCard
          intervals={activity.plannedRun.intervals}
          activeSec={computeActiveMs(activity, nowMs) / 1000}
        />
      )}
      {!isLocationRejected && (
        <MapPanel
          routePoints={points}
          currentPosition={latestFix && isUsableFix(latestFix) ? latestFix : null}
          color={SPORT_APPEARANCES[activity.sport].color}
          status={
            <StatusBadge
              isPaused={activity.isPaused}
              quality={getSignalQuality(latestFix, nowMs)}
            />
          }
        />
      )}
      <LiveMetrics
        activity={activity}
        route={route}
        nowMs={nowMs}
        isTimeOnly={isLocationRejected && points.length === 0}
      />
      {isLocationRejected && (
        <EmptyState
          icon={MapPinOff}
          color={colors.warning}
          title="Time only"
          message="Distance and pace need your location."
        >
          <Button label="Open Settings" isCompact onPress={device.openSettings} />
        </EmptyState>
      )}
    </Screen>
  );
}
