import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { useContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { FORM_DRAFT_PREFIX, type FormDraftKey } from '@/services/outbox/draft-store';
import { getFieldGroup } from '@/services/outbox/edit-merging';
import type { Fields, Mutation } from '@/services/outbox/outbox-entry';
import { parseStoredJson } from '@/services/platform/storage';
import { pickChangedFields } from '@/utils/changed-fields';

import { CoupleSessionContext } from './use-couple-session';

type DraftValues = Fields & { originalValues?: Fields };

interface FormDraft<Item> {
  /** Whether the form opened with the values of a draft, and still has them. */
  isRestored: boolean;
  /** The edited record, with the values that a restored draft began from. */
  original: Item | undefined;
  /** Restores the defaults, none of which may be undefined. Later changes start a new draft. */
  resetForm: () => void;
  /** For a form that is closing. Later changes start no draft. */
  deleteDraft: () => Promise<void>;
}

/** Includes the rest of each changed field's group, so that a price keeps its currency. */
function pickChangedGroups(draftKey: FormDraftKey, initialValues: Fields, values: Fields): Fields {
  const target = draftKey.split('/')[0] as Mutation['target'];
  const changedNames = Object.keys(pickChangedFields(initialValues, values));
  return pick(
    values,
    changedNames.flatMap((name) => getFieldGroup({ target }, name)),
  );
}

/** Leaves out the unchanged form fields, which a reopened form takes from the current record. */
function pickOriginalValues(original: object, values: Fields, changedValues: Fields): object {
  const unchangedNames = Object.keys(values).filter((name) => !(name in changedValues));
  return omit(original, unchangedNames);
}

/**
 * Stores the changes of `form` under `draftKey`, and restores them when the form mounts again.
 * Without a `draftKey` it does nothing.
 *
 * A key with the segment `new` also stores the unchanged values, because a default such as today's
 * date differs later. An edit of `record` stores only its changes and the values that they replace,
 * so that another edit in the meantime is merged or reported as a conflict.
 */
export function useFormDraft<Values extends FieldValues, Output, Item extends object>(
  form: UseFormReturn<Values, unknown, Output>,
  draftKey: FormDraftKey | undefined,
  record?: Item,
): FormDraft<Item> {
  const drafts = useContext(CoupleSessionContext)?.drafts;
  const storageKey = draftKey && FORM_DRAFT_PREFIX + draftKey;
  const { getValues, reset, subscribe } = form;
  const [restoredDraft, setRestoredDraft] = useState(() =>
    drafts && storageKey ? parseStoredJson<DraftValues>(drafts.getDraft(storageKey)) : null,
  );
  const original = record && { ...record, ...restoredDraft?.originalValues };
  // Autocorrect can change a field while its saved editor closes, which must not start a new draft.
  const isDeletedRef = useRef(false);

  const serializeDraft = useEffectEvent((initialValues: Values, values: Values): string => {
    if (!draftKey) return '';
    const changedValues = pickChangedGroups(draftKey, initialValues, values);
    if (Object.keys(changedValues).length === 0) return '';
    if (draftKey.split('/').includes('new')) return JSON.stringify(values);
    const originalValues = pickOriginalValues(original ?? {}, values, changedValues);
    return JSON.stringify({ ...changedValues, originalValues });
  });

  useEffect(() => {
    if (!drafts || !storageKey) return;
    const initialValues = structuredClone(getValues());
    const draftValues = parseStoredJson<DraftValues>(drafts.getDraft(storageKey));
    if (draftValues)
      reset(
        { ...initialValues, ...omit(draftValues, 'originalValues') },
        { keepDefaultValues: true },
      );
    return subscribe({
      formState: { values: true },
      callback: ({ values }) => {
        if (isDeletedRef.current) return;
        void drafts.saveDraft(storageKey, serializeDraft(initialValues, values));
      },
    });
  }, [drafts, storageKey, getValues, reset, subscribe]);

  return {
    isRestored: restoredDraft !== null,
    original,
    resetForm() {
      reset();
      setRestoredDraft(null);
    },
    async deleteDraft() {
      isDeletedRef.current = true;
      if (storageKey) await drafts?.saveDraft(storageKey, '');
    },
  };
}
