import { plural, t } from '@lingui/core/macro';
import { type ReactElement, useMemo, useState } from 'react';
import styled from 'styled-components/native';

import { SectionLabel } from '@/components/app-text';
import { EmptyState } from '@/components/empty-state';
import { FilterChips } from '@/components/filter-chips';
import { Icon } from '@/components/icon';
import { SwipeList } from '@/components/swipe-list';
import { useMarkViewed } from '@/components/use-mark-viewed';
import { getSpacing } from '@/constants/theme';
import { usePeople } from '@/hooks/use-couple';
import { useEditor } from '@/hooks/use-editor';
import { useRecords } from '@/hooks/use-records';

import { GroupHeading } from '../card-parts';
import { WISH_MESSAGES } from '../record-messages';
import { type SegmentProps, SegmentScreen } from '../segment-screen';
import { GiftIdeaEditor } from './gift-idea-editor';
import { GiftIdeaRow, NewGiftIdeaRow } from './gift-idea-rows';
import {
  buildWishlistRows,
  getWishChange,
  type GiftIdea,
  type Wish,
  type WishFilter,
  type WishlistRow,
} from './wish';
import { WishCard } from './wish-card';
import { WishChangeNotice } from './wish-change-notice';
import { WishEditor } from './wish-editor';

const CardGap = styled.View`
  height: ${getSpacing('md')};
`;

/** Returns the gap and any heading above the card that `row` starts. Gift ideas share one card. */
function renderHeading(row: WishlistRow, previousRow?: WishlistRow): ReactElement | null {
  const isGiftIdea = (item?: WishlistRow): boolean => item !== undefined && item.kind !== 'wish';
  const isGot = (item?: WishlistRow): boolean => item?.kind === 'wish' && item.wish.got;
  if (isGiftIdea(row) && isGiftIdea(previousRow)) return null;
  return (
    <>
      {previousRow && <CardGap />}
      {isGiftIdea(row) && (
        <GroupHeading $gap="xs">
          <Icon name="lock-closed" size={14} color="textMuted" />
          <SectionLabel>{t`Gift ideas · only you see these`}</SectionLabel>
        </GroupHeading>
      )}
      {isGot(row) && !isGot(previousRow) && (
        <GroupHeading>
          <SectionLabel>
            {t({ message: 'Came true', comment: 'Heading above fulfilled wishes' })}
          </SectionLabel>
        </GroupHeading>
      )}
    </>
  );
}

export function WishlistSegment({ segmentControl }: SegmentProps): ReactElement {
  const { viewer, partner } = usePeople();
  const partnerName = partner.displayName;
  const { records: wishes, isLoading } = useRecords('wishItems');
  useMarkViewed('wish-items', wishes);
  const { records: giftIdeas } = useRecords('giftIdeas');
  const wishEditor = useEditor<Wish>();
  const giftIdeaEditor = useEditor<GiftIdea>();
  const [filter, setFilter] = useState<WishFilter>('all');
  const rows = useMemo(
    () => buildWishlistRows(wishes, giftIdeas, filter, viewer.id),
    [wishes, giftIdeas, filter, viewer.id],
  );
  const wishCount = wishes.length;
  const filterOptions = [
    { value: 'all', label: t({ message: 'All', context: 'wish filter' }) },
    { value: 'viewer', label: t({ message: 'Mine', context: 'wish filter' }) },
    { value: 'partner', label: t({ message: `For ${partnerName}`, context: 'wish filter' }) },
    { value: 'got', label: t({ message: 'Got it', context: 'wish filter' }) },
  ] as const;
  const notices = giftIdeas.map((giftIdea) => {
    const change = getWishChange(giftIdea, wishes);
    return change && <WishChangeNotice key={giftIdea.id} {...{ giftIdea, change }} />;
  });

  function addWish(): void {
    // This filter would hide the new wish.
    if (filter === 'got') setFilter('all');
    wishEditor.addRecord();
  }

  function renderRow(row: WishlistRow, index: number): ReactElement {
    if (row.kind === 'wish') return <WishCard wish={row.wish} onEdit={wishEditor.editRecord} />;
    const isFirst = rows[index - 1]?.kind !== 'giftIdea';
    return row.kind === 'giftIdea' ? (
      <GiftIdeaRow giftIdea={row.giftIdea} isFirst={isFirst} onEdit={giftIdeaEditor.editRecord} />
    ) : (
      <NewGiftIdeaRow isFirst={isFirst} onPress={giftIdeaEditor.addRecord} />
    );
  }

  return (
    <SegmentScreen
      segmentControl={segmentControl}
      subtitle={
        wishCount > 0
          ? plural(wishCount, { one: '# wish', other: '# wishes' })
          : t`Things you'd love`
      }
      addAction={
        // Something added "for the partner" must not become a wish that the partner sees.
        filter === 'partner'
          ? { label: t`Add a gift idea`, onPress: giftIdeaEditor.addRecord }
          : { label: t`Add a wish`, onPress: addWish }
      }
    >
      <SwipeList
        collection="wishItems"
        messages={WISH_MESSAGES}
        items={rows}
        isLoading={isLoading}
        hasRowGaps={false}
        header={
          <>
            <FilterChips options={filterOptions} value={filter} onChange={setFilter} />
            {!isLoading && notices}
          </>
        }
        canDelete={(row) => row.kind === 'wish' && row.wish.ownerId === viewer.id}
        renderHeading={renderHeading}
        renderItem={renderRow}
        emptyState={
          <EmptyState
            icon="gift-outline"
            tone="accent"
            message={
              filter === 'got'
                ? t`Wishes that come true gather here.`
                : t`Big or small, what have you had your eye on?`
            }
            action={{ label: t`Make a wish`, onPress: addWish }}
          />
        }
      />
      {wishEditor.editorProps && <WishEditor {...wishEditor.editorProps} />}
      {giftIdeaEditor.editorProps && <GiftIdeaEditor {...giftIdeaEditor.editorProps} />}
    </SegmentScreen>
  );
}
