import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { buildDiscardUnsentDialog, useConfirm } from '@/components/dialog';
import { WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { useToast } from '@/components/toast';
import { useCopyText } from '@/components/use-copy-text';
import { useAsyncAction } from '@/hooks/use-async-action';

export interface UnsentTextAction {
  label: string;
  onPress: () => Promise<void> | void;
}

interface UnsentTextCardProps {
  reason: string;
  text: string;
  action?: UnsentTextAction;
  onDiscard: () => Promise<void> | void;
}

/** Holds text that could not become an answer, until its author decides what to do with it. */
export function UnsentTextCard({
  reason,
  text,
  action,
  onDiscard,
}: UnsentTextCardProps): ReactElement {
  const copyText = useCopyText();
  const confirmAction = useConfirm();
  const showToast = useToast();
  const mainAction = useAsyncAction(async () => action?.onPress(), showToast);

  const discardAction = useAsyncAction(async () => {
    if (await confirmAction(buildDiscardUnsentDialog(t`Discard this text?`))) await onDiscard();
  }, showToast);

  return (
    <Card $tone="warning">
      <AppText variant="label" color="warning" accessibilityLiveRegion="polite">
        {reason}
      </AppText>
      <AppText selectable>{text}</AppText>
      <WrappingRow $gap="sm">
        {action && <PillButton label={action.label} isFilled onPress={mainAction.runAction} />}
        <PillButton label={t`Copy`} onPress={() => copyText(text)} />
        <PillButton label={t`Discard`} color="danger" onPress={discardAction.runAction} />
      </WrappingRow>
    </Card>
  );
}
