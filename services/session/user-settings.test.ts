import { QueryClient } from '@tanstack/react-query';

import { readItemsByPrefix } from '@/services/platform/storage';
import { createUpgradedEnvironment, ESTABLISHED_COUPLE } from '@/testing/release-storage';

import { SessionManager } from './session-manager';
import { buildSettingKey } from './user-settings';

const { userId } = ESTABLISHED_COUPLE.scope;

let environment;
let manager;

async function readSettings() {
  const items = await readItemsByPrefix(
    environment.adapters.keyValueStore,
    buildSettingKey(userId, ''),
  );
  return Object.fromEntries([...items].map(([name, json]) => [name, JSON.parse(json)]));
}

beforeEach(async () => {
  environment = createUpgradedEnvironment(ESTABLISHED_COUPLE);
  manager = new SessionManager(environment.adapters, new QueryClient(), () => false);
  await manager.restoreSession('');
});

afterEach(() => manager.signOut());

test("release 0.1.0's settings survive the upgrade and a sign-out", async () => {
  await manager.signOut();

  expect(await readSettings()).toEqual({
    'daily-reminder': { isEnabled: true, time: '20:30' },
    'dismissed-time-zones': ['Asia/Tokyo'],
    'notification-banner-dismissed': 'denied',
    'notification-prompt-shown': true,
  });
});

test('a later launch does not restore the released value', async () => {
  const setting = { isEnabled: false, time: '07:00' };
  await environment.adapters.keyValueStore.setItem(
    buildSettingKey(userId, 'daily-reminder'),
    JSON.stringify(setting),
  );

  await manager.restoreSession('');

  expect(await readSettings()).toMatchObject({ 'daily-reminder': setting });
});

test('deleting the account deletes its settings', async () => {
  environment.api.setHandler('DELETE /me', () => undefined);
  environment.network.setOnline(true);

  await manager.deleteAccount(manager.state.getState().account);

  expect(await readSettings()).toEqual({});
});
