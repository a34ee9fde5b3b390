import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/app-text';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon';
import { FlexColumn, Row } from '@/components/layout';
import { useUser } from '@/hooks/use-account';
import { useDissolvedCouples } from '@/hooks/use-pairing';
import { formatDate } from '@/utils/date-format';
import { getLocalDate } from '@/utils/dates';

/** Gives the purge date of the user's most recently dissolved couple, until that date. */
export function DissolvedCoupleNotice(): ReactElement | null {
  const { timeZone } = useUser();
  const [couple] = useDissolvedCouples();
  if (!couple) return null;

  const purgeDate = formatDate(getLocalDate(couple.purgeAt, timeZone));
  return (
    <Card>
      <Row>
        <IconTile icon="leaf-outline" />
        <FlexColumn $gap="xs">
          <AppText variant="bodyStrong" role="heading">{t`Your shared space is closed`}</AppText>
          <Caption>
            {couple.isRestorable
              ? t`It will be deleted on ${purgeDate}. If the two of you pair again before then, everything comes back.`
              : t`It can no longer be restored. What's left of it will be deleted on ${purgeDate}.`}
          </Caption>
        </FlexColumn>
      </Row>
    </Card>
  );
}
