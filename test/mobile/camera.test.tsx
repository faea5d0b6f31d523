import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Text } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';

import { PoseCamera, useCamera } from '@/components/camera';
import type { CameraService } from '@/services/camera';
import type { Services } from '@/services/services';
import { ServicesContext } from '@/services/services-context';
import { createFakeCamera } from '../../dev/fakes/camera';
import { createFakeLifecycle } from '../../dev/fakes/lifecycle';

const mockNavigation = { setOptions: jest.fn() };
jest.mock('expo-router', () => ({ useNavigation: () => mockNavigation }));

function CameraScreen({ onPoseFrame }: { onPoseFrame: () => void }) {
  const camera = useCamera();
  return (
    <>
      <PoseCamera camera={camera} movementId="squat" onPoseFrame={onPoseFrame} />
      <Text testID="status" onPress={camera.retry}>
        {camera.status}
      </Text>
    </>
  );
}

async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderCamera(camera: CameraService) {
  const lifecycle = createFakeLifecycle();
  const onPoseFrame = jest.fn();
  const onRender = jest.fn();
  render(
    <ServicesContext value={{ camera, lifecycle } as Partial<Services> as Services}>
      <Profiler id="camera" onRender={onRender}>
        <CameraScreen onPoseFrame={onPoseFrame} />
      </Profiler>
    </ServicesContext>,
  );
  await advanceTime();
  await advanceTime();

  async function setForeground(isForeground: boolean) {
    act(() => lifecycle.setForeground(isForeground));
    await advanceTime();
  }
  return { onPoseFrame, onRender, setForeground };
}

const getStatus = () => screen.getByTestId('status').props.children;

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementation();
});

describe('permission', () => {
  it.each(['granted', 'denied'] as const)(
    'is %s when the prompt has that response',
    async (response) => {
      const camera = createFakeCamera();
      camera.setPermission('undetermined', response);
      await renderCamera(camera);
      expect(getStatus()).toBe(response);
    },
  );

  it('is detected when the user returns from Settings', async () => {
    const camera = createFakeCamera();
    camera.setPermission('denied');
    const { setForeground } = await renderCamera(camera);
    await setForeground(false);
    camera.setPermission('granted');
    await setForeground(true);
    expect(getStatus()).toBe('granted');
  });

  it('is not requested again when Android reports a denial as undetermined', async () => {
    const camera = createFakeCamera();
    camera.setPermission('undetermined', 'denied');
    const { setForeground } = await renderCamera(camera);
    await setForeground(false);
    camera.setPermission('undetermined', 'granted');
    await setForeground(true);
    expect(getStatus()).toBe('denied');
  });
});

describe('capture', () => {
  it('delivers 300 frames without a render', async () => {
    const { onPoseFrame, onRender } = await renderCamera(
      createFakeCamera({ isAutoplayEnabled: true }),
    );
    onRender.mockClear();
    await advanceTime(20_100);
    expect(onPoseFrame.mock.calls.length).toBeGreaterThanOrEqual(300);
    expect(onRender).not.toHaveBeenCalled();
  });

  it('stops in the background', async () => {
    const camera = createFakeCamera();
    const { setForeground } = await renderCamera(camera);
    await setForeground(false);
    expect(camera.isCapturing()).toBe(false);
  });
});

describe('skeleton', () => {
  const countVisibleBones = () =>
    screen
      .getAllByTestId('bone', { includeHiddenElements: true })
      .filter((bone) => getAnimatedStyle(bone).opacity === 1).length;

  it('shows the 12 bones of a body in view', async () => {
    await renderCamera(createFakeCamera());
    await advanceTime(200);
    expect(countVisibleBones()).toBe(12);
  });

  it('is hidden when the body leaves the view', async () => {
    const camera = createFakeCamera();
    await renderCamera(camera);
    await advanceTime(200);
    camera.leaveView();
    await advanceTime(200);
    expect(countVisibleBones()).toBe(0);
  });
});

describe('orientation', () => {
  it('of the screen follows the phone', async () => {
    const camera = createFakeCamera();
    await renderCamera(camera);
    act(() => camera.rotatePhone('landscape_left'));
    expect(mockNavigation.setOptions).toHaveBeenLastCalledWith({ orientation: 'landscape_left' });
  });

  it("of the screen is the system's again without the camera", async () => {
    const camera = createFakeCamera();
    await renderCamera(camera);
    act(() => camera.rotatePhone('landscape_left'));
    act(() => camera.fail());
    expect(mockNavigation.setOptions).toHaveBeenLastCalledWith({ orientation: 'default' });
  });
});

describe('failure', () => {
  it('is reported when no frame arrives for 15 seconds', async () => {
    await renderCamera({ ...createFakeCamera(), View: () => null });
    await advanceTime(15_000);
    expect(getStatus()).toBe('failed');
  });

  it('is reported when the native view throws', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const View = () => {
      throw new Error('native module is missing');
    };
    await renderCamera({ ...createFakeCamera(), View });
    expect(getStatus()).toBe('failed');
  });

  it('ends with a retry', async () => {
    const camera = createFakeCamera();
    await renderCamera(camera);
    act(() => camera.fail());
    fireEvent.press(screen.getByText('failed'));
    await advanceTime();
    expect(camera.isCapturing()).toBe(true);
  });
});
