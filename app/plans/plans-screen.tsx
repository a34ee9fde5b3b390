import { type ReactElement, useState } from 'react';

import { SegmentedControl } from '@/components/segmented-control';

import { FundSegment } from './fund/fund-segment';
import { FutureSegment } from './future/future-segment';
import { VisionSegment } from './vision/vision-segment';
import { WishlistSegment } from './wishlist/wishlist-segment';

const SEGMENTS = [
  { value: 'vision', label: 'Vision' },
  { value: 'wishlist', label: 'Wishlist' },
  { value: 'fund', label: 'Fund' },
  { value: 'future', label: 'Future' },
] as const;

const SEGMENT_COMPONENTS = {
  vision: VisionSegment,
  wishlist: WishlistSegment,
  fund: FundSegment,
  future: FutureSegment,
};

export function PlansScreen(): ReactElement {
  const [segment, setSegment] = useState<keyof typeof SEGMENT_COMPONENTS>('vision');
  const Segment = SEGMENT_COMPONENTS[segment];
  return (
    <Segment
      segmentControl={<SegmentedControl options={SEGMENTS} value={segment} onChange={setSegment} />}
    />
  );
}
