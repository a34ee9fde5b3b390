import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { type UnsentTextAction, UnsentTextCard } from '@/components/unsent-text-card';

import { useChoiceDraft } from '../question-drafts';
import type { QuestionRound } from '../question-rounds';

interface UnsentChoiceCardProps {
  round: QuestionRound;
  reason: string;
  action?: UnsentTextAction;
}

/** The drafted choice, if it differs from that of the viewer's answer. */
export function UnsentChoiceCard({
  round: { id: questionKey, ownAnswer, customQuestion },
  ...cardProps
}: UnsentChoiceCardProps): ReactElement | null {
  const [choiceIndex, setChoiceDraft] = useChoiceDraft(questionKey);
  const isRedundant = choiceIndex !== undefined && choiceIndex === ownAnswer?.choiceIndex;
  const isFocused = useIsFocused();
  useEffect(() => {
    // A withdrawal on a screen above this one drafts the choice before it deletes the answer.
    if (isRedundant && isFocused) setChoiceDraft(undefined);
  }, [isRedundant, isFocused, setChoiceDraft]);

  if (choiceIndex === undefined || isRedundant) return null;
  return (
    <UnsentTextCard
      {...cardProps}
      text={customQuestion?.choices?.[choiceIndex]}
      onDiscard={() => setChoiceDraft(undefined)}
    />
  );
}
