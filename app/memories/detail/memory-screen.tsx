import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { HistoryBanner } from '@/components/history-banner';
import { MissingRecordState } from '@/components/missing-record-state';
import { OrphanedReply } from '@/components/responses/orphaned-reply';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useRecord } from '@/hooks/use-record';

import { CapsuleEditor } from '../editors/capsule-editor';
import { MemoryEditor } from '../editors/memory-editor';
import type { Memory } from '../memory';
import { useCapsuleStates } from '../use-capsule-states';
import { MemoryDetail } from './memory-detail';

export function MemoryScreen({ navigation, route }: ScreenProps<'Memory'>): ReactElement {
  const { memoryId, photoIndex = 0, commentId } = route.params;
  const { record: memory, isLoading } = useRecord('memories', memoryId);
  const capsuleStates = useCapsuleStates();
  const [editedMemory, setEditedMemory] = useState<Memory | null>(null);
  const isReadingStorage = isLoading || capsuleStates.isLoading;

  return (
    <>
      {memory && !isReadingStorage ? (
        <MemoryDetail
          key={memoryId}
          memory={memory}
          capsuleState={capsuleStates.getCapsuleState(memory)}
          photoIndex={photoIndex}
          commentId={commentId}
          onEdit={() => setEditedMemory(memory)}
        />
      ) : (
        <Screen
          header={
            <>
              <BackHeader title={t`Memory`} />
              <HistoryBanner />
            </>
          }
        >
          {isReadingStorage ? (
            <LoadingState />
          ) : (
            <MissingRecordState key={memoryId} offlineMessage={t`Connect to open this memory.`}>
              <ScrollBody>
                <OrphanedReply target={{ targetCollection: 'memories', targetId: memoryId }} />
                <EmptyState icon="leaf-outline" message={t`This has been deleted.`} />
              </ScrollBody>
            </MissingRecordState>
          )}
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
