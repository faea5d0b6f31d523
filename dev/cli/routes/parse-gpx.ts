import type { LocationFix } from '@fitness/domain/routes';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { z } from 'zod';

const LIST_ELEMENT_NAMES = new Set(['trk', 'trkseg', 'trkpt']);
const TIME_ZONE_PATTERN = /(Z|[+-]\d\d:?\d\d)$/i;

/** The parser returns an element without content as an empty string. */
function createElementSchema<Shape extends z.ZodRawShape>(shape: Shape) {
  return z.preprocess((value) => (value === '' ? {} : value), z.object(shape));
}

const optionalTextSchema = z.string().catch('');
const trackPointSchema = createElementSchema({
  lat: optionalTextSchema,
  lon: optionalTextSchema,
  time: optionalTextSchema,
});
const segmentSchema = createElementSchema({ trkpt: z.array(trackPointSchema).default([]) });
const trackSchema = createElementSchema({ trkseg: z.array(segmentSchema).default([]) });
const documentSchema = z.object({
  gpx: createElementSchema({ trk: z.array(trackSchema).default([]) }),
});

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  parseTagValue: false,
  processEntities: false,
  isArray: (name) => LIST_ELEMENT_NAMES.has(name),
});

function convertToFix({ lat, lon, time }: z.infer<typeof trackPointSchema>): LocationFix {
  return {
    lat: Number.parseFloat(lat),
    lng: Number.parseFloat(lon),
    // GPX times are UTC, but `Date.parse` reads a time without a zone as local.
    timestampMs: Date.parse(TIME_ZONE_PATTERN.test(time) ? time : `${time}Z`),
    accuracyM: null,
  };
}

function isComplete({ lat, lng, timestampMs }: LocationFix): boolean {
  return [lat, lng, timestampMs].every(Number.isFinite);
}

/** A single time in the future would make the recorder reject every later fix as outdated. */
function isInSequence(fix: LocationFix, index: number, fixes: LocationFix[]): boolean {
  const previousMs = fixes[index - 1]?.timestampMs ?? -Infinity;
  const nextMs = fixes[index + 1]?.timestampMs ?? Infinity;
  return fix.timestampMs <= nextMs || previousMs > nextMs;
}

/** Returns the fixes of each `trkseg` in chronological order. Throws if the file has none. */
export function parseGpx(bytes: Uint8Array): LocationFix[][] {
  const text = new TextDecoder().decode(bytes).trim();
  const validation = XMLValidator.validate(text);
  if (validation !== true) {
    throw new Error(`invalid XML at line ${validation.err.line}: ${validation.err.msg}`);
  }
  const document = documentSchema.safeParse(parser.parse(text));
  if (!document.success) throw new Error('expected a GPX document with the root element <gpx>');

  const segments = document.data.gpx.trk
    .flatMap((track) => track.trkseg)
    .map((segment) => segment.trkpt.map(convertToFix).filter(isComplete).filter(isInSequence))
    .filter((fixes) => fixes.length > 0)
    .sort(([first], [second]) => (first?.timestampMs ?? 0) - (second?.timestampMs ?? 0));
  if (segments.length === 0) throw new Error('expected a <trkpt> with lat, lon and <time>');
  return segments;
}
