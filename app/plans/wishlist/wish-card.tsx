import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Icon, IconTile } from '@/components/icon';
import { FlexColumn, Row, WrappingRow } from '@/components/layout';
import { SyncBadge } from '@/components/sync-badge';
import { Touchable } from '@/components/touchable';
import { getSpacing } from '@/constants/theme';
import { usePeople } from '@/hooks/use-couple';
import { useAdapters } from '@/hooks/use-services';
import type { LocalRecord } from '@/services/outbox/pending-records';
import { formatMoney, type MoneyFormat } from '@/utils/money';

import { UnpaddedCard } from '../card-parts';
import { LinkText } from '../link-text';
import { GotCheckbox } from './got-checkbox';

export type Wish = LocalRecord<'wishItems'>;

const Body = styled(Row)`
  padding: ${getSpacing('md')};
`;

interface WishCardProps {
  wish: Wish;
  format: MoneyFormat;
  onEdit: (wish: Wish) => void;
}

export const WishCard = memo(function WishCard({
  wish,
  format,
  onEdit,
}: WishCardProps): ReactElement {
  const { system } = useAdapters();
  const owner = usePeople().getPerson(wish.ownerId);
  const partnerName = owner.displayName;
  const ownerLabel = owner.isViewer ? t`Your wish` : t`${partnerName}'s wish`;
  const gotLabel = t({ message: 'Got it', context: 'fulfilled wish' });
  const details = (
    <FlexColumn $gap="xs">
      <AppText
        variant="bodyStrong"
        color={wish.got ? 'textMuted' : 'text'}
        style={wish.got && { textDecorationLine: 'line-through' }}
      >
        {wish.title}
      </AppText>
      <WrappingRow $gap="sm">
        {wish.price ? (
          <Badge icon="pricetag" tone={owner.tone} label={formatMoney(wish.price, format)} />
        ) : null}
        <Caption>{wish.got ? `${ownerLabel} · ${gotLabel}` : ownerLabel}</Caption>
        <SyncBadge status={wish.syncStatus} />
      </WrappingRow>
    </FlexColumn>
  );

  return (
    <UnpaddedCard>
      {owner.isViewer ? (
        <Body>
          <GotCheckbox wish={wish} />
          <FlexColumn>
            <Touchable accessibilityHint={t`Edits this wish`} onPress={() => onEdit(wish)}>
              <Row>
                {details}
                <Icon name="chevron-forward" size={18} color="textMuted" />
              </Row>
            </Touchable>
          </FlexColumn>
        </Body>
      ) : (
        <Body>
          <IconTile icon={wish.got ? 'checkmark' : 'gift-outline'} tone={owner.tone} />
          {details}
        </Body>
      )}
      {wish.linkText ? (
        <LinkText text={wish.linkText} onOpen={(url) => system.openBrowser(url)} />
      ) : null}
    </UnpaddedCard>
  );
});
