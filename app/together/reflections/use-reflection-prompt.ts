import { useMemo, useState } from 'react';

import PROMPTS from '@/constants/reflection-prompts.json';
import { useUser } from '@/hooks/use-account';
import { useToday } from '@/hooks/use-now';
import { DAY_MS } from '@/utils/dates';

import type { Reflection } from './reflection-card';

/** Offers a different prompt each day, and repeats none until the viewer has answered them all. */
export function useReflectionPrompt(reflections: Reflection[]): {
  prompt: string;
  showNextPrompt: () => void;
} {
  const userId = useUser().id;
  const startIndex = (Date.parse(useToday()) / DAY_MS) % PROMPTS.length;
  const [skipCount, setSkipCount] = useState(0);
  const prompts = useMemo(() => {
    const ownReflections = reflections.filter(({ authorId }) => authorId === userId);
    const answeredPrompts = new Set(ownReflections.map(({ promptText }) => promptText));
    const rotatedPrompts = [...PROMPTS.slice(startIndex), ...PROMPTS.slice(0, startIndex)];
    const unansweredPrompts = rotatedPrompts.filter((prompt) => !answeredPrompts.has(prompt));
    return unansweredPrompts.length > 0 ? unansweredPrompts : rotatedPrompts;
  }, [reflections, userId, startIndex]);

  return {
    prompt: prompts[skipCount % prompts.length] ?? '',
    showNextPrompt: () => setSkipCount(skipCount + 1),
  };
}
