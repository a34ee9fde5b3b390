import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useTodaysQuestion } from '@/hooks/use-daily-questions';
import type { ScheduledQuestion } from '@/services/sync/collections';

import { useHasDraft } from './question-drafts';

interface DisplayedQuestion {
  question: ScheduledQuestion | undefined;
  /** True while `question` is no longer today's. */
  isPinned: boolean;
  showTodaysQuestion: () => void;
}

/**
 * Follows today's question, unless the day changes while the user is typing. The earlier question
 * then stays, also after its answer is sent, until the user moves on or leaves the screen.
 */
export function useDisplayedQuestion(): DisplayedQuestion {
  const todaysQuestion = useTodaysQuestion().question;
  const isFocused = useIsFocused();
  const [{ question, isPinned }, setState] = useState({
    question: todaysQuestion,
    isPinned: false,
  });
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const isTyping = useHasDraft(question) || isKeyboardVisible;
  const showTodaysQuestion = (): void => setState({ question: todaysQuestion, isPinned: false });

  if (question !== todaysQuestion || isPinned) {
    const hasDayChanged = question !== undefined && question.id !== todaysQuestion?.id;
    const shouldPin = hasDayChanged && isFocused && (isPinned || isTyping);
    if (!shouldPin) showTodaysQuestion();
    else if (!isPinned) setState({ question, isPinned: true });
  }
  return { question, isPinned, showTodaysQuestion };
}
