/** A user's settings on this phone. They outlast sign-out and unpairing, but not the account. */
import type { User } from '@/services/api/types';
import {
  type KeyValueStore,
  parseStoredJson,
  removeItemsByPrefix,
} from '@/services/platform/storage';
import { buildScopePrefix, buildUserPrefix } from '@/services/storage-keys';

/** The settings that release 0.1.0 stored in the couple's cache. */
const RELEASED_SETTING_NAMES = [
  'daily-reminder-time',
  'dismissed-time-zones',
  'notification-banner-dismissed',
  'notification-prompt-shown',
];

export function buildSettingKey(userId: string, name: string): string {
  return buildUserPrefix('settings', userId) + name;
}

/** In release 0.1.0 the reminder was on exactly while it had a time. */
function convertReleasedSetting(name: string, value: unknown): [name: string, value: unknown] {
  return name === 'daily-reminder-time'
    ? ['daily-reminder', { isEnabled: true, time: value }]
    : [name, value];
}

export async function migrateUserSettings(store: KeyValueStore, user: User): Promise<void> {
  if (!user.coupleId) return;
  const cachePrefix = buildScopePrefix('cache', { userId: user.id, coupleId: user.coupleId });
  const items = await store.multiGet(RELEASED_SETTING_NAMES.map((name) => cachePrefix + name));
  for (const [cacheKey, json] of items) {
    const releasedValue = parseStoredJson(json);
    if (releasedValue === null) continue;
    const [name, value] = convertReleasedSetting(cacheKey.slice(cachePrefix.length), releasedValue);
    await store.setItem(buildSettingKey(user.id, name), JSON.stringify(value));
    await store.removeItem(cacheKey);
  }
}

export function deleteUserSettings(store: KeyValueStore, userId: string): Promise<void> {
  return removeItemsByPrefix(store, buildUserPrefix('settings', userId));
}
