import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { IconTile } from '@/components/icon';
import { CenteredColumn } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { useToast } from '@/components/toast';
import { getColor, getRadius, getSpacing } from '@/constants/theme';
import { type Answer, useAnswerActions } from '@/hooks/use-answers';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePeople } from '@/hooks/use-couple';
import { useAdapters } from '@/hooks/use-services';

const DashedCard = styled(CenteredColumn)`
  padding: ${getSpacing('xl')} ${getSpacing('lg')} ${getSpacing('lg')};
  border: 2px dashed ${getColor('border')};
  border-radius: ${getRadius('card')};
`;

export function WaitingCard({ ownAnswer }: { ownAnswer: Answer }): ReactElement {
  const partnerName = usePeople().partner.displayName;
  const { haptics } = useAdapters();
  const showToast = useToast();
  const { sendReminder } = useAnswerActions(ownAnswer);
  const reminderAction = useAsyncAction(async () => {
    await sendReminder();
    haptics.playHaptic('light');
  }, showToast);
  const hasReminded = ownAnswer.remindedAt !== null;

  return (
    <DashedCard $gap="sm">
      <IconTile icon="hourglass-outline" tone="accent" />
      <CenteredColumn $gap="xs">
        <AppText variant="bodyStrong" isCentered>
          {t`Waiting for ${partnerName}`}
        </AppText>
        <Caption isCentered>{t`No rush. This question stays open.`}</Caption>
        <PillButton
          label={hasReminded ? t`Reminder sent` : t`Send a gentle reminder`}
          icon={hasReminded ? 'checkmark' : 'notifications-outline'}
          color={hasReminded ? 'text' : 'primary'}
          disabled={hasReminded}
          onPress={reminderAction.runAction}
        />
      </CenteredColumn>
    </DashedCard>
  );
}
