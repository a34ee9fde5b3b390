import { plural, t } from '@lingui/core/macro';
import { type ReactElement, useMemo } from 'react';

import { SectionLabel } from '@/components/app-text';
import { EmptyState } from '@/components/empty-state';
import { RecordList } from '@/components/record-list';
import { BackHeader, Screen } from '@/components/screen';
import { Starters } from '@/components/starters';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { usePeople } from '@/hooks/use-couple';
import { useEditor } from '@/hooks/use-editor';
import { useToday } from '@/hooks/use-now';
import { useRecords } from '@/hooks/use-records';
import { sortByNextOccurrence } from '@/utils/relationship-dates';

import { type Anniversary, AnniversaryCard } from './anniversary-card';
import { AnniversarySheet } from './anniversary-sheet';
import { StartDateCard } from './start-date-card';

export function DatesScreen(): ReactElement {
  const today = useToday();
  const partnerName = usePeople().partner.displayName;
  const { records, isLoading } = useRecords('anniversaries');
  useMarkViewed('anniversaries', records);
  const anniversaries = useMemo(() => sortByNextOccurrence(records, today), [records, today]);
  const { editorProps, addRecord, prefillRecord, editRecord } = useEditor<Anniversary>();
  const anniversaryCount = records.length;
  const hasAnniversaries = anniversaryCount > 0;

  return (
    <Screen
      header={
        <BackHeader
          title={t`Dates and anniversaries`}
          subtitle={
            hasAnniversaries
              ? plural(anniversaryCount, { one: '# anniversary', other: '# anniversaries' })
              : undefined
          }
          rightAction={{
            icon: 'add',
            label: t`Add an anniversary`,
            isFilled: true,
            onPress: addRecord,
          }}
        />
      }
    >
      <RecordList
        items={anniversaries}
        isLoading={isLoading}
        header={
          <>
            <StartDateCard />
            {hasAnniversaries && <SectionLabel>{t`Anniversaries`}</SectionLabel>}
          </>
        }
        renderItem={(anniversary) => (
          <AnniversaryCard anniversary={anniversary} onEdit={() => editRecord(anniversary)} />
        )}
        emptyState={
          <EmptyState
            icon="gift-outline"
            tone="accent"
            message={t`Add a day you'd both like to count down to.`}
            action={{ label: t`Add your first anniversary`, onPress: addRecord }}
          >
            <Starters
              starters={[
                { title: t`${partnerName}'s birthday`, icon: 'gift-outline', recursYearly: true },
                { title: t`Our first date`, icon: 'heart-outline', recursYearly: true },
                { title: t`Next visit`, icon: 'airplane-outline', recursYearly: false },
              ]}
              onSelect={({ title, recursYearly }) => prefillRecord({ title, recursYearly })}
            />
          </EmptyState>
        }
      />
      {editorProps && <AnniversarySheet {...editorProps} />}
    </Screen>
  );
}
