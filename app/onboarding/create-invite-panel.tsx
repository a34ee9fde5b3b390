import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText, Caption, ErrorText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { LoadingState } from '@/components/empty-state';
import { CodeCells } from '@/components/fields/code-field';
import { Column } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { useToast } from '@/components/toast';
import { useUser } from '@/hooks/use-account';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useInvite } from '@/hooks/use-invite';
import { useToday } from '@/hooks/use-now';
import { useAdapters } from '@/hooks/use-services';
import type { Schemas } from '@/services/api/types';
import { buildInviteMessage } from '@/utils/codes';
import { formatRelativeDate, formatTime } from '@/utils/date-format';
import { getLocalDate } from '@/utils/dates';

function InviteCard({ code, expiresAt }: Schemas['InviteRead']): ReactElement {
  const { sharing } = useAdapters();
  const { timeZone } = useUser();
  const showToast = useToast();
  const expiryDay = formatRelativeDate(getLocalDate(expiresAt, timeZone), useToday()).toLowerCase();

  async function copyCode(): Promise<void> {
    await sharing.copyText(code);
    showToast('Code copied');
  }

  return (
    <Card>
      <Column>
        <View accessible role="img" aria-label={`Invite code ${Array.from(code).join(' ')}`}>
          <CodeCells code={code} />
        </View>
        <Caption isCentered>
          Works once, until {expiryDay} at {formatTime(expiresAt, timeZone)}
        </Caption>
        <Button
          label="Share with your partner"
          icon="share-outline"
          onPress={() => sharing.shareText(buildInviteMessage(code))}
        />
        <Button label="Copy code" icon="copy-outline" variant="tinted" onPress={copyCode} />
      </Column>
    </Card>
  );
}

export function CreateInvitePanel(): ReactElement {
  const { invite, isLoading, createInvite, cancelInvite } = useInvite();
  const creation = useAsyncAction(createInvite);
  const cancellation = useAsyncAction(cancelInvite, useToast());

  if (isLoading) return <LoadingState />;
  if (!invite) {
    return (
      <Card>
        <Column>
          <CodeCells code="······" />
          <AppText color="textMuted" isCentered>
            Get a code to give to your partner. It works once, for 24 hours.
          </AppText>
          <ErrorText message={creation.errorMessage} />
          <Button label="Create invite" isBusy={creation.isPending} onPress={creation.runAction} />
        </Column>
      </Card>
    );
  }
  return (
    <>
      <InviteCard {...invite} />
      <RowGroup>
        <ListRow
          icon="hourglass-outline"
          tone="accent"
          title="Waiting for your partner"
          subtitle="Home opens as soon as they join"
        />
      </RowGroup>
      <Button
        label="Cancel invite"
        variant="text"
        isBusy={cancellation.isPending}
        onPress={cancellation.runAction}
      />
    </>
  );
}
