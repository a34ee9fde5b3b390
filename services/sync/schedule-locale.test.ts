import { buildQuestion, TODAY } from '@/testing/fixtures';
import { TestEnvironment } from '@/testing/test-environment';

test('a new locale replaces the text of cached questions', async () => {
  const environment = new TestEnvironment();
  const { account, cache, sync } = await environment.startCoupleSession();
  await sync.requestSync();
  const translatedQuestion = { ...buildQuestion(TODAY), text: '¿Adónde vamos?' };
  environment.api.setHandler('GET /daily-questions', () => [translatedQuestion]);

  await account.applyUserChanges({ locale: 'es' });
  await sync.requestSync();

  expect(await cache.listItems('schedule')).toContainEqual({ ...translatedQuestion, id: TODAY });
});
