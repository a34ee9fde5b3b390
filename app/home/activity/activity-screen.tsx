import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { EmptyState } from '@/components/empty-state';
import { WrappingRow } from '@/components/layout';
import { RowGroup } from '@/components/list-row';
import { PillButton } from '@/components/pill-button';
import { RecordList } from '@/components/record-list';
import { BackHeader, Screen } from '@/components/screen';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePeople } from '@/hooks/use-couple';
import { useIdlePrefetch } from '@/hooks/use-idle-prefetch';
import { useMarkSeen } from '@/hooks/use-unseen';
import type { CacheName } from '@/services/sync/record-cache';

import type { Activity } from './activities';
import { ActivityRow } from './activity-row';
import { useActivities } from './use-activities';

const PREFETCHED_COLLECTIONS: CacheName[] = ['signals', 'checkIns'];

/** A reveal and a capsule stay new until they are opened, because each opens only once. */
function isDismissible({ collection, record, unseenIds }: Activity): boolean {
  const opensOnce = collection === 'answers' || (collection === 'memories' && record.isCapsule);
  return unseenIds.length > 0 && !opensOnce;
}

export function ActivityScreen({ navigation }: ScreenProps<'Activity'>): ReactElement {
  useIdlePrefetch(PREFETCHED_COLLECTIONS);
  const partnerName = usePeople().partner.displayName;
  const { activities, unseenCount, isLoading } = useActivities();
  const markSeen = useMarkSeen();
  const dismissibleActivities = activities.filter(isDismissible);
  const dismissal = useAsyncAction(async () => {
    for (const { collection, unseenIds } of dismissibleActivities)
      await markSeen(collection, unseenIds);
  }, useToast());
  const dismissAction = {
    icon: 'checkmark-done',
    label: t`Mark all as seen`,
    onPress: dismissal.runAction,
  } as const;

  return (
    <Screen
      header={
        <BackHeader
          title={t`From ${partnerName}`}
          subtitle={plural(unseenCount, {
            0: 'Nothing new',
            one: '# new thing',
            other: '# new things',
          })}
          rightAction={dismissibleActivities.length > 0 ? dismissAction : undefined}
        />
      }
    >
      <RecordList
        items={activities}
        isLoading={isLoading}
        header={
          <WrappingRow $gap="sm">
            <PillButton
              label={t`Recent signals`}
              icon="heart-outline"
              iconColor="accent"
              onPress={() => navigation.navigate('RecentSignals')}
            />
            <PillButton
              label={t`Recent check-ins`}
              icon="partly-sunny-outline"
              iconColor="primary"
              onPress={() => navigation.navigate('CheckIns')}
            />
          </WrappingRow>
        }
        renderItem={(activity) => (
          <RowGroup>
            <ActivityRow activity={activity} />
          </RowGroup>
        )}
        emptyState={
          <EmptyState
            icon="leaf-outline"
            tone="accent"
            message={t`What ${partnerName} leaves for you will appear here.`}
          />
        }
      />
    </Screen>
  );
}
