import { t } from '@lingui/core/macro';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { Pressable } from 'react-native';

interface TapPadProps {
  isDisabled: boolean;
  onTap: () => void;
  children: ReactNode;
}

/** Reports a tap when the touch starts, because the time of its release would distort a rhythm. */
export function TapPad({ isDisabled, onTap, children }: TapPadProps): ReactElement {
  const isReportedRef = useRef(false);

  function handlePressIn(): void {
    isReportedRef.current = true;
    onTap();
  }

  /** A screen reader can activate a control without a press-in event. */
  function handlePress(): void {
    if (!isReportedRef.current) onTap();
    isReportedRef.current = false;
  }

  return (
    <Pressable
      role="button"
      aria-label={t`Tap a beat`}
      disabled={isDisabled}
      onPressIn={handlePressIn}
      onPress={handlePress}
    >
      {children}
    </Pressable>
  );
}
