import {
  CHANNEL_COUNT,
  DETECTOR_INPUT_SIDE,
  IMAGE_PIXEL_COUNT,
  LANDMARK_INPUT_SIDE,
} from '@fitness/pose/pipeline';

import { type Operator, type Tensor, writeTflite } from './write-tflite';

function createScalar(name: string, value: number): Tensor {
  return { name, type: 'float32', shape: [], data: Float32Array.of(value) };
}

/**
 * Creates the graph that samples a square of `side` pixels from the image, and scales its values
 * to the range from `minValue` to 1. `packages/pose/src/pipeline/crop.ts` fills its offset inputs.
 */
function createCropGraph(side: number, minValue: number): Uint8Array {
  const image: Tensor = { name: 'image', type: 'uint8', shape: [IMAGE_PIXEL_COUNT, CHANNEL_COUNT] };
  const rowOffsets: Tensor = { name: 'row_offsets', type: 'int32', shape: [side, 1] };
  const columnOffsets: Tensor = { name: 'column_offsets', type: 'int32', shape: [1, side] };
  const blackPixel: Tensor = {
    name: 'black_pixel',
    type: 'uint8',
    shape: [1, CHANNEL_COUNT],
    data: new Uint8Array(CHANNEL_COUNT),
  };
  const blackPixelIndex: Tensor = {
    name: 'black_pixel_index',
    type: 'int32',
    shape: [],
    data: Int32Array.of(IMAGE_PIXEL_COUNT),
  };

  const operators: Operator[] = [];
  function addOperator(
    code: Operator['code'],
    inputs: Tensor[],
    type: Tensor['type'],
    shape: number[],
  ): Tensor {
    const output = { name: `output_${operators.length}`, type, shape };
    operators.push({ code, inputs, output });
    return output;
  }

  const paddedShape = [IMAGE_PIXEL_COUNT + 1, CHANNEL_COUNT];
  const cropShape = [side, side, CHANNEL_COUNT];
  const paddedImage = addOperator('CONCATENATION', [image, blackPixel], 'uint8', paddedShape);
  const offsets = addOperator('ADD', [rowOffsets, columnOffsets], 'int32', [side, side]);
  const indices = addOperator('MINIMUM', [offsets, blackPixelIndex], 'int32', [side, side]);
  const bytes = addOperator('GATHER', [paddedImage, indices], 'uint8', cropShape);
  const floats = addOperator('CAST', [bytes], 'float32', cropShape);
  const scale = createScalar('scale', (1 - minValue) / 255);
  const scaled = addOperator('MUL', [floats, scale], 'float32', cropShape);
  if (minValue !== 0) {
    addOperator('ADD', [scaled, createScalar('min_value', minValue)], 'float32', cropShape);
  }
  return writeTflite({ inputs: [image, rowOffsets, columnOffsets], operators });
}

/** Returns the content of each file in `packages/pose/models`, by file name. */
export function createCropGraphs(): Record<string, Uint8Array> {
  return {
    'detector-crop.tflite': createCropGraph(DETECTOR_INPUT_SIDE, -1),
    'landmark-crop.tflite': createCropGraph(LANDMARK_INPUT_SIDE, 0),
  };
}
