import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { AppText, ErrorText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { LoadingState } from '@/components/empty-state';
import { CodeCells } from '@/components/fields/code-field';
import { Column, WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { useToast } from '@/components/toast';
import { useUser } from '@/hooks/use-account';
import { useAsyncAction } from '@/hooks/use-async-action';
import type { InviteState } from '@/hooks/use-invite';
import { useAdapters } from '@/hooks/use-services';

import { FirstAnswerCard } from './first-answer-card';
import { InviteCard } from './invite-card';
import { JoinNotificationRow } from './join-notification-row';

function NewInviteCard({ isExpired, createInvite }: InviteState): ReactElement {
  const creation = useAsyncAction(createInvite);
  return (
    <Card>
      <Column>
        <CodeCells code="······" />
        {isExpired && (
          <AppText variant="bodyStrong" role="alert" isCentered>{t`Your code has expired`}</AppText>
        )}
        <AppText color="textMuted" isCentered>
          {isExpired
            ? t`A code works for 24 hours, so your partner will need a new one.`
            : t`Get a code to give to your partner. It works once, for 24 hours.`}
        </AppText>
        <ErrorText message={creation.errorMessage} />
        <Button
          label={isExpired ? t`Get a new code` : t`Create invite`}
          isBusy={creation.isPending}
          onPress={creation.runAction}
        />
      </Column>
    </Card>
  );
}

interface CreateInvitePanelProps {
  inviteState: InviteState;
  onEnterCode: () => void;
}

export function CreateInvitePanel({
  inviteState,
  onEnterCode,
}: CreateInvitePanelProps): ReactElement {
  const { invite, isLoading, cancelInvite, setNotifyOnJoin } = inviteState;
  const { isPushDisabled } = useUser();
  const { sharing } = useAdapters();
  const showToast = useToast();
  const cancellation = useAsyncAction(cancelInvite, showToast);

  async function copyCode(code: string): Promise<void> {
    await sharing.copyText(code);
    showToast(t`Code copied`);
  }

  if (isLoading) return <LoadingState />;
  return (
    <>
      {invite ? <InviteCard {...invite} /> : <NewInviteCard {...inviteState} />}
      <FirstAnswerCard hasInvite={invite !== null} />
      {invite && (
        <>
          {!isPushDisabled && (
            <JoinNotificationRow isRequested={invite.notifyOnJoin} onChange={setNotifyOnJoin} />
          )}
          <WrappingRow $gap="sm" style={{ justifyContent: 'center' }}>
            <PillButton
              label={t`Copy code`}
              icon="copy-outline"
              onPress={() => copyCode(invite.code)}
            />
            <PillButton
              label={t`Cancel invite`}
              icon="close"
              disabled={cancellation.isPending}
              onPress={cancellation.runAction}
            />
          </WrappingRow>
          <Button label={t`Enter their code instead`} variant="text" onPress={onEnterCode} />
        </>
      )}
    </>
  );
}
