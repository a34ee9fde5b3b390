import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import pick from 'lodash/pick';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { type InferType, object, string } from 'yup';

import { ErrorText } from '@/components/app-text';
import { Button } from '@/components/button';
import { FormTextField } from '@/components/fields/text-field';
import { FormTimeZoneField } from '@/components/fields/time-zone-field';
import { Column } from '@/components/layout';
import { useDiscardGuard } from '@/components/use-discard-guard';
import { TEXT_LIMITS } from '@/constants/limits';
import { useAccount, useUser } from '@/hooks/use-account';
import { useAsyncAction } from '@/hooks/use-async-action';
import { buildPerson } from '@/hooks/use-couple';
import { pickChangedFields } from '@/utils/changed-fields';
import { buildRequiredTextSchema } from '@/utils/validation';

import { ProfilePhotoField } from './profile-photo-field';
import { useProfilePhotoPicker } from './use-profile-photo-picker';

const schema = object({
  displayName: buildRequiredTextSchema(TEXT_LIMITS.displayName, () => t`Enter your name.`),
  timeZone: string().required(),
  /** undefined keeps the current photo, which another phone may have changed meanwhile. */
  photoKey: string().nullable(),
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
  // Only changes are sent, because another phone may have changed the other fields.
  const [originalProfile] = useState(pick(user, 'displayName', 'timeZone'));
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { displayName: user.displayName ?? '', timeZone: initialTimeZone },
  });
  const [displayName, photoKey = user.photoKey] = useWatch({
    control: form.control,
    name: ['displayName', 'photoKey'],
  });
  const photoPicker = useProfilePhotoPicker((key) => form.setValue('photoKey', key));
  const endDiscardGuard = useDiscardGuard(
    form.formState.isDirty || photoKey !== user.photoKey || photoPicker.isPending,
  );
  const profileUpdate = useAsyncAction(async (values: InferType<typeof schema>) => {
    await account.updateProfile(pickChangedFields(originalProfile, values));
    endDiscardGuard();
    onSaved?.();
  });

  return (
    <Column>
      <ProfilePhotoField
        person={buildPerson({ ...user, displayName, photoKey }, true)}
        picker={photoPicker}
        onRemove={() => form.setValue('photoKey', null)}
      />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t`Your name`}
        placeholder={t`What your partner calls you`}
        characterLimit={TEXT_LIMITS.displayName}
        autoComplete="given-name"
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FormTimeZoneField control={form.control} name="timeZone" />
      <ErrorText message={profileUpdate.errorMessage} />
      <Button
        label={submitLabel}
        isBusy={profileUpdate.isPending}
        isDisabled={photoPicker.isPending}
        onPress={form.handleSubmit(profileUpdate.runAction)}
      />
    </Column>
  );
}
