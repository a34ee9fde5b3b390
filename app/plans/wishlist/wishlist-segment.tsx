import { plural, t } from '@lingui/core/macro';
import { type ReactElement, useMemo, useState } from 'react';

import { SectionLabel } from '@/components/app-text';
import { EmptyState } from '@/components/empty-state';
import { FilterChips } from '@/components/filter-chips';
import { SwipeList } from '@/components/swipe-list';
import { usePeople } from '@/hooks/use-couple';
import { useEditor } from '@/hooks/use-editor';
import { useMoneyFormat } from '@/hooks/use-fund';
import { useRecords } from '@/hooks/use-records';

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
  const partnerName = partner.displayName;
  const format = useMoneyFormat();
  const { records, isLoading } = useRecords('wishItems');
  const { editorProps, addRecord, editRecord } = useEditor<Wish>();
  const [filter, setFilter] = useState<WishFilter>('all');
  const wishes = useMemo(
    () => filterWishes(records, filter, viewer.id),
    [records, filter, viewer.id],
  );
  const wishCount = records.length;
  const filterOptions = [
    { value: 'all', label: t({ message: 'All', context: 'wish filter' }) },
    { value: 'viewer', label: t({ message: 'Mine', context: 'wish filter' }) },
    { value: 'partner', label: t({ message: `${partnerName}'s`, context: 'wish filter' }) },
    { value: 'got', label: t({ message: 'Got it', context: 'wish filter' }) },
  ] as const;
  const emptyMessages: Record<WishFilter, string> = {
    all: t`Big or small, what have you had your eye on?`,
    viewer: t`What have you had your eye on?`,
    partner: t`${partnerName} hasn't wished for anything yet.`,
    got: t`Wishes that come true gather here.`,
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
        <SectionLabel>
          {t({ message: 'Came true', comment: 'Heading above fulfilled wishes' })}
        </SectionLabel>
      </GroupHeading>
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
      addAction={{ label: t`Add a wish`, onPress: addWish }}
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
            action={{ label: t`Make a wish`, onPress: addWish }}
          />
        }
      />
      {editorProps && <WishEditor {...editorProps} />}
    </SegmentScreen>
  );
}
