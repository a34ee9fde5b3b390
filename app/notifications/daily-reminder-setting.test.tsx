import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { BEN, COUPLE_ID } from '@/testing/fixtures';
import { fillField, findButton, openTab, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const CHOSEN_TIME_BUTTON = /^Remind me.*7:45/;

let environment;

function findReminderSwitch() {
  return screen.findByRole('switch', { name: 'Daily reminder' });
}

async function setReminderEnabled(isEnabled: boolean) {
  await fireEvent(await findReminderSwitch(), 'valueChange', isEnabled);
}

async function openSettingsScreen() {
  await openTab('Me');
  await pressButton(/^Notifications/);
}

async function signOutAndIn(userChanges = {}) {
  await pressButton('Back');
  await pressButton('Privacy and account');
  await pressButton('Sign out');
  await screen.findByText('Sign out of this phone?');
  await pressButton('Sign out');
  await fillField('Email', 'someone@example.com');
  Object.assign(environment.api.user, userChanges);
  await pressButton('Email me a code');
  await fillField('Sign-in code', '123456');
}

async function changeCouple(coupleId: string | null) {
  environment.api.user.coupleId = coupleId;
  await act(() => environment.network.emitEvent());
}

beforeEach(async () => {
  environment = new TestEnvironment();
  await renderApp(environment);
  await openSettingsScreen();
  await setReminderEnabled(true);
  await pressButton(/^Remind me/);
  await fireEvent.changeText(await screen.findByLabelText(/^Remind me \w+$/), '07:45');
  await findButton(CHOSEN_TIME_BUTTON);
});

test('switching the reminder off and on keeps its time', async () => {
  await setReminderEnabled(false);
  await waitFor(() =>
    expect(screen.queryByRole('button', { name: CHOSEN_TIME_BUTTON })).toBeNull(),
  );

  await setReminderEnabled(true);

  expect(await findButton(CHOSEN_TIME_BUTTON)).toBeOnTheScreen();
});

test('the reminder survives sign-out', async () => {
  await signOutAndIn();

  await openSettingsScreen();

  expect(await findButton(CHOSEN_TIME_BUTTON)).toBeOnTheScreen();
});

test('the reminder survives pairing again', async () => {
  await changeCouple(null);
  await screen.findByText('Bring in your person');
  await changeCouple(COUPLE_ID);

  await openSettingsScreen();

  expect(await findButton(CHOSEN_TIME_BUTTON)).toBeOnTheScreen();
});

test('the reminder is off for another user of the phone', async () => {
  environment.api.partner = { ...environment.api.user };
  await signOutAndIn(BEN);

  await openSettingsScreen();

  expect(await findReminderSwitch()).not.toBeChecked();
});
