import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/app-text';
import { formatAttribution } from '@/components/attribution';
import { Avatar } from '@/components/avatar';
import { GradientCard } from '@/components/card';
import { Row, Spacer } from '@/components/layout';
import { SinglePhoto } from '@/components/photos/single-photo';
import { PillButton } from '@/components/pill-button';
import { Sheet } from '@/components/sheet';
import { usePeople } from '@/hooks/use-couple';

import type { VisionCard } from './vision-tile';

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
      {card.imageKey ? <SinglePhoto photoKey={card.imageKey} /> : null}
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
