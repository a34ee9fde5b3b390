import { screen, waitFor } from '@testing-library/react-native';

import { Outbox } from '@/services/outbox/outbox';
import { buildErrorResponse } from '@/testing/fake-api';
import { SCOPE } from '@/testing/fixtures';
import { fillField, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const CREATE_PLAN = 'POST /couples/couple-id/plans';

let environment;

function listSentTitles() {
  return environment.api.listRequestBodies(CREATE_PLAN).map(({ title }) => title);
}

beforeEach(async () => {
  environment = new TestEnvironment();
  environment.api.setHandler(CREATE_PLAN, () => {
    environment.api.setHandler(CREATE_PLAN, undefined);
    return buildErrorResponse(422, 'invalid_request');
  });
  const outbox = new Outbox(environment.adapters.keyValueStore, SCOPE, environment.adapters.clock);
  await outbox.enqueueMutation({
    target: 'plans',
    operation: 'create',
    recordId: 'plan-id',
    fields: { title: 'Ramen' },
  });
  await renderApp(environment);
  await pressButton('Review');
});

test('a refused write shows its text and the reason', async () => {
  expect(await screen.findByText('Ramen')).toBeOnTheScreen();
  expect(screen.getByText(/wasn't accepted/)).toBeOnTheScreen();
});

test('a refused write can be retried', async () => {
  await pressButton('Retry');

  await waitFor(() => expect(listSentTitles()).toEqual(['Ramen', 'Ramen']));
});

test('a refused write can be edited', async () => {
  await pressButton('Edit');
  await fillField('Title', 'Udon');

  await pressButton('Save');

  await waitFor(() => expect(listSentTitles()).toEqual(['Ramen', 'Udon']));
});

test('a refused write can be copied', async () => {
  await pressButton('Copy');

  expect(environment.adapters.sharing.copyText).toHaveBeenCalledWith('Ramen');
});

test('a refused write can be discarded after a confirmation', async () => {
  await pressButton('Discard');
  await screen.findByText('Discard this change?');

  await pressButton('Discard');

  expect(await screen.findByText('Nothing needs your attention.')).toBeOnTheScreen();
});
