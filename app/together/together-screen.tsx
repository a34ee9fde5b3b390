import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParamList } from '@/app/navigation/stack';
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
export function TogetherScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Together'>): ReactElement {
  const selectedSegment = route.params?.segment ?? 'question';
  const Segment = SEGMENT_COMPONENTS[selectedSegment];
  return (
    <Segment
      segmentControl={
        <SegmentedControl
          options={SEGMENTS}
          value={selectedSegment}
          onChange={(segment) => navigation.setParams({ segment })}
        />
      }
    />
  );
}
