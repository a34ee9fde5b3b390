import { type ReactElement, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { ScreenProps } from '@/app/navigation/stack';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { BackHeader, Screen } from '@/components/screen';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useRecords } from '@/hooks/use-records';

import { CapsuleEditor } from '../editors/capsule-editor';
import { MemoryEditor } from '../editors/memory-editor';
import { getCapsuleState, type Memory } from '../memory';
import { useOpenedCapsules } from '../use-opened-capsules';
import { MemoryDetail } from './memory-detail';

/** A push can open a memory before the sync that carries it, so this waits for one sync. */
function MissingMemoryState(): ReactElement {
  const { sync } = useCoupleSession();
  const syncError = useStore(sync.status, (status) => status.error);
  const [hasSyncEnded, setHasSyncEnded] = useState(false);
  useEffect(() => {
    void sync.requestSync().then(() => setHasSyncEnded(true));
  }, [sync]);

  if (!hasSyncEnded) return <LoadingState />;
  if (!syncError) return <EmptyState icon="leaf-outline" message="This has been deleted." />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      message="This hasn't reached your phone yet. Check your connection."
      action={{ label: 'Try again', onPress: () => sync.requestSync() }}
    />
  );
}

export function MemoryScreen({ navigation, route }: ScreenProps<'Memory'>): ReactElement {
  const { memoryId } = route.params;
  const { records, isLoading } = useRecords('memories');
  const openedCapsules = useOpenedCapsules();
  const [editedMemory, setEditedMemory] = useState<Memory | null>(null);
  const memory = records.find(({ id }) => id === memoryId);
  const isReadingStorage = isLoading || openedCapsules.isLoading;

  return (
    <>
      {memory && !isReadingStorage ? (
        <MemoryDetail
          key={memoryId}
          memory={memory}
          capsuleState={getCapsuleState(memory, openedCapsules.openedIds)}
          onEdit={() => setEditedMemory(memory)}
        />
      ) : (
        <Screen header={<BackHeader title="Memory" />}>
          {isReadingStorage ? <LoadingState /> : <MissingMemoryState key={memoryId} />}
        </Screen>
      )}
      {editedMemory?.isCapsule === false && (
        <MemoryEditor memory={editedMemory} onClose={() => setEditedMemory(null)} />
      )}
      {editedMemory?.isCapsule && (
        <CapsuleEditor
          refusedCapsule={editedMemory}
          onSealed={(capsuleId) => navigation.setParams({ memoryId: capsuleId })}
          onClose={() => setEditedMemory(null)}
        />
      )}
    </>
  );
}
