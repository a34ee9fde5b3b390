import { type ReactElement, useState } from 'react';

import { Intro } from '@/components/intro';
import { Logo } from '@/components/logo';
import { Header, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { SegmentedControl } from '@/components/segmented-control';

import { CreateInvitePanel } from './create-invite-panel';
import { EnterCodePanel } from './enter-code-panel';

const MODES = [
  { value: 'create', label: 'Create invite' },
  { value: 'enter', label: 'Enter code' },
] as const;

export function PairingScreen(): ReactElement {
  const [mode, setMode] = useState<'create' | 'enter'>('create');
  return (
    <Screen header={<Header title="Pair up" />}>
      <ScrollBody>
        <Intro
          artwork={<Logo size={72} />}
          title="Bring in your person"
          message={'Your space holds exactly two people.\nNobody can search for it or ask to join.'}
        />
        <SegmentedControl options={MODES} value={mode} onChange={setMode} />
        {mode === 'create' ? <CreateInvitePanel /> : <EnterCodePanel />}
      </ScrollBody>
    </Screen>
  );
}
