import type { AppDriver } from './support/app-driver';
import { expect, test } from './support/fixtures';
import { launchFromLatestPush, openLatestPush, registerDevice } from './support/pushes';
import type { ApiUser } from './support/test-server';

function countPlayedBeats(app: AppDriver) {
  return app.page.evaluate(
    () => window.standIns.haptics.playedHaptics.filter(({ kind }) => kind === 'heavy').length,
  );
}

function listPlayedIntervalsMs(app: AppDriver) {
  return app.page.evaluate(() => {
    const timesMs = window.standIns.haptics.playedHaptics.map(({ timeMs }) => timeMs);
    return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
  });
}

async function listSignals(user: ApiUser) {
  return (await user.getSyncPage()).signals;
}

/** From here on the page's time advances only with `runFor`. */
function pauseClock(app: AppDriver) {
  return app.page.clock.pauseAt('2027-01-08T12:10:00Z');
}

test('acceptance 5: opening the push of a heartbeat plays its pattern', async ({
  server,
  openApp,
}) => {
  const { ann, ben } = await server.createPairedUsers();
  await registerDevice(ben);
  const [annApp, benApp] = await Promise.all([openApp(ann), openApp(ben)]);

  await annApp.pressButton('Heartbeat');
  await expect.poll(() => ben.listPushes(), { timeout: 10_000 }).toHaveLength(1);
  await expect(benApp.getText('Ann sent a heartbeat')).toBeVisible();
  await pauseClock(benApp);
  await openLatestPush(benApp, ben);
  await expect(benApp.getButton('Feel it again')).toBeVisible();
  await benApp.page.clock.runFor(3000);

  const [{ pattern }] = await listSignals(ben);
  expect(pattern).not.toEqual([]);
  // The fake clock rounds to whole milliseconds. A precision of -1 allows 5 ms.
  const expectedIntervalsMs = pattern.map((intervalMs) => expect.closeTo(intervalMs, -1));
  expect(await listPlayedIntervalsMs(benApp)).toEqual(expectedIntervalsMs);
});

test('a push that starts the app opens its heartbeat and marks it seen', async ({
  server,
  openApp,
}) => {
  const { ann, ben } = await server.createPairedUsers();
  await registerDevice(ben);
  const app = await openApp(ben);
  await expect(app.getText('Ben & Ann')).toBeVisible();
  let releaseSync;
  const syncGate = new Promise((resolve) => (releaseSync = resolve));
  await app.page.route('**/sync*', (route) => syncGate.then(() => route.continue()));
  await ann.callApi('POST', '/signals', { kind: 'heartbeat', pattern: [200, 400] });

  await launchFromLatestPush(app, ben);
  await expect(app.getText('Signal')).toBeVisible();
  releaseSync();

  await expect.poll(() => countPlayedBeats(app)).toBe(3);
  await expect.poll(() => listSignals(ben)).toMatchObject([{ seenAt: expect.any(String) }]);
});

test('a long-press records a pattern for up to five seconds', async ({ server, openApp }) => {
  const { ann, ben } = await server.createPairedUsers();
  const app = await openApp(ann);
  await app.getButton('Heartbeat').hover();
  await app.page.mouse.down();
  await expect(app.getText('Tap the heart to start')).toBeVisible();
  await app.page.mouse.up();
  await app.getButton('Tap a beat').hover();
  await pauseClock(app);

  for (const delayMs of [200, 650, 4150]) {
    await app.pressButton('Tap a beat');
    await app.page.clock.runFor(delayMs);
  }
  await expect(app.getText('3 beats recorded')).toBeVisible();
  await app.pressButton('Send');

  await expect.poll(() => listSignals(ben)).toMatchObject([{ pattern: [200, 650] }]);
});

test('acceptance 6: a 31st signal in an hour is not sent', async ({ server, openApp }) => {
  const { ann, ben } = await server.createPairedUsers();
  await Promise.all(
    Array.from({ length: 30 }, () => ann.callApi('POST', '/signals', { kind: 'thinking' })),
  );
  const app = await openApp(ann);

  await app.pressButton('Thinking of you');

  await expect(app.getText('Slow down a little')).toBeVisible();
  expect(await listSignals(ben)).toHaveLength(30);
});

test('a signal tapped offline is not queued', async ({ server, openApp }) => {
  const { ann, ben } = await server.createPairedUsers();
  const app = await openApp(ann);
  await expect(app.getText('Ann & Ben')).toBeVisible();
  await app.setOffline(true);
  await app.pressButton('Heartbeat');
  await expect(app.getText("You're offline")).toBeVisible();

  await app.setOffline(false);
  await app.restartApp();
  await app.pressButton('Thinking of you');

  await expect(app.getText('Sent to Ben')).toBeVisible();
  expect(await listSignals(ben)).toMatchObject([{ kind: 'thinking' }]);
});
