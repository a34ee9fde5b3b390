import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { type InferType, object, string } from 'yup';

import { ErrorText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FormTextField } from '@/components/fields/text-field';
import { FormTimeZoneField } from '@/components/fields/time-zone-field';
import { Column } from '@/components/layout';
import { TEXT_LIMITS } from '@/constants/limits';
import { useAccount, useUser } from '@/hooks/use-account';
import { useAsyncAction } from '@/hooks/use-async-action';
import { buildRequiredTextSchema } from '@/utils/validation';

const schema = object({
  displayName: buildRequiredTextSchema(TEXT_LIMITS.displayName, 'Enter your name.'),
  timeZone: string().required(),
});

interface ProfileFormProps {
  initialTimeZone: string;
  submitLabel: string;
  onSaved?: () => void;
}

/** The form of both Profile setup and Edit profile. */
export function ProfileForm({
  initialTimeZone,
  submitLabel,
  onSaved,
}: ProfileFormProps): ReactElement {
  const account = useAccount();
  const user = useUser();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { displayName: user.displayName ?? '', timeZone: initialTimeZone },
  });
  const save = useAsyncAction(async (values: InferType<typeof schema>) => {
    await account.updateProfile(values);
    onSaved?.();
  });

  return (
    <Column>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        placeholder="What your partner calls you"
        characterLimit={TEXT_LIMITS.displayName}
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormTimeZoneField control={form.control} name="timeZone" />
      <ErrorText message={save.errorMessage} />
      <Button
        label={submitLabel}
        isBusy={save.isPending}
        onPress={form.handleSubmit(save.runAction)}
      />
    </Column>
  );
}
