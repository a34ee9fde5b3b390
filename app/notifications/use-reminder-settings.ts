import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useUserSetting } from '@/hooks/use-stored-value';

interface DailyReminderSetting {
  isEnabled: boolean;
  /** `HH:mm` in the profile's time zone. It is kept while the reminder is off. */
  time: string;
}

/** The setting is undefined while it is read. */
type ReminderSettingState<Setting> = [
  setting: Setting | undefined,
  updateSetting: (changes: Partial<Setting>) => Promise<void>,
];

/** Enabling a reminder shows the system's permission prompt, if it is still unanswered. */
function useReminderSetting<Setting extends { isEnabled: boolean }>(
  name: string,
  defaultSetting: Setting,
): ReminderSettingState<Setting> {
  const [storedSetting, storeSetting] = useUserSetting<Setting>(name);
  const { permission, requestPermission } = useNotificationPermission();

  async function updateSetting(changes: Partial<Setting>): Promise<void> {
    await storeSetting({ ...defaultSetting, ...storedSetting, ...changes });
    if (changes.isEnabled && permission === 'undetermined') await requestPermission();
  }

  return [storedSetting === null ? defaultSetting : storedSetting, updateSetting];
}

const DEFAULT_DAILY_SETTING: DailyReminderSetting = { isEnabled: false, time: '20:00' };
const DEFAULT_ANNIVERSARY_SETTING = { isEnabled: true };

export function useDailyReminderSetting(): ReminderSettingState<DailyReminderSetting> {
  return useReminderSetting('daily-reminder', DEFAULT_DAILY_SETTING);
}

export function useAnniversaryReminderSetting(): ReminderSettingState<{ isEnabled: boolean }> {
  return useReminderSetting('anniversary-reminders', DEFAULT_ANNIVERSARY_SETTING);
}
