import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildErrorResponse } from '@/testing/fake-api';
import { ANN, BEN, buildQuestion, COUPLE_ID, TODAY } from '@/testing/fixtures';
import {
  fillField,
  findTab,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const GET_SETTINGS = 'GET /me/notification-settings';
const PUT_SETTINGS = 'PUT /me/notification-settings';
const MUTED_SETTINGS_BY_TITLE = {
  Questions: { yourTurn: false, reveal: false, customQuestion: false, reminder: false },
  Replies: { reply: false },
  Signals: { signal: false },
  'Check-ins and notes': { checkIn: false },
  Memories: { capsule: false },
};
const SETTING_NAMES = Object.values(MUTED_SETTINGS_BY_TITLE).flatMap(Object.keys);
const ALL_ENABLED = Object.fromEntries(SETTING_NAMES.map((name) => [name, true]));
const { questionId, questionDate, text: questionText } = buildQuestion(TODAY);

let environment;
let notifications;
let serverSettings;

function findSwitch(name: string) {
  return screen.findByRole('switch', { name });
}

async function setSwitch(name: string, value: boolean) {
  await fireEvent(await findSwitch(name), 'valueChange', value);
}

async function openSettingsScreen() {
  await openTab('Me');
  await pressButton(/Notifications/);
}

beforeEach(async () => {
  environment = new TestEnvironment();
  notifications = environment.adapters.notifications;
  serverSettings = ALL_ENABLED;
  environment.api.setHandler(GET_SETTINGS, () => serverSettings);
  environment.api.setHandler(PUT_SETTINGS, (body) => void (serverSettings = body));
  await renderApp(environment);
  await findTab('Home');
});

describe('push switches', () => {
  test.each(Object.entries(MUTED_SETTINGS_BY_TITLE))(
    '"%s" sets %j',
    async (title, mutedSettings) => {
      await openSettingsScreen();

      await setSwitch(title, false);

      await waitFor(() => expect(serverSettings).toEqual({ ...ALL_ENABLED, ...mutedSettings }));
    },
  );

  test('a switch says when only some of its kinds are muted', async () => {
    serverSettings = { ...ALL_ENABLED, reminder: false };

    await openSettingsScreen();

    expect(await screen.findByText(/^You muted some of these/)).toBeOnTheScreen();
  });

  test('a single muted kind survives a change of another switch', async () => {
    serverSettings = { ...ALL_ENABLED, reminder: false };
    await openSettingsScreen();

    await setSwitch('Signals', false);

    await waitFor(() =>
      expect(serverSettings).toEqual({ ...ALL_ENABLED, reminder: false, signal: false }),
    );
  });

  test('two changes during a slow request are both saved', async () => {
    await openSettingsScreen();
    let finishRequest;
    const slowRequest = new Promise((resolve) => (finishRequest = resolve));
    environment.api.setHandler(PUT_SETTINGS, async (body) => {
      await slowRequest;
      serverSettings = body;
    });
    await setSwitch('Signals', false);
    await setSwitch('Replies', false);

    finishRequest();

    await waitFor(() => expect(serverSettings).toMatchObject({ signal: false, reply: false }));
  });

  test("a change keeps another phone's change", async () => {
    await openSettingsScreen();
    await findSwitch('Signals');
    serverSettings = { ...ALL_ENABLED, reply: false };

    await setSwitch('Signals', false);

    await waitFor(() => expect(serverSettings).toMatchObject({ signal: false, reply: false }));
  });

  test('a failed change is reported and undone', async () => {
    environment.api.setHandler(PUT_SETTINGS, () => buildErrorResponse(500, 'internal_error'));
    await openSettingsScreen();

    await setSwitch('Signals', false);
    await screen.findByText(/^Not saved/);

    expect(await screen.findByRole('switch', { name: 'Signals', checked: true })).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    environment.api.setHandler(GET_SETTINGS, () => buildErrorResponse(500, 'internal_error'));
    await openSettingsScreen();
    await screen.findByText(/Something went wrong/);
    environment.api.setHandler(GET_SETTINGS, () => serverSettings);

    await pressButton('Try again');

    expect(await findSwitch('Signals')).toBeChecked();
  });

  test('offline, the last known values are shown after a restart', async () => {
    serverSettings = { ...ALL_ENABLED, signal: false };
    await openSettingsScreen();
    await findSwitch('Signals');
    await act(() => environment.network.setOnline(false));

    await restartApp(environment);
    await openSettingsScreen();

    expect(await findSwitch('Signals')).not.toBeChecked();
    expect(screen.getByText("You're offline. Connect to change these.")).toBeOnTheScreen();
  });

  test('a switch can be tried while the phone reports no connection', async () => {
    await openSettingsScreen();
    await findSwitch('Signals');

    await act(() => environment.network.setOnline(false));

    expect(await findSwitch('Signals')).toBeEnabled();
  });

  test('values that were never loaded appear on reconnect', async () => {
    await act(() => environment.network.setOnline(false));
    await openSettingsScreen();
    await screen.findByText(/^You're offline/);

    await act(() => environment.network.setOnline(true));

    expect(await findSwitch('Signals')).toBeChecked();
  });
});

describe('daily reminder', () => {
  function findTodaysReminder() {
    return notifications.scheduledNotifications.find(({ data }) => data.questionDate === TODAY);
  }

  async function syncAnswer(author) {
    const previousReminders = notifications.scheduledNotifications;
    environment.api.addRecord('answers', { questionId, questionDate, text: 'Yes' }, author);
    await act(() => environment.network.emitEvent());
    await waitFor(() => expect(notifications.scheduledNotifications).not.toBe(previousReminders));
  }

  beforeEach(async () => {
    await openSettingsScreen();
    await setSwitch('Anniversaries', false);
    await setSwitch('Daily reminder', true);
    await screen.findByRole('button', { name: /^Remind me/ });
  });

  test('it is scheduled for today and the 14 cached days ahead', () => {
    expect(notifications.scheduledNotifications).toHaveLength(15);
  });

  test("its time follows the phone's 24-hour setting", async () => {
    environment.adapters.clock.uses24HourClock.mockReturnValue(true);

    await restartApp(environment);
    await openSettingsScreen();

    expect(await screen.findByText('20:00')).toBeOnTheScreen();
  });

  test('it follows the chosen time', async () => {
    await pressButton(/^Remind me/);

    await fillField(Platform.select({ ios: 'Remind me at', android: 'Remind me around' }), '18:30');

    await waitFor(() => expect(findTodaysReminder().date).toEqual(new Date('2027-01-08T18:30Z')));
  });

  test('it stays on after a restart', async () => {
    await notifications.clearNotifications();

    await restartApp(environment);

    await waitFor(() => expect(notifications.scheduledNotifications).toHaveLength(15));
  });

  test('turning it off cancels every day', async () => {
    await setSwitch('Daily reminder', false);

    await waitFor(() => expect(notifications.scheduledNotifications).toEqual([]));
  });

  test("a tap opens that day's question", async () => {
    await act(() => notifications.openNotification(findTodaysReminder().data));

    expect(await screen.findByText(questionText)).toBeOnTheScreen();
  });

  test('an answer written offline cancels only that day', async () => {
    await act(() => environment.network.setOnline(false));
    await act(() => notifications.openNotification(findTodaysReminder().data));

    await fillField('Your answer', 'Written in a tunnel');
    await pressButton('Send answer');

    await waitFor(() => expect(findTodaysReminder()).toBeUndefined());
    expect(notifications.scheduledNotifications).toHaveLength(14);
  });

  test("the partner's answer does not cancel it", async () => {
    await syncAnswer(BEN);

    expect(findTodaysReminder()).toBeDefined();
  });

  test('an answer dismisses the delivered reminder and keeps a delivered reply', async () => {
    const reply = { kind: 'reply', coupleId: COUPLE_ID, questionId, questionDate };
    notifications.deliveredNotifications = [findTodaysReminder().data, reply];

    await syncAnswer(ANN);

    expect(notifications.deliveredNotifications).toEqual([reply]);
  });
});
