import type { FrameTransform } from '../overlay/frame-transform';
import type { Region } from './region';
import { IMAGE_PIXEL_COUNT, IMAGE_SIDE } from './tensors';

/**
 * Maps the rows and the columns of a crop to offsets in the image, and is reused for every frame.
 * The rotation is a multiple of 90°, so a pixel's index is the sum of its row's and its column's
 * offset. The crop graph samples those pixels, and gives black for an index past the image's end.
 */
export interface Crop {
  rowOffsets: Int32Array<ArrayBuffer>;
  columnOffsets: Int32Array<ArrayBuffer>;
}

export interface SourceImage {
  /** Interleaved RGB bytes of the frame, letterboxed in a square of `IMAGE_SIDE`. */
  pixels: ArrayBuffer;
  /** True if `pixels` is rotated by 180° from upright. Regions and landmarks are always upright. */
  isUpsideDown?: boolean;
}

interface ImageAxis {
  /** Coordinate of the region's center. */
  center: number;
  /** Width of each letterbox bar. */
  padding: number;
  stride: number;
  isReversed: boolean;
}

export function createCrop(side: number): Crop {
  'worklet';
  return { rowOffsets: new Int32Array(side), columnOffsets: new Int32Array(side) };
}

/** `step` is the signed distance along `axis`, in image pixels, between two entries. */
function fillOffsets(offsets: Int32Array, axis: ImageAxis, step: number): void {
  'worklet';
  const { padding, stride, isReversed } = axis;
  const firstCoordinate = axis.center - (step * (offsets.length - 1)) / 2;
  for (let index = 0; index < offsets.length; index++) {
    const coordinate = firstCoordinate + index * step;
    if (coordinate >= padding && coordinate < IMAGE_SIDE - padding) {
      const pixelIndex = Math.floor(coordinate);
      offsets[index] = (isReversed ? IMAGE_SIDE - 1 - pixelIndex : pixelIndex) * stride;
    } else {
      offsets[index] = IMAGE_PIXEL_COUNT;
    }
  }
}

/** Returns the crop graph's inputs that sample `region` of `image` by nearest neighbour. */
export function prepareCropInputs(
  { rowOffsets, columnOffsets }: Crop,
  image: SourceImage,
  letterbox: FrameTransform,
  region: Region,
): ArrayBuffer[] {
  'worklet';
  const step = region.side / rowOffsets.length;
  const isReversed = image.isUpsideDown === true;
  const xAxis = { center: region.center.x, padding: letterbox.offsetX, stride: 1, isReversed };
  const yAxis = {
    center: region.center.y,
    padding: letterbox.offsetY,
    stride: IMAGE_SIDE,
    isReversed,
  };
  if (region.sin === 0) {
    fillOffsets(columnOffsets, xAxis, step * region.cos);
    fillOffsets(rowOffsets, yAxis, step * region.cos);
  } else {
    fillOffsets(columnOffsets, yAxis, step * region.sin);
    fillOffsets(rowOffsets, xAxis, -step * region.sin);
  }
  return [image.pixels, rowOffsets.buffer, columnOffsets.buffer];
}
