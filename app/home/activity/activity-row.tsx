import { t } from '@lingui/core/macro';
import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { usePeople } from '@/hooks/use-couple';

import type { Activity } from './activities';
import { getActivityRoute } from './activity-route';
import {
  describeActivity,
  getActivityIcon,
  getActivityPhotoKey,
  getActivityQuote,
} from './activity-text';
import { PreviewRow } from '../preview-row';
import { useFormatTimestamp } from '../timestamp';

export function ActivityRow({ activity }: { activity: Activity }): ReactElement {
  const navigation = useNavigation();
  const formatTimestamp = useFormatTimestamp();
  const description = describeActivity(activity, usePeople().partner);
  const quote = getActivityQuote(activity);
  const isHeartbeat = activity.collection === 'signals' && activity.record.kind === 'heartbeat';

  function openActivity(): void {
    const { name, params } = getActivityRoute(activity);
    // `pop` returns to the tabs instead of opening a second set of them.
    navigation.dispatch(CommonActions.navigate(name, params, { pop: true }));
  }

  return (
    <PreviewRow
      title={quote || description}
      isExcerpt={Boolean(quote)}
      subtitle={quote ? description : formatTimestamp(activity.visibleAt)}
      icon={getActivityIcon(activity)}
      tone="accent"
      photoKey={getActivityPhotoKey(activity)}
      isUnseen={activity.unseenIds.length > 0}
      action={isHeartbeat ? { label: t`Feel it`, icon: 'play' } : undefined}
      onPress={openActivity}
    />
  );
}
