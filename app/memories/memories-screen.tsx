import { t } from '@lingui/core/macro';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import type { TabParamList } from '@/app/navigation/stack';
import { EmptyState } from '@/components/empty-state';
import { SearchField } from '@/components/fields/search-field';
import { ListRow, RowGroup } from '@/components/list-row';
import { RecordList } from '@/components/record-list';
import { Header, TabScreen } from '@/components/screen';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useRecords } from '@/hooks/use-records';
import { getYear } from '@/utils/relationship-dates';

import { CapsuleEditor } from './editors/capsule-editor';
import { findPrefilledDraft } from './editors/memory-drafts';
import { MemoryEditor } from './editors/memory-editor';
import type { Memory } from './memory';
import { MemoryCard } from './timeline/memory-card';
import { OnThisDayCard } from './timeline/on-this-day-card';
import { formatMemoryCounts, searchMemories, sortMemories } from './timeline/timeline';
import { TimelineRow } from './timeline/timeline-row';
import { useCapsuleStates } from './use-capsule-states';

function CreateCapsuleRow({ onPress }: { onPress: () => void }): ReactElement {
  return (
    <RowGroup>
      <ListRow
        icon="hourglass-outline"
        tone="accent"
        title={t`Seal a time capsule`}
        subtitle={t`Write something now to open together later`}
        onPress={onPress}
      />
    </RowGroup>
  );
}

export function MemoriesScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Memories'>): ReactElement {
  const { records, isLoading } = useRecords('memories');
  const { drafts } = useCoupleSession();
  const { getCapsuleState } = useCapsuleStates();
  const [openEditor, setOpenEditor] = useState<'memory' | 'capsule' | null>(null);
  const [query, setQuery] = useState('');
  const hasSearchField = records.length > 0;
  const isAdding = openEditor !== null || route.params?.newMemory !== undefined;
  // A search that stayed active would hide the next memory.
  if (query !== '' && (isAdding || !hasSearchField)) setQuery('');
  const deferredQuery = useDeferredValue(query);
  const memories = useMemo(() => sortMemories(records), [records]);
  const matches = useMemo(() => searchMemories(memories, deferredQuery), [memories, deferredQuery]);
  const subtitle = useMemo(() => formatMemoryCounts(records), [records]);
  const hasCapsule = useMemo(() => records.some(({ isCapsule }) => isCapsule), [records]);
  const openCapsuleEditor = (): void => setOpenEditor('capsule');

  function openMemoryEditor(): void {
    const newMemory = findPrefilledDraft(drafts);
    if (newMemory) navigation.setParams({ newMemory });
    else setOpenEditor('memory');
  }

  function renderRow(memory: Memory, index: number): ReactElement {
    const year = getYear(memory.happenedOn);
    const previousMemory = matches[index - 1];
    const isFirstOfYear = !previousMemory || getYear(previousMemory.happenedOn) !== year;
    return (
      <TimelineRow year={isFirstOfYear ? year : undefined}>
        <MemoryCard memory={memory} capsuleState={getCapsuleState(memory)} />
      </TimelineRow>
    );
  }

  const header = (
    <>
      <Header
        title={t`Memories`}
        subtitle={subtitle}
        leftAction={{
          icon: 'hourglass-outline',
          label: t`New time capsule`,
          onPress: openCapsuleEditor,
        }}
        rightAction={{
          icon: 'add',
          label: t`New memory`,
          isFilled: true,
          onPress: openMemoryEditor,
        }}
      />
      {hasSearchField && (
        <SearchField
          placeholder={t`Search titles, notes and places`}
          value={query}
          onChangeText={setQuery}
        />
      )}
    </>
  );
  const listHeader = (
    <>
      <OnThisDayCard memories={memories} />
      {!isLoading && !hasCapsule && <CreateCapsuleRow onPress={openCapsuleEditor} />}
    </>
  );
  const emptyState =
    memories.length > 0 ? (
      <EmptyState icon="search-outline" message={t`No memories match. Try another word.`} />
    ) : (
      <EmptyState
        icon="images-outline"
        message={t`Keep a moment you'd both like to come back to.`}
        action={{ label: t`Add your first memory`, onPress: openMemoryEditor }}
      />
    );

  return (
    <TabScreen header={header}>
      <RecordList
        items={matches}
        renderItem={renderRow}
        hasRowGaps={false}
        isLoading={isLoading}
        header={deferredQuery === '' ? listHeader : undefined}
        emptyState={emptyState}
      />
      {openEditor === 'memory' && <MemoryEditor onClose={() => setOpenEditor(null)} />}
      {openEditor === 'capsule' && <CapsuleEditor onClose={() => setOpenEditor(null)} />}
      {route.params?.newMemory && (
        <MemoryEditor
          prefilledValues={route.params.newMemory}
          onClose={() => navigation.setParams({ newMemory: undefined })}
        />
      )}
    </TabScreen>
  );
}
