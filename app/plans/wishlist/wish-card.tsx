import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Card } from '@/components/card';
import { CheckboxMark } from '@/components/checkbox-mark';
import { IconTile } from '@/components/icon';
import { Row } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { SyncBadge } from '@/components/sync-badge';
import { Touchable } from '@/components/touchable';
import { getSize } from '@/constants/theme';
import { usePeople } from '@/hooks/use-couple';
import { useRecordWriter } from '@/hooks/use-records';
import { useAdapters } from '@/hooks/use-services';
import { NO_CURRENCY } from '@/utils/money';

import { AmountRow } from '../amount-row';
import { CardActions } from '../card-parts';
import { LinkButton } from '../link-button';
import { useToggleAction } from '../use-toggle-action';
import { GiftButton } from './gift-button';
import { getShopName, type Wish } from './wish';

const CheckboxTarget = styled(Touchable)`
  width: ${getSize('touchTarget')};
  height: ${getSize('touchTarget')};
  align-items: center;
  justify-content: center;
`;

const EditButton = styled(Touchable)`
  flex: 1;
  min-height: ${getSize('touchTarget')};
  flex-direction: row;
  align-items: center;
`;

function GotCheckbox({ wish }: { wish: Wish }): ReactElement {
  const { title } = wish;
  const { updateRecord } = useRecordWriter('wishItems');
  const toggleWish = useToggleAction(() => updateRecord(wish, { got: !wish.got }));
  return (
    <CheckboxTarget
      role="checkbox"
      aria-label={t`Got it: ${title}`}
      aria-checked={wish.got}
      onPress={() => void toggleWish()}
    >
      <CheckboxMark isChecked={wish.got} />
    </CheckboxTarget>
  );
}

interface WishCardProps {
  wish: Wish;
  onEdit: (wish: Wish) => void;
}

export const WishCard = memo(function WishCard({ wish, onEdit }: WishCardProps): ReactElement {
  const { system } = useAdapters();
  const owner = usePeople().getPerson(wish.ownerId);
  const partnerName = owner.displayName;
  const ownerLabel = owner.isViewer ? t`Your wish` : t`${partnerName}'s wish`;
  const gotLabel = t({ message: 'Got it', context: 'fulfilled wish' });
  const canGive = !owner.isViewer && !wish.got;
  const needsCurrency =
    owner.isViewer && Boolean(wish.price) && (wish.currency ?? NO_CURRENCY) === NO_CURRENCY;
  const shopName = getShopName(wish);
  const linkText = shopName ? null : wish.linkText;
  const details = (
    <AmountRow amount={wish.price} currency={wish.currency}>
      <AppText
        variant="bodyStrong"
        color={wish.got ? 'textMuted' : 'text'}
        style={wish.got && { textDecorationLine: 'line-through' }}
      >
        {wish.title}
      </AppText>
      <Caption>{wish.got ? `${ownerLabel} · ${gotLabel}` : ownerLabel}</Caption>
      {shopName ? <Caption>{shopName}</Caption> : null}
    </AmountRow>
  );

  return (
    <Card>
      {owner.isViewer ? (
        <Row>
          <GotCheckbox wish={wish} />
          <EditButton accessibilityHint={t`Edits this wish`} onPress={() => onEdit(wish)}>
            {details}
          </EditButton>
        </Row>
      ) : (
        <Row>
          <IconTile icon={wish.got ? 'checkmark' : 'gift-outline'} tone={owner.tone} />
          {details}
        </Row>
      )}
      {(canGive || needsCurrency || Boolean(linkText)) && (
        <CardActions>
          {canGive && <GiftButton wish={wish} />}
          {needsCurrency && (
            <PillButton
              icon="cash-outline"
              color="primary"
              label={t`Choose a currency`}
              onPress={() => onEdit(wish)}
            />
          )}
          {linkText ? (
            <LinkButton text={linkText} onOpen={(url) => system.openBrowser(url)} />
          ) : null}
        </CardActions>
      )}
      <SyncBadge status={wish.syncStatus} />
    </Card>
  );
});
