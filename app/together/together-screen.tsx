import { type ReactElement, useState } from 'react';

import { SegmentedControl } from '@/components/segmented-control';

import { GratitudeSegment } from './gratitude/gratitude-segment';
import { DailyQuestionSegment } from './questions/daily-question-segment';
import { ReflectionSegment } from './reflections/reflection-segment';

const SEGMENTS = [
  { value: 'question', label: 'Daily question' },
  { value: 'gratitude', label: 'Gratitude' },
  { value: 'reflection', label: 'Reflection' },
] as const;

const SEGMENT_COMPONENTS = {
  question: DailyQuestionSegment,
  gratitude: GratitudeSegment,
  reflection: ReflectionSegment,
};

/** Each segment renders its own header, with `segmentControl` beneath it. */
export function TogetherScreen(): ReactElement {
  const [segment, setSegment] = useState<keyof typeof SEGMENT_COMPONENTS>('question');
  const Segment = SEGMENT_COMPONENTS[segment];
  return (
    <Segment
      segmentControl={<SegmentedControl options={SEGMENTS} value={segment} onChange={setSegment} />}
    />
  );
}
