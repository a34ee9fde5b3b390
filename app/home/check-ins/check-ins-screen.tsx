import { t } from '@lingui/core/macro';
import { type ReactElement } from 'react';

import { EmptyState } from '@/components/empty-state';
import { RecordList } from '@/components/record-list';
import { BackHeader, Screen } from '@/components/screen';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { usePeople } from '@/hooks/use-couple';
import { useEditor } from '@/hooks/use-editor';
import { useRecords } from '@/hooks/use-records';

import { type CheckIn, CheckInCard } from './check-in-card';
import { CheckInSheet } from './check-in-sheet';

export function CheckInsScreen(): ReactElement {
  const partnerName = usePeople().partner.displayName;
  const { records, isLoading } = useRecords('checkIns');
  const { editorProps, addRecord } = useEditor<CheckIn>();
  useMarkViewed('check-ins', records);
  return (
    <Screen
      header={
        <BackHeader
          title={t`Check-ins`}
          subtitle={t`How your days have been`}
          rightAction={{
            icon: 'add',
            label: t`Add a check-in`,
            isFilled: true,
            onPress: addRecord,
          }}
        />
      }
    >
      <RecordList
        items={records}
        isLoading={isLoading}
        renderItem={(checkIn) => <CheckInCard checkIn={checkIn} hasReplyCount />}
        emptyState={
          <EmptyState
            icon="partly-sunny-outline"
            message={t`Let ${partnerName} know how your day is going.`}
            action={{ label: t`Check in`, onPress: addRecord }}
          />
        }
      />
      {editorProps && <CheckInSheet {...editorProps} />}
    </Screen>
  );
}
