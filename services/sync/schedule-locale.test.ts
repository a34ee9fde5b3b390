import { waitFor } from '@testing-library/react-native';

import { buildQuestion, TODAY } from '@/testing/fixtures';
import { TestEnvironment } from '@/testing/test-environment';

let environment;
let session;

function serveQuestion(textsByLocale) {
  environment.api.setHandler('GET /daily-questions', (_body, query) => [
    { ...buildQuestion(TODAY), text: textsByLocale[query.get('locale')] },
  ]);
}

async function syncTodaysText() {
  await session.sync.requestSync();
  return (await session.cache.listItems('schedule')).find(({ id }) => id === TODAY).text;
}

beforeEach(async () => {
  environment = new TestEnvironment();
  session = await environment.startCoupleSession();
});

test('a new language replaces the text of cached questions', async () => {
  serveQuestion({ es: '¿Adónde vamos?' });

  await session.services.preferences.updatePreferences({ language: 'es' });

  expect(await syncTodaysText()).toBe('¿Adónde vamos?');
});

test('a corrected wording replaces the text of cached questions', async () => {
  const { api } = environment;
  serveQuestion({ en: 'Where next?' });

  api.setHandler('GET /sync', () => ({ ...api.buildSyncPage('cursor'), questionsDigest: 'new' }));

  expect(await syncTodaysText()).toBe('Where next?');
});

test('a language chosen offline reaches the server after a reconnect', async () => {
  environment.network.setOnline(false);
  await session.services.preferences.updatePreferences({ language: 'de' });
  await session.sync.requestSync();
  expect(environment.api.user.locale).toBe('en');

  environment.network.setOnline(true);

  await waitFor(() => expect(environment.api.user.locale).toBe('de'));
});

test("opening the app replaces the language that the user's other phone reported", async () => {
  environment.api.user.locale = 'de';

  environment.emitForeground();

  await waitFor(() => expect(environment.api.user.locale).toBe('en'));
});
