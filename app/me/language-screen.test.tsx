import { msg } from '@lingui/core/macro';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  findTab,
  openTab,
  pressButton,
  renderApp,
  renderSignedOutApp,
  restartApp,
} from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const mockSpanishMessages = {
  [msg`Language`.id]: ['Idioma'],
  [msg`UNPAIR`.id]: ['DESVINCULAR'],
  [msg({ message: "Today's question", context: 'notification' }).id]: ['La pregunta de hoy'],
  [msg({ message: 'Me', context: 'tab' }).id]: ['Yo'],
};

jest.mock('@/constants/locales/es.po', () => ({ messages: mockSpanishMessages }));

let environment;

async function chooseLanguage(name: string) {
  await pressButton('Language');
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

beforeEach(() => {
  environment = new TestEnvironment();
});

describe('on Welcome', () => {
  beforeEach(() => renderSignedOutApp(environment));

  test('the open screen changes at once', async () => {
    await chooseLanguage('Español');

    expect(await screen.findByRole('heading', { name: 'Idioma' })).toBeVisible();
  });

  test('the choice survives a restart', async () => {
    await chooseLanguage('Español');

    await restartApp(environment);

    expect(await screen.findByLabelText('Idioma')).toBeVisible();
  });

  test('an address typed before the change gets its code in the new language', async () => {
    await fillField('Email', 'ann@example.com');
    await chooseLanguage('Español');
    await pressButton('Back');

    await pressButton('Email me a code');

    await screen.findByLabelText('Sign-in code');
    expect(environment.api.listRequestBodies('POST /auth/request-code')).toEqual([
      { email: 'ann@example.com', locale: 'es' },
    ]);
  });

  test('Chinese uses the system font', async () => {
    await chooseLanguage('简体中文');

    expect(await screen.findByText('简体中文')).toHaveStyle({
      fontFamily: undefined,
      fontWeight: '700',
    });
  });
});

describe('in Me', () => {
  test('going back after a change returns to the Me tab', async () => {
    await renderApp(environment);
    await openTab('Me');
    await chooseLanguage('Español');

    await pressButton('Back');

    expect(await findTab('Yo')).toBeSelected();
  });

  test('scheduled reminders are rewritten', async () => {
    const { notifications } = environment.adapters;
    await renderApp(environment);
    await openTab('Me');
    await pressButton(/^Notifications/);
    await fireEvent(
      await screen.findByRole('switch', { name: 'Daily reminder' }),
      'valueChange',
      true,
    );
    await waitFor(() => expect(notifications.scheduledNotifications).not.toEqual([]));
    await pressButton('Back');

    await chooseLanguage('Español');

    await waitFor(() =>
      expect(notifications.scheduledNotifications[0].title).toBe('La pregunta de hoy'),
    );
  });

  test('the widgets are redrawn', async () => {
    await renderApp(environment);
    await openTab('Me');
    await waitFor(() => expect(environment.adapters.widgets.getContent()).not.toBeNull());
    const updateWidgets = jest.spyOn(environment.adapters.widgets, 'updateWidgets');

    await chooseLanguage('Español');

    await waitFor(() => expect(updateWidgets).toHaveBeenCalled());
  });

  test.each(['DESVINCULAR', 'UNPAIR'])('%s confirms unpairing in Spanish', async (word) => {
    await environment.adapters.keyValueStore.setItem('preferences', '{"language":"es"}');
    await renderApp(environment);
    await openTab('Yo');
    await pressButton('Privacy and account');
    await pressButton('Unpair');

    await fillField('Type DESVINCULAR to confirm', word);

    expect(screen.getByRole('button', { name: 'Unpair now' })).toBeEnabled();
  });

  test('a change does not lock the app', async () => {
    await environment.adapters.keyValueStore.setItem('preferences', '{"isAppLockEnabled":true}');
    await renderApp(environment);
    await openTab('Me');
    environment.adapters.appLock.isAuthenticationAccepted = false;

    await chooseLanguage('Español');

    expect(await screen.findByRole('heading', { name: 'Idioma' })).toBeVisible();
  });
});
