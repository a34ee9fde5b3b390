import { useCallback } from 'react';

import { useOutboxEntries } from '@/hooks/use-couple-session';
import { useUnseenIds, useUnseenItems } from '@/hooks/use-unseen';

import type { CapsuleState, Memory } from './memory';

interface CapsuleStates {
  /** Returns null if `memory` is not a capsule. */
  getCapsuleState: (memory: Memory) => CapsuleState | null;
  isLoading: boolean;
}

export function useCapsuleStates(): CapsuleStates {
  const { isLoading } = useUnseenItems();
  const unseenIds = useUnseenIds('memories');
  const failedCreates = useOutboxEntries(
    ({ operation, status }) => operation === 'create' && status === 'failed',
  );

  const getCapsuleState = useCallback(
    ({ id, isCapsule, isSealed }: Memory): CapsuleState | null => {
      if (!isCapsule) return null;
      if (isSealed) return 'sealed';
      if (unseenIds.has(id)) return 'ready';
      return failedCreates.some(({ recordId }) => recordId === id) ? 'refused' : 'opened';
    },
    [unseenIds, failedCreates],
  );

  return { getCapsuleState, isLoading };
}
