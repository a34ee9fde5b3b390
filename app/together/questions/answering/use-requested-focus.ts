import { useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { type RefObject, useCallback, useRef } from 'react';
import type { TextInput } from 'react-native';

import type { QuestionFocus, ScreenProps } from '@/app/navigation/stack';

/** Returns the ref of a field that gains focus once each time the route sets `shouldFocusAnswer`. */
export function useRequestedFocus(): RefObject<TextInput | null> {
  const fieldRef = useRef<TextInput>(null);
  const navigation = useNavigation<ScreenProps<'Question'>['navigation']>();
  const isRequested = (useRoute().params as QuestionFocus | undefined)?.shouldFocusAnswer;
  useFocusEffect(
    useCallback(() => {
      if (!isRequested) return;
      // A tab's native view cannot take focus until the frame after it is attached.
      const frameId = requestAnimationFrame(() => {
        fieldRef.current?.focus();
        navigation.setParams({ shouldFocusAnswer: false });
      });
      return () => cancelAnimationFrame(frameId);
    }, [isRequested, navigation]),
  );
  return fieldRef;
}
