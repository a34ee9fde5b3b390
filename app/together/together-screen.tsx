import { t } from '@lingui/core/macro';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParamList } from '@/app/navigation/stack';
import { SegmentedControl } from '@/components/segmented-control';

import { GratitudeSegment } from './gratitude/gratitude-segment';
import { DailyQuestionSegment } from './questions/daily-question-segment';
import { ReflectionSegment } from './reflections/reflection-segment';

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
  const segmentOptions = [
    { value: 'question', label: t`Daily question` },
    { value: 'gratitude', label: t`Gratitude` },
    {
      value: 'reflection',
      label: t({ message: 'Reflection', comment: 'A private journal entry' }),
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
