import { i18n } from '@lingui/core';

import legacyPromptIds from '@/constants/legacy-prompt-ids.json';
import { REFLECTION_PROMPTS } from '@/constants/reflection-prompts';
import { DAY_MS } from '@/utils/dates';

/** The fields with which a reflection or its draft names a prompt. */
export interface PromptReference {
  promptId: number | null;
  /** The wording that the author saw. */
  promptText: string;
}

/** Version 0.1 stored only `promptText`. The keys are its wordings, and are never corrected. */
const LEGACY_PROMPT_IDS = new Map(Object.entries(legacyPromptIds));

function getPromptId({ promptId, promptText }: PromptReference): number | undefined {
  return promptId ?? LEGACY_PROMPT_IDS.get(promptText);
}

/** Returns the current wording in the viewer's language, or `promptText` for an unknown prompt. */
export function getPromptText(reference: PromptReference): string {
  const promptId = getPromptId(reference);
  const message = promptId === undefined ? undefined : REFLECTION_PROMPTS[promptId];
  return message ? i18n._(message) : reference.promptText;
}

/** Returns the unanswered prompts, or all once none is left. Each `date` starts at another one. */
export function listSuggestedPrompts(
  answeredPrompts: PromptReference[],
  date: string,
): PromptReference[] {
  const prompts = Object.entries(REFLECTION_PROMPTS).map(([id, message]) => ({
    promptId: Number(id),
    promptText: i18n._(message),
  }));
  const startIndex = (Date.parse(date) / DAY_MS) % prompts.length;
  const rotatedPrompts = [...prompts.slice(startIndex), ...prompts.slice(0, startIndex)];
  const answeredIds = new Set(answeredPrompts.map(getPromptId));
  const unansweredPrompts = rotatedPrompts.filter(({ promptId }) => !answeredIds.has(promptId));
  return unansweredPrompts.length > 0 ? unansweredPrompts : rotatedPrompts;
}
