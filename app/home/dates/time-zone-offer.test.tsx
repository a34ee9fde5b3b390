import { act, screen, waitFor } from '@testing-library/react-native';

import { pressButton, renderApp, restartApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

function changePhoneZone(timeZone: string) {
  environment.adapters.clock.getTimeZone.mockReturnValue(timeZone);
  return act(() => environment.emitForeground());
}

function queryOffer() {
  return screen.queryByText(/^Your phone is on/);
}

async function dismissOffer() {
  await pressButton('Keep Kolkata time');
  await waitFor(() => expect(queryOffer()).toBeNull());
}

beforeEach(async () => {
  environment = new TestEnvironment();
  environment.api.user.timeZone = 'Asia/Kolkata';
  environment.adapters.clock.getTimeZone.mockReturnValue('America/New_York');
  await renderApp(environment);
  await screen.findByText('Your phone is on New York time');
});

test("accepting moves the profile to the phone's zone", async () => {
  await pressButton('Use New York time');

  await waitFor(() => expect(queryOffer()).toBeNull());
  expect(environment.api.user.timeZone).toBe('America/New_York');
});

test('the offer stays if the update fails', async () => {
  await act(() => environment.network.setOnline(false));

  await pressButton('Use New York time');

  await screen.findByText(/^Couldn't reach Twinleaf/);
  expect(queryOffer()).toBeOnTheScreen();
});

test("another name of the profile's zone is not offered", async () => {
  await changePhoneZone('Asia/Calcutta');

  expect(queryOffer()).toBeNull();
});

test('a zone that Intl does not support is not offered', async () => {
  await changePhoneZone('Etc/Unknown');

  expect(queryOffer()).toBeNull();
});

test('a dismissed zone stays dismissed after a restart and a visit to another zone', async () => {
  await dismissOffer();
  await restartApp(environment);
  await changePhoneZone('Asia/Tokyo');
  await screen.findByText('Your phone is on Tokyo time');

  await changePhoneZone('America/New_York');

  expect(queryOffer()).toBeNull();
});
