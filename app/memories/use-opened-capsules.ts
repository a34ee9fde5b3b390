import { useUserSetting } from '@/hooks/use-stored-value';

interface OpenedCapsules {
  openedIds: string[];
  isLoading: boolean;
  markCapsuleOpened: (memoryId: string) => Promise<void>;
}

/** The capsules that the viewer has opened on this phone. The partner never learns of it. */
export function useOpenedCapsules(): OpenedCapsules {
  const [storedIds, storeIds] = useUserSetting<string[]>('opened-capsules');
  const openedIds = storedIds ?? [];
  return {
    openedIds,
    isLoading: storedIds === undefined,
    markCapsuleOpened: (memoryId) => storeIds([...openedIds, memoryId]),
  };
}
