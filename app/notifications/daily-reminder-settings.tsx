import { type ReactElement, useState } from 'react';
import { useTheme } from 'styled-components/native';

import { SelectField } from '@/components/fields/select-field';
import { CenteredColumn, Column } from '@/components/layout';
import { RowGroup } from '@/components/list-row';
import { SwitchRow } from '@/components/switch-row';
import { useUser } from '@/hooks/use-account';
import { useAdapters } from '@/hooks/use-services';
import { formatTime, formatTimeZone } from '@/utils/date-format';

import { useDailyReminderTime } from './use-daily-reminder';
import { useNotificationPermission } from './use-notification-permission';

const DEFAULT_TIME = '20:00';
const TIME_LABEL = 'Remind me at';

interface ReminderTimeFieldProps {
  time: string;
  onChange: (time: string) => void;
}

function ReminderTimeField({ time, onChange }: ReminderTimeFieldProps): ReactElement {
  const { DatePicker } = useAdapters();
  const { colors, colorScheme, spacing } = useTheme();
  const { timeZone } = useUser();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <Column $gap="xs" style={{ paddingVertical: spacing.md }}>
      <SelectField
        label={TIME_LABEL}
        hint={`${formatTimeZone(timeZone)} time, on this phone`}
        icon="time-outline"
        valueText={formatTime(`1970-01-01T${time}:00Z`, 'UTC')}
        isOpen={isOpen}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <CenteredColumn>
          <DatePicker
            label={TIME_LABEL}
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
  const [time, storeTime] = useDailyReminderTime();
  const { permission, requestPermission } = useNotificationPermission();

  async function setIsEnabled(isEnabled: boolean): Promise<void> {
    await storeTime(isEnabled ? DEFAULT_TIME : null);
    if (isEnabled && permission === 'undetermined') await requestPermission();
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="alarm-outline"
        title="Daily reminder"
        subtitle="Only if you haven't answered yet"
        value={Boolean(time)}
        onChange={setIsEnabled}
      />
      {time ? <ReminderTimeField time={time} onChange={storeTime} /> : null}
    </RowGroup>
  );
}
