import { type CountedExerciseId, isCountedExerciseId } from '@fitness/pose/counting';
import { isHoldId } from '@fitness/pose/holds';
import type { PoseFrame } from '@fitness/pose/landmarks';
import type { Size } from '@fitness/pose/overlay';
import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import type {
  CameraPermission,
  CameraService,
  CameraViewProps,
  UprightOrientation,
} from '@/services/camera';
import {
  type ClipFrame,
  createExerciseClip,
  createStillFrame,
  fitToView,
  FRAME_INTERVAL_MS,
  FRAMES_PER_SEC,
  type StageName,
} from './camera/clips';
import { createPerformer } from './camera/performer';
import { applyReach, type Reach } from './camera/reach';
import {
  createSilhouette,
  EMPTY_SILHOUETTE,
  RoomPicture,
  type Silhouette,
} from './camera/room-picture';

const SET_HOLD_MS = 600;

export interface FakeCameraOptions {
  /** Whether the figure performs the view's `movementId` automatically. Otherwise it stands still. */
  isAutoplayEnabled?: boolean;
  /** A recorded trace that autoplay uses instead of generated ones. */
  trace?: Size & { frames: Omit<PoseFrame, 'width' | 'height'>[] };
}

interface ActiveView extends CameraViewProps {
  size: Size;
  silhouette: SharedValue<Silhouette>;
}

function selectStage({ size, movementId }: ActiveView): StageName {
  if (size.width > size.height) return 'landscape';
  return movementId === null || isCountedExerciseId(movementId) || isHoldId(movementId)
    ? 'exercise'
    : 'game';
}

export function createFakeCamera({ isAutoplayEnabled = false, trace }: FakeCameraOptions = {}) {
  const performer = createPerformer(
    isAutoplayEnabled,
    trace?.frames.map((frame) => ({ ...frame, width: trace.width, height: trace.height })),
  );
  let permission: CameraPermission = 'granted';
  let promptResponse: CameraPermission = 'granted';
  let view: ActiveView | null = null;
  let reach: Reach | null = null;
  let code: string | null = null;
  let timestampMs = 0;
  let unplayedMs = 0;

  function emitCode() {
    if (code !== null && view?.isScanning) view.onCodeScanned(code);
  }

  function emitFrames(clip: readonly ClipFrame[]) {
    let frame: PoseFrame | null = null;
    for (const clipFrame of clip) {
      if (view === null) return;
      frame = { ...fitToView(clipFrame, view.size, selectStage(view)), timestampMs };
      if (reach !== null) frame = applyReach(frame, reach);
      timestampMs += clipFrame.durationMs;
      if (view.facing === 'front') view.onPoseFrame(frame);
      emitCode();
    }
    if (frame === null || view === null) return;
    view.silhouette.set(view.facing === 'front' ? createSilhouette(frame) : EMPTY_SILHOUETTE);
  }

  function playFor(durationMs: number) {
    const clip: ClipFrame[] = [];
    unplayedMs += durationMs;
    while (unplayedMs > 0 && view !== null) {
      const clipFrame = performer.takeFrame(view.movementId);
      unplayedMs -= clipFrame.durationMs;
      clip.push(clipFrame);
    }
    emitFrames(clip);
  }

  function setScript(clip: ClipFrame[]) {
    performer.setScript(clip);
    reach = null;
  }

  /** Delivers a second of frames at once, so that smoothing and debouncing have settled. */
  function holdFrame(clipFrame: ClipFrame | null, nextReach: Reach | null = null) {
    performer.setScript([], clipFrame);
    reach = nextReach;
    if (view !== null) playFor(FRAMES_PER_SEC * FRAME_INTERVAL_MS);
  }

  function FakeCameraView(props: CameraViewProps) {
    const size = useWindowDimensions();
    const silhouette = useSharedValue(EMPTY_SILHOUETTE);

    useEffect(() => {
      if (!props.isActive) return;
      view = { ...props, size, silhouette };
      return () => {
        view = null;
      };
    }, [props, size, silhouette]);

    useEffect(() => {
      if (!props.isActive) return;
      const timer = setInterval(() => playFor(FRAME_INTERVAL_MS), FRAME_INTERVAL_MS);
      return () => clearInterval(timer);
    }, [props.isActive]);

    return <RoomPicture silhouette={silhouette} />;
  }

  const camera: CameraService = {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = promptResponse;
      return permission;
    },
    isScannerReportingUsage: false,
    View: FakeCameraView,
  };

  return {
    ...camera,
    /** `response` is what the user chooses when an undetermined permission is requested. */
    setPermission(nextPermission: CameraPermission, response: CameraPermission = 'granted') {
      permission = nextPermission;
      promptResponse = response;
    },
    isCapturing: () => view !== null,
    getFacing: () => view?.facing,
    rotatePhone: (orientation: UprightOrientation) => view?.onOrientationChange(orientation),
    standStill: () => holdFrame(null),
    holdPose: (exerciseId: CountedExerciseId, progress: number) =>
      holdFrame(createStillFrame(exerciseId, progress)),
    reachTo: (limb: Reach['limb'], point: Reach['point']) => holdFrame(null, { limb, point }),
    leaveView() {
      const clipFrame = createStillFrame('squat', 0);
      const frame = { ...clipFrame.frame, landmarks: null, worldLandmarks: null };
      holdFrame({ ...clipFrame, frame });
    },
    /** Delivers every frame of the set before it returns. An `amplitude` below 1 is a partial rep. */
    performReps(exerciseId: CountedExerciseId, repCount: number, amplitude = 1) {
      setScript([]);
      emitFrames(createExerciseClip(exerciseId, repCount, SET_HOLD_MS, amplitude));
    },
    /** Plays the set in real time. */
    playReps: (exerciseId: CountedExerciseId, repCount: number) =>
      setScript(createExerciseClip(exerciseId, repCount, SET_HOLD_MS)),
    showCode(nextCode: string) {
      code = nextCode;
      emitCode();
    },
    hideCode() {
      code = null;
    },
    fail: () => view?.onError(new Error('fake camera failure')),
  };
}
