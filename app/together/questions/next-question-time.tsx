import type { ReactElement } from 'react';

import { Caption } from '@/components/app-text';
import { useUser } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-now';

import { formatNextQuestionTime } from './question-labels';

export function NextQuestionTime({ startsAt }: { startsAt: string }): ReactElement {
  const { timeZone } = useUser();
  const today = useToday();
  return <Caption isCentered>{formatNextQuestionTime(startsAt, today, timeZone)}</Caption>;
}
