import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { compileFunction } from 'node:vm';

import type { ModelShapes } from '@fitness/pose/pipeline';
import { loadAndCompile, loadLiteRt, Tensor, type TensorDetails } from '@litertjs/core';

const requireModule = createRequire(import.meta.url);

interface NodeModel {
  shapes: ModelShapes;
  run(input: ArrayBuffer): Promise<ArrayBufferLike[]>;
}

export interface NodeModels {
  detector: NodeModel;
  landmarks: NodeModel;
}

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

async function loadModel(fileName: string): Promise<NodeModel> {
  const content = readFileSync(requireModule.resolve(`@mediapipe/pose/${fileName}`));
  const model = await loadAndCompile(new Uint8Array(content), { accelerator: 'wasm' });
  const shapes = {
    inputs: getShapes(model.getInputDetails()),
    outputs: getShapes(model.getOutputDetails()),
  };
  return {
    shapes,
    async run(input) {
      const inputTensor = new Tensor(new Float32Array(input), shapes.inputs[0]);
      const outputTensors = await model.run([inputTensor]);
      const outputs = outputTensors.map((tensor) => tensor.toTypedArray().buffer);
      for (const tensor of [inputTensor, ...outputTensors]) tensor.delete();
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

/** Loads the model files that the app bundles. LiteRT can be loaded once per process. */
export async function loadNodeModels(): Promise<NodeModels> {
  await loadRuntime();
  return {
    detector: await loadModel('pose_solution_packed_assets.data'),
    landmarks: await loadModel('pose_landmark_full.tflite'),
  };
}
