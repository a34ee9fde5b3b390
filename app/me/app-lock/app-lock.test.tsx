import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { fillField, openTab, pressButton, renderApp, restartApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;
let appLock;

async function setLockSwitch(isEnabled: boolean) {
  await fireEvent(await screen.findByLabelText('App lock'), 'valueChange', isEnabled);
}

/** The prompt that follows a lock is refused. */
async function backgroundAndResumeApp(durationMs = 60_000) {
  appLock.isAuthenticationAccepted = false;
  await act(() => appLock.emitVisibility(false));
  environment.now = new Date(environment.now.getTime() + durationMs);
  await act(() => appLock.emitVisibility(true));
}

beforeEach(async () => {
  environment = new TestEnvironment();
  appLock = environment.adapters.appLock;
  await renderApp(environment);
  await openTab('Me');
  await pressButton('Privacy and account');
});

test('the lock cannot be enabled on a phone without a passcode', async () => {
  appLock.isEnrolled = false;

  await setLockSwitch(true);

  await screen.findByText("Set a passcode in your phone's settings first.");
  expect(screen.getByLabelText('App lock')).not.toBeChecked();
});

describe('with the lock enabled', () => {
  beforeEach(async () => {
    await setLockSwitch(true);
    await screen.findByText('Lock after leaving the app');
  });

  test('the task switcher is covered', () => {
    expect(appLock.isTaskSwitcherCovered).toBe(true);
  });

  test('disabling the lock uncovers the task switcher', async () => {
    await setLockSwitch(false);

    await waitFor(() => expect(appLock.isTaskSwitcherCovered).toBe(false));
  });

  test('disabling the lock requires authentication', async () => {
    appLock.isAuthenticationAccepted = false;

    await setLockSwitch(false);

    expect(screen.getByLabelText('App lock')).toBeChecked();
  });

  test('a launch mounts no screen before the first unlock', async () => {
    appLock.isAuthenticationAccepted = false;

    await restartApp(environment);

    await screen.findByText('Twinleaf is locked');
    expect(screen.queryByText('Ann & Ben', { includeHiddenElements: true })).toBeNull();
  });

  test('"At once" locks after any absence', async () => {
    await fireEvent.press(await screen.findByRole('radio', { name: 'At once' }));

    await backgroundAndResumeApp(1);

    expect(screen.getByText('Twinleaf is locked')).toBeOnTheScreen();
  });

  test('a screen reader reaches only Unlock while a dialog is open', async () => {
    await pressButton('Sign out');
    await screen.findByText('Sign out of this phone?');

    await backgroundAndResumeApp();

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  });

  test('a screen reader reaches only Unlock while a sheet is open', async () => {
    await pressButton('Back');
    await pressButton(/Paired with Ben/);
    await pressButton(/^Time zone/);
    await screen.findByRole('button', { name: 'Close' });

    await backgroundAndResumeApp();

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  });

  test('typed text survives locking', async () => {
    await pressButton('Set a password');
    await fillField('New password', 'Half typed');
    await backgroundAndResumeApp();

    appLock.isAuthenticationAccepted = true;
    await pressButton('Unlock');

    expect(await screen.findByLabelText('New password')).toHaveDisplayValue('Half typed');
  });

  test("Android's back button leaves the locked app", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await backgroundAndResumeApp();

    const [, handleBackPress] = addListener.mock.lastCall;
    handleBackPress();

    expect(exitApp).toHaveBeenCalled();
  });
});
