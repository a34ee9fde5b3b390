import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { MAX_PATTERN_DURATION_MS } from '@/constants/limits';
import { buildErrorResponse } from '@/testing/fake-api';
import { NOW } from '@/testing/fixtures';
import { pressButton, renderApp, restartApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';
import { DEFAULT_HEARTBEAT_PATTERN } from '@/utils/heartbeat-pattern';

const SEND_SIGNAL = 'POST /signals';

let environment;

function listSentSignals() {
  return environment.api.listRequestBodies(SEND_SIGNAL);
}

function countIdempotencyKeys() {
  const requests = environment.api.requests.filter(({ route }) => route === SEND_SIGNAL);
  return new Set(requests.map(({ headers }) => headers.get('Idempotency-Key'))).size;
}

function listHapticKinds() {
  return environment.adapters.haptics.playedHaptics.map(({ kind }) => kind);
}

async function tapBeats(offsetsMs: number[]) {
  const pad = await screen.findByRole('button', { name: 'Tap a beat' });
  for (const offsetMs of offsetsMs) {
    environment.now = new Date(Date.parse(NOW) + offsetMs);
    await fireEvent(pad, 'pressIn');
    environment.now = new Date(environment.now.getTime() + 40);
    await fireEvent.press(pad);
  }
}

async function sendSignal(buttonName: string) {
  await pressButton(buttonName);
  await screen.findByText('Sent to Ben');
}

beforeEach(async () => {
  environment = new TestEnvironment();
  environment.api.setHandler(SEND_SIGNAL, () => ({}));
  await renderApp(environment);
});

test.each([
  ['Thinking of you', { kind: 'thinking', pattern: [] }],
  ['Heartbeat', { kind: 'heartbeat', pattern: DEFAULT_HEARTBEAT_PATTERN }],
])('a tap on %j sends it', async (buttonName, expectedSignal) => {
  await sendSignal(buttonName);

  expect(listSentSignals()).toEqual([expectedSignal]);
});

test('sending gives a light haptic', async () => {
  await sendSignal('Thinking of you');

  expect(listHapticKinds()).toEqual(['light']);
});

test('a second tap during the request sends nothing', async () => {
  let resolveResponse;
  const response = new Promise((resolve) => (resolveResponse = resolve));
  environment.api.setHandler(SEND_SIGNAL, () => response);

  await pressButton('Heartbeat');
  await pressButton('Heartbeat');
  resolveResponse({});

  await screen.findByText('Sent to Ben');
  expect(listSentSignals()).toHaveLength(1);
});

test('a rate-limited signal shows "Slow down a little"', async () => {
  environment.api.setHandler(SEND_SIGNAL, () => buildErrorResponse(429, 'rate_limited'));

  await pressButton('Heartbeat');

  expect(await screen.findByText('Slow down a little')).toBeOnTheScreen();
});

test('each delivered signal has its own idempotency key', async () => {
  await sendSignal('Heartbeat');

  await sendSignal('Heartbeat');

  await waitFor(() => expect(countIdempotencyKeys()).toBe(2));
});

describe('a signal without a response', () => {
  beforeEach(async () => {
    const handler = jest.fn(async () => ({})).mockRejectedValueOnce(new Error('Timed out'));
    environment.api.setHandler(SEND_SIGNAL, handler);
    await pressButton('Heartbeat');
    await screen.findByText(/^Couldn't tell whether it arrived/);
  });

  test('is tried again with the same idempotency key', async () => {
    await sendSignal('Heartbeat');

    expect(countIdempotencyKeys()).toBe(1);
  });

  test('does not absorb a signal that is sent an hour later', async () => {
    environment.now = new Date('2027-01-08T13:00:00Z');

    await sendSignal('Heartbeat');

    expect(countIdempotencyKeys()).toBe(2);
  });
});

test('a signal tapped offline is not sent after reconnecting', async () => {
  await screen.findByText('Ann & Ben');
  await act(() => environment.network.setOnline(false));
  await pressButton('Heartbeat');
  await screen.findByText("You're offline");

  await act(() => environment.network.setOnline(true));
  await restartApp(environment);
  await sendSignal('Thinking of you');

  expect(listSentSignals().map(({ kind }) => kind)).toEqual(['thinking']);
});

test('a long-press on Heartbeat opens the recorder', async () => {
  await fireEvent(await screen.findByRole('button', { name: 'Heartbeat' }), 'longPress');

  expect(await screen.findByText('Tap the heart to start')).toBeOnTheScreen();
});

describe('the recorder', () => {
  beforeEach(() => pressButton('Record a heartbeat'));

  test('sends the intervals between the starts of the taps', async () => {
    await tapBeats([0, 200, 850]);

    await sendSignal('Send');

    expect(listSentSignals()).toEqual([{ kind: 'heartbeat', pattern: [200, 650] }]);
  });

  test("counts a screen reader's activation as a tap", async () => {
    await pressButton('Tap a beat');

    expect(await screen.findByText('1 beat')).toBeOnTheScreen();
  });

  test('cannot send a single tap', async () => {
    await tapBeats([0]);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('finishes after 20 intervals', async () => {
    await tapBeats(Array.from({ length: 23 }, (_, index) => index * 100));

    expect(await screen.findByText('21 beats recorded')).toBeOnTheScreen();
  });

  test('previews one haptic per beat', async () => {
    await tapBeats([0, 100, 200]);
    environment.adapters.haptics.playedHaptics.length = 0;

    await pressButton('Preview');

    await waitFor(() => expect(listHapticKinds()).toEqual(['heavy', 'heavy', 'heavy']));
  });

  test('discards the earlier taps on "Start again"', async () => {
    await tapBeats([0, 200]);

    await pressButton('Start again');
    await tapBeats([9000, 9300]);
    await sendSignal('Send');

    expect(listSentSignals()).toEqual([{ kind: 'heartbeat', pattern: [300] }]);
  });

  test('asks before closing on a recording', async () => {
    await tapBeats([0, 200]);

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('starts again at the next tap if the time ran out after one', async () => {
    const pad = await screen.findByRole('button', { name: 'Tap a beat' });
    jest.useFakeTimers();
    await fireEvent.press(pad);
    await act(() => jest.advanceTimersByTime(MAX_PATTERN_DURATION_MS));
    jest.useRealTimers();
    await screen.findByText('Tap at least twice');

    await tapBeats([9000, 9300]);

    expect(screen.getByText('2 beats')).toBeOnTheScreen();
  });

  test('keeps the recording if sending fails', async () => {
    await tapBeats([0, 200]);
    await act(() => environment.network.setOnline(false));
    await pressButton('Send');
    await screen.findByText("You're offline");

    await act(() => environment.network.setOnline(true));
    await sendSignal('Send');

    expect(listSentSignals()).toEqual([{ kind: 'heartbeat', pattern: [200] }]);
  });
});
