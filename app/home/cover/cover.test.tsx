import { act, screen } from '@testing-library/react-native';

import { renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
  environment.api.couple.startDate = '2026-12-29';
});

test("days are counted in the profile's time zone instead of the phone's", async () => {
  environment.api.user.timeZone = 'Pacific/Auckland';

  await renderApp(environment);

  expect(await screen.findByText('Day 12')).toBeOnTheScreen();
});

test('the count advances when the app returns to the foreground on a later day', async () => {
  await renderApp(environment);
  await screen.findByText('Day 11');

  environment.now = new Date('2027-01-10T08:00:00Z');
  await act(() => environment.emitForeground());

  expect(await screen.findByText('Day 13')).toBeOnTheScreen();
});

test("without anniversaries, the countdown is to the start date's", async () => {
  await renderApp(environment);

  expect(await screen.findByText('1 year together · in 355 days')).toBeOnTheScreen();
});

test('an ordinary day has no celebration', async () => {
  await renderApp(environment);

  await screen.findByText(/^1 year together/);
  expect(screen.queryByText('A day to celebrate')).toBeNull();
});

test('a hundredth day is celebrated', async () => {
  environment.api.couple.startDate = '2026-10-01';

  await renderApp(environment);

  expect(await screen.findByText('100 days together')).toBeOnTheScreen();
});

test('an anniversary is celebrated on its day', async () => {
  environment.api.addRecord('anniversaries', {
    title: 'We met',
    date: '2020-01-08',
    recursYearly: true,
  });

  await renderApp(environment);

  await screen.findByText('A day to celebrate');
  expect(screen.getByText('We met')).toBeOnTheScreen();
});
