import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { type IconName, IconTile } from '@/components/icon';
import { CenteredColumn } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { useToast } from '@/components/toast';
import { getColor, getRadius, getSpacing } from '@/constants/theme';
import { useAcceptedRecord } from '@/hooks/use-accepted-writes';
import { useUser } from '@/hooks/use-account';
import { type Answer, useAnswerActions } from '@/hooks/use-answers';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePeople } from '@/hooks/use-couple';
import { useAdapters } from '@/hooks/use-services';

const DashedCard = styled(CenteredColumn)`
  padding: ${getSpacing('xl')} ${getSpacing('lg')} ${getSpacing('lg')};
  border: 2px dashed ${getColor('border')};
  border-radius: ${getRadius('card')};
`;

function getReminderAppearance(
  isRequested: boolean,
  isAccepted: boolean,
): { label: string; icon: IconName } {
  if (isAccepted) return { label: t`Reminder sent`, icon: 'checkmark' };
  if (isRequested) return { label: t`Reminder not sent yet`, icon: 'time-outline' };
  return { label: t`Send a gentle reminder`, icon: 'notifications-outline' };
}

export function WaitingCard({ ownAnswer }: { ownAnswer: Answer }): ReactElement {
  const partnerName = usePeople().partner.displayName;
  const { isPushDisabled } = useUser();
  const { haptics } = useAdapters();
  const showToast = useToast();
  const { sendReminder } = useAnswerActions(ownAnswer);
  const reminderAction = useAsyncAction(async () => {
    await sendReminder();
    haptics.playHaptic('light');
  }, showToast);
  const hasReminded = ownAnswer.remindedAt !== null;
  const isReminderAccepted = Boolean(useAcceptedRecord('answers', ownAnswer.id)?.remindedAt);

  return (
    <DashedCard $gap="sm">
      <IconTile icon="hourglass-outline" tone="accent" />
      <CenteredColumn $gap="xs">
        <AppText variant="bodyStrong" isCentered>
          {t`Waiting for ${partnerName}`}
        </AppText>
        <Caption isCentered>{t`No rush. This question stays open.`}</Caption>
        {!isPushDisabled && (
          <PillButton
            {...getReminderAppearance(hasReminded, isReminderAccepted)}
            color={hasReminded ? 'text' : 'primary'}
            disabled={hasReminded}
            onPress={reminderAction.runAction}
          />
        )}
      </CenteredColumn>
    </DashedCard>
  );
}
