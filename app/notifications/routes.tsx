export type NotificationsParamList = {
  NotificationSettings: undefined;
};

export const notificationsRoutes = <></>;
