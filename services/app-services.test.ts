import { ANN } from '@/testing/fixtures';
import { TestEnvironment } from '@/testing/test-environment';

import { AppServices } from './app-services';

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

test('a stop during the start leaves no socket open', async () => {
  const environment = new TestEnvironment();
  await environment.storeSession();
  const services = new AppServices(environment.adapters, environment.serverConfig);

  await Promise.all([services.startServices(), services.stopServices()]);

  expect(environment.network.sockets[0].close).toHaveBeenCalled();
});
