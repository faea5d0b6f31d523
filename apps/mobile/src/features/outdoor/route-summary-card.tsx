import { format } from 'date-fns/format';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Share from 'lucide-react-native/icons/share';

import { computeSpeedMps, formatGpx } from '@fitness/domain/routes';
import type { Recording, Session } from '@fitness/domain/sessions';

import { useProfile, useRecord } from '../../data/hooks';
import { useServices } from '../../services/services-context';
import { formatClock, getDistanceQuantity } from '../../ui/format';
import { ListGroup, ListRow } from '../../ui/list-row';
import { MetricCard } from '../../ui/metric';
import { Notice } from '../../ui/notice';
import { SPORT_APPEARANCES } from '../../ui/sport-appearance';
import { Column, Row } from '../../ui/stack';
import { useShowToast } from '../../ui/toast';
import { RouteMap } from '../geography';
import { getRateQuantity, SPORT_TEXTS } from './route-format';
import { SplitList } from './split-list';

/** The distance, duration, average pace or speed, map, splits and GPX export of a run or ride. */
export function RouteSummaryCard({ session }: { session: Session }) {
  const { files } = useServices();
  const { distanceUnit } = useProfile();
  const recording = useRecord('recordings', session.id);
  const showToast = useShowToast();
  const { sport } = session;
  if (session.kind !== 'outdoor' || (sport !== 'running' && sport !== 'cycling')) return null;

  const { noun, averageRateLabel } = SPORT_TEXTS[sport];
  const { color } = SPORT_APPEARANCES[sport];
  const distanceM = session.distanceM ?? 0;
  const durationCard = <MetricCard label="Duration" value={formatClock(session.activeSec)} />;
  if (distanceM === 0) {
    return (
      <Column>
        <Row>{durationCard}</Row>
        <Notice
          icon={MapPinOff}
          title="No route"
          message={`GPS recorded no movement during this ${noun}.`}
        />
      </Column>
    );
  }

  function exportGpx(routeRecording: Recording) {
    const name = `${noun}-${format(session.startedAt, 'yyyy-MM-dd-HHmm')}.gpx`;
    files
      .shareFile({
        name,
        mimeType: 'application/gpx+xml',
        text: formatGpx(session, routeRecording),
      })
      .catch(() => showToast('Could not export the route. Try again.', 'error'));
  }

  const averageRate = getRateQuantity(
    sport,
    computeSpeedMps(distanceM, session.activeSec * 1000),
    distanceUnit,
  );
  return (
    <Column>
      <Row>
        <MetricCard
          label="Distance"
          size="numberLarge"
          color={color}
          {...getDistanceQuantity(distanceM, distanceUnit)}
        />
      </Row>
      <Row align="stretch">
        {durationCard}
        <MetricCard label={averageRateLabel} {...averageRate} />
      </Row>
      {recording && (
        <>
          <RouteMap routePoints={recording.routePoints} color={color} />
          <SplitList routePoints={recording.routePoints} sport={sport} unit={distanceUnit} />
          <ListGroup>
            <ListRow
              title="Export GPX"
              subtitle="Use this route in another app"
              icon={Share}
              iconColor={color}
              onPress={() => exportGpx(recording)}
            />
          </ListGroup>
        </>
      )}
    </Column>
  );
}
