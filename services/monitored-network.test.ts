import { waitFor } from '@testing-library/react-native';

import { API_HEADERS } from '@/testing/fake-api';
import { NOW } from '@/testing/fixtures';
import { TestEnvironment } from '@/testing/test-environment';

import { SERVER_TIME_HEADER } from './monitored-network';

let environment;
let session;

function createPlan() {
  return session.outbox.enqueueMutation({
    target: 'plans',
    operation: 'create',
    recordId: 'plan-id',
    fields: { title: 'Ramen' },
  });
}

beforeEach(() => {
  environment = new TestEnvironment();
});

describe('after a reconnect that the platform does not report', () => {
  beforeEach(async () => {
    session = await environment.startCoupleSession();
    environment.network.setOnline(false);
  });

  test('a save is sent', async () => {
    environment.network.isOnline = true;

    await createPlan();

    await waitFor(() => expect(environment.api.listRecords('plans')).toHaveLength(1));
  });

  test('a return to the foreground sends what was queued', async () => {
    await createPlan();
    await session.sync.stopSyncing();
    environment.network.isOnline = true;

    environment.emitForeground();

    await waitFor(() => expect(environment.api.listRecords('plans')).toHaveLength(1));
  });

  test("a proxy's response proves no connection", async () => {
    environment.network.isOnline = true;
    environment.api.interceptRequest = () => new Response('Sign in to Wi-Fi');

    await session.sync.requestSync();

    expect(session.services.device.getState().isOnline).toBe(false);
  });

  test("a failed request restores the platform's report", async () => {
    environment.network.isOnline = true;
    await session.sync.requestSync();
    environment.network.isOnline = false;

    await session.sync.requestSync();

    expect(session.services.device.getState().isOnline).toBe(false);
  });
});

describe.each([
  ['three minutes fast', '2027-01-08T12:03:00Z'],
  ['a day slow', '2027-01-07T12:00:00Z'],
])('with a phone clock that is %s', (_name, phoneTime) => {
  beforeEach(async () => {
    environment.now = new Date(phoneTime);
    const headers = { ...API_HEADERS, [SERVER_TIME_HEADER]: NOW };
    environment.api.setHandler('GET /me', () => Response.json(environment.api.user, { headers }));
    session = await environment.startCoupleSession();
  });

  test("screens get the server's time", () => {
    expect(session.services.device.getState().now).toEqual(new Date(NOW));
  });

  test("a new record has the server's time", async () => {
    await createPlan();

    await session.sender.retryImmediately();

    expect(environment.api.listRecords('plans')).toMatchObject([{ createdAt: NOW }]);
  });

  test('an offline launch keeps the correction', async () => {
    environment.network.setOnline(false);

    const services = await environment.startServices();

    expect(services.device.getState().now).toEqual(new Date(NOW));
  });
});
