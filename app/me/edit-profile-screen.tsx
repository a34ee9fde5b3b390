import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/stack';
import { ProfileForm } from '@/app/profile/profile-form';
import { Caption } from '@/components/app-text';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useToast } from '@/components/toast';
import { useUser } from '@/hooks/use-account';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { timeZone } = useUser();
  const showToast = useToast();

  function handleSaved(): void {
    showToast(t`Profile saved`);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen header={<BackHeader title={t`Edit profile`} />}>
      <ScrollBody>
        <ProfileForm initialTimeZone={timeZone} submitLabel={t`Save`} onSaved={handleSaved} />
        <Caption isCentered>{t`Your partner sees your name, photo and time zone only.`}</Caption>
      </ScrollBody>
    </Screen>
  );
}
