import { createContext, runInContext } from 'node:vm';

import type { Frame } from 'react-native-vision-camera';
import { createSynchronizable } from 'react-native-worklets';

import {
  createDetectorOutputs,
  createLandmarkOutputs,
  UPRIGHT_DETECTION,
} from '../../../../../dev/pose-generator/sample-tensors';
import { IMAGE_SIDE, LANDMARK_INPUT_SIDE } from '../../../../../packages/pose/src/pipeline/tensors';
import { createFrameProcessor } from './frame-processor';

/** Calls that the frame thread has scheduled and the JavaScript thread has not yet run. */
const mockScheduledCalls: (() => void)[] = [];

jest.mock('react-native-worklets', () => ({
  scheduleOnRN: Object.assign(
    (callback: (...values: unknown[]) => void, ...values: unknown[]) =>
      mockScheduledCalls.push(() => callback(...values)),
    { isHostObject: true },
  ),
  createSynchronizable: (value: unknown) => ({
    isHostObject: true,
    getBlocking: () => value,
    setBlocking: (nextValue: unknown) => (value = nextValue),
    lock: () => undefined,
    unlock: () => undefined,
  }),
}));

interface Worklet {
  __initData: { code: string };
  __closure: Record<string, unknown>;
}

/**
 * Copies `worklet` to a new global scope as react-native-worklets does: a worklet is evaluated from
 * its compiled source, data is cloned and a host object is shared. `nonWorkletNames` lists the
 * captured values that cannot be called there.
 */
function isolateWorklet<Callback>(worklet: Callback) {
  const context = createContext({ console });
  const nonWorkletNames = new Set<string>();

  function copyValue(value: unknown, name: string): unknown {
    // A function that is declared below the worklet that calls it is captured as undefined.
    if (value === undefined) nonWorkletNames.add(name);
    if (Object(value) !== value || 'isHostObject' in (value as object)) return value;
    if (Array.isArray(value)) return value.map((item) => copyValue(item, name));
    if (typeof value !== 'function') {
      const entries = Object.entries(value as object);
      return Object.fromEntries(entries.map(([key, item]) => [key, copyValue(item, key)]));
    }
    if (!('__initData' in value)) {
      nonWorkletNames.add(name);
      return value;
    }
    const { __initData, __closure } = value as unknown as Worklet;
    const compiledFunction = runInContext(`(${__initData.code}\n)`, context);
    return compiledFunction.bind({ __closure: copyValue(__closure, name) });
  }

  return { callback: copyValue(worklet, 'onFrame') as Callback, nonWorkletNames };
}

function createHostObject<Fields extends object>(fields: Fields) {
  return { ...fields, isHostObject: true };
}

function setUpProcessor({ minIntervalMs = 0, orientation = 'right' } = {}) {
  mockScheduledCalls.length = 0;
  const detectorOutputs = createDetectorOutputs([UPRIGHT_DETECTION]);
  const landmarkOutputs = createLandmarkOutputs({ position: { x: 0.5, y: 0.25 } });
  const undisposedFrames = new Set<object>();
  const createDisposable = (fields: object) => {
    const frame = { ...fields, dispose: () => undisposedFrames.delete(frame) };
    undisposedFrames.add(frame);
    return frame;
  };
  const runLandmarkModel = jest.fn((_inputs: ArrayBuffer[]) => landmarkOutputs);
  const runCropGraph = jest.fn((_inputs: ArrayBuffer[]) => []);
  const options = {
    resources: {
      models: {
        detectorCrop: createHostObject({ runSync: () => [] }),
        landmarkCrop: createHostObject({ runSync: runCropGraph }),
        detector: createHostObject({ runSync: () => detectorOutputs }),
        landmarks: createHostObject({ runSync: runLandmarkModel }),
      },
      resizer: createHostObject({
        resize: () => createDisposable({ getPixelBuffer: () => new ArrayBuffer(0) }),
      }),
      isOpen: createSynchronizable(true),
    },
    minIntervalMs,
    msPerTimestampUnit: 1000,
    onResult: jest.fn(),
    onError: jest.fn(),
  };
  const { callback, nonWorkletNames } = isolateWorklet(createFrameProcessor(options as never));

  const captureFrame = (timestamp: number) =>
    callback(createDisposable({ timestamp, width: 1024, height: 768, orientation }) as Frame);
  const runScheduledCalls = () => mockScheduledCalls.splice(0).forEach((call) => call());
  return {
    ...options,
    nonWorkletNames,
    undisposedFrames,
    runCropGraph,
    runLandmarkModel,
    captureFrame,
    runScheduledCalls,
    /** Captures a frame at each timestamp, in seconds, without a backlog on the JavaScript thread. */
    processFrames(...timestamps: number[]) {
      for (const timestamp of timestamps) {
        captureFrame(timestamp);
        runScheduledCalls();
      }
    },
    listResultTimestampsMs: () => options.onResult.mock.calls.map(([frame]) => frame.timestampMs),
  };
}

function throwError(): never {
  throw new Error('native call failed');
}

it('reaches only worklets, apart from the two callbacks that it schedules', () => {
  expect([...setUpProcessor().nonWorkletNames].sort()).toEqual(['deliverResult', 'onError']);
});

it('delivers the upright pose of a frame from an isolated runtime', () => {
  const { processFrames, onResult } = setUpProcessor();
  processFrames(2);
  const [poseFrame] = onResult.mock.calls[0];
  expect(poseFrame).toMatchObject({ timestampMs: 2000, width: 768, height: 1024 });
  expect(poseFrame.landmarks[0][1]).toBeCloseTo(0.25);
});

it.each([
  ['up', 0.25],
  ['down', 0.25],
  ['left', 0.75],
  ['right', 0.75],
])(
  'crops a frame with orientation %s starting from the top of the scene',
  (orientation, expectedY) => {
    const { processFrames, runCropGraph } = setUpProcessor({ orientation });
    processFrames(1);
    const rowOffsets = new Int32Array(runCropGraph.mock.calls[0][0][1]);
    const imageRow = rowOffsets[LANDMARK_INPUT_SIDE / 4] / IMAGE_SIDE;
    expect(imageRow / IMAGE_SIDE).toBeCloseTo(expectedY, 1);
  },
);

it('drops results while the JavaScript thread is busy', () => {
  const processor = setUpProcessor();
  [1, 2, 3].forEach(processor.captureFrame);
  processor.runScheduledCalls();
  processor.processFrames(4);
  expect(processor.listResultTimestampsMs()).toEqual([1000, 4000]);
});

it('skips frames that arrive within minIntervalMs', () => {
  const processor = setUpProcessor({ minIntervalMs: 1500 });
  processor.processFrames(1, 2, 3);
  expect(processor.listResultTimestampsMs()).toEqual([1000, 3000]);
});

it('disposes processed, skipped and failed frames', () => {
  const processor = setUpProcessor({ minIntervalMs: 1500 });
  processor.processFrames(1, 2);
  processor.runLandmarkModel.mockImplementation(throwError);
  processor.processFrames(3, 5);
  expect(processor.undisposedFrames.size).toBe(0);
});

it('reports a failing model once', () => {
  const { processFrames, runLandmarkModel, onError } = setUpProcessor();
  runLandmarkModel.mockImplementation(throwError);
  processFrames(1, 2);
  expect(onError.mock.calls).toEqual([['Error: native call failed']]);
});

it('processes nothing after its resources were closed', () => {
  const processor = setUpProcessor();
  processor.resources.isOpen.setBlocking(false);
  processor.processFrames(1);
  expect(processor.listResultTimestampsMs()).toEqual([]);
});
