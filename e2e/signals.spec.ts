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

function sendHeartbeat(user: ApiUser) {
  return user.callApi('POST', '/signals', { kind: 'heartbeat', pattern: [200, 400] });
}

/** From here on the page's time advances only with `runFor`. */
function pauseClock(app: AppDriver) {
  return app.page.clock.pauseAt('2027-01-08T12:10:00Z');
}

/** Delays every sync request until the returned function is called. */
async function pauseSyncRequests(app: AppDriver) {
  let resumeSyncRequests;
  const resumePromise = new Promise((resolve) => (resumeSyncRequests = resolve));
  await app.page.route('**/sync*', (route) => resumePromise.then(() => route.continue()));
  return resumeSyncRequests;
}

test.describe('a heartbeat', () => {
  let ann: ApiUser;
  let ben: ApiUser;
  let benApp: AppDriver;

  test.beforeEach(async ({ server, openApp }) => {
    ({ ann, ben } = await server.createPairedUsers());
    await registerDevice(ben);
    benApp = await openApp(ben);
    await expect(benApp.getText('Ben & Ann')).toBeVisible();
  });

  test('is pushed to the partner within 10 seconds (acceptance 5)', async ({ openApp }) => {
    const annApp = await openApp(ann);

    await annApp.pressButton('Heartbeat');

    await expect.poll(() => ben.listPushes(), { timeout: 10_000 }).toHaveLength(1);
  });

  test('plays its pattern when its push is opened (acceptance 5)', async ({ openApp }) => {
    const annApp = await openApp(ann);
    await annApp.pressButton('Heartbeat');
    await benApp.getText('A heartbeat').waitFor();
    await pauseClock(benApp);

    await openLatestPush(benApp, ben);
    // The screen receives its cached signals through a timer, which the paused clock delays.
    await expect(async () => {
      await benApp.page.clock.runFor(10);
      expect(await benApp.getButton('Feel it again').isVisible()).toBe(true);
    }).toPass();
    await benApp.page.clock.runFor(3000);

    const [{ pattern }] = await listSignals(ben);
    expect(pattern).not.toEqual([]);
    // The fake clock rounds to whole milliseconds. A precision of -1 allows 5 ms.
    const expectedIntervalsMs = pattern.map((intervalMs) => expect.closeTo(intervalMs, -1));
    expect(await listPlayedIntervalsMs(benApp)).toEqual(expectedIntervalsMs);
  });

  test("appears on the partner's Home", async () => {
    await sendHeartbeat(ann);

    await expect(benApp.getText('A heartbeat')).toBeVisible();
  });

  test('plays once it has synced, when its push starts the app', async () => {
    const resumeSyncRequests = await pauseSyncRequests(benApp);
    await sendHeartbeat(ann);
    await launchFromLatestPush(benApp, ben);
    await benApp.getText('Signal').waitFor();

    resumeSyncRequests();

    await expect.poll(() => countPlayedBeats(benApp)).toBe(3);
  });

  test('is marked seen when its push starts the app', async () => {
    await benApp.page.goto('about:blank');
    await sendHeartbeat(ann);

    await launchFromLatestPush(benApp, ben);

    await expect.poll(() => listSignals(ben)).toMatchObject([{ seenAt: expect.any(String) }]);
  });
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
