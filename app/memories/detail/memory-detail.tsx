import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { buildDeleteDialog, useConfirm } from '@/components/dialog';
import { UploadStatus } from '@/components/photos/upload-status';
import { ConversationBody } from '@/components/responses/conversation-body';
import { Reactions } from '@/components/responses/reactions';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { SyncBadge } from '@/components/sync-badge';
import { useToast } from '@/components/toast';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { useUser } from '@/hooks/use-account';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCoupleSession, useOutboxEntries } from '@/hooks/use-couple-session';
import { useRecordWriter } from '@/hooks/use-records';
import { describeErrorCode } from '@/services/api/error-messages';

import type { CapsuleState, Memory } from '../memory';
import { CAPSULE_MESSAGES, MEMORY_MESSAGES } from '../record-messages';
import { ReadyCapsule, SealedCapsule } from './closed-capsule';
import { HeroLayout } from './hero-layout';
import { MemoryContents } from './memory-contents';

interface MemoryProps {
  memory: Memory;
  capsuleState: CapsuleState | null;
}

function SyncNotice({ memory, capsuleState }: MemoryProps): ReactElement {
  const { outbox } = useCoupleSession();
  const [failedEntry] = useOutboxEntries(
    ({ recordId, status }) => recordId === memory.id && status === 'failed',
  );
  // No retry resolves these two. The badge leads to the screen that does.
  const needsDecision = ['edit_conflict', 'not_found'].includes(failedEntry?.errorCode ?? '');
  if (!failedEntry || needsDecision) return <SyncBadge status={memory.syncStatus} />;
  const errorMessage = describeErrorCode(failedEntry.errorCode);
  return (
    <Banner
      icon="alert-circle-outline"
      tone="danger"
      message={
        capsuleState === 'refused'
          ? t`Not sealed. ${errorMessage}`
          : t`Couldn't sync. ${errorMessage}`
      }
      action={{ label: t`Retry`, onPress: () => outbox.retryEntry(failedEntry.id) }}
    />
  );
}

interface MemoryDetailProps extends MemoryProps {
  photoIndex: number;
  /** The reply to scroll to. */
  commentId?: string;
  onEdit: () => void;
}

export function MemoryDetail({
  photoIndex,
  commentId,
  onEdit,
  ...memoryProps
}: MemoryDetailProps): ReactElement {
  const { memory, capsuleState } = memoryProps;
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const { deleteRecord } = useRecordWriter('memories');
  const isAuthor = memory.authorId === useUser().id;
  const isEditable = isAuthor && (capsuleState === null || capsuleState === 'refused');
  const messages = memory.isCapsule ? CAPSULE_MESSAGES : MEMORY_MESSAGES;
  // A capsule is seen when the viewer opens it.
  useMarkViewed('memories', memory.isCapsule ? [] : [memory]);

  const deleteAction = useAsyncAction(async () => {
    if (!(await confirmAction(buildDeleteDialog(i18n._(messages.deleteQuestion))))) return;
    await deleteRecord(memory.id);
    navigation.goBack();
  }, useToast());

  const editAction = {
    icon: 'pencil',
    label: i18n._(messages.editTitle),
    onPress: onEdit,
  } as const;
  const syncStatus = (
    <>
      <SyncNotice {...memoryProps} />
      <UploadStatus recordId={memory.id} />
    </>
  );
  const deleteButton = isAuthor && (
    <Button
      label={i18n._(messages.deleteLabel)}
      icon="trash-outline"
      variant="dangerText"
      onPress={deleteAction.runAction}
    />
  );

  if (capsuleState === 'sealed' || capsuleState === 'ready') {
    return (
      <Screen header={<BackHeader title={t`Time capsule`} />}>
        <ScrollBody>
          {syncStatus}
          {capsuleState === 'ready' && <ReadyCapsule capsule={memory} />}
          {capsuleState === 'sealed' && memory.opensAt !== null && (
            <SealedCapsule capsule={memory} opensAt={memory.opensAt} />
          )}
          {deleteButton}
        </ScrollBody>
      </Screen>
    );
  }

  const target = { targetCollection: 'memories', targetId: memory.id } as const;
  return (
    <HeroLayout rightAction={isEditable ? editAction : undefined}>
      <ConversationBody
        target={target}
        commentId={commentId}
        isReadOnly={capsuleState === 'refused'}
        footer={deleteButton}
      >
        <MemoryContents memory={memory} photoIndex={photoIndex} />
        {syncStatus}
        <Reactions target={target} authorId={memory.authorId} />
      </ConversationBody>
    </HeroLayout>
  );
}
