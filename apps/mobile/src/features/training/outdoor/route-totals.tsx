import { computeSpeedMps } from '@fitness/domain/routes';
import type { Session } from '@fitness/domain/sessions';

import { useProfile } from '@/data/hooks';
import { formatClock, getDistanceQuantity } from '@/ui/format';
import { MetricCard } from '@/ui/metric';
import { SPORT_APPEARANCES } from '@/ui/sport-appearance';
import { Column, Row } from '@/ui/stack';
import { getRateQuantity, SPORT_TEXTS } from './route-format';

/** The distance, duration and average pace or speed of a run or ride. */
export function RouteTotals({ session }: { session: Session }) {
  const { distanceUnit } = useProfile();
  const { sport, activeSec } = session;
  if (session.kind !== 'outdoor' || (sport !== 'running' && sport !== 'cycling')) return null;

  const distanceM = session.distanceM ?? 0;
  const durationCard = <MetricCard label="Duration" value={formatClock(activeSec)} />;
  if (distanceM === 0) return <Row>{durationCard}</Row>;

  const speedMps = computeSpeedMps(distanceM, activeSec * 1000);
  return (
    <Column>
      <Row>
        <MetricCard
          label="Distance"
          size="numberLarge"
          color={SPORT_APPEARANCES[sport].color}
          {...getDistanceQuantity(distanceM, distanceUnit)}
        />
      </Row>
      <Row align="stretch">
        {durationCard}
        <MetricCard
          label={SPORT_TEXTS[sport].averageRateLabel}
          {...getRateQuantity(sport, speedMps, distanceUnit)}
        />
      </Row>
    </Column>
  );
}
