import { act, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fake-api';
import { findTab, pressButton, renderApp, restartApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const REGISTER_DEVICE = 'PUT /me/device';
const PROMPT_TITLE = 'Hear from Ben?';
const DENIED_MESSAGE = 'Notifications are off';

let environment;
let notifications;

function listRegistrations() {
  return environment.api.listRequestBodies(REGISTER_DEVICE);
}

beforeEach(() => {
  environment = new TestEnvironment();
  notifications = environment.adapters.notifications;
});

describe('before the permission is asked', () => {
  beforeEach(() => {
    notifications.permission = 'undetermined';
  });

  test('an unpaired user is not asked', async () => {
    environment.api.user.coupleId = null;

    await renderApp(environment);
    await findTab('Enter code');

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test('accepting the reason and the system prompt registers the token', async () => {
    await renderApp(environment);
    await screen.findByText(PROMPT_TITLE);

    await pressButton('Continue');

    await waitFor(() => expect(listRegistrations()).toHaveLength(1));
  });

  test('refusing the system prompt shows the banner', async () => {
    notifications.promptResult = 'denied';
    await renderApp(environment);

    await pressButton('Continue');

    expect(await screen.findByText(DENIED_MESSAGE)).toBeOnTheScreen();
  });

  test('"Not now" is remembered after a restart', async () => {
    await renderApp(environment);
    await pressButton('Not now');

    await restartApp(environment);
    await screen.findByRole('button', { name: 'Turn on' });

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
  });

  test('the banner shows the system prompt later', async () => {
    await renderApp(environment);
    await pressButton('Not now');

    await pressButton('Turn on');

    await waitFor(() => expect(listRegistrations()).toHaveLength(1));
  });
});

describe('with the permission denied', () => {
  beforeEach(async () => {
    notifications.permission = 'denied';
    await renderApp(environment);
    await screen.findByText(DENIED_MESSAGE);
  });

  test('no token is registered', () => {
    expect(listRegistrations()).toEqual([]);
  });

  test('the banner opens Settings', async () => {
    await pressButton('Settings');

    expect(environment.adapters.system.openSettings).toHaveBeenCalled();
  });

  test('the banner can be dismissed', async () => {
    await pressButton('Dismiss');

    await waitFor(() => expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen());
  });

  test('allowing it in Settings removes the banner on foreground', async () => {
    notifications.permission = 'granted';

    await act(() => environment.emitForeground());

    await waitFor(() => expect(screen.queryByText(DENIED_MESSAGE)).not.toBeOnTheScreen());
  });
});

describe('with the permission granted', () => {
  async function renderUntilRegistration() {
    await renderApp(environment);
    await waitFor(() => expect(listRegistrations()).toHaveLength(1));
  }

  test('only a changed token is registered again', async () => {
    await renderUntilRegistration();

    await act(() => environment.emitForeground());
    notifications.rotatePushToken('rotated-token');

    await waitFor(() => expect(listRegistrations()[1]?.pushToken).toBe('rotated-token'));
  });

  test('a failed registration is repeated on foreground', async () => {
    environment.api.setHandler(REGISTER_DEVICE, () => buildErrorResponse(500, 'internal_error'));
    await renderUntilRegistration();

    await act(() => environment.emitForeground());

    await waitFor(() => expect(listRegistrations()).toHaveLength(2));
  });

  test('a token that was unavailable at launch is registered on reconnect', async () => {
    const getPushToken = jest.spyOn(notifications, 'getPushToken');
    getPushToken.mockRejectedValueOnce(new Error('Fetching the token failed'));
    await renderApp(environment);
    await waitFor(() => expect(getPushToken).toHaveBeenCalled());

    await act(() => environment.network.setOnline(false));
    await act(() => environment.network.setOnline(true));

    await waitFor(() => expect(listRegistrations()).toHaveLength(1));
  });
});
