import { format } from 'date-fns/format';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Share from 'lucide-react-native/icons/share';

import { isOutdoorSport } from '@fitness/domain/competitions';
import { formatGpx } from '@fitness/domain/routes';
import type { Recording, Session } from '@fitness/domain/sessions';

import { RoutePreview } from '@/components/geography';
import { useProfile, useRecord } from '@/data/hooks';
import { useIsDownloaded } from '@/data/sync/sync-hooks';
import { useServices } from '@/services/services-context';
import { ListGroup, ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { SPORT_APPEARANCES } from '@/ui/sport-appearance';
import { Column } from '@/ui/stack';
import { useShowToast } from '@/ui/toast';
import { SPORT_TEXTS } from './route-format';
import { SplitList } from './split-list';

/** The map, splits and GPX export of a run or ride. */
export function RouteSummaryCard({ session }: { session: Session }) {
  const { files } = useServices();
  const { distanceUnit } = useProfile();
  const recording = useRecord('recordings', session.id);
  const hasAllRecordings = useIsDownloaded('recordings');
  const showToast = useShowToast();
  const { sport } = session;
  if (session.kind !== 'outdoor' || !isOutdoorSport(sport)) return null;

  const { noun } = SPORT_TEXTS[sport];
  const { color } = SPORT_APPEARANCES[sport];
  if (!session.distanceM) {
    return (
      <Notice
        icon={MapPinOff}
        title="No route"
        message={`GPS recorded no movement during this ${noun}.`}
      />
    );
  }
  if (recording === null) {
    return hasAllRecordings ? null : (
      <Notice
        icon={CloudDownload}
        title="The route is still arriving"
        message="It shows here once it has synced."
      />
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

  return (
    <Column>
      <RoutePreview routePoints={recording.routePoints} color={color} />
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
    </Column>
  );
}
