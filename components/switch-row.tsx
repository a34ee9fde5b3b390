import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { IconName } from './icon';
import { ListRow } from './list-row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          // Unlike View, Switch does not convert `aria-*` props for the native component.
          accessible
          accessibilityLabel={rowProps.title}
          accessibilityState={{ checked: value }}
          value={value}
          onValueChange={onChange}
          trackColor={{ false: colors.textMuted, true: colors.primary }}
          thumbColor={colors.primaryTint}
        />
      }
    />
  );
}
