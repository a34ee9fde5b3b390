import { ANN } from '@/testing/fixtures';
import { TestEnvironment } from '@/testing/test-environment';

test('crash reports carry the id of the signed-in user', async () => {
  const environment = new TestEnvironment();

  await environment.startCoupleSession();

  expect(environment.adapters.crashReporter.userId).toBe(ANN.id);
});

test('crash reports carry no user id after sign-out', async () => {
  const environment = new TestEnvironment();
  const { services } = await environment.startCoupleSession();

  await services.session.signOut();

  expect(environment.adapters.crashReporter.userId).toBeNull();
});
