import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { IconName } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import type { Tone } from '@/constants/theme';

const ROWS_BY_ROUTE = {
  About: { icon: 'leaf-outline', title: msg`What Twinleaf is, and isn't` },
  Appearance: { icon: 'color-palette-outline', title: msg`Appearance` },
  Dates: { icon: 'calendar-outline', tone: 'accent', title: msg`Dates and anniversaries` },
  Export: { icon: 'download-outline', title: msg`Export my data` },
  Language: { icon: 'language-outline', title: msg`Language` },
  NotificationSettings: { icon: 'notifications-outline', title: msg`Notifications` },
  Playlist: { icon: 'musical-notes-outline', tone: 'accent', title: msg`Our playlist` },
  Privacy: { icon: 'shield-checkmark-outline', title: msg`Privacy and account` },
  WidgetHelp: { icon: 'grid-outline', title: msg`Widgets` },
} satisfies Record<string, { icon: IconName; tone?: Tone; title: MessageDescriptor }>;

export function NavigationRow({ route }: { route: keyof typeof ROWS_BY_ROUTE }): ReactElement {
  const navigation = useNavigation();
  const { title, ...rowProps } = ROWS_BY_ROUTE[route];
  return <ListRow {...rowProps} title={i18n._(title)} onPress={() => navigation.navigate(route)} />;
}
