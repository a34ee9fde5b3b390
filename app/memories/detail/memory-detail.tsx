import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { buildDeleteDialog, useConfirm } from '@/components/dialog';
import { Spacer } from '@/components/layout';
import { UploadStatus } from '@/components/photos/upload-status';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { SyncBadge } from '@/components/sync-badge';
import { useToast } from '@/components/toast';
import { useUser } from '@/hooks/use-account';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCoupleSession, useOutboxEntries } from '@/hooks/use-couple-session';
import { useRecordWriter } from '@/hooks/use-records';
import { describeErrorCode } from '@/services/api/error-messages';

import type { CapsuleState, Memory } from '../memory';
import { CAPSULE_MESSAGES, MEMORY_MESSAGES } from '../record-messages';
import { ReadyCapsule, SealedCapsule } from './closed-capsule';
import { GalleryLayout } from './gallery-layout';
import { MemoryContents } from './memory-contents';
import { MemoryGallery } from './memory-gallery';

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

function MemoryBody({ memory, capsuleState }: MemoryProps): ReactElement {
  if (capsuleState === 'sealed' && memory.opensAt)
    return <SealedCapsule capsule={memory} opensAt={memory.opensAt} />;
  if (capsuleState === 'ready') return <ReadyCapsule capsule={memory} />;
  return <MemoryContents memory={memory} />;
}

export function MemoryDetail({
  photoIndex,
  onEdit,
  ...memoryProps
}: MemoryProps & { photoIndex: number; onEdit: () => void }): ReactElement {
  const { memory, capsuleState } = memoryProps;
  const navigation = useNavigation();
  const confirmAction = useConfirm();
  const { deleteRecord } = useRecordWriter('memories');
  const isAuthor = memory.authorId === useUser().id;
  const isEditable = isAuthor && (capsuleState === null || capsuleState === 'refused');
  const messages = memory.isCapsule ? CAPSULE_MESSAGES : MEMORY_MESSAGES;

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
  const rightAction = isEditable ? editAction : undefined;
  const isClosed = capsuleState === 'sealed' || capsuleState === 'ready';
  const body = (
    <>
      <SyncNotice {...memoryProps} />
      <UploadStatus recordId={memory.id} />
      <MemoryBody {...memoryProps} />
      {!isClosed && <Spacer />}
      {isAuthor && (
        <Button
          label={i18n._(messages.deleteLabel)}
          icon="trash-outline"
          variant="dangerText"
          onPress={deleteAction.runAction}
        />
      )}
    </>
  );

  if (isClosed || memory.photoKeys.length === 0) {
    const title = memory.isCapsule ? t`Time capsule` : t`Memory`;
    return (
      <Screen header={<BackHeader title={title} rightAction={rightAction} />}>
        <ScrollBody>{body}</ScrollBody>
      </Screen>
    );
  }
  return (
    <GalleryLayout
      gallery={<MemoryGallery photoKeys={memory.photoKeys} initialIndex={photoIndex} />}
      rightAction={rightAction}
    >
      {body}
    </GalleryLayout>
  );
}
