import { screen } from '@testing-library/react-native';

import { addOwnAnswer, renderTogetherTab } from '@/testing/questions';
import { findButton, openTab, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
  environment.api.user.isPushDisabled = true;
});

test('an invite offers no notification', async () => {
  const invite = { code: 'K7M4QX', expiresAt: '2027-01-09T12:00:00Z', notifyOnJoin: false };
  environment.api.user.coupleId = null;
  environment.api.setHandler('GET /pair/invite', () => invite);

  await renderApp(environment);

  await findButton('Copy code');
  expect(screen.queryByText('Tell me when they join')).toBeNull();
});

test('the permission is requested only for reminders', async () => {
  environment.adapters.notifications.permission = 'undetermined';

  await renderApp(environment);

  await screen.findByText('Allow notifications to get your reminders');
  expect(screen.queryByText('Hear from Ben?')).toBeNull();
});

test('a waiting answer offers no reminder for the partner', async () => {
  addOwnAnswer(environment);

  await renderTogetherTab(environment);

  await screen.findByText('No rush. This question stays open.');
  expect(screen.queryByText('Send a gentle reminder')).toBeNull();
});

test('the settings say that the server sends nothing', async () => {
  await renderApp(environment);
  await openTab('Me');

  await pressButton(/Notifications/);

  expect(await screen.findByText(/^Your server doesn't send notifications/)).toBeOnTheScreen();
});
