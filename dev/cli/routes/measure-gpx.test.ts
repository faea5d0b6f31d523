import { describe, expect, it } from 'vitest';

import { formatGpx } from '@fitness/domain/routes';
import { createSession } from '@fitness/domain/sessions';

import { measureGpxDistanceM } from './measure-gpx';

const LATITUDE_PER_100_M = 100 / 111_195.08;

/** Returns one point every 100 m and 60 s, from `startIndex` to `endIndex`. */
function formatSegment(startIndex: number, endIndex: number): string {
  const points = Array.from({ length: endIndex - startIndex + 1 }, (_, offset) => {
    const index = startIndex + offset;
    const time = new Date(index * 60_000).toISOString();
    return `<trkpt lat="${45 + index * LATITUDE_PER_100_M}" lon="15"><time>${time}</time></trkpt>`;
  });
  return `<trkseg>${points.join('\n')}</trkseg>`;
}

const GPX = `<?xml version="1.0"?>\n<gpx version="1.1"><trk>${formatSegment(0, 10)}</trk></gpx>`;
const measureText = (text: string) => measureGpxDistanceM(Buffer.from(text), 'running');

describe('measureGpxDistanceM', () => {
  it.each([
    ['a plain file', GPX],
    ['a byte order mark and leading whitespace', `\uFEFF\r\n${GPX}`],
    ['namespace prefixes', GPX.replace(/<(\/?)(gpx|trk|time)/g, '<$1g:$2')],
    [
      'lon before lat in single quotes',
      GPX.replace(/lat="([^"]+)" lon="15"/g, "lon='15' lat='$1'"),
    ],
    ['times with an offset', GPX.replaceAll('.000Z', '-02:00')],
    ['four decimals of a second', GPX.replaceAll('.000Z', '.0710Z')],
    [
      'a CDATA name and a time on the track',
      GPX.replace('<trk>', '<trk><name><![CDATA[Run <3]]></name><time>2019-08-31T16:35:37Z</time>'),
    ],
    ['times without a zone', GPX.replaceAll('.000Z', '')],
    ['extensions', GPX.replaceAll('</trkpt>', '<extensions><x:hr>90</x:hr></extensions></trkpt>')],
    ['one time in the future', GPX.replace('1970-01-01T00:04', '2038-01-01T00:04')],
    ['a waypoint', GPX.replace('<trk>', '<wpt lat="46" lon="16"/><trk>')],
    ['an empty track and segment', GPX.replace('<trk>', '<trk/><trk><trkseg/>')],
    ['a point without a time', GPX.replace('<trkseg>', '<trkseg><trkpt lat="45" lon="15"/>')],
  ])('reads %s', (_, text) => {
    expect(measureText(text)).toBe(1000);
  });

  it('does not join segments', () => {
    expect(measureText(`<gpx><trk>${formatSegment(0, 3)}${formatSegment(8, 10)}</trk></gpx>`)).toBe(
      500,
    );
  });

  it('measures tracks that are not in chronological order', () => {
    const tracks = `<trk>${formatSegment(8, 10)}</trk><trk>${formatSegment(0, 3)}</trk>`;
    expect(measureText(`<gpx>${tracks}</gpx>`)).toBe(500);
  });

  it("reads the app's own export", () => {
    const startedAt = '2026-05-01T07:00:00.000Z';
    const id = '00000000-0000-4000-8000-000000000001';
    const session = createSession({
      id,
      kind: 'outdoor',
      sport: 'running',
      state: 'finished',
      startedAt,
      endedAt: startedAt,
      activeSec: 0,
    });
    const routePoints = [0, 1, 2].map((index) => ({
      lat: 45 + index * LATITUDE_PER_100_M,
      lng: 15,
      offsetMs: index * 30_000,
      segmentIndex: 0,
    }));
    const heartRateSamples = [{ offsetMs: 0, bpm: 120 }];
    expect(measureText(formatGpx(session, { id, routePoints, heartRateSamples }))).toBe(200);
  });

  it.each([
    ['an empty file', '', /invalid XML/],
    ['a truncated file', GPX.slice(0, 300), /invalid XML/],
    ['another XML format', '<kml></kml>', /root element <gpx>/],
    ['a route without a track', '<gpx><rte><rtept lat="45" lon="15"/></rte></gpx>', /<trkpt>/],
    ['a track without times', GPX.replace(/<time>.*?<\/time>/g, ''), /<time>/],
  ])('rejects %s', (_, text, expectedMessage) => {
    expect(() => measureText(text)).toThrow(expectedMessage);
  });
});
