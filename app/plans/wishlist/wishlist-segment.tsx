import { type ReactElement, useMemo, useState } from 'react';

import { SectionLabel } from '@/components/app-text';
import { EmptyState } from '@/components/empty-state';
import { FilterChips } from '@/components/filter-chips';
import { SwipeList } from '@/components/swipe-list';
import { usePeople } from '@/hooks/use-couple';
import { useEditor } from '@/hooks/use-editor';
import { useMoneyFormat } from '@/hooks/use-fund';
import { useRecords } from '@/hooks/use-records';
import { formatCount } from '@/utils/text';

import { GroupHeading } from '../card-parts';
import { WISH_MESSAGES } from '../record-messages';
import { type SegmentProps, SegmentScreen } from '../segment-screen';
import { type Wish, WishCard } from './wish-card';
import { WishEditor } from './wish-editor';

type WishFilter = 'all' | 'viewer' | 'partner' | 'got';

/** Returns the wishes that match `filter`, with the open ones first. */
function filterWishes(wishes: Wish[], filter: WishFilter, viewerId: string): Wish[] {
  const predicates: Record<WishFilter, (wish: Wish) => boolean> = {
    all: () => true,
    viewer: ({ ownerId }) => ownerId === viewerId,
    partner: ({ ownerId }) => ownerId !== viewerId,
    got: ({ got }) => got,
  };
  const matches = wishes.filter(predicates[filter]);
  return [...matches.filter(({ got }) => !got), ...matches.filter(({ got }) => got)];
}

export function WishlistSegment({ segmentControl }: SegmentProps): ReactElement {
  const { viewer, partner } = usePeople();
  const format = useMoneyFormat();
  const { records, isLoading } = useRecords('wishItems');
  const { editorProps, addRecord, editRecord } = useEditor<Wish>();
  const [filter, setFilter] = useState<WishFilter>('all');
  const wishes = useMemo(
    () => filterWishes(records, filter, viewer.id),
    [records, filter, viewer.id],
  );
  const filterOptions = [
    { value: 'all', label: 'All' },
    { value: 'viewer', label: 'Mine' },
    { value: 'partner', label: `${partner.displayName}'s` },
    { value: 'got', label: 'Got it' },
  ] as const;
  const emptyMessages: Record<WishFilter, string> = {
    all: 'Big or small, what have you had your eye on?',
    viewer: 'What have you had your eye on?',
    partner: `${partner.displayName} hasn't wished for anything yet.`,
    got: 'Wishes that come true gather here.',
  };

  function addWish(): void {
    // These filters would hide the new wish.
    if (filter === 'partner' || filter === 'got') setFilter('all');
    addRecord();
  }

  function renderGotHeading(wish: Wish, previousWish?: Wish): ReactElement | null {
    if (!wish.got || previousWish?.got) return null;
    return (
      <GroupHeading>
        <SectionLabel>Came true</SectionLabel>
      </GroupHeading>
    );
  }

  return (
    <SegmentScreen
      segmentControl={segmentControl}
      subtitle={
        records.length > 0 ? formatCount(records.length, 'wish', 'wishes') : "Things you'd love"
      }
      addAction={{ label: 'Add a wish', onPress: addWish }}
    >
      <SwipeList
        collection="wishItems"
        messages={WISH_MESSAGES}
        items={wishes}
        isLoading={isLoading}
        header={<FilterChips options={filterOptions} value={filter} onChange={setFilter} />}
        canDelete={(wish) => wish.ownerId === viewer.id}
        renderHeading={renderGotHeading}
        renderItem={(wish) => <WishCard {...{ wish, format }} onEdit={editRecord} />}
        emptyState={
          <EmptyState
            icon="gift-outline"
            tone="accent"
            message={emptyMessages[filter]}
            action={{ label: 'Make a wish', onPress: addWish }}
          />
        }
      />
      {editorProps && <WishEditor {...editorProps} />}
    </SegmentScreen>
  );
}
