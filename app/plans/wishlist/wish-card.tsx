import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Card } from '@/components/card';
import { CheckboxMark } from '@/components/checkbox-mark';
import { IconTile } from '@/components/icon';
import { FlexColumn, Row } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { SyncBadge } from '@/components/sync-badge';
import { Touchable } from '@/components/touchable';
import { getSize } from '@/constants/theme';
import { usePeople } from '@/hooks/use-couple';
import { useRecordWriter } from '@/hooks/use-records';
import { useAdapters } from '@/hooks/use-services';
import { NO_CURRENCY } from '@/utils/money';

import { AmountText } from '../amount-text';
import { CardActions } from '../card-parts';
import { LinkButton } from '../link-button';
import { useToggleAction } from '../use-toggle-action';
import { GiftButton } from './gift-button';
import type { Wish } from './wish';

const CheckboxTarget = styled(Touchable)`
  width: ${getSize('touchTarget')};
  height: ${getSize('touchTarget')};
  align-items: center;
  justify-content: center;
`;

const DetailsRow = styled(Row)`
  min-height: ${getSize('touchTarget')};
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
  const details = (
    <DetailsRow>
      <FlexColumn $gap="none">
        <AppText
          variant="bodyStrong"
          color={wish.got ? 'textMuted' : 'text'}
          style={wish.got && { textDecorationLine: 'line-through' }}
        >
          {wish.title}
        </AppText>
        <Caption>{wish.got ? `${ownerLabel} · ${gotLabel}` : ownerLabel}</Caption>
      </FlexColumn>
      <AmountText amount={wish.price} currency={wish.currency} />
    </DetailsRow>
  );

  return (
    <Card>
      {owner.isViewer ? (
        <Row>
          <GotCheckbox wish={wish} />
          <FlexColumn>
            <Touchable accessibilityHint={t`Edits this wish`} onPress={() => onEdit(wish)}>
              {details}
            </Touchable>
          </FlexColumn>
        </Row>
      ) : (
        <Row>
          <IconTile icon={wish.got ? 'checkmark' : 'gift-outline'} tone={owner.tone} />
          <FlexColumn>{details}</FlexColumn>
        </Row>
      )}
      {(canGive || needsCurrency || Boolean(wish.linkText)) && (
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
          {wish.linkText ? (
            <LinkButton text={wish.linkText} onOpen={(url) => system.openBrowser(url)} />
          ) : null}
        </CardActions>
      )}
      <SyncBadge status={wish.syncStatus} />
    </Card>
  );
});
