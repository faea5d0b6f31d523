import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import type { LandmarkModelVariant, ModelName, ModelShapes } from '@fitness/pose/pipeline';
import { loadAndCompile, loadLiteRt, Tensor, type TensorDetails } from '@litertjs/core';

const requireModule = createRequire(import.meta.url);

const TYPED_ARRAYS = { float32: Float32Array, int32: Int32Array, uint8: Uint8Array };

interface NodeModel {
  shapes: ModelShapes;
  run(inputs: ArrayBuffer[]): Promise<ArrayBuffer[]>;
}

export type NodeModels = Record<ModelName, NodeModel>;

type ModuleFactory = (options: { printErr: (line: string) => void }) => unknown;

/** Keeps the runtime's start-up log, which is several lines long, off standard error. */
function printRuntimeError(line: string): void {
  if (line.startsWith('ERROR')) console.error(line);
}

/** LiteRT loads its Emscripten script as a web worker does, and expects a global `ModuleFactory`. */
function importScripts(scriptPath: string): void {
  const source = `${readFileSync(scriptPath, 'utf8')}\nreturn ModuleFactory;`;
  const parameterNames = ['require', '__dirname', '__filename'];
  const runScript = compileFunction(source, parameterNames) as (
    ...values: unknown[]
  ) => ModuleFactory;
  const createModule = runScript(requireModule, path.dirname(scriptPath), scriptPath);
  Object.assign(globalThis, { ModuleFactory: () => createModule({ printErr: printRuntimeError }) });
}

function getShapes(tensors: readonly TensorDetails[]): number[][] {
  return tensors.map((tensor) => [...tensor.shape]);
}

async function loadModel(specifier: string): Promise<NodeModel> {
  const content = readFileSync(requireModule.resolve(specifier));
  const model = await loadAndCompile(new Uint8Array(content), { accelerator: 'wasm' });
  const shapes = {
    inputs: getShapes(model.getInputDetails()),
    outputs: getShapes(model.getOutputDetails()),
  };
  return {
    shapes,
    async run(inputs) {
      const inputTensors = model
        .getInputDetails()
        .map(
          ({ dtype, shape }, index) => new Tensor(new TYPED_ARRAYS[dtype](inputs[index]!), shape),
        );
      const outputTensors = await model.run(inputTensors);
      const outputs = outputTensors.map((tensor) => tensor.toTypedArray().buffer as ArrayBuffer);
      for (const tensor of [...inputTensors, ...outputTensors]) tensor.delete();
      return outputs;
    },
  };
}

async function loadRuntime(): Promise<void> {
  Object.assign(globalThis, { self: globalThis, importScripts });
  // LiteRT always probes for WebGPU, and warns with a stack trace that Node has none.
  const { warn } = console;
  console.warn = () => undefined;
  try {
    await loadLiteRt(path.join(path.dirname(requireModule.resolve('@litertjs/core')), '../wasm'));
  } finally {
    console.warn = warn;
  }
}

let runtimePromise: Promise<void> | undefined;

/** Loads the model files that the app bundles. */
export async function loadNodeModels(variant: LandmarkModelVariant = 'full'): Promise<NodeModels> {
  // LiteRT can be loaded once per process.
  await (runtimePromise ??= loadRuntime());
  return {
    detectorCrop: await loadModel('@fitness/pose/models/detector-crop.tflite'),
    detector: await loadModel('@mediapipe/pose/pose_solution_packed_assets.data'),
    landmarkCrop: await loadModel('@fitness/pose/models/landmark-crop.tflite'),
    landmarks: await loadModel(`@mediapipe/pose/pose_landmark_${variant}.tflite`),
  };
}
