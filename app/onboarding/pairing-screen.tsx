import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { DissolvedCoupleNotice } from '@/app/me/unpairing/dissolved-couple-notice';
import { UnsentTextLink } from '@/app/me/unpairing/unsent-text-link';
import type { PairingMode, ScreenProps } from '@/app/navigation/stack';
import { MissingCoupleNotice } from '@/app/restore/missing-couple-notice';
import { Intro } from '@/components/intro';
import { Logo } from '@/components/logo';
import { Header, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { SegmentedControl } from '@/components/segmented-control';
import { useInvite } from '@/hooks/use-invite';

import { CreateInvitePanel } from './create-invite-panel';
import { EnterCodePanel } from './enter-code-panel';
import { useWelcomePreparation } from './use-welcome';

function buildModeOptions(): { value: PairingMode; label: string }[] {
  return [
    { value: 'create', label: t`Create invite` },
    { value: 'enter', label: t`Enter code` },
  ];
}

export function PairingScreen({ navigation, route }: ScreenProps<'Pairing'>): ReactElement {
  const mode = route.params?.mode ?? 'create';
  const setMode = (newMode: PairingMode): void => navigation.setParams({ mode: newMode });
  const inviteState = useInvite();
  const isWaiting = mode === 'create' && inviteState.invite !== null;
  useWelcomePreparation();

  return (
    <Screen
      header={
        <Header
          title={t`Pair up`}
          rightAction={{
            icon: 'person-outline',
            label: t`My account`,
            onPress: () => navigation.navigate('Account'),
          }}
        />
      }
    >
      <ScrollBody>
        <MissingCoupleNotice />
        <DissolvedCoupleNotice />
        <UnsentTextLink />
        {!isWaiting && (
          <>
            <Intro
              artwork={<Logo size={72} />}
              title={t`Bring in your person`}
              message={t`Your space holds exactly two people.\nNobody can search for it or ask to join.`}
            />
            <SegmentedControl options={buildModeOptions()} value={mode} onChange={setMode} />
          </>
        )}
        {mode === 'create' ? (
          <CreateInvitePanel inviteState={inviteState} onEnterCode={() => setMode('enter')} />
        ) : (
          <EnterCodePanel navigation={navigation} route={route} />
        )}
      </ScrollBody>
    </Screen>
  );
}
