import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { type InferType, object, string } from 'yup';

import type { ScreenProps } from '@/app/navigation/stack';
import { ErrorText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FormPasswordField } from '@/components/fields/password-field';
import { IconHalo } from '@/components/icon-halo';
import { Intro } from '@/components/intro';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/hooks/use-services';
import { emailSchema } from '@/utils/validation';

import { FormEmailField } from './email-field';

const schema = object({
  email: emailSchema,
  password: string().required(() => t`Enter your password.`),
});

export function PasswordSignInScreen({ route }: ScreenProps<'PasswordSignIn'>): ReactElement {
  const { session } = useServices();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { email: route.params.email, password: '' },
  });
  const signIn = useAsyncAction((values: InferType<typeof schema>) => session.signIn(values));
  const submitForm = form.handleSubmit(signIn.runAction);

  return (
    <Screen header={<BackHeader title={t`Sign in`} />}>
      <ScrollBody>
        <Intro
          artwork={<IconHalo icon="key-outline" />}
          title={t`Welcome back`}
          message={t`New here, or forgot your password? Go back and we'll email you a code.`}
        />
        <FormEmailField
          control={form.control}
          name="email"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormPasswordField
          control={form.control}
          name="password"
          label={t`Password`}
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <ErrorText message={signIn.errorMessage} />
        <Button label={t`Sign in`} isBusy={signIn.isPending} onPress={submitForm} />
      </ScrollBody>
    </Screen>
  );
}
