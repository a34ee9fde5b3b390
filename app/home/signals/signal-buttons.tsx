import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { getColor, getRadius, getSize, getSpacing } from '@/constants/theme';
import { useAdapters } from '@/hooks/use-services';

import { PulsingIcon, usePulse } from './pulse';
import { RecorderSheet } from './recorder-sheet';
import { SIGNAL_KINDS, type SignalKind } from './signal-kinds';
import { useSignalSender } from './use-signal-sender';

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
const CornerButton = styled(Touchable)`
  position: absolute;
  top: 0;
  right: 0;
  width: ${getSize('touchTarget')};
  height: ${getSize('touchTarget')};
  align-items: center;
  justify-content: center;
`;

const CornerDisc = styled.View`
  width: 30px;
  height: 30px;
  align-items: center;
  justify-content: center;
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('surface')};
`;

interface SignalButtonProps {
  kind: SignalKind;
  hint: string;
  onLongPress?: () => void;
}

function SignalButton({ kind, hint, onLongPress }: SignalButtonProps): ReactElement {
  const { tone, defaultPattern } = SIGNAL_KINDS[kind];
  const label = i18n._(SIGNAL_KINDS[kind].label);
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
      accessibilityHint={t`Sends it to your partner`}
      onPress={sendDefaultSignal}
      onLongPress={onLongPress}
    >
      <PulsingIcon kind={kind} intensity={intensity} size={30} />
      <AppText variant="bodyStrong" color={tone} maxFontSizeMultiplier={1.5} isCentered>
        {label}
      </AppText>
      <Caption isCentered>{isSending ? t`Sending…` : hint}</Caption>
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
      <SignalButton kind="thinking" hint={t`Tap to send`} />
      <SignalButton kind="heartbeat" hint={t`Hold to record`} onLongPress={openRecorder} />
      <CornerButton aria-label={t`Record a heartbeat`} onPress={openRecorder}>
        <CornerDisc>
          <Icon name="radio-button-on" size={18} color="accent" />
        </CornerDisc>
      </CornerButton>
      {isRecorderOpen && <RecorderSheet onClose={() => setIsRecorderOpen(false)} />}
    </ButtonRow>
  );
}
