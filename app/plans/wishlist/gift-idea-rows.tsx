import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { IconTile } from '@/components/icon';
import { Divider } from '@/components/layout';
import { SyncBadge } from '@/components/sync-badge';
import { Touchable } from '@/components/touchable';
import { getSpacing } from '@/constants/theme';
import { useAdapters } from '@/hooks/use-services';

import { AmountRow } from '../amount-row';
import { CardActions, CardSection, SectionRow } from '../card-parts';
import { LinkButton } from '../link-button';
import { getShopName, type GiftIdea } from './wish';

const LinkRow = styled(CardActions)`
  padding-bottom: ${getSpacing('md')};
`;

interface GiftIdeaRowProps {
  giftIdea: GiftIdea;
  isFirst: boolean;
  onEdit: (giftIdea: GiftIdea) => void;
}

export const GiftIdeaRow = memo(function GiftIdeaRow({
  giftIdea,
  isFirst,
  onEdit,
}: GiftIdeaRowProps): ReactElement {
  const { system } = useAdapters();
  const shopName = getShopName(giftIdea);
  return (
    <CardSection $isFirst={isFirst} $isLast={false}>
      <Touchable accessibilityHint={t`Edits this gift idea`} onPress={() => onEdit(giftIdea)}>
        <SectionRow>
          <IconTile icon="bulb-outline" />
          <AmountRow amount={giftIdea.price} currency={giftIdea.currency}>
            <AppText variant="bodyStrong">{giftIdea.title}</AppText>
            {giftIdea.note ? <Caption>{giftIdea.note}</Caption> : null}
            {shopName ? <Caption>{shopName}</Caption> : null}
            <SyncBadge status={giftIdea.syncStatus} />
          </AmountRow>
        </SectionRow>
      </Touchable>
      {giftIdea.linkText && !shopName ? (
        <LinkRow>
          <LinkButton text={giftIdea.linkText} onOpen={(url) => system.openBrowser(url)} />
        </LinkRow>
      ) : null}
      <Divider />
    </CardSection>
  );
});

/** The last row of the gift ideas' card. */
export function NewGiftIdeaRow({
  isFirst,
  onPress,
}: {
  isFirst: boolean;
  onPress: () => void;
}): ReactElement {
  return (
    <CardSection $isFirst={isFirst} $isLast>
      <Touchable aria-label={t`Add an idea`} onPress={onPress}>
        <SectionRow>
          <IconTile icon="add" />
          <AppText variant="bodyStrong">{t`Add an idea`}</AppText>
        </SectionRow>
      </Touchable>
    </CardSection>
  );
}
