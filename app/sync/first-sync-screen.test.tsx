import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fake-api';
import { findTab, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;

beforeEach(async () => {
  environment = new TestEnvironment();
  const { api } = environment;
  api.setHandler('GET /sync', (_body, query) =>
    query.has('since')
      ? buildErrorResponse(503, 'service_unavailable')
      : { ...api.buildSyncPage(), hasMore: true, progress: 0.4 },
  );
  await renderApp(environment);
});

test('the progress of the stored pages is shown', async () => {
  await waitFor(() =>
    expect(screen.getByLabelText('Sync progress')).toHaveAccessibilityValue({ now: 40 }),
  );
});

test('an interrupted first sync can be resumed', async () => {
  await screen.findByText(/unavailable right now/);
  environment.api.setHandler('GET /sync', () => environment.api.buildSyncPage('cursor'));

  await pressButton('Try again');

  expect(await findTab('Home')).toBeOnTheScreen();
});
