import type { FrameTransform } from '../overlay/frame-transform';
import type { Region } from './region';
import { CHANNEL_COUNT, IMAGE_SIDE } from './tensors';

/**
 * Maps the rows or the columns of a crop to offsets in the image. The rotation is a multiple of
 * 90°, so the offset of a pixel is the sum of its row's and its column's entry.
 */
interface IndexTable {
  offsets: number[];
  /** Entries from `startIndex` up to `endIndex` are inside the camera frame; the rest is black. */
  startIndex: number;
  endIndex: number;
}

/** A model's input tensor with its index tables, reused for every frame. */
export interface Crop {
  side: number;
  pixels: Float32Array<ArrayBuffer>;
  rows: IndexTable;
  columns: IndexTable;
}

export interface SourceImage {
  /** Interleaved RGB from 0 to 1 of the frame, letterboxed in a square of `IMAGE_SIDE`. */
  pixels: Float32Array;
  /** True if `pixels` is rotated by 180° from upright. Regions and landmarks are always upright. */
  isUpsideDown?: boolean;
}

interface ImageAxis {
  /** Coordinate of the region's centre. */
  center: number;
  /** Width of each letterbox bar. */
  padding: number;
  stride: number;
  isReversed: boolean;
}

export function createCrop(side: number): Crop {
  'worklet';
  return {
    side,
    pixels: new Float32Array(side * side * CHANNEL_COUNT),
    rows: { offsets: new Array<number>(side).fill(0), startIndex: 0, endIndex: 0 },
    columns: { offsets: new Array<number>(side).fill(0), startIndex: 0, endIndex: 0 },
  };
}

/** `step` is the signed distance along `axis`, in image pixels, between two entries. */
function fillIndexTable(table: IndexTable, axis: ImageAxis, step: number): void {
  'worklet';
  const { offsets } = table;
  const firstCoordinate = axis.center - (step * (offsets.length - 1)) / 2;
  table.startIndex = offsets.length;
  table.endIndex = 0;
  for (let index = 0; index < offsets.length; index++) {
    const coordinate = firstCoordinate + index * step;
    if (coordinate >= axis.padding && coordinate < IMAGE_SIDE - axis.padding) {
      const pixelIndex = Math.floor(coordinate);
      offsets[index] = (axis.isReversed ? IMAGE_SIDE - 1 - pixelIndex : pixelIndex) * axis.stride;
      if (index < table.startIndex) table.startIndex = index;
      table.endIndex = index + 1;
    }
  }
}

function copyPixels({ side, pixels, rows, columns }: Crop, image: Float32Array): void {
  'worklet';
  const { offsets: columnOffsets, startIndex, endIndex } = columns;
  pixels.fill(0);
  for (let row = rows.startIndex; row < rows.endIndex; row++) {
    const rowOffset = rows.offsets[row]!;
    let targetOffset = (row * side + startIndex) * CHANNEL_COUNT;
    for (let column = startIndex; column < endIndex; column++) {
      const sourceOffset = rowOffset + columnOffsets[column]!;
      pixels[targetOffset] = image[sourceOffset]!;
      pixels[targetOffset + 1] = image[sourceOffset + 1]!;
      pixels[targetOffset + 2] = image[sourceOffset + 2]!;
      targetOffset += 3;
    }
  }
}

/** Samples `region` of the letterboxed `image` into `crop.pixels` by nearest neighbour. */
export function cropRegion(
  crop: Crop,
  image: SourceImage,
  letterbox: FrameTransform,
  region: Region,
): void {
  'worklet';
  const step = region.side / crop.side;
  const isReversed = image.isUpsideDown === true;
  const xAxis = {
    center: region.center.x,
    padding: letterbox.offsetX,
    stride: CHANNEL_COUNT,
    isReversed,
  };
  const yAxis = {
    center: region.center.y,
    padding: letterbox.offsetY,
    stride: IMAGE_SIDE * CHANNEL_COUNT,
    isReversed,
  };
  if (region.sin === 0) {
    fillIndexTable(crop.columns, xAxis, step * region.cos);
    fillIndexTable(crop.rows, yAxis, step * region.cos);
  } else {
    fillIndexTable(crop.columns, yAxis, step * region.sin);
    fillIndexTable(crop.rows, xAxis, -step * region.sin);
  }
  copyPixels(crop, image.pixels);
}
