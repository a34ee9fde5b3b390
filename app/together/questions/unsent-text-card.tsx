import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { useConfirm } from '@/components/dialog';
import { WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAdapters } from '@/hooks/use-services';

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
  const { sharing } = useAdapters();
  const confirmAction = useConfirm();
  const showToast = useToast();
  const mainAction = useAsyncAction(async () => action?.onPress(), showToast);

  const copyAction = useAsyncAction(async () => {
    await sharing.copyText(text);
    showToast('Copied');
  }, showToast);

  const discardAction = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      icon: 'trash-outline',
      title: 'Discard this text?',
      message: "It's only on this phone, so it will be gone for good.",
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) await onDiscard();
  }, showToast);

  return (
    <Card $tone="warning">
      <AppText variant="label" color="warning" aria-live="polite">
        {reason}
      </AppText>
      <AppText selectable>{text}</AppText>
      <WrappingRow $gap="sm">
        {action && <PillButton label={action.label} isFilled onPress={mainAction.runAction} />}
        <PillButton label="Copy" onPress={copyAction.runAction} />
        <PillButton label="Discard" color="danger" onPress={discardAction.runAction} />
      </WrappingRow>
    </Card>
  );
}
