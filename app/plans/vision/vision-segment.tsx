import { plural, t } from '@lingui/core/macro';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation, useRoute } from '@react-navigation/native';
import { type ReactElement, useCallback } from 'react';

import type { TabParamList } from '@/app/navigation/stack';
import { EmptyState } from '@/components/empty-state';
import { SwipeList } from '@/components/swipe-list';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { useEditor } from '@/hooks/use-editor';
import { useRecords } from '@/hooks/use-records';

import { VISION_CARD_MESSAGES } from '../record-messages';
import { type SegmentProps, SegmentScreen } from '../segment-screen';
import { VisionEditor } from './vision-editor';
import { type VisionCard, VisionTile } from './vision-tile';
import { VisionViewer } from './vision-viewer';

type PlansProps = BottomTabScreenProps<TabParamList, 'Plans'>;

export function VisionSegment({ segmentControl }: SegmentProps): ReactElement {
  const { records: cards, isLoading } = useRecords('visionCards');
  useMarkViewed('vision-cards', cards);
  const { editorProps, addRecord, editRecord } = useEditor<VisionCard>();
  const navigation = useNavigation<PlansProps['navigation']>();
  const viewedId = useRoute<PlansProps['route']>().params?.visionCardId;
  const viewedCard = cards.find(({ id }) => id === viewedId);
  const viewCard = useCallback(
    ({ id }: VisionCard) => navigation.setParams({ visionCardId: id }),
    [navigation],
  );
  const closeViewer = (): void => navigation.setParams({ visionCardId: undefined });
  const cardCount = cards.length;
  const subtitle =
    cardCount > 0
      ? plural(cardCount, {
          one: "# thing you're dreaming of",
          other: "# things you're dreaming of",
        })
      : t`Things you're dreaming of`;

  function editViewedCard(card: VisionCard): void {
    closeViewer();
    editRecord(card);
  }

  return (
    <SegmentScreen
      segmentControl={segmentControl}
      subtitle={subtitle}
      addAction={{ label: t`Add a card`, onPress: addRecord }}
    >
      <SwipeList
        collection="visionCards"
        messages={VISION_CARD_MESSAGES}
        items={cards}
        isLoading={isLoading}
        initialRowCount={3}
        columnCount={2}
        renderItem={(card) => <VisionTile card={card} onPress={viewCard} />}
        emptyState={
          <EmptyState
            icon="telescope-outline"
            message={t`Pin up a picture of where you're heading.`}
            action={{ label: t`Add your first card`, onPress: addRecord }}
          />
        }
      />
      {viewedCard && (
        <VisionViewer
          card={viewedCard}
          onEdit={() => editViewedCard(viewedCard)}
          onClose={closeViewer}
        />
      )}
      {editorProps && <VisionEditor {...editorProps} />}
    </SegmentScreen>
  );
}
