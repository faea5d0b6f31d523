import { ActionSheetIOS } from 'react-native';

import { createNativeDialogs } from './dialogs';

function showMenu() {
  const show = jest.spyOn(ActionSheetIOS, 'showActionSheetWithOptions').mockImplementation();
  const chosenLabels = [];
  const actions = ['Share', 'Delete'].map((label) => ({
    label,
    isDestructive: label === 'Delete',
    onPress: () => chosenLabels.push(label),
  }));
  createNativeDialogs().showActionSheet({ title: 'Legs', actions });
  const [options, pressButton] = show.mock.lastCall;
  return { options, pressButton, chosenLabels };
}

test('the action sheet marks destructive actions and ends with Cancel', () => {
  expect(showMenu().options).toMatchObject({
    options: ['Share', 'Delete', 'Cancel'],
    destructiveButtonIndex: [1],
    cancelButtonIndex: 2,
  });
});

test.each([
  [1, ['Delete']],
  [2, []],
])('button %i of the action sheet runs %j', (buttonIndex, expectedLabels) => {
  const { pressButton, chosenLabels } = showMenu();

  pressButton(buttonIndex);

  expect(chosenLabels).toEqual(expectedLabels);
});
