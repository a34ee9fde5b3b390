import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import styled from 'styled-components/native';

import { Button } from '@/components/button';
import { TintGradient } from '@/components/card';
import { Intro } from '@/components/intro';
import { CenteredColumn } from '@/components/layout';
import { Logo } from '@/components/logo';
import { getColor, getSpacing } from '@/constants/theme';
import { useAppLock } from '@/hooks/use-app-lock';

/** The z-index is above that of toasts. */
const Cover = styled(CenteredColumn)`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  z-index: 20;
  justify-content: center;
  padding: ${getSpacing('xl')};
  background-color: ${getColor('background')};
`;

function UnlockPrompt(): ReactElement {
  const controller = useAppLock();

  useEffect(() => {
    Keyboard.dismiss();
    // Android's back button must not close the screen or sheet beneath the lock.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <>
      <Intro
        artwork={<Logo size={96} />}
        title={t`Twinleaf is locked`}
        message={t`Unlock it the way you unlock your phone.`}
      />
      <Button
        label={t`Unlock`}
        icon="lock-open-outline"
        onPress={() => controller.authenticateUser()}
      />
    </>
  );
}

/** Shows only the logo while `isLocked` is false. */
export function LockScreen({ isLocked }: { isLocked: boolean }): ReactElement {
  return (
    <Cover $gap="lg" role="dialog" aria-label={t`Twinleaf`} aria-modal>
      <TintGradient />
      {isLocked ? <UnlockPrompt /> : <Logo size={96} />}
    </Cover>
  );
}
