/** Shows the storage of release 0.1.0 on the current screens, before any sync. */
import { screen, within } from '@testing-library/react-native';

import { createUpgradedEnvironment, ESTABLISHED_COUPLE } from '@/testing/release-storage';
import { openTab, pressButton, renderSignedOutApp } from '@/testing/render-app';

beforeEach(() => renderSignedOutApp(createUpgradedEnvironment(ESTABLISHED_COUPLE)));

test("the draft of today's answer is in its field", async () => {
  await openTab('Together');

  expect(await screen.findByDisplayValue('Draft answer')).toBeOnTheScreen();
});

test('the draft of a capsule is in its editor', async () => {
  await openTab('Memories');

  await pressButton('New memory');
  await pressButton('New time capsule');

  expect(await screen.findByDisplayValue('Draft capsule')).toBeOnTheScreen();
});

test('the daily reminder keeps its time', async () => {
  await openTab('Me');

  await pressButton(/^Notifications/);

  expect(await screen.findByText(/8:30|20:30/)).toBeOnTheScreen();
});

test('a refused edit can still be reviewed', async () => {
  await pressButton('Review');

  expect(await screen.findByText('Refused answer edit')).toBeOnTheScreen();
});

test('an unsent rewording can be asked as a new question', async () => {
  await pressButton('Review');

  const card = (await screen.findByText('Refused rewording?')).parent;

  expect(within(card).getByRole('button', { name: 'Add as new' })).toBeOnTheScreen();
});
