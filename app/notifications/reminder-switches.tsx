import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'styled-components/native';

import { SelectField } from '@/components/fields/select-field';
import { CenteredColumn, Column } from '@/components/layout';
import { SwitchRow } from '@/components/switch-row';
import { useUser } from '@/hooks/use-account';
import { useAdapters } from '@/hooks/use-services';
import { formatTime, formatTimeZone } from '@/utils/date-format';

import { useAnniversaryReminderSetting, useDailyReminderSetting } from './use-reminder-settings';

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

export function DailyReminderSwitch(): ReactElement {
  const [setting, updateSetting] = useDailyReminderSetting();
  return (
    <>
      <SwitchRow
        icon="alarm-outline"
        title={t`Daily reminder`}
        subtitle={t`Only if you haven't answered yet`}
        value={setting?.isEnabled ?? false}
        onChange={(isEnabled) => updateSetting({ isEnabled })}
      />
      {setting?.isEnabled && (
        <ReminderTimeField time={setting.time} onChange={(time) => updateSetting({ time })} />
      )}
    </>
  );
}

export function AnniversaryReminderSwitch(): ReactElement {
  const [setting, updateSetting] = useAnniversaryReminderSetting();
  return (
    <SwitchRow
      icon="gift-outline"
      title={t`Anniversaries`}
      subtitle={t`A week before, and on the day`}
      value={setting?.isEnabled ?? false}
      onChange={(isEnabled) => updateSetting({ isEnabled })}
    />
  );
}
