import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildSettingKey } from '@/services/session/user-settings';
import { ANN, TODAY } from '@/testing/fixtures';
import { openTab, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';
import { addDays } from '@/utils/dates';

let environment;
let notifications;

function listScheduledDates(kind = 'anniversary') {
  return notifications.scheduledNotifications
    .filter(({ data }) => data.kind === kind)
    .map(({ date }) => date.toISOString().slice(0, 10));
}

function addAnniversary(date: string) {
  environment.api.addRecord('anniversaries', { title: 'A day', date, recursYearly: true });
}

async function renderUntilScheduled() {
  await renderApp(environment);
  await waitFor(() => expect(listScheduledDates()).not.toEqual([]));
}

beforeEach(() => {
  environment = new TestEnvironment();
  notifications = environment.adapters.notifications;
});

test('an anniversary is scheduled once it syncs', async () => {
  await renderUntilScheduled();
  addAnniversary('1994-02-20');

  await act(() => environment.network.emitEvent());

  await waitFor(() => expect(listScheduledDates()).toContain('2027-02-20'));
});

test('a reminder whose time has passed is not scheduled', async () => {
  addAnniversary('2027-01-10');

  await renderUntilScheduled();

  expect(listScheduledDates()).toEqual(['2027-01-10', '2027-04-30', '2027-05-07']);
});

test("the day after an anniversary schedules the next year's", async () => {
  addAnniversary(TODAY);
  await renderUntilScheduled();
  environment.now = new Date('2027-01-09T12:00:00Z');

  await act(async () => environment.emitForeground());

  await waitFor(() => expect(listScheduledDates()).toContain('2028-01-08'));
});

test('a tap opens the dates', async () => {
  await renderUntilScheduled();

  await act(() => notifications.openNotification(notifications.scheduledNotifications[0].data));

  expect(await screen.findByRole('heading', { name: 'Dates and anniversaries' })).toBeOnTheScreen();
});

test('the switch cancels the anniversary reminders', async () => {
  await renderUntilScheduled();
  await openTab('Me');
  await pressButton(/^Notifications/);

  await fireEvent(
    await screen.findByRole('switch', { name: 'Anniversaries' }),
    'valueChange',
    false,
  );

  await waitFor(() => expect(listScheduledDates()).toEqual([]));
});

describe('with the daily reminder and an anniversary on each of 50 days', () => {
  beforeEach(async () => {
    await environment.adapters.keyValueStore.setItem(
      buildSettingKey(ANN.id, 'daily-reminder'),
      JSON.stringify({ isEnabled: true, time: '20:00' }),
    );
    for (let dayCount = 1; dayCount <= 50; dayCount++) addAnniversary(addDays(TODAY, dayCount));
    await renderUntilScheduled();
  });

  test("no more than iOS's 64 are scheduled", () => {
    expect(notifications.scheduledNotifications).toHaveLength(64);
  });

  test('every daily reminder is kept', () => {
    expect(listScheduledDates('daily_reminder')).toHaveLength(15);
  });
});
