import { t } from '@lingui/core/macro';
import { memo, type ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { IconTile } from '@/components/icon';
import { Divider, FlexColumn } from '@/components/layout';
import { SyncBadge } from '@/components/sync-badge';
import { Touchable } from '@/components/touchable';
import { getSpacing } from '@/constants/theme';
import { useAdapters } from '@/hooks/use-services';

import { AmountText } from '../amount-text';
import { CardActions, CardSection, SectionRow } from '../card-parts';
import { LinkButton } from '../link-button';
import type { GiftIdea } from './wish';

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
  return (
    <CardSection $isFirst={isFirst} $isLast={false}>
      <Touchable accessibilityHint={t`Edits this gift idea`} onPress={() => onEdit(giftIdea)}>
        <SectionRow>
          <IconTile icon="bulb-outline" />
          <FlexColumn $gap="none">
            <AppText variant="bodyStrong">{giftIdea.title}</AppText>
            {giftIdea.note ? <Caption>{giftIdea.note}</Caption> : null}
            <SyncBadge status={giftIdea.syncStatus} />
          </FlexColumn>
          <AmountText amount={giftIdea.price} currency={giftIdea.currency} />
        </SectionRow>
      </Touchable>
      {giftIdea.linkText ? (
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
