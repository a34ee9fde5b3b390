import { screen, waitFor } from '@testing-library/react-native';

import { buildErrorResponse } from '@/testing/fake-api';
import { BEN, buildQuestion, TODAY } from '@/testing/fixtures';
import { addSeenReveal, emitServerEvent, renderTogetherTab } from '@/testing/questions';
import { openTab, renderApp } from '@/testing/render-app';
import { TestEnvironment } from '@/testing/test-environment';

let environment;
let api;

beforeEach(() => {
  environment = new TestEnvironment();
  api = environment.api;
});

describe.each([
  {
    side: 'app',
    buildResponse: () => buildErrorResponse(426, 'app_update_required'),
    bannerText: /This app needs an update/,
    errorText: /Please update the app/,
  },
  {
    side: 'server',
    buildResponse: () => Response.json({ code: 'invalid_session' }, { status: 401 }),
    bannerText: /Your server needs an update/,
    errorText: /Your server is too old/,
  },
])('with an outdated $side', ({ buildResponse, bannerText, errorText }) => {
  test('the first sync says so', async () => {
    api.interceptRequest = buildResponse;

    await renderApp(environment);

    expect(await screen.findByText(errorText)).toBeOnTheScreen();
  });

  describe('after a sync', () => {
    beforeEach(async () => {
      api.addRecord('checkIns', { mood: 4, note: 'Cached note' }, BEN);
      await (await environment.startCoupleSession()).services.stopServices();
      api.interceptRequest = buildResponse;
      await renderApp(environment);
      await screen.findByText(bannerText);
    });

    test('cached records stay readable beneath the banner', async () => {
      expect(await screen.findByText('Cached note')).toBeOnTheScreen();
    });

    test('the banner closes once the versions agree', async () => {
      api.interceptRequest = undefined;

      await emitServerEvent(environment);

      await waitFor(() => expect(screen.queryByText(bannerText)).toBeNull());
    });
  });
});

describe('with a newer server', () => {
  test('a check-in with an unknown mood is shown', async () => {
    api.addRecord('checkIns', { mood: 6, note: 'Off the scale' }, BEN);

    await renderApp(environment);

    expect(await screen.findByText('Off the scale')).toBeOnTheScreen();
  });

  test('a plan with an unknown status is listed', async () => {
    api.addRecord('plans', { title: 'Night train', status: 'paused', targetDate: null });
    await renderApp(environment);
    await openTab('Plans');

    await openTab('Future');

    expect(await screen.findByText('Night train')).toBeOnTheScreen();
  });

  test('a question of an unknown category is shown', async () => {
    const question = { ...buildQuestion(TODAY), category: 'seasons' };
    api.setHandler('GET /daily-questions', () => [question]);

    await renderTogetherTab(environment);

    expect(await screen.findByText(question.text)).toBeOnTheScreen();
  });

  test('a reaction of an unknown kind is shown', async () => {
    const { ownAnswer } = addSeenReveal(environment);
    api.addRecord(
      'reactions',
      { targetCollection: 'answers', targetId: ownAnswer.id, kind: 'hug' },
      BEN,
    );

    await renderTogetherTab(environment);

    expect(await screen.findByText('Ben reacted')).toBeOnTheScreen();
  });
});
