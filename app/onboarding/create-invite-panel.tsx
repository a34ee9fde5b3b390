import { t } from '@lingui/core/macro';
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
import { formatDate, formatTime } from '@/utils/date-format';
import { addDays, getLocalDate } from '@/utils/dates';

function describeExpiry(expiresAt: string, timeZone: string, today: string): string {
  const expiryDate = getLocalDate(expiresAt, timeZone);
  const time = formatTime(expiresAt, timeZone);
  if (expiryDate === today) return t`Works once, until today at ${time}`;
  if (expiryDate === addDays(today, 1)) return t`Works once, until tomorrow at ${time}`;
  const date = formatDate(expiryDate, 'dayMonth');
  return t`Works once, until ${date} at ${time}`;
}

function InviteCard({ code, expiresAt }: Schemas['InviteRead']): ReactElement {
  const { sharing } = useAdapters();
  const { timeZone } = useUser();
  const showToast = useToast();
  const today = useToday();
  const spelledCode = Array.from(code).join(' ');

  async function copyCode(): Promise<void> {
    await sharing.copyText(code);
    showToast(t`Code copied`);
  }

  return (
    <Card>
      <Column>
        <View accessible role="img" aria-label={t`Invite code ${spelledCode}`}>
          <CodeCells code={code} />
        </View>
        <Caption isCentered>{describeExpiry(expiresAt, timeZone, today)}</Caption>
        <Button
          label={t`Share with your partner`}
          icon="share-outline"
          onPress={() => sharing.shareText(buildInviteMessage(code))}
        />
        <Button label={t`Copy code`} icon="copy-outline" variant="tinted" onPress={copyCode} />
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
          <AppText
            color="textMuted"
            isCentered
          >{t`Get a code to give to your partner. It works once, for 24 hours.`}</AppText>
          <ErrorText message={creation.errorMessage} />
          <Button
            label={t`Create invite`}
            isBusy={creation.isPending}
            onPress={creation.runAction}
          />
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
          title={t`Waiting for your partner`}
          subtitle={t`Home opens as soon as they join`}
        />
      </RowGroup>
      <Button
        label={t`Cancel invite`}
        variant="text"
        isBusy={cancellation.isPending}
        onPress={cancellation.runAction}
      />
    </>
  );
}
