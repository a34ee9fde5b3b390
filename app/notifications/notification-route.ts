import type { NotificationData } from '@/services/platform/notifications';

type RouteName = 'Question' | 'Signal' | 'CheckIns' | 'Memory';

export type NotificationRoute = {
  [Name in RouteName]: { name: Name; params: ReactNavigation.RootParamList[Name] };
}[RouteName];

/** Returns the screen that a tap opens, or null for another couple or an unknown shape. */
export function getNotificationRoute(
  data: NotificationData,
  coupleId: string,
): NotificationRoute | null {
  if (data.coupleId !== coupleId) return null;
  const { kind, questionId, questionDate, signalId, memoryId } = data;
  const commentId = typeof data.commentId === 'string' ? data.commentId : undefined;
  switch (kind) {
    case 'your_turn':
    case 'reveal':
    case 'reply':
    case 'custom_question':
    case 'reminder':
    case 'daily_reminder':
      return typeof questionId === 'string' && typeof questionDate === 'string'
        ? { name: 'Question', params: { questionId, questionDate, commentId } }
        : null;
    case 'signal':
      return typeof signalId === 'string' ? { name: 'Signal', params: { signalId } } : null;
    case 'check_in':
      return { name: 'CheckIns', params: undefined };
    case 'capsule':
      return typeof memoryId === 'string' ? { name: 'Memory', params: { memoryId } } : null;
    default:
      return null;
  }
}
