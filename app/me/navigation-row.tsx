import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';

import { ListRow } from '@/components/list-row';

const ROWS_BY_ROUTE = {
  About: { icon: 'leaf-outline', title: "What Twinleaf is, and isn't" },
  Appearance: { icon: 'color-palette-outline', title: 'Appearance' },
  Dates: { icon: 'calendar-outline', tone: 'accent', title: 'Dates and anniversaries' },
  Export: { icon: 'download-outline', title: 'Export my data' },
  NotificationSettings: { icon: 'notifications-outline', title: 'Notifications' },
  Playlist: { icon: 'musical-notes-outline', tone: 'accent', title: 'Our playlist' },
  Privacy: { icon: 'shield-checkmark-outline', title: 'Privacy and account' },
  WidgetHelp: { icon: 'grid-outline', title: 'Widgets' },
} satisfies Record<string, ComponentProps<typeof ListRow>>;

export function NavigationRow({ route }: { route: keyof typeof ROWS_BY_ROUTE }): ReactElement {
  const navigation = useNavigation();
  return <ListRow {...ROWS_BY_ROUTE[route]} onPress={() => navigation.navigate(route)} />;
}
