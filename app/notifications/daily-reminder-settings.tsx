import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';

import { SelectField } from '@/components/fields/select-field';
import { CenteredColumn, Column } from '@/components/layout';
import { RowGroup } from '@/components/list-row';
import { SwitchRow } from '@/components/switch-row';
import { useUser } from '@/hooks/use-account';
import { useNotificationPermission } from '@/hooks/use-notification-permission';
import { useAdapters } from '@/hooks/use-services';
import { formatTime, formatTimeZone } from '@/utils/date-format';

import { useDailyReminderSetting } from './use-daily-reminder';

interface ReminderTimeFieldProps {
  time: string;
  onChange: (time: string) => void;
}

function ReminderTimeField({ time, onChange }: ReminderTimeFieldProps): ReactElement {
  const { DatePicker } = useAdapters();
  const { colors, colorScheme, spacing } = useTheme();
  const { timeZone } = useUser();
  const [isOpen, setIsOpen] = useState(false);
  // Without the exact alarm permission, Android can delay a scheduled notification.
  const label = Platform.OS === 'android' ? t`Remind me around` : t`Remind me at`;
  const city = formatTimeZone(timeZone);
  return (
    <Column $gap="xs" style={{ paddingVertical: spacing.md }}>
      <SelectField
        label={label}
        hint={t`${city} time, on this phone`}
        icon="time-outline"
        valueText={formatTime(`1970-01-01T${time}:00Z`, 'UTC')}
        isOpen={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <CenteredColumn>
          <DatePicker
            label={label}
            mode="time"
            value={time}
            colorScheme={colorScheme}
            accentColor={colors.primary}
            onChange={onChange}
            onClose={() => setIsOpen(false)}
          />
        </CenteredColumn>
      )}
    </Column>
  );
}

export function DailyReminderSettings(): ReactElement {
  const [setting, updateSetting] = useDailyReminderSetting();
  const { permission, requestPermission } = useNotificationPermission();

  async function setIsEnabled(isEnabled: boolean): Promise<void> {
    await updateSetting({ isEnabled });
    if (isEnabled && permission === 'undetermined') await requestPermission();
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="alarm-outline"
        title={t`Daily reminder`}
        subtitle={t`Only if you haven't answered yet`}
        value={setting?.isEnabled ?? false}
        onChange={setIsEnabled}
      />
      {setting?.isEnabled && (
        <ReminderTimeField time={setting.time} onChange={(time) => updateSetting({ time })} />
      )}
    </RowGroup>
  );
}
