import { z } from 'zod';

import { coordinatesSchema, idSchema } from '../common/schemas';
import { heartRateBpmSchema } from './session';

export const MAX_HEART_RATE_SAMPLE_COUNT = 30_000;
export const MAX_ROUTE_POINT_COUNT = 30_000;

/** Wall-clock milliseconds since the session's `startedAt`, pauses included. */
const offsetMsSchema = z.int().min(0);

export const heartRateSampleSchema = z.object({
  offsetMs: offsetMsSchema,
  bpm: heartRateBpmSchema,
});
export type HeartRateSample = z.infer<typeof heartRateSampleSchema>;

export const routePointSchema = coordinatesSchema.extend({
  offsetMs: offsetMsSchema,
  /** Increases at each resume. Points of different segments are never joined. */
  segmentIndex: z.int().min(0).max(MAX_ROUTE_POINT_COUNT),
});
export type RoutePoint = z.infer<typeof routePointSchema>;

/** The time series of a session. They are stored apart so that lists of sessions stay small. */
export const recordingSchema = z.object({
  /** Equal to the session's id. */
  id: idSchema,
  heartRateSamples: z.array(heartRateSampleSchema).max(MAX_HEART_RATE_SAMPLE_COUNT),
  routePoints: z.array(routePointSchema).max(MAX_ROUTE_POINT_COUNT),
});
export type Recording = z.infer<typeof recordingSchema>;
