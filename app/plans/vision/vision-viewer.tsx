import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { formatAttribution } from '@/components/attribution';
import { Avatar } from '@/components/avatar';
import { GradientCard } from '@/components/card';
import { Row, Spacer } from '@/components/layout';
import { Photo } from '@/components/photos/photo';
import { PillButton } from '@/components/pill-button';
import { Sheet } from '@/components/sheet';
import { usePeople } from '@/hooks/use-couple';

import { UnpaddedCard } from '../card-parts';
import type { VisionCard } from './vision-tile';

const PhotoCard = styled(UnpaddedCard)`
  height: 340px;
`;

interface VisionViewerProps {
  card: VisionCard;
  onEdit: () => void;
  onClose: () => void;
}

/** Shows the whole photo and caption, which a tile crops. */
export function VisionViewer({ card, onEdit, onClose }: VisionViewerProps): ReactElement {
  const author = usePeople().getPerson(card.authorId);
  return (
    <Sheet title={t({ message: 'One day', comment: 'Some day in the future' })} onClose={onClose}>
      {card.imageKey ? (
        <PhotoCard accessible role="img" aria-label={t`Photo`}>
          <Photo photoKey={card.imageKey} size="full" contentFit="contain" />
        </PhotoCard>
      ) : null}
      {card.caption !== '' && (
        <GradientCard>
          <AppText variant="serif" isCentered>
            {card.caption}
          </AppText>
        </GradientCard>
      )}
      <Row $gap="sm">
        <Avatar person={author} />
        <Caption>{formatAttribution(author)}</Caption>
        <Spacer />
        <PillButton label={t`Edit`} icon="pencil" color="primary" onPress={onEdit} />
      </Row>
    </Sheet>
  );
}
