import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useConfirmDiscard } from './dialog';

/**
 * Asks before the screen closes while `hasChanges`, whether by a button or a gesture. Returns the
 * function that ends the guard once the changes are saved.
 */
export function useDiscardGuard(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  // The screen closes in the same tick as the save, before `hasChanges` can follow.
  const isSavedRef = useRef(false);
  usePreventRemove(hasChanges, async ({ data }) => {
    if (await confirmDiscard(!isSavedRef.current)) navigation.dispatch(data.action);
  });
  return () => {
    isSavedRef.current = true;
  };
}
