import { act, renderHook } from '@testing-library/react-native';

import { loadPoseModels } from './pose-models';
import { useModelVariant } from './use-model-variant';

jest.mock('./pose-models', () => ({ loadPoseModels: jest.fn() }));

beforeEach(() => jest.mocked(loadPoseModels).mockResolvedValue({}));

async function getVariantAfter({ framesPerSec, isFullRate = true }) {
  const { result } = renderHook(() => useModelVariant('cpu', isFullRate));
  await act(async () => {
    for (let index = 0; index < 6 * framesPerSec; index++) {
      result.current.measureFrame({ timestampMs: (index * 1000) / framesPerSec, landmarks: [] });
    }
  });
  return result.current.variant;
}

it.each([
  [10, 'lite'],
  [20, 'full'],
])('at %i fps selects the %s model', async (framesPerSec, expected) => {
  expect(await getVariantAfter({ framesPerSec })).toBe(expected);
});

it('keeps the full model while frames are skipped on purpose', async () => {
  expect(await getVariantAfter({ framesPerSec: 10, isFullRate: false })).toBe('full');
});

it('keeps the full model when the lite one fails to load', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  jest.mocked(loadPoseModels).mockRejectedValue(new Error('out of memory'));
  expect(await getVariantAfter({ framesPerSec: 10 })).toBe('full');
});
