import detectorCropAsset from '@fitness/pose/models/detector-crop.tflite';
import landmarkCropAsset from '@fitness/pose/models/landmark-crop.tflite';
import {
  assertModelShapes,
  type LandmarkModelVariant,
  MODEL_SHAPES,
  type ModelName,
  type ModelShapes,
} from '@fitness/pose/pipeline';
import fullLandmarkAsset from '@mediapipe/pose/pose_landmark_full.tflite';
import liteLandmarkAsset from '@mediapipe/pose/pose_landmark_lite.tflite';
import detectorAsset from '@mediapipe/pose/pose_solution_packed_assets.data';
import { Asset } from 'expo-asset';
import {
  loadTensorflowModel,
  type TensorflowModelDelegate,
  type TfliteModel,
} from 'react-native-fast-tflite';

export type PoseModels = Record<ModelName, TfliteModel>;

/** 'gpu' exists on Android only. */
export type Accelerator = 'gpu' | 'cpu';

// Models are kept until the app exits: fast-tflite never frees a delegate, and destroying a model
// that has the GPU delegate aborts the process on PowerVR devices.
const modelCache = new Map<string, Promise<TfliteModel>>();

async function createModel(
  assetId: number,
  shapes: ModelShapes,
  delegates: TensorflowModelDelegate[],
): Promise<TfliteModel> {
  // In an Android release build an asset is a resource, which fast-tflite cannot open.
  const { localUri } = await Asset.fromModule(assetId).downloadAsync();
  if (localUri === null) throw new Error(`model asset ${assetId} has no localUri`);
  const model = await loadTensorflowModel({ url: localUri }, delegates);
  assertModelShapes(
    {
      inputs: model.inputs.map((tensor) => tensor.shape),
      outputs: model.outputs.map((tensor) => tensor.shape),
    },
    shapes,
  );
  return model;
}

function loadModel(
  assetId: number,
  shapes: ModelShapes,
  delegates: TensorflowModelDelegate[] = [],
): Promise<TfliteModel> {
  const cacheKey = [assetId, ...delegates].join();
  const model = modelCache.get(cacheKey) ?? createModel(assetId, shapes, delegates);
  modelCache.set(cacheKey, model);
  model.catch(() => modelCache.delete(cacheKey));
  return model;
}

export async function loadPoseModels(
  accelerator: Accelerator,
  variant: LandmarkModelVariant,
): Promise<PoseModels> {
  const [detectorCrop, detector, landmarkCrop, landmarks] = await Promise.all([
    loadModel(detectorCropAsset, MODEL_SHAPES.detectorCrop),
    // The detector has sparse weights, which the GPU delegate does not support.
    loadModel(detectorAsset, MODEL_SHAPES.detector),
    loadModel(landmarkCropAsset, MODEL_SHAPES.landmarkCrop),
    loadModel(
      variant === 'full' ? fullLandmarkAsset : liteLandmarkAsset,
      MODEL_SHAPES.landmarks,
      accelerator === 'gpu' ? ['android-gpu'] : [],
    ),
  ]);
  return { detectorCrop, detector, landmarkCrop, landmarks };
}
