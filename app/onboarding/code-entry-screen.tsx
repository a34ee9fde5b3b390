import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect, useState } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { Button } from '@/components/button';
import { EmailedCodeField } from '@/components/fields/emailed-code-field';
import { IconHalo } from '@/components/icon-halo';
import { Intro } from '@/components/intro';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useEmailedCode } from '@/hooks/use-emailed-code';
import { useServices } from '@/hooks/use-services';

const RESEND_COOLDOWN_SECONDS = 30;

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>): ReactElement {
  const { email } = route.params;
  const { session } = useServices();
  const showToast = useToast();
  const { code, setCode, isRefused, canSubmitCode, trackAttempt } = useEmailedCode();
  const [cooldownSeconds, setCooldownSeconds] = useState(RESEND_COOLDOWN_SECONDS);

  const signIn = useAsyncAction((completeCode: string) =>
    trackAttempt(completeCode, session.signIn({ email, code: completeCode })),
  );
  const resend = useAsyncAction(async () => {
    await session.requestCode(email);
    setCode('');
    signIn.clearError();
    setCooldownSeconds(RESEND_COOLDOWN_SECONDS);
    showToast(t`A new code is on its way`);
  }, showToast);

  useEffect(() => {
    if (cooldownSeconds === 0) return;
    const timer = setTimeout(() => setCooldownSeconds(cooldownSeconds - 1), 1000);
    return () => clearTimeout(timer);
  }, [cooldownSeconds]);

  function changeCode(newCode: string): void {
    if (newCode === code) return;
    setCode(newCode);
    signIn.clearError();
    if (canSubmitCode(newCode)) void signIn.runAction(newCode);
  }

  return (
    <Screen header={<BackHeader title={t`Sign in`} />}>
      <ScrollBody>
        <Intro
          artwork={<IconHalo icon="mail-open-outline" />}
          title={t`Check your email`}
          message={t`We sent a 6-digit code to ${email}. It works for 10 minutes.`}
        />
        <EmailedCodeField
          label={t`Sign-in code`}
          code={code}
          isRefused={isRefused}
          onChange={changeCode}
          errorMessage={signIn.errorMessage}
        />
        <Button
          label={t`Continue`}
          isBusy={signIn.isPending}
          isDisabled={!canSubmitCode(code)}
          onPress={() => signIn.runAction(code)}
        />
        <Button
          label={
            cooldownSeconds > 0 ? t`Send a new code in ${cooldownSeconds} s` : t`Send a new code`
          }
          variant="text"
          isBusy={resend.isPending}
          isDisabled={cooldownSeconds > 0}
          onPress={resend.runAction}
        />
      </ScrollBody>
    </Screen>
  );
}
