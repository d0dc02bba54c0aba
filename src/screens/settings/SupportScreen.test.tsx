import { screen } from '@testing-library/react-native';

import { openTab, pressControl, renderApp, typeText } from '../../../dev/testing/renderApp';
import type { TestOptions, TestServices } from '../../../dev/testing/testServices';

async function writeMessage(message: string, options?: TestOptions): Promise<TestServices> {
  const { services } = await renderApp(options);
  await openTab('Settings');
  await pressControl(/^Support · /);
  await typeText('Your message', message);
  return services;
}

it('previews exactly what the composer receives', async () => {
  const { mail } = await writeMessage('No beeps at level 6');
  await pressControl('Bug');
  const subject = screen.getByText('Turnline: Bug').props.children;
  const body = screen.getByText(/^No beeps at level 6\s+Turnline \d/).props.children;

  await pressControl('Open in mail app');

  expect(mail.drafts).toEqual([{ subject, body }]);
});

it('sends only the message when the app details are off', async () => {
  const { mail } = await writeMessage('  Thank you \n');

  await pressControl(/^Include app details/);
  await pressControl('Open in mail app');

  expect(mail.drafts[0].body).toBe('Thank you');
});

it.each([
  ['blank', ' \n ', 'Write your message first.'],
  ['too long', 'x'.repeat(5001), 'Shorten your message to 5,000 characters or fewer.'],
])('refuses a message that is %s', async (_description, message, expectedError) => {
  const { mail } = await writeMessage(message);

  await pressControl('Open in mail app');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect(mail.drafts).toEqual([]);
});

it('keeps the message when the phone is offline', async () => {
  await writeMessage('A question', { faults: ['offline'] });

  await pressControl('Open in mail app');

  expect(screen.getByText('Needs connection.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('A question')).toBeOnTheScreen();
});

it('withdraws the outcome when the message is edited', async () => {
  await writeMessage('A question', { faults: ['noMailApp'] });
  await pressControl('Open in mail app');
  expect(screen.getByText('Copied to the clipboard')).toBeOnTheScreen();

  await typeText('Your message', 'Another question');

  expect(screen.queryByText('Copied to the clipboard')).toBeNull();
});
