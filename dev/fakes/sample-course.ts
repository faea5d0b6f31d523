import { computeDistanceM, type Coordinates } from '@fitness/domain/common';

export const SAMPLE_COURSE_START: Coordinates = { lat: 43.50745, lng: 16.4392 };

/** A loop in Split, Croatia: along the Riva and the West Coast, then back through the town. */
const SAMPLE_COURSE: Coordinates[] = [
  SAMPLE_COURSE_START,
  { lat: 43.50805, lng: 16.4366 },
  { lat: 43.50785, lng: 16.4353 },
  { lat: 43.507, lng: 16.434 },
  { lat: 43.506, lng: 16.4323 },
  { lat: 43.5048, lng: 16.4301 },
  { lat: 43.5036, lng: 16.4285 },
  { lat: 43.5031, lng: 16.4268 },
  { lat: 43.5043, lng: 16.4248 },
  { lat: 43.5058, lng: 16.4272 },
  { lat: 43.5074, lng: 16.4308 },
  { lat: 43.5092, lng: 16.4345 },
  { lat: 43.5113, lng: 16.4372 },
  { lat: 43.5104, lng: 16.4404 },
  { lat: 43.5093, lng: 16.4425 },
  { lat: 43.5069, lng: 16.4413 },
];

/** Returns the position `distanceM` along the sample course, which repeats without end. */
export function getCoursePosition(distanceM: number): Coordinates {
  let remainingM = distanceM;
  let from = SAMPLE_COURSE_START;
  for (let index = 1; ; index += 1) {
    const to = SAMPLE_COURSE[index % SAMPLE_COURSE.length] ?? SAMPLE_COURSE_START;
    const legM = computeDistanceM(from, to);
    if (remainingM <= legM) {
      const fraction = remainingM / legM;
      return {
        lat: from.lat + (to.lat - from.lat) * fraction,
        lng: from.lng + (to.lng - from.lng) * fraction,
      };
    }
    remainingM -= legM;
    from = to;
  }
}
