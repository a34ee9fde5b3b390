import { t } from '@lingui/core/macro';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParamList } from '@/app/navigation/stack';
import { SegmentedControl } from '@/components/segmented-control';
import { useHasUnseen } from '@/hooks/use-has-unseen';

import { GratitudeSegment } from './gratitude/gratitude-segment';
import { DailyQuestionSegment } from './questions/daily-question-segment';
import { ReflectionSegment } from './reflections/reflection-segment';
import { useQuestionNotice } from './use-question-notice';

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
  const hasUnseen = useHasUnseen();
  const hasQuestionNotice = useQuestionNotice() !== null || hasUnseen('answers');
  const segmentOptions = [
    { value: 'question', label: t`Daily question`, hasNotice: hasQuestionNotice },
    { value: 'gratitude', label: t`Gratitude`, hasNotice: hasUnseen('gratitudes') },
    {
      value: 'reflection',
      label: t({ message: 'Reflection', comment: 'A private journal entry' }),
      hasNotice: hasUnseen('reflections'),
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
