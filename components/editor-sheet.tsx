import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { type ReactElement, useRef, useState } from 'react';
import { type FieldValues, type UseFormReturn, useFormState } from 'react-hook-form';

import { useAsyncAction } from '@/hooks/use-async-action';
import { FieldTasks, FieldTasksContext } from '@/hooks/use-field-tasks';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useAdapters } from '@/hooks/use-services';
import type { FormDraftKey } from '@/services/outbox/draft-store';

import { Banner } from './banner';
import { Button } from './button';
import { buildDeleteDialog, useConfirm, useConfirmDiscard } from './dialog';
import type { DeletionMessages } from './record-messages';
import { Sheet, type SheetProps } from './sheet';
import { useToast } from './toast';

interface EditorSheetProps<Values extends FieldValues, Output, Item> extends Omit<
  SheetProps,
  'action' | 'confirmClose'
> {
  form: UseFormReturn<Values, unknown, Output>;
  /** The record that `form` edits, if any. */
  record?: Item;
  /**
   * `original` is `record` as it was when the edit began, which a restored draft remembers.
   * Resolving to false keeps the editor open. A rejection is shown, and keeps it open too.
   */
  onSave: (values: Output, original: Item | undefined) => Promise<unknown>;
  saveLabel?: string;
  /** Keeps unsaved values across a restart, such as `plans/new` or `plans/<id>`. */
  draftKey?: FormDraftKey;
  /** Adds a delete button. */
  deletion?: { messages: DeletionMessages; onDelete: () => Promise<void> };
}

/**
 * A form in a sheet. It saves once per double tap and after the tasks of its fields, announces a
 * restored draft, and asks before discarding or deleting.
 */
export function EditorSheet<Values extends FieldValues, Output, Item extends object>({
  form,
  record,
  onSave,
  saveLabel = t`Save`,
  draftKey,
  deletion,
  children,
  ...sheetProps
}: EditorSheetProps<Values, Output, Item>): ReactElement {
  const { haptics } = useAdapters();
  const confirmAction = useConfirm();
  const confirmDiscard = useConfirmDiscard();
  const showToast = useToast();
  const { isDirty } = useFormState({ control: form.control });
  const { isRestored, original, resetForm, deleteDraft } = useFormDraft(form, draftKey, record);
  const [fieldTasks] = useState(() => new FieldTasks());
  const [isWaitingForTasks, setIsWaitingForTasks] = useState(false);
  // Any other decision about the form cancels a save that is waiting for `fieldTasks`.
  const isSaveCancelledRef = useRef(false);
  // The save button stays on screen during the exit animation.
  const isSavedRef = useRef(false);

  /** Resolves to whether the save may continue. */
  async function waitForFieldTasks(): Promise<boolean> {
    isSaveCancelledRef.current = false;
    setIsWaitingForTasks(true);
    const hasSucceeded = await fieldTasks.waitForTasks();
    setIsWaitingForTasks(false);
    return hasSucceeded && !isSaveCancelledRef.current;
  }

  const submitAction = useAsyncAction(async () => {
    if (fieldTasks.hasPendingTasks && !(await waitForFieldTasks())) return;
    await form.handleSubmit(async (values) => {
      if (isSavedRef.current || (await onSave(values, original)) === false) return;
      isSavedRef.current = true;
      haptics.playHaptic('light');
      await deleteDraft();
    })();
  }, showToast);

  const deleteAction = useAsyncAction(async () => {
    if (!deletion) return;
    isSaveCancelledRef.current = true;
    if (!(await confirmAction(buildDeleteDialog(i18n._(deletion.messages.deleteQuestion))))) return;
    await deletion.onDelete();
    await deleteDraft();
    sheetProps.onClose();
  }, showToast);

  async function saveForm(): Promise<boolean> {
    await submitAction.runAction();
    return isSavedRef.current;
  }

  async function discardRestoredDraft(): Promise<void> {
    isSaveCancelledRef.current = true;
    if (await confirmDiscard(isDirty)) resetForm();
  }

  async function confirmClose(): Promise<boolean> {
    isSaveCancelledRef.current = true;
    if (!(await confirmDiscard(isDirty || fieldTasks.hasPendingTasks))) return false;
    await deleteDraft();
    return true;
  }

  return (
    <Sheet
      {...sheetProps}
      confirmClose={confirmClose}
      action={{
        label: saveLabel,
        onPress: saveForm,
        isDisabled: submitAction.isPending,
        isBusy: isWaitingForTasks,
      }}
    >
      {isRestored && (
        <Banner
          icon="create-outline"
          tone="primary"
          message={t`Draft restored`}
          action={{ label: t`Discard`, onPress: discardRestoredDraft }}
        />
      )}
      <FieldTasksContext value={fieldTasks}>{children}</FieldTasksContext>
      {deletion && (
        <Button
          label={i18n._(deletion.messages.deleteLabel)}
          icon="trash-outline"
          variant="dangerText"
          onPress={deleteAction.runAction}
        />
      )}
    </Sheet>
  );
}
