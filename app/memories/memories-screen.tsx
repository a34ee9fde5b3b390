import { t } from '@lingui/core/macro';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import type { TabParamList } from '@/app/navigation/stack';
import { Button } from '@/components/button';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { SearchField } from '@/components/fields/search-field';
import { Column, FlexColumn, Row } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { Header, TabScreen } from '@/components/screen';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useRecords } from '@/hooks/use-records';

import { CapsuleEditor } from './editors/capsule-editor';
import { CreationOptions } from './editors/creation-options';
import { findPrefilledDraft } from './editors/memory-drafts';
import { MemoryEditor } from './editors/memory-editor';
import { ImportUploadCard, UnfinishedImportBanner } from './import/import-status';
import { OnThisDayCard } from './timeline/on-this-day-card';
import { ReadyCapsuleCard } from './timeline/ready-capsule-card';
import { RowContent } from './timeline/row-content';
import { formatMemoryCounts, searchMemories, sortMemories } from './timeline/timeline';
import { TimelineList } from './timeline/timeline-list';
import { useTimelineRows } from './timeline/use-timeline-rows';
import { useCapsuleStates } from './use-capsule-states';

export function MemoriesScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Memories'>): ReactElement {
  const { records, isLoading: isLoadingRecords } = useRecords('memories');
  const { getCapsuleState, isLoading: isLoadingCapsules } = useCapsuleStates();
  const stackNavigation = useNavigation();
  const { drafts } = useCoupleSession();
  const [openEditor, setOpenEditor] = useState<'memory' | 'capsule' | null>(null);
  const [isGrid, setIsGrid] = useState(false);
  // Null while the search field is closed.
  const [query, setQuery] = useState<string | null>(null);
  const isAdding = openEditor !== null || route.params?.newMemory !== undefined;
  // A search that stayed active would hide the next memory.
  if (query !== null && (isAdding || records.length === 0)) setQuery(null);
  const deferredQuery = useDeferredValue(query ?? '');
  const [[firstReadyCapsule, ...otherReadyCapsules], memories] = useMemo(
    () =>
      partition(
        isLoadingCapsules ? [] : sortMemories(records),
        (memory) => getCapsuleState(memory) === 'ready',
      ),
    [records, getCapsuleState, isLoadingCapsules],
  );
  useMarkViewed('memories', memories);
  const matches = useMemo(() => searchMemories(memories, deferredQuery), [memories, deferredQuery]);
  const { rows, measureList } = useTimelineRows(matches, isGrid);
  const subtitle = useMemo(() => formatMemoryCounts(records), [records]);

  function openMemoryEditor(): void {
    const newMemory = findPrefilledDraft(drafts);
    if (newMemory) navigation.setParams({ newMemory });
    else setOpenEditor('memory');
  }

  function closeEditor(): void {
    setOpenEditor(null);
    navigation.setParams({ newMemory: undefined });
  }

  function openCapsuleEditor(): void {
    closeEditor();
    setOpenEditor('capsule');
  }

  function openImport(): void {
    closeEditor();
    stackNavigation.navigate('PhotoImport');
  }

  const creationOptions = (
    <CreationOptions onCreateCapsule={openCapsuleEditor} onImportPhotos={openImport} />
  );

  function renderEmptyState(): ReactElement {
    if (isLoadingRecords || isLoadingCapsules || !rows) return <LoadingState />;
    if (deferredQuery !== '')
      return <EmptyState icon="search-outline" message={t`No memories match. Try another word.`} />;
    if (memories.length > 0) {
      return (
        <EmptyState
          icon="images-outline"
          message={t`The photos of all your memories gather here.`}
          action={{ label: t`Add old photos`, onPress: openImport }}
        />
      );
    }
    return (
      <EmptyState icon="images-outline" message={t`Keep a moment you'd both like to come back to.`}>
        <Column $gap="sm" style={{ alignSelf: 'stretch' }}>
          <Button label={t`Add your first memory`} onPress={openMemoryEditor} />
          {creationOptions}
        </Column>
      </EmptyState>
    );
  }

  const layoutAction = {
    icon: isGrid ? 'albums-outline' : 'grid-outline',
    label: isGrid ? t`Show memories` : t`Show all photos`,
    onPress: () => setIsGrid(!isGrid),
  } as const;
  const header = (
    <>
      <Header
        title={t`Memories`}
        subtitle={subtitle}
        leftAction={memories.length > 0 ? layoutAction : undefined}
        rightAction={{
          icon: 'add',
          label: t`New memory`,
          isFilled: true,
          onPress: openMemoryEditor,
        }}
      />
      {firstReadyCapsule && <ReadyCapsuleCard capsule={firstReadyCapsule} />}
      {query !== null && (
        <Row $gap="sm">
          <FlexColumn>
            <SearchField
              placeholder={t`Search titles, notes and places`}
              value={query}
              onChangeText={setQuery}
              autoFocus
            />
          </FlexColumn>
          <PillButton label={t`Cancel`} onPress={() => setQuery(null)} />
        </Row>
      )}
    </>
  );
  const listHeader = (
    <>
      {otherReadyCapsules.map((capsule) => (
        <ReadyCapsuleCard key={capsule.id} capsule={capsule} />
      ))}
      <UnfinishedImportBanner />
      <ImportUploadCard />
      {query === null && !isGrid && <OnThisDayCard memories={memories} />}
    </>
  );

  return (
    <TabScreen header={header}>
      <FlexColumn $gap="none" onLayout={measureList}>
        <TimelineList
          key={String(isGrid)}
          rows={rows ?? []}
          initialRowCount={isGrid ? 6 : 4}
          renderRow={(row) => <RowContent row={row} getCapsuleState={getCapsuleState} />}
          leadingPills={
            query === null && (
              <PillButton icon="search" aria-label={t`Search`} onPress={() => setQuery('')} />
            )
          }
          header={listHeader}
          emptyState={renderEmptyState()}
        />
      </FlexColumn>
      {openEditor === 'memory' && (
        <MemoryEditor header={creationOptions} onClose={() => setOpenEditor(null)} />
      )}
      {openEditor === 'capsule' && <CapsuleEditor onClose={() => setOpenEditor(null)} />}
      {route.params?.newMemory && (
        <MemoryEditor
          prefilledValues={route.params.newMemory}
          header={creationOptions}
          onClose={closeEditor}
        />
      )}
    </TabScreen>
  );
}
