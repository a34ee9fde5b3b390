import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Row } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { getSpacing } from '@/constants/theme';
import { useAdapters } from '@/hooks/use-services';

import { PulsingIcon, usePulse } from './pulse';
import { RecorderSheet } from './recorder-sheet';
import { SIGNAL_KINDS, type SignalKind } from './signal-kinds';
import { useSignalSender } from './use-signals';

const ButtonRow = styled(Row)`
  align-items: stretch;
`;

const Tile = styled(TouchableCard)`
  flex: 1;
  align-items: center;
  gap: ${getSpacing('xs')};
  padding: ${getSpacing('lg')} ${getSpacing('xs')};
`;

/** A sibling of the tile, because a screen reader cannot reach a control inside another. */
const Corner = styled.View`
  position: absolute;
  top: 2px;
  right: 7px;
`;

interface SignalButtonProps {
  kind: SignalKind;
  hint: string;
  onLongPress?: () => void;
}

function SignalButton({ kind, hint, onLongPress }: SignalButtonProps): ReactElement {
  const { label, tone, defaultPattern } = SIGNAL_KINDS[kind];
  const { sendSignal, isSending } = useSignalSender(kind);
  const { intensity, startPulse } = usePulse();

  function sendDefaultSignal(): void {
    startPulse();
    void sendSignal(defaultPattern);
  }

  return (
    <Tile
      $tone={tone}
      aria-label={label}
      aria-busy={isSending}
      accessibilityHint="Sends it to your partner"
      onPress={sendDefaultSignal}
      onLongPress={onLongPress}
    >
      <PulsingIcon kind={kind} intensity={intensity} size={30} />
      <AppText variant="bodyStrong" color={tone} maxFontSizeMultiplier={1.5} isCentered>
        {label}
      </AppText>
      <Caption isCentered>{isSending ? 'Sending…' : hint}</Caption>
    </Tile>
  );
}

export function SignalButtons(): ReactElement {
  const { haptics } = useAdapters();
  const [isRecorderOpen, setIsRecorderOpen] = useState(false);

  function openRecorder(): void {
    haptics.playHaptic('light');
    setIsRecorderOpen(true);
  }

  return (
    <ButtonRow>
      <SignalButton kind="thinking" hint="Tap to send" />
      <SignalButton kind="heartbeat" hint="Hold to record" onLongPress={openRecorder} />
      <Corner>
        <PillButton
          aria-label="Record a heartbeat"
          icon="radio-button-on"
          color="accent"
          onPress={openRecorder}
        />
      </Corner>
      {isRecorderOpen && <RecorderSheet onClose={() => setIsRecorderOpen(false)} />}
    </ButtonRow>
  );
}
