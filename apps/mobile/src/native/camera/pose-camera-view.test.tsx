import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useFrameOutput, useOrientation, VisionCamera } from 'react-native-vision-camera';
import { createResizer } from 'react-native-vision-camera-resizer';

import { createMlKitScanner } from './ml-kit-scanner';
import { PoseCameraView } from './pose-camera-view';
import { loadPoseModels } from './pose-models';

const mockCamera = { props: null, takeSnapshot: jest.fn() };

jest.mock('react-native-vision-camera', () => ({
  Camera(props) {
    mockCamera.props = props;
    props.ref.current = mockCamera;
    return null;
  },
  CommonResolutions: {},
  isScannedCode: (object) => 'value' in object,
  useFrameOutput: jest.fn(),
  useOrientation: jest.fn(),
  VisionCamera: { createObjectOutput: jest.fn() },
}));
jest.mock('react-native-vision-camera-resizer', () => ({ createResizer: jest.fn() }));
jest.mock('react-native-worklets', () => ({
  createSynchronizable: () => ({ setBlocking: () => undefined }),
}));
jest.mock('./ml-kit-scanner', () => ({ createMlKitScanner: jest.fn() }));
jest.mock('./pose-models', () => ({ loadPoseModels: jest.fn() }));

const PROPS = {
  isActive: true,
  movementId: null,
  isScanning: false,
  facing: 'front',
  onOrientationChange: jest.fn(),
  onPoseFrame: jest.fn(),
  onCodeScanned: jest.fn(),
  onError: jest.fn(),
};
let openResizerCount = 0;

beforeEach(() => {
  jest.resetAllMocks();
  openResizerCount = 0;
  jest.mocked(createResizer).mockImplementation(async () => {
    openResizerCount += 1;
    return { dispose: () => (openResizerCount -= 1) } as never;
  });
});

afterEach(() => jest.restoreAllMocks());

async function renderView(props = {}) {
  const view = render(<PoseCameraView {...PROPS} {...props} />);
  await act(async () => undefined);
  return view;
}

describe('when the GPU delegate fails to load', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.mocked(loadPoseModels).mockImplementation(async (accelerator) => {
      if (accelerator === 'gpu') throw new Error('no delegate');
      return {} as never;
    });
  });

  it('loads the models on the CPU', async () => {
    await renderView();
    expect(jest.mocked(loadPoseModels).mock.calls).toEqual([
      ['gpu', 'full'],
      ['cpu', 'full'],
    ]);
  });

  it('processes frames', async () => {
    await renderView();
    expect(jest.mocked(useFrameOutput).mock.lastCall?.[0].onFrame).toEqual(expect.any(Function));
  });
});

it('loads the models without a delegate on iOS', async () => {
  await renderView();
  expect(jest.mocked(loadPoseModels).mock.calls).toEqual([['cpu', 'full']]);
});

it('reports an error when the resizer cannot be created', async () => {
  jest.mocked(createResizer).mockRejectedValue(new Error('no Vulkan'));
  await renderView();
  expect(PROPS.onError.mock.calls).toEqual([[new Error('pose pipeline failed: Error: no Vulkan')]]);
});

it('disposes the resizer when the capture stops', async () => {
  const view = await renderView();
  expect(openResizerCount).toBe(1);
  view.rerender(<PoseCameraView {...PROPS} isActive={false} />);
  expect(openResizerCount).toBe(0);
});

it('disposes a resizer that becomes ready after the view was unmounted', async () => {
  render(<PoseCameraView {...PROPS} />).unmount();
  await act(async () => undefined);
  expect(createResizer).toHaveBeenCalledTimes(1);
  expect(openResizerCount).toBe(0);
});

it.each([
  ['ios', 'yuv'],
  ['android', 'native'],
])('requests frames on %s in the %s pixel format', async (platform, pixelFormat) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await renderView();
  expect(useFrameOutput).toHaveBeenLastCalledWith(expect.objectContaining({ pixelFormat }));
});

it('processes no frames of the back camera', async () => {
  await renderView({ facing: 'back' });
  expect(jest.mocked(useFrameOutput).mock.lastCall?.[0].onFrame).toBeUndefined();
});

it.each(['ios', 'android'])('constructs no scanner on %s while not scanning', async (platform) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await renderView();
  expect(VisionCamera.createObjectOutput).not.toHaveBeenCalled();
  expect(createMlKitScanner).not.toHaveBeenCalled();
});

describe('orientation', () => {
  it('orients frames by the device instead of the interface', async () => {
    await renderView();
    expect(mockCamera.props.orientationSource).toBe('device');
  });

  it.each([
    ['ios', 'left', 'landscape_right'],
    ['ios', 'right', 'landscape_left'],
    ['ios', 'down', 'portrait_up'],
    ['android', 'left', 'landscape_left'],
    ['android', 'right', 'landscape_right'],
    ['android', 'up', 'portrait_up'],
  ])('on %s reports device orientation %s as %s', async (platform, orientation, expected) => {
    jest.replaceProperty(Platform, 'OS', platform);
    jest.mocked(useOrientation).mockReturnValue(orientation);
    await renderView();
    expect(PROPS.onOrientationChange.mock.calls).toEqual([[expected]]);
  });
});

describe('scanning on iOS', () => {
  const output = { setOnObjectsScannedCallback: jest.fn() };
  beforeEach(() => jest.mocked(VisionCamera.createObjectOutput).mockReturnValue(output));

  it("delivers the codes of the system's scanner", async () => {
    await renderView({ isScanning: true });
    output.setOnObjectsScannedCallback.mock.lastCall[0]([{ value: '20kg' }, { faceID: 1 }]);
    expect(PROPS.onCodeScanned.mock.calls).toEqual([['20kg']]);
  });

  it("attaches the scanner's output only while scanning", async () => {
    const view = await renderView({ isScanning: true });
    expect(mockCamera.props.outputs).toContain(output);
    view.rerender(<PoseCameraView {...PROPS} />);
    expect(mockCamera.props.outputs).not.toContain(output);
  });
});

describe('scanning on Android', () => {
  const scanner = { scanCodesInImageAsync: jest.fn(), dispose: jest.fn() };
  const undisposedImages = new Set();
  const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

  function createImage(isMirrored) {
    const image = {
      isMirrored,
      mirrorHorizontallyAsync: async () => createImage(!isMirrored),
      dispose: () => undisposedImages.delete(image),
    };
    undisposedImages.add(image);
    return image;
  }

  beforeEach(() => {
    jest.useFakeTimers();
    jest.replaceProperty(Platform, 'OS', 'android');
    undisposedImages.clear();
    jest.mocked(createMlKitScanner).mockResolvedValue(scanner);
    mockCamera.takeSnapshot.mockImplementation(async () =>
      createImage(mockCamera.props.device === 'front'),
    );
    scanner.scanCodesInImageAsync.mockImplementation(async ({ isMirrored }) =>
      isMirrored ? [] : [{ rawValue: '20kg' }],
    );
  });

  it.each(['front', 'back'])('decodes the %s preview unmirrored', async (facing) => {
    await renderView({ isScanning: true, facing });
    expect(PROPS.onCodeScanned.mock.calls).toEqual([['20kg']]);
  });

  it('continues after a snapshot of a preview that is not ready', async () => {
    mockCamera.takeSnapshot.mockRejectedValueOnce(new Error("PreviewView isn't ready yet!"));
    await renderView({ isScanning: true });
    await advanceTime(250);
    expect(PROPS.onCodeScanned.mock.calls).toEqual([['20kg']]);
  });

  it('disposes the images of a failed scan', async () => {
    scanner.scanCodesInImageAsync.mockRejectedValue(new Error('ML Kit failed'));
    await renderView({ isScanning: true });
    expect(scanner.scanCodesInImageAsync).toHaveBeenCalledTimes(1);
    expect(undisposedImages.size).toBe(0);
  });

  it('disposes the scanner when scanning ends', async () => {
    const view = await renderView({ isScanning: true });
    view.rerender(<PoseCameraView {...PROPS} />);
    await advanceTime(250);
    expect(scanner.dispose).toHaveBeenCalledTimes(1);
  });
});
