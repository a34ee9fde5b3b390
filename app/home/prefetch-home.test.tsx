import { render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/app/app';
import { createDeferred } from '@/testing/deferred';
import { BEN, buildQuestion, TODAY } from '@/testing/fixtures';
import { TestEnvironment } from '@/testing/test-environment';

import { prefetchHome } from './prefetch-home';

let environment;

/** Launches the app, and resolves to the texts of the first commit that has the tab bar. */
async function listFirstRenderTexts() {
  const { adapters, serverConfig } = environment;
  // `screen` works only after `render` has resolved, so the launch waits for that.
  const launch = createDeferred();
  const { items } = adapters.secureStorage;
  adapters.secureStorage.getItem = (key) => launch.promise.then(() => items.get(key) ?? null);
  const onRender = jest.fn();
  await render(
    <Profiler id="app" onRender={onRender}>
      <App adapters={adapters} serverConfig={serverConfig} />
    </Profiler>,
  );
  const commits = [];
  onRender.mockImplementation(() =>
    commits.push(screen.queryAllByText(/./).map(({ children }) => children.join(''))),
  );
  launch.resolve();
  await screen.findByText('Home');
  onRender.mockReset();
  return commits.find((texts) => texts.includes('Home'));
}

beforeEach(async () => {
  environment = new TestEnvironment();
  const { api, network } = environment;
  api.addRecord('anniversaries', { title: 'First date', date: '2020-01-10', recursYearly: true });
  api.addUnseenItem('gratitudes', api.addRecord('gratitudes', { text: 'For the soup' }, BEN));
  await (await environment.startCoupleSession()).services.stopServices();
  network.setOnline(false);
});

test("Home's first render holds its records", async () => {
  expect(await listFirstRenderTexts()).toEqual(
    expect.arrayContaining(['First date', 'For the soup', buildQuestion(TODAY).text]),
  );
});

test('a session that ends during the prefetch causes no error', async () => {
  const services = await environment.startServices();
  const stalledRead = createDeferred();
  jest
    .spyOn(environment.adapters.keyValueStore, 'getAllKeys')
    .mockReturnValueOnce(stalledRead.promise);

  const [prefetch] = await Promise.allSettled([prefetchHome(services), services.session.signOut()]);

  expect(prefetch.status).toBe('fulfilled');
});
