import { act, screen } from '@testing-library/react-native';

import { buildErrorResponse, FakeApi } from '@/testing/fake-api';
import { findButton, findTab, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(() => {
  environment = new TestEnvironment();
});

describe('the restore screen', () => {
  const notice = { partnerName: 'Ben', unsharedReflectionCount: 0 };

  beforeEach(() => {
    environment.api.user.restoreStatus = 'unconfirmed';
    environment.api.setHandler('GET /me/restore', () => notice);
  });

  test('does not sync the closed couple', async () => {
    await renderApp(environment);
    await findButton('Continue with Ben');

    expect(environment.api.listRequestBodies('GET /sync')).toEqual([]);
  });

  test('loads again after a failure', async () => {
    const { api } = environment;
    api.setHandler('GET /me/restore', () => buildErrorResponse(503, 'service_unavailable'));
    await renderApp(environment);
    await findButton('Try again');
    api.setHandler('GET /me/restore', () => notice);

    await pressButton('Try again');

    expect(await findButton('Continue with Ben')).toBeOnTheScreen();
  });

  test('shows the wait although the response to continuing was lost', async () => {
    environment.api.setHandler('POST /me/restore/continue', () => {
      environment.api.user.restoreStatus = 'waiting';
      throw new Error('Network request failed');
    });
    await renderApp(environment);

    await pressButton('Continue with Ben');

    expect(await screen.findByText('Waiting for Ben')).toBeOnTheScreen();
    expect(screen.queryByText(/Couldn't reach/)).toBeNull();
  });
});

describe('the list of lost changes', () => {
  async function rollBackAndReview(restoredApi = new FakeApi()) {
    await renderApp(environment);
    await findTab('Home');
    environment.api.setHandler('GET /sync', (_body, query) => ({
      ...restoredApi.buildSyncPage(),
      cursor: 'restored-cursor',
      isRolledBack: query.get('since') === 'cursor',
    }));
    await act(() => environment.network.emitEvent());
    await pressButton('Review');
  }

  test('says that a sealed capsule cannot come back, and does not offer to send it', async () => {
    const opensAt = '2031-05-07T09:00:00Z';
    environment.api.addRecord('memories', { title: 'Later', isCapsule: true, opensAt });

    await rollBackAndReview();

    expect(await screen.findByText(/It can't come back/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Send/)).toBeNull();
  });

  test("warns if the partner's account is another one", async () => {
    environment.api.addRecord('gratitudes', { text: 'Thanks' });
    const restoredApi = new FakeApi();
    Object.assign(restoredApi.partner, { id: 'cam-id', displayName: 'Cam' });

    await rollBackAndReview(restoredApi);

    expect(await screen.findByText(/space with Ben. Your partner now, Cam/)).toBeOnTheScreen();
  });
});
