export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

/** How the pixels of a camera buffer are rotated relative to the interface. */
type BufferOrientation = 'up' | 'right' | 'down' | 'left';

/** Maps coordinates that are normalised to an upright frame to the pixels of a target. */
export interface FrameTransform {
  scaleX: number;
  scaleY: number;
  offsetX: number;
  offsetY: number;
}

export function getUprightSize(bufferSize: Size, orientation: BufferOrientation): Size {
  'worklet';
  const { width, height } = bufferSize;
  const isSideways = orientation === 'left' || orientation === 'right';
  return isSideways ? { width: height, height: width } : { width, height };
}

/** Centers a frame in a target: `contain` is the models' letterbox, `cover` the preview's crop. */
export function createFrameTransform(
  frameSize: Size,
  targetSize: Size,
  { fit, isMirrored }: { fit: 'contain' | 'cover'; isMirrored: boolean },
): FrameTransform {
  'worklet';
  const selectScale = fit === 'contain' ? Math.min : Math.max;
  const scale = selectScale(
    targetSize.width / frameSize.width,
    targetSize.height / frameSize.height,
  );
  const scaleX = frameSize.width * scale * (isMirrored ? -1 : 1);
  const scaleY = frameSize.height * scale;
  return {
    scaleX,
    scaleY,
    offsetX: (targetSize.width - scaleX) / 2,
    offsetY: (targetSize.height - scaleY) / 2,
  };
}

/** The transform of the front camera's preview, which is mirrored and covers its view. */
export function createPreviewTransform(frameSize: Size, viewSize: Size): FrameTransform {
  return createFrameTransform(frameSize, viewSize, { fit: 'cover', isMirrored: true });
}

export function applyTransform(transform: FrameTransform, x: number, y: number): Point {
  return {
    x: x * transform.scaleX + transform.offsetX,
    y: y * transform.scaleY + transform.offsetY,
  };
}

export function invertTransform(transform: FrameTransform, x: number, y: number): Point {
  'worklet';
  return {
    x: (x - transform.offsetX) / transform.scaleX,
    y: (y - transform.offsetY) / transform.scaleY,
  };
}
