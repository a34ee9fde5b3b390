import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Caption } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { CodeCells } from '@/components/fields/code-field';
import { Column } from '@/components/layout';
import { useUser } from '@/hooks/use-account';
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

export function InviteCard({ code, expiresAt }: Schemas['InviteRead']): ReactElement {
  const { sharing } = useAdapters();
  const { timeZone } = useUser();
  const today = useToday();
  const spelledCode = Array.from(code).join(' ');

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
      </Column>
    </Card>
  );
}
