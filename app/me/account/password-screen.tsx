import { yupResolver } from '@hookform/resolvers/yup';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';

import type { ScreenProps } from '@/app/navigation/stack';
import { ErrorText } from '@/components/app-text';
import { Button } from '@/components/button';
import { CodeField } from '@/components/fields/code-field';
import { FormPasswordField } from '@/components/fields/password-field';
import { IconHalo } from '@/components/icon-halo';
import { Intro } from '@/components/intro';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useToast } from '@/components/toast';
import { CODE_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '@/constants/limits';
import { useAccount, useUser } from '@/hooks/use-account';
import { useAsyncAction } from '@/hooks/use-async-action';
import { unwrapResponse } from '@/services/api/client';
import { parseSignInCode } from '@/utils/codes';

/** Counts code points as the server does. A password is never trimmed. */
function hasValidLength(password: string): boolean {
  const { length } = Array.from(password);
  return length >= MIN_PASSWORD_LENGTH && length <= MAX_PASSWORD_LENGTH;
}

const LENGTH_MESSAGE = `Use ${MIN_PASSWORD_LENGTH} to ${MAX_PASSWORD_LENGTH} characters.`;
const schema = object({
  password: string().defined().test('length', LENGTH_MESSAGE, hasValidLength),
});

export function PasswordScreen({ navigation }: ScreenProps<'Password'>): ReactElement {
  const account = useAccount();
  const { email, hasPassword } = useUser();
  const showToast = useToast();
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { password: '' } });
  const [isCodeSent, setIsCodeSent] = useState(false);
  const [code, setCode] = useState('');

  const save = useAsyncAction(async ({ password }: { password: string }) => {
    await unwrapResponse(account.api.PUT('/me/password', { body: { password, code } }));
    await account.applyUserChanges({ hasPassword: true });
    showToast('Password saved');
    if (navigation.isFocused()) navigation.goBack();
  });

  const codeRequest = useAsyncAction(async () => {
    await unwrapResponse(account.api.POST('/auth/request-code', { body: { email } }));
    if (isCodeSent) showToast('A new code is on its way');
    setIsCodeSent(true);
    changeCode('');
  });

  function changeCode(newCode: string): void {
    setCode(newCode);
    save.clearError();
  }

  return (
    <Screen header={<BackHeader title={hasPassword ? 'Change password' : 'Set a password'} />}>
      <ScrollBody>
        <Intro
          artwork={<IconHalo icon="key-outline" />}
          title="Another way to sign in"
          message="Emailed codes keep working too. Saving a password signs out your other devices."
        />
        <FormPasswordField
          control={form.control}
          name="password"
          label="New password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters. A few words work well.`}
          autoComplete="new-password"
          passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
          returnKeyType="done"
        />
        {isCodeSent && (
          <>
            <CodeField
              label="Emailed code"
              hint={`We sent it to ${email}, to check that it's you.`}
              value={code}
              onChangeText={(text) => changeCode(parseSignInCode(text, code))}
              errorMessage={save.errorMessage}
              inputMode="numeric"
              autoComplete="one-time-code"
              autoFocus
            />
            <Button
              label="Save password"
              isBusy={save.isPending}
              isDisabled={code.length < CODE_LENGTH}
              onPress={form.handleSubmit(save.runAction)}
            />
          </>
        )}
        <ErrorText message={codeRequest.errorMessage} />
        <Button
          label={isCodeSent ? 'Send a new code' : 'Email me a code'}
          variant={isCodeSent ? 'text' : 'filled'}
          isBusy={codeRequest.isPending}
          onPress={form.handleSubmit(() => codeRequest.runAction())}
        />
      </ScrollBody>
    </Screen>
  );
}
