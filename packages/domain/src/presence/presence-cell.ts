import { roundToDecimals } from '../common/numbers';
import type { Coordinates } from '../common/schemas';
import { wrapLongitude } from '../map/projection';

/** Rows of equal height from pole to pole, each 1.0008 km. */
const ROW_COUNT = 20_000;
const ROW_HEIGHT_DEG = 180 / ROW_COUNT;
const COORDINATE_DECIMAL_COUNT = 6;

/**
 * Returns the center of the grid cell that contains `coordinates`. A row has fewer columns the
 * closer it is to a pole, so a cell is about 1 km wide at every latitude.
 */
export function snapToPresenceCell({ lat, lng }: Coordinates): Coordinates {
  const rowIndex = Math.min(ROW_COUNT - 1, Math.floor((lat + 90) / ROW_HEIGHT_DEG));
  const cellLat = (rowIndex + 0.5) * ROW_HEIGHT_DEG - 90;
  const columnCount = Math.round(2 * ROW_COUNT * Math.cos((cellLat * Math.PI) / 180));
  const columnWidthDeg = 360 / columnCount;
  const columnIndex = Math.min(
    columnCount - 1,
    Math.floor((wrapLongitude(lng) + 180) / columnWidthDeg),
  );
  const cellLng = (columnIndex + 0.5) * columnWidthDeg - 180;
  return {
    lat: roundToDecimals(cellLat, COORDINATE_DECIMAL_COUNT),
    lng: roundToDecimals(cellLng, COORDINATE_DECIMAL_COUNT),
  };
}
