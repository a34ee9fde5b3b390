import { t } from '@lingui/core/macro';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParamList } from '@/app/navigation/stack';
import { type ChoiceProps, SegmentedControl } from '@/components/segmented-control';
import { useHasUnseen } from '@/hooks/use-has-unseen';
import { useIdlePrefetch } from '@/hooks/use-idle-prefetch';
import type { CacheName } from '@/services/sync/record-cache';

import { GratitudeSegment } from './gratitude/gratitude-segment';
import { DailyQuestionSegment } from './questions/daily-question-segment';
import { ReflectionSegment } from './reflections/reflection-segment';
import { useQuestionNotice } from './use-question-notice';

const SEGMENT_COMPONENTS = {
  question: DailyQuestionSegment,
  gratitude: GratitudeSegment,
  reflection: ReflectionSegment,
};

type SegmentName = keyof typeof SEGMENT_COMPONENTS;

const PREFETCHED_COLLECTIONS: CacheName[] = ['comments', 'reactions', 'gratitudes', 'reflections'];

/** Reads the notices, so that a new answer does not render the selected segment. */
function SegmentControl(props: Omit<ChoiceProps<SegmentName>, 'options'>): ReactElement {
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
  return <SegmentedControl options={segmentOptions} {...props} />;
}

/** Each segment renders its own header, with `segmentControl` beneath it. */
export function TogetherScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabParamList, 'Together'>): ReactElement {
  useIdlePrefetch(PREFETCHED_COLLECTIONS);
  const selectedSegment = route.params?.segment ?? 'question';
  const Segment = SEGMENT_COMPONENTS[selectedSegment];
  return (
    <Segment
      segmentControl={
        <SegmentControl
          value={selectedSegment}
          onChange={(segment) => navigation.setParams({ segment })}
        />
      }
    />
  );
}
