import BottomSheet from '@gorhom/bottom-sheet';
import { router, Stack } from 'expo-router';
import { act, fireEvent, render, renderRouter, screen } from 'expo-router/testing-library';
import { createRef, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { makeMutable } from 'react-native-reanimated';

import { Button } from '@/ui/button';
import { Sheet, SheetHost } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';
import { fillField, pressControl } from './actions';
import { advanceTime } from './create-phone';

function SheetScreen() {
  const [openCount, setOpenCount] = useState(1);
  const [code, setCode] = useState('');
  return (
    <>
      <Button label="Below" onPress={() => undefined} />
      {openCount > 0 && (
        <Sheet title="First" onClose={() => setOpenCount(0)}>
          <TextField label="Code" value={code} onChangeText={(text) => setCode(text.slice(0, 2))} />
          <Button label="Open second" onPress={() => setOpenCount(2)} />
        </Sheet>
      )}
      {openCount > 1 && (
        <Sheet title="Second" onClose={() => setOpenCount(1)}>
          {null}
        </Sheet>
      )}
    </>
  );
}

function Layout() {
  return (
    <SheetHost>
      <Stack screenOptions={{ headerShown: false }} />
    </SheetHost>
  );
}

async function renderSheetScreen(): Promise<void> {
  renderRouter({ _layout: Layout, index: SheetScreen, other: () => null });
  await advanceTime();
}

const listTitles = (options = {}) =>
  screen.queryAllByRole('heading', options).map((heading) => heading.props.children);

afterEach(() => jest.restoreAllMocks());

test('a sheet hides the screen from a screen reader', async () => {
  await renderSheetScreen();

  expect(screen.queryByRole('button', { name: 'Below' })).toBeNull();
});

test('a closed sheet stays mounted for its exit animation only', async () => {
  await renderSheetScreen();

  await pressControl('Close');
  expect(listTitles({ includeHiddenElements: true })).toEqual(['First']);

  await advanceTime(300);
  expect(listTitles({ includeHiddenElements: true })).toEqual([]);
});

test('a drag to the bottom closes the sheet', async () => {
  await renderSheetScreen();

  fireEvent(screen.UNSAFE_getByType(BottomSheet.type), 'close');
  await advanceTime();

  expect(listTitles()).toEqual([]);
});

test('Android back closes the top sheet only', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderSheetScreen();
  jest.replaceProperty(Platform, 'OS', 'android');
  await pressControl('Open second');

  act(() => void addEventListener.mock.lastCall[1]());

  expect(listTitles()).toEqual(['First']);
});

test('a sheet does not cover a screen that is pushed', async () => {
  await renderSheetScreen();

  act(() => router.push('/other'));

  expect(listTitles()).toEqual([]);
});

test("an input in a sheet shows its owner's value, not the typed text", async () => {
  await renderSheetScreen();

  await fillField('Code', 'abc');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('ab');
});

// A resize does this: the container's height and the snap points change in separate steps.
test('the library drops an animation that is reversed before its first frame', async () => {
  jest.useFakeTimers();
  const sheetRef = createRef();
  const position = makeMutable(0);
  render(
    <BottomSheet
      ref={sheetRef}
      snapPoints={[100, 300]}
      enableDynamicSizing={false}
      handleComponent={null}
      containerLayoutState={makeMutable({ height: 800, offset: { top: 0, bottom: 0 } })}
      animatedPosition={position}
    />,
  );
  await advanceTime(2000);

  sheetRef.current.snapToIndex(1);
  sheetRef.current.snapToIndex(0);
  await advanceTime(2000);

  expect(position.get()).toBe(700);
});
