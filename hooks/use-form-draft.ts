import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { useContext, useEffect, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { FORM_DRAFT_PREFIX, type FormDraftKey } from '@/services/outbox/draft-store';
import { parseStoredJson } from '@/services/platform/storage';
import { pickChangedFields } from '@/utils/changed-fields';

import { CoupleSessionContext } from './use-couple-session';

interface FormDraft {
  /** Whether the form opened with the values of a draft, and still has them. */
  isRestored: boolean;
  /** Restores the defaults, none of which may be undefined. Later changes start a new draft. */
  resetForm: () => void;
  /** For a form that is closing. Later changes start no draft. */
  deleteDraft: () => Promise<void>;
}

/**
 * Stores the changes of `form` under `draftKey`, and restores them when the form mounts again.
 * Without a `draftKey` it does nothing.
 *
 * A key with the segment `new` also stores the unchanged values, because a default such as today's
 * date differs later. An edit stores only its changes, so that it reverts nobody else's.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  draftKey: FormDraftKey | undefined,
): FormDraft {
  const drafts = useContext(CoupleSessionContext)?.drafts;
  const storageKey = draftKey && FORM_DRAFT_PREFIX + draftKey;
  const { getValues, reset, subscribe } = form;
  const [isRestored, setIsRestored] = useState(Boolean(storageKey && drafts?.getDraft(storageKey)));
  // Autocorrect can change a field while its saved editor closes, which must not start a new draft.
  const isDeletedRef = useRef(false);

  useEffect(() => {
    if (!drafts || !storageKey) return;
    const isNewRecord = storageKey.split('/').includes('new');
    const initialValues = structuredClone(getValues());
    const draftValues = parseStoredJson<Partial<Values>>(drafts.getDraft(storageKey));
    if (draftValues)
      reset(
        { ...initialValues, ...omit(draftValues, 'originalValues') },
        { keepDefaultValues: true },
      );
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (isDeletedRef.current) return;
        const changedValues = pickChangedFields(initialValues, values);
        // They tell the user's words from the partner's, see `getDraftText`.
        const originalValues = pick(initialValues, Object.keys(changedValues));
        const draft = JSON.stringify(isNewRecord ? values : { ...changedValues, originalValues });
        void drafts.saveDraft(storageKey, Object.keys(changedValues).length > 0 ? draft : '');
      },
    });
  }, [drafts, storageKey, getValues, reset, subscribe]);

  return {
    isRestored,
    resetForm() {
      reset();
      setIsRestored(false);
    },
    async deleteDraft() {
      isDeletedRef.current = true;
      if (storageKey) await drafts?.saveDraft(storageKey, '');
    },
  };
}
