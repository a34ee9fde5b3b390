import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import type { ScreenProps } from '@/app/navigation/stack';
import { ErrorText } from '@/components/app-text';
import { Button } from '@/components/button';
import { EmailedCodeField } from '@/components/fields/emailed-code-field';
import { FormPasswordField } from '@/components/fields/password-field';
import { IconHalo } from '@/components/icon-halo';
import { Intro } from '@/components/intro';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useToast } from '@/components/toast';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/constants/limits';
import { useUser } from '@/hooks/use-account';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useEmailedCode } from '@/hooks/use-emailed-code';
import { usePasswordActions } from '@/hooks/use-password';

/** Counts code points as the server does. A password is never trimmed. */
function hasValidLength(password: string): boolean {
  const { length } = Array.from(password);
  return length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH;
}

const schema = object({
  password: string()
    .defined()
    .test(
      'length',
      () => t`Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`,
      hasValidLength,
    ),
});

export function PasswordScreen({ navigation }: ScreenProps<'Password'>): ReactElement {
  const { requestCode, savePassword } = usePasswordActions();
  const { email, hasPassword } = useUser();
  const showToast = useToast();
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { password: '' } });
  const [isCodeSent, setIsCodeSent] = useState(false);
  const { code, setCode, isRefused, canSubmitCode, trackAttempt } = useEmailedCode();

  const passwordUpdate = useAsyncAction(async ({ password }: { password: string }) => {
    await trackAttempt(code, savePassword(password, code));
    showToast(t`Password saved`);
    if (navigation.isFocused()) navigation.goBack();
  });

  const codeRequest = useAsyncAction(async () => {
    await requestCode();
    if (isCodeSent) showToast(t`A new code is on its way`);
    setIsCodeSent(true);
    changeCode('');
  });

  function changeCode(newCode: string): void {
    setCode(newCode);
    passwordUpdate.clearError();
  }

  return (
    <Screen header={<BackHeader title={hasPassword ? t`Change password` : t`Set a password`} />}>
      <ScrollBody>
        <Intro
          artwork={<IconHalo icon="key-outline" />}
          title={t`Another way to sign in`}
          message={t`Emailed codes keep working too. Saving a password signs out your other devices.`}
        />
        <FormPasswordField
          control={form.control}
          name="password"
          label={t`New password`}
          hint={t`At least ${MIN_PASSWORD_LENGTH} characters. A few words work well.`}
          autoComplete="new-password"
          // eslint-disable-next-line lingui/no-unlocalized-strings -- The syntax of iOS password rules.
          passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
          returnKeyType="done"
        />
        {isCodeSent && (
          <>
            <EmailedCodeField
              label={t`Emailed code`}
              hint={t`We sent it to ${email}, to check that it's you.`}
              code={code}
              isRefused={isRefused}
              onChange={changeCode}
              errorMessage={passwordUpdate.errorMessage}
            />
            <Button
              label={t`Save password`}
              isBusy={passwordUpdate.isPending}
              isDisabled={!canSubmitCode(code)}
              onPress={form.handleSubmit(passwordUpdate.runAction)}
            />
          </>
        )}
        <ErrorText message={codeRequest.errorMessage} />
        <Button
          label={isCodeSent ? t`Send a new code` : t`Email me a code`}
          variant={isCodeSent ? 'text' : 'filled'}
          isBusy={codeRequest.isPending}
          onPress={form.handleSubmit(() => codeRequest.runAction())}
        />
      </ScrollBody>
    </Screen>
  );
}
