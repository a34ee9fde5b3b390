import { useMemo, useState } from 'react';

import { useUser } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-now';

import { listSuggestedPrompts, type PromptReference } from './prompts';
import type { Reflection } from './reflection-card';

/** Offers a different prompt each day, and repeats none until the viewer has answered them all. */
export function useReflectionPrompt(reflections: Reflection[]): {
  prompt: PromptReference;
  showNextPrompt: () => void;
} {
  const userId = useUser().id;
  const today = useToday();
  const [skipCount, setSkipCount] = useState(0);
  const prompts = useMemo(() => {
    const ownReflections = reflections.filter(({ authorId }) => authorId === userId);
    return listSuggestedPrompts(ownReflections, today);
  }, [reflections, userId, today]);

  return {
    prompt: prompts[skipCount % prompts.length] ?? { promptId: null, promptText: '' },
    showNextPrompt: () => setSkipCount(skipCount + 1),
  };
}
