import { useEffect } from 'react';

import { useCoupleSession } from '@/hooks/use-couple-session';
import { useDissolvedCouples } from '@/hooks/use-pairing';
import { type StoredValue, useUserSetting } from '@/hooks/use-stored-value';

/**
 * The couples that get no welcome card. The list is null until the user has been unpaired on this
 * phone, so an upgrade or a new phone welcomes nobody.
 */
function useWelcomedCoupleIds(): StoredValue<string[]> {
  return useUserSetting('welcomed-couple-ids');
}

/** Runs while unpaired: the next couple is welcomed, unless it is a dissolved one that returns. */
export function useWelcomePreparation(): void {
  const [welcomedIds, storeWelcomedIds] = useWelcomedCoupleIds();
  const dissolvedCouples = useDissolvedCouples();

  useEffect(() => {
    if (welcomedIds === undefined) return;
    const newIds = dissolvedCouples.map(({ id }) => id).filter((id) => !welcomedIds?.includes(id));
    if (!welcomedIds || newIds.length > 0)
      void storeWelcomedIds([...(welcomedIds ?? []), ...newIds]);
  }, [welcomedIds, dissolvedCouples, storeWelcomedIds]);
}

export function useWelcome(): { isWelcomeDue: boolean; dismissWelcome: () => Promise<void> } {
  const { coupleId } = useCoupleSession().scope;
  const [welcomedIds, storeWelcomedIds] = useWelcomedCoupleIds();
  return {
    isWelcomeDue: welcomedIds?.includes(coupleId) === false,
    dismissWelcome: () => storeWelcomedIds([...(welcomedIds ?? []), coupleId]),
  };
}
