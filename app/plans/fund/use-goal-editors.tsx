import { type ReactElement, useCallback, useState } from 'react';

import { useEditor } from '@/hooks/use-editor';
import type { Contribution, Fund } from '@/hooks/use-goals';

import { ContributionEditor } from './contribution-editor';
import { GoalEditor } from './goal-editor';

export interface GoalEditors {
  /** The open editor. Render it outside the goal's views, which the partner's changes can replace. */
  sheet: ReactElement;
  addGoal: (goalName?: string) => void;
  editGoal: (fund: Fund) => void;
  /** Without `contribution`, it adds one. */
  openContribution: (fund: Fund, contribution?: Contribution) => void;
}

export function useGoalEditors(onGoalDeleted?: () => void): GoalEditors {
  const { editorProps, prefillRecord, editRecord } = useEditor<Fund>();
  const [target, setTarget] = useState<{ fund: Fund; record?: Contribution }>();
  // A stable function lets memoized list rows skip rendering.
  const openContribution = useCallback(
    (fund: Fund, record?: Contribution) => setTarget({ fund, record }),
    [],
  );
  return {
    sheet: (
      <>
        {editorProps && <GoalEditor {...editorProps} onDeleted={onGoalDeleted} />}
        {target && <ContributionEditor {...target} onClose={() => setTarget(undefined)} />}
      </>
    ),
    addGoal: (goalName) => prefillRecord({ goalName }),
    editGoal: editRecord,
    openContribution,
  };
}
