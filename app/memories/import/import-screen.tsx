import { plural, t } from '@lingui/core/macro';
import uniqBy from 'lodash/uniqBy';
import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { Banner } from '@/components/banner';
import { type DialogOptions, useConfirm } from '@/components/dialog';
import { EmptyState } from '@/components/empty-state';
import { PhotoPermissionBanner } from '@/components/photos/photo-permission-banner';
import { describeRejections } from '@/components/photos/use-photo-picker';
import { RecordList } from '@/components/record-list';
import { Header, Screen } from '@/components/screen';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToday } from '@/hooks/use-now';
import { useAdapters } from '@/hooks/use-services';

import { formatPhotoCount } from '../memory';
import { formatUndatedCount, GroupCard, UndatedGroupCard } from './group-card';
import { GroupEditor } from './group-editor';
import { listFilePaths, MAX_IMPORT_PHOTO_COUNT } from './import-draft';
import { ImportFooter } from './import-footer';
import {
  countPhotos,
  editGroup,
  hasDate,
  listIncludedGroups,
  type PhotoGroup,
  sortGroups,
  updateGroup,
} from './photo-groups';
import { useImportUpload } from './use-import-upload';
import { useImportDraft, usePhotoImporter } from './use-photo-import';

function formatSummary(groups: PhotoGroup[]): string {
  const dayCount = uniqBy(groups.filter(hasDate), 'happenedOn').length;
  const counts = [formatPhotoCount(countPhotos(groups))];
  if (dayCount > 0) counts.push(plural(dayCount, { one: '# day', other: '# days' }));
  return counts.join(' · ');
}

function buildDiscardDialog(): DialogOptions {
  return {
    icon: 'images-outline',
    title: t`Discard this list?`,
    message: t`Nothing has been added yet. The photos stay in your library.`,
    confirmLabel: t`Discard`,
    cancelLabel: t`Keep editing`,
    isDestructive: true,
  };
}

function buildUndatedDialog(photoCount: number): DialogOptions {
  return {
    icon: 'calendar-outline',
    title: formatUndatedCount(photoCount),
    message: t`Only photos with a date can be added.`,
    confirmLabel: t`Add the others`,
    cancelLabel: t`Set a date`,
    isCancelPrimary: true,
  };
}

/** Going back keeps the list for later. "Cancel" discards it. */
export function ImportScreen({ navigation }: ScreenProps<'PhotoImport'>): ReactElement {
  const { photoPicker, haptics } = useAdapters();
  const today = useToday();
  const confirmAction = useConfirm();
  const showToast = useToast();
  const importer = usePhotoImporter();
  const draft = useImportDraft();
  const { trackGroups } = useImportUpload();
  const [isDenied, setIsDenied] = useState(false);
  const [editedGroupId, setEditedGroupId] = useState<string>();
  const editedGroup = draft.groups.find(({ id }) => id === editedGroupId);
  const photoCount = listFilePaths(draft).length;
  const maxCount = MAX_IMPORT_PHOTO_COUNT;

  const pickAction = useAsyncAction(async () => {
    const files = await photoPicker.pickFiles('library', importer.getRemainingCapacity());
    setIsDenied(files === 'denied');
    if (files !== 'denied') await importer.enqueueFiles(files, today);
  }, showToast);

  const cancelAction = useAsyncAction(async () => {
    if (photoCount > 0 && !(await confirmAction(buildDiscardDialog()))) return;
    navigation.goBack();
    await importer.discardDraft();
  }, showToast);

  const submitAction = useAsyncAction(async () => {
    const undatedGroups = draft.groups.filter((group) => !hasDate(group));
    const undatedCount = countPhotos(undatedGroups);
    if (undatedCount > 0 && !(await confirmAction(buildUndatedDialog(undatedCount)))) {
      setEditedGroupId(undatedGroups[0]?.id);
      return;
    }
    await trackGroups(listIncludedGroups(draft.groups));
    await importer.submitGroups();
    haptics.playHaptic('light');
    navigation.goBack();
  }, showToast);

  const toggleAction = useAsyncAction(async ({ id, isIncluded }: PhotoGroup) => {
    await importer.updateDraft(({ groups }) => ({
      groups: updateGroup(groups, id, { isIncluded: !isIncluded }),
    }));
  }, showToast);

  function renderGroup(group: PhotoGroup): ReactElement {
    const openEditor = (): void => setEditedGroupId(group.id);
    if (!hasDate(group)) return <UndatedGroupCard group={group} onEdit={openEditor} />;
    return (
      <GroupCard
        group={group}
        onToggle={() => void toggleAction.runAction(group)}
        onEdit={openEditor}
      />
    );
  }

  const addMoreAction = {
    icon: 'add',
    label: t`Choose more photos`,
    isDisabled: pickAction.isPending || photoCount === maxCount,
    onPress: pickAction.runAction,
  } as const;
  const header = (
    <Header
      title={t`Add old photos`}
      subtitle={draft.groups.length > 0 ? formatSummary(draft.groups) : undefined}
      leftAction={{ icon: 'close', label: t`Cancel`, onPress: cancelAction.runAction }}
      rightAction={photoCount > 0 ? addMoreAction : undefined}
    />
  );
  const notices = (
    <>
      {isDenied && <PhotoPermissionBanner source="library" />}
      {draft.rejections.length > 0 && (
        <Banner
          icon="alert-circle-outline"
          message={describeRejections(
            draft.rejections,
            t`This list holds up to ${maxCount} photos. Add the rest afterwards.`,
          )}
          onDismiss={() => void importer.updateDraft(() => ({ rejections: [] }))}
        />
      )}
    </>
  );

  return (
    <Screen header={header}>
      <RecordList
        items={sortGroups(draft.groups)}
        renderItem={renderGroup}
        isLoading={pickAction.isPending || photoCount > 0}
        header={isDenied || draft.rejections.length > 0 ? notices : undefined}
        emptyState={
          <EmptyState
            icon="images-outline"
            message={t`Choose up to ${maxCount} photos. They become memories, by the day they were taken.`}
            action={{ label: t`Choose photos`, onPress: pickAction.runAction }}
          />
        }
      />
      {photoCount > 0 && (
        <ImportFooter
          draft={draft}
          isSubmitting={submitAction.isPending}
          onSubmit={submitAction.runAction}
        />
      )}
      {editedGroup && (
        <GroupEditor
          group={editedGroup}
          onSave={(values) =>
            importer.updateDraft(({ groups }) => ({
              groups: editGroup(groups, editedGroup.id, values),
            }))
          }
          onClose={() => setEditedGroupId(undefined)}
        />
      )}
    </Screen>
  );
}
