import { convertToMetres, type DistanceUnit } from '../common/units';
import { type MapCamera, WORLD_SIZE_PX } from './camera';

const EQUATOR_LENGTH_M = 40_075_017;
const MAX_BAR_WIDTH_PX = 96;
const SHORT_UNITS = { km: { name: 'm', lengthM: 1 }, mi: { name: 'ft', lengthM: 0.3048 } };

/** Returns the longest scale bar of 1, 2 or 5 times a power of ten units that fits its width. */
export function computeScaleBar({ center, zoom }: MapCamera, distanceUnit: DistanceUnit) {
  const metresPerPx =
    (EQUATOR_LENGTH_M * Math.cos((center.lat * Math.PI) / 180)) / (WORLD_SIZE_PX * 2 ** zoom);
  const maxLengthM = MAX_BAR_WIDTH_PX * metresPerPx;
  const longUnit = { name: distanceUnit, lengthM: convertToMetres(1, distanceUnit) };
  const unit = maxLengthM >= longUnit.lengthM ? longUnit : SHORT_UNITS[distanceUnit];

  const maxLength = maxLengthM / unit.lengthM;
  const magnitude = 10 ** Math.floor(Math.log10(maxLength));
  const length = magnitude * ([5, 2].find((factor) => factor * magnitude <= maxLength) ?? 1);
  return { length, unitName: unit.name, widthPx: (length * unit.lengthM) / metresPerPx };
}
