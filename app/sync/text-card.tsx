import { t } from '@lingui/core/macro';
import type { ReactElement, ReactNode } from 'react';

import { AppText, SectionLabel } from '@/components/app-text';
import { Card } from '@/components/card';
import { buildDiscardUnsentDialog, useConfirm } from '@/components/dialog';
import { SpacedRow, WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { useToast } from '@/components/toast';
import { useCopyText } from '@/components/use-copy-text';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useCoupleSession } from '@/hooks/use-couple-session';

interface TextCardProps {
  title: string;
  text: string;
  badge?: ReactElement;
  /** Buttons beside "Copy". */
  children?: ReactNode;
}

export function TextCard({ title, text, badge, children }: TextCardProps): ReactElement {
  const copyText = useCopyText();
  return (
    <Card>
      <SpacedRow>
        <SectionLabel>{title}</SectionLabel>
        {badge}
      </SpacedRow>
      {text !== '' && (
        <>
          <AppText selectable>{text}</AppText>
          <WrappingRow $gap="sm">
            <PillButton label={t`Copy`} onPress={() => copyText(text)} />
            {children}
          </WrappingRow>
        </>
      )}
    </Card>
  );
}

export function DraftCard({ draftKey, text }: { draftKey: string; text: string }): ReactElement {
  const { drafts } = useCoupleSession();
  const confirmAction = useConfirm();
  const removal = useAsyncAction(async () => {
    if (await confirmAction(buildDiscardUnsentDialog(t`Discard this text?`)))
      await drafts.saveDraft(draftKey, '');
  }, useToast());
  return (
    <TextCard title={t`Draft`} text={text}>
      <PillButton label={t`Discard`} color="danger" onPress={removal.runAction} />
    </TextCard>
  );
}
