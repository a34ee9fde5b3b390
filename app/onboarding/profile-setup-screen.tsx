import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { ProfileForm } from '@/app/profile/profile-form';
import { Button } from '@/components/button';
import { Intro } from '@/components/intro';
import { Header, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useServices } from '@/hooks/use-services';

export function ProfileSetupScreen(): ReactElement {
  const { session, adapters } = useServices();
  return (
    <Screen header={<Header title={t`Your profile`} />}>
      <ScrollBody>
        <Intro
          artwork={null}
          title={t`What should we call you?`}
          message={t`Only your partner will see this.`}
        />
        <ProfileForm initialTimeZone={adapters.clock.getTimeZone()} submitLabel={t`Continue`} />
        <Button label={t`Use another email`} variant="text" onPress={() => session.signOut()} />
      </ScrollBody>
    </Screen>
  );
}
