import { act, screen, waitFor } from '@testing-library/react-native';

import { ANN, BEN, COUPLE, NOW } from '@/testing/fixtures';
import { pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const MARK_SEEN = 'POST /couples/couple-id/seen';
const UNSEEN_ROW = /heartbeat.*, something new$/;
const SENT_AT = '2027-01-08T11:48:00Z';
const HEARTBEAT = {
  id: 'signal-id',
  senderId: BEN.id,
  kind: 'heartbeat',
  pattern: [20, 30],
  sentAt: SENT_AT,
  seenAt: null,
};

let environment;

function addSignal(fields = {}) {
  const signal = environment.api.addRecord('signals', { ...HEARTBEAT, ...fields });
  if (signal.senderId === BEN.id)
    environment.api.addUnseenItem('signals', signal).createdAt = signal.sentAt;
}

function openPush(signalId = 'signal-id') {
  environment.adapters.notifications.openNotification({
    kind: 'signal',
    coupleId: COUPLE.id,
    signalId,
  });
}

function waitForHapticCount(expectedCount: number) {
  return waitFor(() =>
    expect(environment.adapters.haptics.playedHaptics).toHaveLength(expectedCount),
  );
}

/** Leaves the phone signed in, with a cache that has no signal. */
async function syncAndCloseApp() {
  await renderApp(environment);
  await screen.findByText('Ann & Ben');
  await screen.unmount();
}

beforeEach(() => {
  environment = new TestEnvironment();
});

test("Home shows the partner's latest signal, not the viewer's later one", async () => {
  addSignal({ kind: 'thinking', createdAt: SENT_AT });
  addSignal({ id: 'own-id', senderId: ANN.id, sentAt: NOW });

  await renderApp(environment);

  expect(await screen.findByText('Ben is thinking of you')).toBeOnTheScreen();
  expect(screen.getByText('12 minutes ago')).toBeOnTheScreen();
});

describe('a heartbeat opened from Home', () => {
  beforeEach(async () => {
    addSignal();
    await renderApp(environment);
    await screen.findByLabelText(UNSEEN_ROW);
  });

  test('plays one haptic per beat', async () => {
    await pressButton(UNSEEN_ROW);

    await waitForHapticCount(3);
  });

  test('can be replayed', async () => {
    await pressButton(UNSEEN_ROW);
    await waitForHapticCount(3);

    await pressButton('Feel it again');

    await waitForHapticCount(6);
  });

  test('is no longer new', async () => {
    await pressButton(UNSEEN_ROW);

    await pressButton('Back');

    await screen.findByText('Ann & Ben');
    await waitFor(() => expect(screen.queryByLabelText(UNSEEN_ROW)).toBeNull());
  });

  test('is no longer new after playing offline', async () => {
    await act(() => environment.network.setOnline(false));
    await pressButton(UNSEEN_ROW);

    await pressButton('Back');

    await screen.findByText('Ann & Ben');
    await waitFor(() => expect(screen.queryByLabelText(UNSEEN_ROW)).toBeNull());
  });

  test('plays offline, and is marked seen after reconnecting', async () => {
    await act(() => environment.network.setOnline(false));
    await pressButton(UNSEEN_ROW);
    await waitForHapticCount(3);
    await pressButton('Back');

    await act(() => environment.network.setOnline(true));

    await waitFor(() => expect(environment.api.listRequestBodies(MARK_SEEN)).toHaveLength(1));
  });
});

test('playing the newest of several heartbeats marks them all as seen', async () => {
  addSignal();
  addSignal({ id: 'second-id' });
  await renderApp(environment);

  await pressButton(/^2 heartbeats/);

  await waitFor(() => expect(environment.api.listRecords('unseenItems')).toEqual([]));
});

test('opening a second heartbeat stops the first', async () => {
  addSignal({ pattern: [2000, 2000] });
  addSignal({ id: 'second-id' });
  await renderApp(environment);
  await screen.findByLabelText(UNSEEN_ROW);
  jest.useFakeTimers();
  await act(() => openPush());
  await act(() => jest.advanceTimersByTimeAsync(1000));

  await act(() => openPush('second-id'));
  await act(() => jest.advanceTimersByTimeAsync(5000));

  jest.useRealTimers();
  expect(environment.adapters.haptics.playedHaptics).toHaveLength(1 + 3);
});

describe('a push that starts the app', () => {
  beforeEach(async () => {
    await syncAndCloseApp();
    openPush();
  });

  test('plays its heartbeat once sync has stored it', async () => {
    addSignal();

    await renderApp(environment);

    await waitForHapticCount(3);
  });

  test('plays its heartbeat after reconnecting, if the phone was offline', async () => {
    addSignal();
    environment.network.setOnline(false);
    await renderApp(environment);
    await screen.findByRole('button', { name: 'Try again' });

    await act(() => environment.network.setOnline(true));

    await waitForHapticCount(3);
  });

  test('reports a signal that sync does not carry', async () => {
    await renderApp(environment);

    expect(await screen.findByText('This signal is no longer here.')).toBeOnTheScreen();
  });
});

describe('the list of recent signals', () => {
  async function openList() {
    await renderApp(environment);
    await pressButton('Everything from Ben');
    await pressButton('Recent signals');
  }

  test('does not show the sender that a signal is unseen', async () => {
    addSignal({ senderId: ANN.id });

    await openList();

    await screen.findByText('You sent a heartbeat');
    expect(screen.queryByText('New')).toBeNull();
  });

  test('plays an own heartbeat without marking it seen', async () => {
    addSignal({ senderId: ANN.id });
    await openList();

    await pressButton('Play');

    await waitForHapticCount(3);
    expect(environment.api.listRequestBodies(MARK_SEEN)).toEqual([]);
  });

  test('omits cached signals older than 30 days', async () => {
    addSignal({ sentAt: '2026-12-01T12:00:00Z' });

    await openList();

    expect(await screen.findByText("Let Ben know they're on your mind.")).toBeOnTheScreen();
  });
});
