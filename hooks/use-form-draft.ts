import { useContext, useEffect, useRef } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { FORM_DRAFT_PREFIX, type FormDraftKey } from '@/services/outbox/draft-store';
import { parseStoredJson } from '@/services/platform/storage';
import { pickChangedFields } from '@/utils/changed-fields';

import { CoupleSessionContext } from './use-couple-session';

/**
 * Stores the changed values of `form` under `draftKey`, and restores them when the form mounts
 * again. Returns the function that deletes the draft. Without a `draftKey` it does nothing.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  draftKey: FormDraftKey | undefined,
): () => Promise<void> {
  const drafts = useContext(CoupleSessionContext)?.drafts;
  const storageKey = draftKey && FORM_DRAFT_PREFIX + draftKey;
  const { getValues, reset, subscribe } = form;
  // Autocorrect can change a field while its saved editor closes, which must not start a new draft.
  const isDeletedRef = useRef(false);

  useEffect(() => {
    if (!drafts || !storageKey) return;
    const initialValues = structuredClone(getValues());
    const draftValues = parseStoredJson<Partial<Values>>(drafts.getDraft(storageKey));
    if (draftValues) reset({ ...initialValues, ...draftValues }, { keepDefaultValues: true });
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (isDeletedRef.current) return;
        const changedValues = pickChangedFields(initialValues, values);
        const hasChanges = Object.keys(changedValues).length > 0;
        void drafts.saveDraft(storageKey, hasChanges ? JSON.stringify(changedValues) : '');
      },
    });
  }, [drafts, storageKey, getValues, reset, subscribe]);

  return async () => {
    isDeletedRef.current = true;
    if (storageKey) await drafts?.saveDraft(storageKey, '');
  };
}
