import { readGpx, recordRoute, sortSegments } from '@fitness/domain/history-files';
import { runToCompletion } from '@fitness/domain/import-files';
import { finishActivity, type OutdoorSport, startActivity } from '@fitness/domain/routes';
import { randomUUID } from 'node:crypto';

/** Records the fixes of a GPX file as the app does, and returns the session's distance. */
export function measureGpxDistanceM(bytes: Uint8Array, sport: OutdoorSport): number {
  const tracks = runToCompletion(readGpx(new TextDecoder().decode(bytes)));
  const segments = sortSegments(tracks.flatMap((track) => track.segments));
  const startedAtMs = segments.at(0)?.at(0)?.timestampMs ?? 0;
  const points = runToCompletion(recordRoute(segments, sport, startedAtMs));
  const endedAtMs = startedAtMs + (points.at(-1)?.offsetMs ?? 0);
  const activity = startActivity(
    { sessionId: randomUUID(), sport, competitionId: null },
    startedAtMs,
  );
  return finishActivity(activity, points, endedAtMs).session.distanceM ?? 0;
}
