import { t } from '@lingui/core/macro';

import { findQuestionAt } from '@/utils/question-schedule';

import type { WidgetData } from './widget-content';

/** Opens today's question. The scheme is that of app.config.ts. */
export const QUESTION_URL = 'twinleaf://question';

export interface QuestionContent {
  title: string;
  text: string;
}

/** Beyond the cached schedule, `text` invites the user to open the app. */
export function buildQuestionContent({ questions }: WidgetData, instant: Date): QuestionContent {
  return {
    title: t`Today's question`,
    text: findQuestionAt(questions, instant)?.text ?? t`Open Twinleaf to see today's question.`,
  };
}
