import Play from 'lucide-react-native/icons/play';
import Trophy from 'lucide-react-native/icons/trophy';

import type { PlanRun } from '@fitness/domain/plans';
import { getSignalQuality, type OutdoorSport } from '@fitness/domain/routes';
import type { RoutePoint } from '@fitness/domain/sessions';

import { HeartRateMonitorRow } from '@/components/heart-rate';
import { VoiceToggle } from '@/components/hud';
import { useAttemptedCompetition } from '@/features/training/attempt-hooks';
import { useServices } from '@/services/services-context';
import { Button } from '@/ui/button';
import { ListGroup } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { SPORT_APPEARANCES } from '@/ui/sport-appearance';
import { colors } from '@/ui/tokens';
import { usePolledTime } from './activity-clock-hooks';
import { IntervalsCard } from './intervals-card';
import { useLatestFix } from './location-hooks';
import { MapPanel } from './map-panel';
import { RecorderHeader } from './recorder-header';
import { SPORT_TEXTS } from './route-format';
import { SignalBadge } from './signal-badge';

const NO_POINTS: RoutePoint[] = [];

interface ReadyViewProps {
  sport: OutdoorSport;
  competitionId: string | null;
  plannedRun: PlanRun | undefined;
  onStart: () => void;
}

export function ReadyView({ sport, competitionId, plannedRun, onStart }: ReadyViewProps) {
  const { clock } = useServices();
  const competition = useAttemptedCompetition(competitionId);
  const fix = useLatestFix();
  const quality = getSignalQuality(fix, usePolledTime(clock.getUptimeMs, 1000));
  const { title, noun } = SPORT_TEXTS[sport];

  return (
    <Screen
      header={<RecorderHeader title={plannedRun?.name ?? title} backLabel="Close" />}
      footer={
        quality === 'good' ? (
          <Button label={`Start ${noun}`} icon={Play} variant="accent" onPress={onStart} />
        ) : (
          <Button label="Start anyway" icon={Play} onPress={onStart} />
        )
      }
    >
      <MapPanel
        routePoints={NO_POINTS}
        currentPosition={fix}
        color={SPORT_APPEARANCES[sport].color}
        status={<SignalBadge quality={quality} />}
      />
      {plannedRun && <IntervalsCard intervals={plannedRun.intervals} />}
      {quality !== 'good' && (
        <Notice
          title="Waiting for GPS"
          message="Go outside, away from tall buildings. Distance counts once there is a signal."
        />
      )}
      {competition && (
        <Notice
          icon={Trophy}
          color={colors.record}
          title={competition.title}
          message={
            competition.scoring === 'total'
              ? `Every ${noun} adds to your total automatically, also from Home.`
              : `Submit your ${noun} from its summary when you finish.`
          }
        />
      )}
      <ListGroup>
        <VoiceToggle />
        <HeartRateMonitorRow />
      </ListGroup>
    </Screen>
  );
}
