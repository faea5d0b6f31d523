import type { RoutePoint } from '../sessions/recording';
import { type MapCamera, projectToView, type ViewSize } from './camera';

/** Closer points add nothing visible, and a long route has thousands of them. */
const MIN_STEP_PX = 1.5;

/** Returns the SVG path data of a route in a map view. Each segment is a subpath of its own. */
export function createRoutePath(
  routePoints: readonly RoutePoint[],
  camera: MapCamera,
  size: ViewSize,
): string {
  const commands: string[] = [];
  let drawn = { x: 0, y: 0, segmentIndex: -1 };
  for (const point of routePoints) {
    const { x, y } = projectToView(point, camera, size);
    const isSameSegment = point.segmentIndex === drawn.segmentIndex;
    if (isSameSegment && Math.hypot(x - drawn.x, y - drawn.y) < MIN_STEP_PX) continue;
    commands.push(`${isSameSegment ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`);
    drawn = { x, y, segmentIndex: point.segmentIndex };
  }
  return commands.join('');
}
