import { Builder, type Offset } from 'flatbuffers';

// The numbers in this file are the enum values and field indices of TFLite's schema.fbs.
const SCHEMA_VERSION = 3;
const FILE_IDENTIFIER = 'TFL3';
const BUFFER_ALIGNMENT = 16;
const TENSOR_TYPES = { float32: 0, int32: 2, uint8: 3 };
const OPERATOR_CODES = { ADD: 0, CONCATENATION: 2, MUL: 18, GATHER: 36, CAST: 53, MINIMUM: 57 };

export interface Tensor {
  name: string;
  type: keyof typeof TENSOR_TYPES;
  shape: number[];
  /** The value of a constant. */
  data?: ArrayBufferView;
}

/** Has TFLite's default options: axis 0 and no fused activation. */
export interface Operator {
  code: keyof typeof OPERATOR_CODES;
  inputs: Tensor[];
  output: Tensor;
}

export interface Graph {
  inputs: Tensor[];
  /** In execution order. The last one's output is the graph's. */
  operators: Operator[];
}

function writeIntegers(builder: Builder, values: number[]): Offset {
  builder.startVector(4, values.length, 4);
  for (const value of [...values].reverse()) builder.addInt32(value);
  return builder.endVector();
}

function writeOffsets(builder: Builder, offsets: Offset[]): Offset {
  builder.startVector(4, offsets.length, 4);
  for (const offset of [...offsets].reverse()) builder.addOffset(offset);
  return builder.endVector();
}

function writeBuffer(builder: Builder, data?: ArrayBufferView): Offset {
  const bytes = data ? new Uint8Array(data.buffer, data.byteOffset, data.byteLength) : [];
  builder.startVector(1, bytes.length, BUFFER_ALIGNMENT);
  for (const byte of [...bytes].reverse()) builder.addInt8(byte);
  const dataOffset = builder.endVector();
  builder.startObject(1);
  if (data) builder.addFieldOffset(0, dataOffset, 0);
  return builder.endObject();
}

function writeTensor(builder: Builder, tensor: Tensor, bufferIndex: number): Offset {
  const shapeOffset = writeIntegers(builder, tensor.shape);
  const nameOffset = builder.createString(tensor.name);
  builder.startObject(4);
  builder.addFieldOffset(0, shapeOffset, 0);
  builder.addFieldInt8(1, TENSOR_TYPES[tensor.type], 0);
  builder.addFieldInt32(2, bufferIndex, 0);
  builder.addFieldOffset(3, nameOffset, 0);
  return builder.endObject();
}

function writeOperatorCode(builder: Builder, { code }: Operator): Offset {
  builder.startObject(4);
  builder.addFieldInt8(0, OPERATOR_CODES[code], 0);
  builder.addFieldInt32(3, OPERATOR_CODES[code], 0);
  return builder.endObject();
}

function writeSubgraph(builder: Builder, graph: Graph, tensors: Tensor[], constants: Tensor[]) {
  const writeIndices = (selectedTensors: Tensor[]) =>
    writeIntegers(
      builder,
      selectedTensors.map((tensor) => tensors.indexOf(tensor)),
    );
  const operatorOffsets = graph.operators.map(({ inputs, output }, operatorCodeIndex) => {
    const inputsOffset = writeIndices(inputs);
    const outputsOffset = writeIndices([output]);
    builder.startObject(3);
    builder.addFieldInt32(0, operatorCodeIndex, 0);
    builder.addFieldOffset(1, inputsOffset, 0);
    builder.addFieldOffset(2, outputsOffset, 0);
    return builder.endObject();
  });
  // Buffer 0 is empty, and belongs to every tensor that is not a constant.
  const tensorOffsets = tensors.map((tensor) =>
    writeTensor(builder, tensor, constants.indexOf(tensor) + 1),
  );
  const fieldOffsets = [
    writeOffsets(builder, tensorOffsets),
    writeIndices(graph.inputs),
    writeIndices(graph.operators.slice(-1).map(({ output }) => output)),
    writeOffsets(builder, operatorOffsets),
  ];
  builder.startObject(fieldOffsets.length);
  fieldOffsets.forEach((offset, fieldIndex) => builder.addFieldOffset(fieldIndex, offset, 0));
  return builder.endObject();
}

/** Serializes `graph` as the content of a .tflite file. */
export function writeTflite(graph: Graph): Uint8Array {
  const builder = new Builder();
  const tensors = [
    ...new Set(graph.operators.flatMap(({ inputs, output }) => [...inputs, output])),
  ];
  const constants = tensors.filter(({ data }) => data !== undefined);

  const operatorCodes = graph.operators.map((operator) => writeOperatorCode(builder, operator));
  const buffers = [
    writeBuffer(builder),
    ...constants.map(({ data }) => writeBuffer(builder, data)),
  ];
  const operatorCodesOffset = writeOffsets(builder, operatorCodes);
  const subgraphsOffset = writeOffsets(builder, [
    writeSubgraph(builder, graph, tensors, constants),
  ]);
  const buffersOffset = writeOffsets(builder, buffers);

  builder.startObject(5);
  builder.addFieldInt32(0, SCHEMA_VERSION, 0);
  builder.addFieldOffset(1, operatorCodesOffset, 0);
  builder.addFieldOffset(2, subgraphsOffset, 0);
  builder.addFieldOffset(4, buffersOffset, 0);
  builder.finish(builder.endObject(), FILE_IDENTIFIER);
  return builder.asUint8Array();
}
