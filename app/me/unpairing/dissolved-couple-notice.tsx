import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/app-text';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon';
import { FlexColumn, Row } from '@/components/layout';
import { useAccount, useUser } from '@/hooks/use-account';
import { useNow } from '@/hooks/use-now';
import { useIsOnline } from '@/hooks/use-services';
import { unwrapResponse } from '@/services/api/client';
import { formatDate } from '@/utils/date-format';
import { getLocalDate } from '@/utils/dates';

/** Gives the purge date of the user's most recently dissolved couple, until that date. */
export function DissolvedCoupleNotice(): ReactElement | null {
  const { api } = useAccount();
  const { timeZone } = useUser();
  const now = useNow();
  const { data: couples } = useQuery({
    queryKey: ['dissolved-couples'],
    queryFn: () => unwrapResponse(api.GET('/me/dissolved-couples')),
    enabled: useIsOnline(),
  });
  const couple = couples?.find(({ purgeAt }) => new Date(purgeAt) > now);
  if (!couple) return null;

  const purgeDate = formatDate(getLocalDate(couple.purgeAt, timeZone));
  return (
    <Card>
      <Row>
        <IconTile icon="leaf-outline" />
        <FlexColumn $gap="xs">
          <AppText variant="bodyStrong" role="heading">
            Your shared space is closed
          </AppText>
          <Caption>
            It will be deleted on {purgeDate}. If the two of you pair again before then, everything
            comes back.
          </Caption>
        </FlexColumn>
      </Row>
    </Card>
  );
}
