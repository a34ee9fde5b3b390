import { screen, waitFor } from '@testing-library/react-native';

import { DraftStore } from '@/services/outbox/draft-store';
import { Outbox, readOutboxEntries } from '@/services/outbox/outbox';
import {
  buildCoverMutation,
  buildSeenMutation,
  buildStartDateMutation,
} from '@/services/outbox/outbox-entry';
import { buildErrorResponse } from '@/testing/fake-api';
import { COUPLE, SCOPE, TODAY } from '@/testing/fixtures';
import { emitServerEvent } from '@/testing/questions';
import { findButton, pressButton, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

const PLAN = { id: 'plan-id', title: 'Ramen', status: 'planned', targetDate: null };

let environment;

function storeMutation(mutation) {
  const { keyValueStore, clock } = environment.adapters;
  return new Outbox(keyValueStore, SCOPE, clock).enqueueMutation(mutation);
}

function storeEdit(target: string, baseRecord, fields) {
  return storeMutation({
    target,
    operation: 'update',
    recordId: baseRecord.id,
    fields,
    baseRecord,
  });
}

async function reviewPlanEdit() {
  await storeEdit('plans', PLAN, { title: 'Udon' });
  await renderApp(environment);
  await pressButton('Review');
}

beforeEach(() => {
  environment = new TestEnvironment();
});

describe('a conflicting edit', () => {
  beforeEach(() => {
    environment.api.addRecord('plans', { ...PLAN, title: 'Soba' });
    return reviewPlanEdit();
  });

  test('shows both versions', async () => {
    expect(await screen.findAllByText(/^(Udon|Soba)$/)).toHaveLength(2);
  });

  test('can replace the current version', async () => {
    await pressButton('Use mine');

    await waitFor(() =>
      expect(environment.api.listRecords('plans')).toMatchObject([{ title: 'Udon' }]),
    );
  });

  test('can give way to the current version', async () => {
    await pressButton('Keep current');
    await pressButton('Discard');

    await screen.findByText('Nothing needs your attention.');
    expect(environment.api.listRecords('plans')).toMatchObject([{ title: 'Soba' }]);
  });

  test('can be added as new once its record is deleted', async () => {
    environment.api.removeRecord('plans', PLAN.id);

    await emitServerEvent(environment);

    expect(await findButton('Add as new')).toBeOnTheScreen();
  });
});

describe('an edit of a deleted record', () => {
  beforeEach(reviewPlanEdit);

  test('offers no retry', () => {
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('can be added as a new record', async () => {
    await pressButton('Add as new');

    await screen.findByText('Nothing needs your attention.');
    expect(environment.api.listRecords('plans')).toMatchObject([
      { title: 'Udon', status: 'planned' },
    ]);
  });
});

test('drafts are on the same screen as refused edits', async () => {
  await new DraftStore(environment.adapters.keyValueStore, SCOPE).saveDraft('gratitude', 'For tea');

  await reviewPlanEdit();

  expect(await screen.findByText('For tea')).toBeOnTheScreen();
});

describe('a refused edit of an anniversary', () => {
  beforeEach(async () => {
    const anniversary = {
      id: 'deleted-id',
      title: 'Trip',
      date: '2027-01-10',
      recursYearly: false,
    };
    await storeEdit('anniversaries', anniversary, { title: 'Refused trip' });
    await renderApp(environment);
    await findButton('Review');
  });

  test("is not in Home's countdown", () => {
    expect(screen.queryByText(/Refused trip/)).toBeNull();
  });

  test('is not in the widget', async () => {
    await waitFor(() => expect(environment.adapters.widgets.data.anniversaries).toEqual([]));
  });
});

test('a refused start date is not in the widget', async () => {
  environment.api.setHandler('PATCH /couples/couple-id', () =>
    buildErrorResponse(422, 'invalid_start_date'),
  );
  await storeMutation(buildStartDateMutation('2027-01-09', COUPLE.startDate));

  await renderApp(environment);

  await findButton('Review');
  await waitFor(() => expect(environment.adapters.widgets.data.startDate).toBe(COUPLE.startDate));
});

test('a queued cover does not hide a queued start date', async () => {
  environment.api.setHandler('PATCH /couples/couple-id', () => new Response(null, { status: 503 }));
  await storeMutation(buildStartDateMutation('2020-02-02', COUPLE.startDate));
  await storeMutation(buildCoverMutation(null));

  await renderApp(environment);

  await waitFor(() => expect(environment.adapters.widgets.data.startDate).toBe('2020-02-02'));
});

test("an edit of a deleted plan's step cannot be added as new", async () => {
  environment.api.removeRecord('plans', PLAN.id);
  await storeEdit('planSteps', { id: 'step-id', planId: PLAN.id }, { text: 'Book a table' });
  await renderApp(environment);

  await pressButton('Review');

  await screen.findByText('Book a table');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Add as new' })).toBeNull());
});

test('a conflicting photo answer cannot be added as a second answer', async () => {
  const answer = { id: 'answer-id', text: null, photoKey: 'first-key' };
  const photoKey = `queued-photos/${SCOPE.userId}/${SCOPE.coupleId}/photo.jpg`;
  environment.adapters.fileStore.paths.add(photoKey);
  environment.api.addRecord('answers', { ...answer, questionDate: TODAY, photoKey: 'second-key' });
  await storeEdit('answers', answer, { photoKey });
  await renderApp(environment);

  await pressButton('Review');

  await findButton('Use mine');
  expect(screen.queryByRole('button', { name: 'Add as new' })).toBeNull();
});

test('a refused seen mark is not counted as a change', async () => {
  environment.api.setHandler('POST /couples/couple-id/seen', () =>
    buildErrorResponse(422, 'invalid_request'),
  );
  await storeMutation(buildSeenMutation('memories', ['memory-id']));
  await storeEdit('plans', PLAN, { title: 'Udon' });

  await renderApp(environment);

  await waitFor(async () => {
    const entries = await readOutboxEntries(environment.adapters.keyValueStore, SCOPE);
    expect(entries.map(({ status }) => status)).toEqual(['failed', 'failed']);
  });
  expect(screen.getByText("Couldn't sync 1 change")).toBeOnTheScreen();
});
