import isString from 'lodash/isString';
import pickBy from 'lodash/pickBy';

import {
  addCommentId,
  type AppRoute,
  getRecordRoute,
  type RecordReference,
} from '@/app/navigation/record-route';
import type { NotificationData } from '@/services/platform/notifications';

type NotificationFields = Partial<Record<string, string>>;

function getQuestionRoute({ questionId, questionDate }: NotificationFields): AppRoute | null {
  if (!questionId || !questionDate) return null;
  return getRecordRoute({ collection: 'answers', questionId, questionDate });
}

function getRouteById(
  collection: Exclude<RecordReference['collection'], 'answers'>,
  id: string | undefined,
): AppRoute | null {
  return id ? getRecordRoute({ collection, id }) : null;
}

function getReplyTargetRoute(fields: NotificationFields): AppRoute | null {
  switch (fields.targetCollection) {
    case 'check-ins':
    case 'gratitudes':
    case 'memories':
    case 'reflections':
      return getRouteById(fields.targetCollection, fields.targetId);
    default:
      return getQuestionRoute(fields);
  }
}

function getReplyRoute(fields: NotificationFields): AppRoute | null {
  const route = getReplyTargetRoute(fields);
  return route && addCommentId(route, fields.commentId);
}

/** Returns the screen that a tap opens, or null for another couple or an unknown shape. */
export function getNotificationRoute(data: NotificationData, coupleId: string): AppRoute | null {
  if (data.coupleId !== coupleId) return null;
  const fields: NotificationFields = pickBy(data, isString);
  switch (fields.kind) {
    case 'your_turn':
    case 'reveal':
    case 'custom_question':
    case 'reminder':
    case 'daily_reminder':
      return getQuestionRoute(fields);
    case 'reply':
      return getReplyRoute(fields);
    case 'signal':
      return getRouteById('signals', fields.signalId);
    case 'check_in':
      return getRouteById('check-ins', fields.checkInId);
    case 'gratitude':
      return getRouteById('gratitudes', fields.gratitudeId);
    case 'reflection':
      return getRouteById('reflections', fields.reflectionId);
    case 'memory':
    case 'capsule':
      return getRouteById('memories', fields.memoryId);
    case 'anniversary':
      return { name: 'Dates', params: undefined };
    default:
      return null;
  }
}
