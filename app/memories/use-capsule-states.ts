import { useOutboxEntries } from '@/hooks/use-couple-session';

import type { CapsuleState, Memory } from './memory';
import { useOpenedCapsules } from './use-opened-capsules';

interface CapsuleStates {
  /** Returns null if `memory` is not a capsule. */
  getCapsuleState: (memory: Memory) => CapsuleState | null;
  isLoading: boolean;
}

export function useCapsuleStates(): CapsuleStates {
  const { openedIds, isLoading } = useOpenedCapsules();
  const failedCreates = useOutboxEntries(
    ({ operation, status }) => operation === 'create' && status === 'failed',
  );

  function getCapsuleState({ id, isCapsule, isSealed }: Memory): CapsuleState | null {
    if (!isCapsule) return null;
    if (isSealed) return 'sealed';
    if (openedIds.includes(id)) return 'opened';
    return failedCreates.some(({ recordId }) => recordId === id) ? 'refused' : 'ready';
  }

  return { getCapsuleState, isLoading };
}
