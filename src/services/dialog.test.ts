import { Alert } from 'react-native';

import { createDialogService } from './dialog';

const confirmation = { title: 'Delete?', message: '', confirmLabel: 'Yes', cancelLabel: 'No' };

it.each([
  ['Yes', true],
  ['No', false],
])('resolves the button %s to %s', async (label, expected) => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) =>
      buttons.find(({ text }) => text === label).onPress(),
    );

  expect(await createDialogService().confirm(confirmation)).toBe(expected);
});

it('resolves to false when Android dismisses the dialog', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, options) => options.onDismiss());

  expect(await createDialogService().confirm(confirmation)).toBe(false);
});
