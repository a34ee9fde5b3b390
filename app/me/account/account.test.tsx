import { act, screen } from '@testing-library/react-native';

import { Outbox } from '@/services/outbox/outbox';
import { buildStartDateMutation } from '@/services/outbox/outbox-entry';
import { buildErrorResponse } from '@/testing/fake-api';
import { COUPLE_ID, NOW, SCOPE, TODAY } from '@/testing/fixtures';
import { fillField, openTab, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const PASSWORD = ' twelve characters ';
const SESSIONS = [
  { id: 'own-id', deviceName: 'iPhone', createdAt: NOW, lastUsedAt: NOW, isCurrent: true },
  { id: 'other-id', deviceName: 'Pixel', createdAt: NOW, lastUsedAt: NOW, isCurrent: false },
];

let environment;

async function openUnpairedSetting(name: string | RegExp) {
  environment.api.user.coupleId = null;
  await renderApp(environment);
  await pressButton('My account');
  await pressButton(name);
}

async function openPairedSetting(name: string) {
  await renderApp(environment);
  await openTab('Me');
  await pressButton('Privacy and account');
  await pressButton(name);
}

beforeEach(() => {
  environment = new TestEnvironment();
});

test('an unpaired user reaches their profile', async () => {
  await openUnpairedSetting(/Not paired/);

  expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Ann');
});

test('the deletion screen says that it ends the chance to restore a space', async () => {
  await openUnpairedSetting('Delete account');

  expect(await screen.findByText(/ends the chance to get it back/)).toBeOnTheScreen();
});

test('Me links to the privacy policy', async () => {
  await renderApp(environment);
  await openTab('Me');

  await pressButton('Privacy policy');

  expect(environment.adapters.system.openBrowser).toHaveBeenCalledWith(
    expect.stringMatching(/^https:.+\/privacy$/),
  );
});

describe('sign-out', () => {
  test('returns to Welcome', async () => {
    await openUnpairedSetting('Sign out');
    await screen.findByText('Sign out of this phone?');

    await pressButton('Sign out');

    expect(await screen.findByText('Only the two of you')).toBeOnTheScreen();
  });

  test('warns of a write that is still waiting', async () => {
    const { keyValueStore, clock } = environment.adapters;
    await new Outbox(keyValueStore, SCOPE, clock).enqueueMutation(buildStartDateMutation(TODAY));
    environment.api.setHandler(`PATCH /couples/${COUPLE_ID}`, () =>
      buildErrorResponse(503, 'service_unavailable'),
    );

    await openPairedSetting('Sign out');

    expect(await screen.findByText('1 change still waiting to sync')).toBeOnTheScreen();
  });
});

describe('password', () => {
  async function submitPassword() {
    await fillField('New password', PASSWORD);
    await pressButton('Email me a code');
    await fillField('Emailed code', '123 456');
    await pressButton('Save password');
  }

  beforeEach(() => openUnpairedSetting('Set a password'));

  test.each(['😀'.repeat(11), 'x'.repeat(129)])(
    'of invalid length is refused (%#)',
    async (password) => {
      await fillField('New password', password);

      await pressButton('Email me a code');

      expect(await screen.findByText('Use 12 to 128 characters.')).toBeOnTheScreen();
    },
  );

  test('is sent untrimmed, with the emailed code', async () => {
    environment.api.setHandler('PUT /me/password', () => undefined);

    await submitPassword();

    await screen.findByText('Password saved');
    expect(environment.api.listRequestBodies('PUT /me/password')).toEqual([
      { password: PASSWORD, code: '123456' },
    ]);
  });

  test('is known to be set although its response was lost', async () => {
    environment.api.setHandler('PUT /me/password', () => {
      environment.api.user.hasPassword = true;
      throw new Error('Connection reset');
    });

    await submitPassword();

    expect(await screen.findByRole('heading', { name: 'Change password' })).toBeOnTheScreen();
  });

  test('stays in its field after a wrong code', async () => {
    environment.api.setHandler('PUT /me/password', () => buildErrorResponse(401, 'invalid_code'));

    await submitPassword();

    await screen.findByText('Code not valid');
    expect(screen.getByLabelText('New password')).toHaveProp('value', PASSWORD);
  });
});

describe('signed-in devices', () => {
  test('only another device can be signed out', async () => {
    environment.api.setHandler('GET /me/sessions', () => SESSIONS);

    await openUnpairedSetting('Signed-in devices');

    await screen.findByText('Pixel');
    expect(screen.getByRole('button', { name: /^Sign out/ })).toHaveAccessibleName(
      'Sign out Pixel',
    );
  });

  test('signing out a device whose session has already ended succeeds', async () => {
    environment.api.setHandler('GET /me/sessions', () => SESSIONS);
    environment.api.setHandler('DELETE /me/sessions/other-id', () =>
      buildErrorResponse(404, 'not_found'),
    );
    await openUnpairedSetting('Signed-in devices');
    await pressButton('Sign out Pixel');
    await screen.findByText('Sign out Pixel?');

    await pressButton('Sign out');

    expect(await screen.findByText('Pixel is signed out')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    environment.api.setHandler('GET /me/sessions', () => SESSIONS);
    environment.network.setOnline(false);
    await openUnpairedSetting('Signed-in devices');
    await screen.findByText(/Check your connection/);
    await act(() => environment.network.setOnline(true));

    await pressButton('Try again');

    expect(await screen.findByText('Pixel')).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  test('leads a paired user to Unpair', async () => {
    await openPairedSetting('Delete account');

    await pressButton('Go to Unpair');

    expect(await screen.findByText('Close your space with Ben')).toBeOnTheScreen();
  });

  test('sends nothing if the dialog is cancelled', async () => {
    await openUnpairedSetting('Delete account');
    await pressButton('Delete my account');

    await pressButton('Cancel');

    expect(environment.api.listRequestBodies('DELETE /me')).toEqual([]);
  });

  test('reports a failure', async () => {
    environment.network.setOnline(false);
    await openUnpairedSetting('Delete account');
    await pressButton('Delete my account');

    await pressButton('Delete');

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });
});
