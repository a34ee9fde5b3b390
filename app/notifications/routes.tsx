import { Stack } from '@/app/navigation/stack';

import { NotificationSettingsScreen } from './notification-settings-screen';

export const notificationsRoutes = (
  <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
);
