import { t } from '@lingui/core/macro';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParamList } from '@/app/navigation/stack';
import { SegmentedControl } from '@/components/segmented-control';
import { useHasUnseen } from '@/hooks/use-has-unseen';
import { useIdlePrefetch } from '@/hooks/use-idle-prefetch';
import type { CacheName } from '@/services/sync/record-cache';

import { FundSegment } from './fund/fund-segment';
import { FutureSegment } from './future/future-segment';
import { VisionSegment } from './vision/vision-segment';
import { WishlistSegment } from './wishlist/wishlist-segment';

const SEGMENT_COMPONENTS = {
  vision: VisionSegment,
  wishlist: WishlistSegment,
  fund: FundSegment,
  future: FutureSegment,
};

const PREFETCHED_COLLECTIONS: CacheName[] = [
  'wishItems',
  'giftIdeas',
  'funds',
  'contributions',
  'planSteps',
  'songs',
];

export function PlansScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Plans'>): ReactElement {
  useIdlePrefetch(PREFETCHED_COLLECTIONS);
  const selectedSegment = route.params?.segment ?? 'vision';
  const hasUnseen = useHasUnseen();
  const segmentOptions = [
    {
      value: 'vision',
      label: t({ message: 'Vision', comment: 'Short for vision board' }),
      hasNotice: hasUnseen('vision-cards'),
    },
    { value: 'wishlist', label: t`Wishlist`, hasNotice: hasUnseen('wish-items') },
    {
      value: 'fund',
      label: t({ message: 'Fund', comment: 'Noun: shared savings' }),
      hasNotice: hasUnseen('contributions'),
    },
    {
      value: 'future',
      label: t({ message: 'Future', comment: 'Short for future plans' }),
      hasNotice: hasUnseen('plans'),
    },
  ] as const;
  const Segment = SEGMENT_COMPONENTS[selectedSegment];
  return (
    <Segment
      segmentControl={
        <SegmentedControl
          options={segmentOptions}
          value={selectedSegment}
          onChange={(segment) => navigation.setParams({ segment })}
        />
      }
    />
  );
}
