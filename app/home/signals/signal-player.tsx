import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import styled from 'styled-components/native';

import { AppText, SectionLabel } from '@/components/app-text';
import { CenteredColumn } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { ScrollBody } from '@/components/scrolling';
import { useIsScreenVisible } from '@/components/use-is-screen-visible';
import { usePeople } from '@/hooks/use-couple';

import { Timestamp } from '../timestamp';
import { PulsingDisc } from './pulse';
import { SignalButtons } from './signal-buttons';
import { describeSignal, type Signal, SIGNAL_KINDS } from './signal-kinds';
import { usePatternPlayer } from './use-pattern-player';

/** Lets the screen transition end before the first beat. */
const AUTOPLAY_DELAY_MS = 500;

const PlayerArea = styled(CenteredColumn)`
  flex-grow: 1;
  justify-content: center;
`;

/** Plays `signal` when it is first visible. Covering it stops the playback. */
export function SignalPlayer({ signal }: { signal: Signal }): ReactElement {
  const { partner } = usePeople();
  const { tone, defaultPattern } = SIGNAL_KINDS[signal.kind];
  const { intensity, playPattern, stopPlayback } = usePatternPlayer(signal.kind);
  const isVisible = useIsScreenVisible();
  const hasPlayedRef = useRef(false);

  function playSignal(): void {
    hasPlayedRef.current = true;
    playPattern(signal.pattern.length > 0 ? signal.pattern : defaultPattern);
  }

  const autoplaySignal = useEffectEvent(() => {
    if (!hasPlayedRef.current) playSignal();
  });
  useEffect(() => {
    if (!isVisible) return;
    const timer = setTimeout(() => autoplaySignal(), AUTOPLAY_DELAY_MS);
    return () => {
      clearTimeout(timer);
      stopPlayback();
    };
  }, [isVisible, stopPlayback]);

  return (
    <ScrollBody>
      <PlayerArea $gap="lg">
        <PulsingDisc kind={signal.kind} intensity={intensity} />
        <CenteredColumn $gap="xs">
          <AppText variant="serif" isCentered>
            {describeSignal(signal, partner)}
          </AppText>
          <Timestamp instant={signal.sentAt} />
        </CenteredColumn>
        <PillButton label={t`Feel it again`} icon="refresh" color={tone} onPress={playSignal} />
      </PlayerArea>
      {signal.senderId === partner.id && (
        <>
          <SectionLabel>{t`Send one back`}</SectionLabel>
          <SignalButtons />
        </>
      )}
    </ScrollBody>
  );
}
