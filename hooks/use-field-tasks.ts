import { createContext, useContext } from 'react';

import { useAsyncAction } from './use-async-action';

/** The slow work, such as converting photos, that will still change the fields of one form. */
export class FieldTasks {
  private readonly pendingTasks = new Set<Promise<boolean>>();

  get hasPendingTasks(): boolean {
    return this.pendingTasks.size > 0;
  }

  addTask(task: Promise<boolean>): void {
    const result: Promise<boolean> = task
      .catch(() => false)
      .finally(() => this.pendingTasks.delete(result));
    this.pendingTasks.add(result);
  }

  /** Resolves to whether all tasks succeeded, including those that start meanwhile. */
  async waitForTasks(): Promise<boolean> {
    while (this.hasPendingTasks) {
      if ((await Promise.all(this.pendingTasks)).includes(false)) return false;
    }
    return true;
  }
}

export const FieldTasksContext = createContext<FieldTasks | null>(null);

interface FieldTask<Arguments extends unknown[]> {
  /** A call while the task is pending is ignored. */
  startTask: (...args: Arguments) => void;
  isPending: boolean;
  errorMessage: string | undefined;
}

/**
 * Makes the Save of the surrounding `EditorSheet`, if any, wait for `runTask`. If that rejects or
 * resolves to false, the editor stays open so that the user sees the problem in the field.
 */
export function useFieldTask<Arguments extends unknown[]>(
  runTask: (...args: Arguments) => Promise<boolean>,
): FieldTask<Arguments> {
  const fieldTasks = useContext(FieldTasksContext);
  const { runAction, isPending, errorMessage } = useAsyncAction((...args: Arguments) => {
    const task = runTask(...args);
    fieldTasks?.addTask(task);
    return task;
  });
  return { startTask: runAction, isPending, errorMessage };
}
