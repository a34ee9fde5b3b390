import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/button';
import { Spinner } from '@/components/empty-state';
import { Intro } from '@/components/intro';
import { Spacer } from '@/components/layout';
import { Logo } from '@/components/logo';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useCoupleSession } from '@/hooks/use-couple-session';
import { useServices } from '@/hooks/use-services';
import { describeError } from '@/services/api/error-messages';

export function FirstSyncScreen(): ReactElement {
  const { session } = useServices();
  const { sync } = useCoupleSession();
  const { error } = useStore(sync.status);
  return (
    <Screen>
      <ScrollBody>
        <Spacer />
        <Intro
          artwork={<Logo size={72} />}
          title={t`Opening your space`}
          message={error ? describeError(error) : t`Bringing the latest to this phone.`}
        />
        {error === null ? (
          <Spinner />
        ) : (
          <>
            <Button label={t`Try again`} onPress={() => sync.requestSync()} />
            <Button label={t`Sign out`} variant="text" onPress={() => session.signOut()} />
          </>
        )}
        <Spacer />
      </ScrollBody>
    </Screen>
  );
}
