import { type RouteProp, useFocusEffect, useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import type { TabParamList } from '@/app/navigation/stack';
import { useIsCovered } from '@/components/overlay';
import { useTodaysQuestion } from '@/hooks/use-daily-questions';
import type { ScheduledQuestion } from '@/services/sync/collections';

import { useHasDraft } from './question-drafts';

export interface DisplayedQuestion {
  question: ScheduledQuestion | undefined;
  /** True while `question` is no longer today's. */
  isOutdated: boolean;
  showTodaysQuestion: () => void;
}

/**
 * Follows today's question, unless the day changes while the user is typing. The earlier question
 * then stays, also after its answer is sent, until `showTodaysQuestion`, a loss of focus, or a
 * `questionDate` param of today.
 */
export function useDisplayedQuestion(): DisplayedQuestion {
  const todaysQuestion = useTodaysQuestion().question;
  const [pinnedQuestion, setPinnedQuestion] = useState<ScheduledQuestion>();
  const requestedDate = useRoute<RouteProp<TabParamList, 'Together'>>().params?.questionDate;
  const isTodayRequested =
    requestedDate !== undefined && requestedDate === todaysQuestion?.questionDate;
  const isOutdated =
    !isTodayRequested && pinnedQuestion !== undefined && pinnedQuestion.id !== todaysQuestion?.id;
  const question = isOutdated ? pinnedQuestion : todaysQuestion;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isEditorOpen = useIsCovered();
  const isTyping = useHasDraft(question) || isKeyboardVisible || isEditorOpen;

  // Today's question is pinned during typing, so the pin is already set when the day changes.
  useFocusEffect(
    useCallback(() => {
      if (!isOutdated) setPinnedQuestion(isTyping ? todaysQuestion : undefined);
    }, [isOutdated, isTyping, todaysQuestion]),
  );

  // The cleanup runs when the screen loses focus.
  useFocusEffect(
    useCallback(() => {
      return () => setPinnedQuestion(undefined);
    }, []),
  );

  const showTodaysQuestion = useCallback(() => setPinnedQuestion(undefined), []);
  return { question, isOutdated, showTodaysQuestion };
}
