import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fake-api';
import { ANN, BEN } from '@/testing/fixtures';
import { mockPhotoSelection } from '@/testing/memories';
import { fillField, pressButton, renderApp, restartApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

async function pickMood(name: string) {
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

function waitForCheckIns(expectedCheckIns) {
  return waitFor(() =>
    expect(environment.api.listRecords('checkIns')).toMatchObject(expectedCheckIns),
  );
}

beforeEach(() => {
  environment = new TestEnvironment();
});

describe('the check-in sheet', () => {
  beforeEach(async () => {
    await renderApp(environment);
    await pressButton('Check in');
  });

  test('shares a mood without a note', async () => {
    await pickMood('Good');

    await pressButton('Share');

    await waitForCheckIns([{ mood: 4, note: null }]);
  });

  test('shares a photo', async () => {
    await pickMood('Good');
    mockPhotoSelection(environment, 1);
    await pressButton('Choose a photo');

    await pressButton('Share');

    await waitForCheckIns([{ photoKey: expect.any(String) }]);
  });

  test('requires a mood', async () => {
    await pressButton('Share');

    expect(await screen.findByText('Pick the one that feels closest.')).toBeOnTheScreen();
  });

  test('accepts a note of 280 emoji', async () => {
    await pickMood('Great');
    await fillField('Note', '😀'.repeat(280));

    await pressButton('Share');

    await waitForCheckIns([{ note: '😀'.repeat(280) }]);
  });

  test('refuses a note of 281 emoji and keeps it', async () => {
    await pickMood('Great');
    await fillField('Note', '😀'.repeat(281));

    await pressButton('Share');

    await screen.findByText("That's 1 character over the limit of 280.");
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('😀'.repeat(281));
  });

  test('restores an unsent check-in after a restart', async () => {
    await pickMood('Low');
    await fillField('Note', 'Long day');

    await restartApp(environment);
    await pressButton('Check in');

    expect(await screen.findByDisplayValue('Long day')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Low' })).toBeChecked();
  });

  test('clears the mood when a restored draft is discarded', async () => {
    await pickMood('Low');
    await restartApp(environment);

    for (const name of ['Check in', 'Discard', 'Discard']) await pressButton(name);

    expect(await screen.findByRole('radio', { name: 'Low' })).not.toBeChecked();
  });

  test('says "shared" once the server has accepted the check-in', async () => {
    await pickMood('Good');

    await pressButton('Share');

    expect(await screen.findByText('Check-in shared with Ben')).toBeOnTheScreen();
  });

  test('does not say "shared" while the server is down', async () => {
    environment.api.setHandler('POST /couples/couple-id/check-ins', () =>
      buildErrorResponse(503, 'service_unavailable'),
    );
    await pickMood('Good');

    await pressButton('Share');

    await screen.findByText('Waiting to sync');
    expect(screen.queryByText(/shared with Ben/i)).toBeNull();
  });

  test('shows an offline check-in on Home as waiting to sync', async () => {
    await act(() => environment.network.setOnline(false));
    await pickMood('Okay');

    await pressButton('Share');

    expect(await screen.findByText('Your day: Okay')).toBeOnTheScreen();
    expect(screen.getByText('Waiting to sync')).toBeOnTheScreen();
  });
});

test("Home shows only the partner's latest check-in", async () => {
  const createdAt = '2027-01-07T09:00:00Z';
  environment.api.addRecord('checkIns', { mood: 2, note: 'Long day', createdAt }, BEN);
  environment.api.addRecord('checkIns', { mood: 4, note: 'Much better' }, BEN);

  await renderApp(environment);

  expect(await screen.findByText('Much better')).toBeOnTheScreen();
  expect(screen.queryByText('Long day')).toBeNull();
});

test("the partner's check-in is no longer offered after two days", async () => {
  environment.api.addRecord('checkIns', { mood: 2, createdAt: '2027-01-06T11:00:00Z' }, BEN);
  await renderApp(environment);

  await pressButton('Everything from Ben');

  expect(await screen.findByText('What Ben leaves for you will appear here.')).toBeOnTheScreen();
});

describe('an opened check-in', () => {
  async function openCheckIn(author) {
    environment.api.addRecord('checkIns', { mood: 2, note: 'Long day' }, author);
    await renderApp(environment);
    await pressButton(/day: Low/);
    await screen.findByLabelText('Your reply');
  }

  test("takes a reaction to the partner's day", async () => {
    await openCheckIn(BEN);

    await fireEvent.press(screen.getByRole('checkbox', { name: 'Loved' }));

    await waitFor(() =>
      expect(environment.api.listRecords('reactions')).toMatchObject([
        { targetCollection: 'check-ins', kind: 'love' },
      ]),
    );
  });

  test('leads to the earlier check-ins', async () => {
    await openCheckIn(BEN);

    await pressButton('Recent check-ins');

    expect(await screen.findByText('How your days have been')).toBeOnTheScreen();
  });

  test('lets the author edit a check-in', async () => {
    await openCheckIn(ANN);
    await pressButton('Edit check-in');
    await pickMood('Good');

    await pressButton('Save');

    await waitForCheckIns([{ mood: 4, note: 'Long day' }]);
  });

  test('lets the author delete a check-in after a confirmation', async () => {
    await openCheckIn(ANN);
    await pressButton('Edit check-in');
    await pressButton('Delete check-in');

    await pressButton('Delete');

    await waitForCheckIns([]);
  });

  test('closes when the author deletes the check-in', async () => {
    await openCheckIn(ANN);
    await pressButton('Edit check-in');
    await pressButton('Delete check-in');

    await pressButton('Delete');

    expect(await screen.findByRole('button', { name: 'Check in' })).toBeOnTheScreen();
  });

  test("has no edit button on the partner's check-in", async () => {
    await openCheckIn(BEN);

    expect(screen.queryByRole('button', { name: 'Edit check-in' })).toBeNull();
  });
});
