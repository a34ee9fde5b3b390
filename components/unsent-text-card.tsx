import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useDraft } from '@/hooks/use-draft';

import { AppText } from './app-text';
import { Card } from './card';
import { buildDiscardUnsentDialog, useConfirm } from './dialog';
import { WrappingRow } from './layout';
import { SinglePhoto } from './photos/single-photo';
import { PillButton } from './pill-button';
import { useToast } from './toast';
import { useCopyText } from './use-copy-text';

export interface UnsentTextAction {
  label: string;
  onPress: () => Promise<void> | void;
}

interface UnsentTextCardProps {
  reason: string;
  text?: string;
  photoKey?: string;
  action?: UnsentTextAction;
  onDiscard: () => Promise<void> | void;
}

/** Holds text or a photo that could not be sent, until its author decides what to do with it. */
export function UnsentTextCard({
  reason,
  text,
  photoKey,
  action,
  onDiscard,
}: UnsentTextCardProps): ReactElement {
  const copyText = useCopyText();
  const confirmAction = useConfirm();
  const showToast = useToast();
  const mainAction = useAsyncAction(async () => action?.onPress(), showToast);

  const discardAction = useAsyncAction(async () => {
    const question = photoKey ? t`Discard this version?` : t`Discard this text?`;
    if (await confirmAction(buildDiscardUnsentDialog(question))) await onDiscard();
  }, showToast);

  return (
    <Card $tone="warning">
      <AppText variant="label" color="warning" accessibilityLiveRegion="polite">
        {reason}
      </AppText>
      {text ? <AppText selectable>{text}</AppText> : null}
      {photoKey ? <SinglePhoto photoKey={photoKey} /> : null}
      <WrappingRow $gap="sm">
        {action && <PillButton label={action.label} isFilled onPress={mainAction.runAction} />}
        {text ? <PillButton label={t`Copy`} onPress={() => copyText(text)} /> : null}
        <PillButton label={t`Discard`} color="danger" onPress={discardAction.runAction} />
      </WrappingRow>
    </Card>
  );
}

/** Shows the plain-text draft under `draftKey`, if there is one. */
export function UnsentDraftCard({
  draftKey,
  reason,
}: {
  draftKey: string;
  reason: string;
}): ReactElement | null {
  const [draft, setDraft] = useDraft(draftKey);
  if (draft.trim() === '') return null;
  return <UnsentTextCard reason={reason} text={draft} onDiscard={() => setDraft('')} />;
}
