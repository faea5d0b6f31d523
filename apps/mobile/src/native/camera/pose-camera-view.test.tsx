import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { useFrameOutput } from 'react-native-vision-camera';
import { createResizer } from 'react-native-vision-camera-resizer';

import { PoseCameraView } from './pose-camera-view';
import { loadPoseModels } from './pose-models';

jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  useFrameOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({ useBarcodeScanner: () => null }));
jest.mock('react-native-vision-camera-resizer', () => ({ createResizer: jest.fn() }));
jest.mock('react-native-worklets', () => ({
  createSynchronizable: () => ({ setBlocking: () => undefined }),
}));
jest.mock('./pose-models', () => ({ loadPoseModels: jest.fn() }));

const PROPS = {
  isActive: true,
  movementId: null,
  isScanning: false,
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

async function renderView() {
  const view = render(<PoseCameraView {...PROPS} />);
  await act(async () => undefined);
  return view;
}

it('processes frames on the CPU when the GPU delegate fails to load', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.mocked(loadPoseModels).mockImplementation(async (accelerator) => {
    if (accelerator === 'gpu') throw new Error('no delegate');
    return {} as never;
  });
  await renderView();
  expect([
    jest.mocked(loadPoseModels).mock.calls,
    jest.mocked(useFrameOutput).mock.lastCall?.[0].onFrame,
  ]).toEqual([[['gpu'], ['cpu']], expect.any(Function)]);
});

it('loads the models without a delegate on iOS', async () => {
  await renderView();
  expect(jest.mocked(loadPoseModels).mock.calls).toEqual([['cpu']]);
});

it('reports an error when the resizer cannot be created', async () => {
  jest.mocked(createResizer).mockRejectedValue(new Error('no Vulkan'));
  await renderView();
  expect(PROPS.onError.mock.calls).toEqual([[new Error('pose pipeline failed: Error: no Vulkan')]]);
});

it('disposes the resizer when the capture stops', async () => {
  const view = await renderView();
  const countWhileActive = openResizerCount;
  view.rerender(<PoseCameraView {...PROPS} isActive={false} />);
  expect([countWhileActive, openResizerCount]).toEqual([1, 0]);
});

it('disposes a resizer that becomes ready after the view was unmounted', async () => {
  render(<PoseCameraView {...PROPS} />).unmount();
  await act(async () => undefined);
  expect([jest.mocked(createResizer).mock.calls.length, openResizerCount]).toEqual([1, 0]);
});
