import { t } from '@lingui/core/macro';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParamList } from '@/app/navigation/stack';
import { SegmentedControl } from '@/components/segmented-control';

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

export function PlansScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Plans'>): ReactElement {
  const selectedSegment = route.params?.segment ?? 'vision';
  const segmentOptions = [
    { value: 'vision', label: t({ message: 'Vision', comment: 'Short for vision board' }) },
    { value: 'wishlist', label: t`Wishlist` },
    { value: 'fund', label: t({ message: 'Fund', comment: 'Noun: shared savings' }) },
    { value: 'future', label: t({ message: 'Future', comment: 'Short for future plans' }) },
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
