import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { WrappingRow } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { getColor, getSize, getSpacing } from '@/constants/theme';
import { useAdapters } from '@/hooks/use-services';

import { PulsingIcon, usePulse } from './pulse';
import { RecorderSheet } from './recorder-sheet';
import { SIGNAL_KINDS, type SignalKind } from './signal-kinds';
import { type SignalSender, useSignalSender } from './use-signal-sender';

/** Where two tiles of this width do not fit side by side, each gets a row. */
const MIN_TILE_WIDTH = 160;

const ButtonRow = styled(WrappingRow)`
  align-items: stretch;
`;

const Tile = styled(Card)`
  flex-grow: 1;
  flex-shrink: 1;
  flex-direction: row;
  gap: 0;
  padding: 0;
`;

const SendButton = styled(Touchable)`
  flex: 1;
  min-height: 54px;
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${getSpacing('xs')};
  padding: ${getSpacing('xs')};
`;

const Labels = styled.View`
  flex-shrink: 1;
`;

/** The visible alternative to the long-press. */
const RecordButton = styled(Touchable)`
  width: ${getSize('touchTarget')};
  align-items: center;
  justify-content: center;
  border-left-width: 1px;
  border-color: ${getColor('background')};
`;

interface SignalButtonProps {
  kind: SignalKind;
  sender: SignalSender;
  hint?: string;
  onRecord?: () => void;
}

function SignalButton({ kind, sender, hint, onRecord }: SignalButtonProps): ReactElement {
  const { tone, defaultPattern } = SIGNAL_KINDS[kind];
  const label = i18n._(SIGNAL_KINDS[kind].label);
  const { sendSignal, isSending, confirmation } = sender;
  const { intensity, startPulse } = usePulse();
  const { fontScale } = useWindowDimensions();
  const caption = isSending ? t`Sending…` : hint;

  function sendDefaultSignal(): void {
    startPulse();
    void sendSignal(defaultPattern);
  }

  return (
    <Tile $tone={tone} style={{ flexBasis: MIN_TILE_WIDTH * fontScale }}>
      <SendButton
        aria-label={label}
        aria-busy={isSending}
        accessibilityHint={t`Sends it to your partner`}
        onPress={sendDefaultSignal}
        onLongPress={onRecord}
      >
        {confirmation ? (
          <Icon name="checkmark-circle" size={22} color={tone} />
        ) : (
          <PulsingIcon kind={kind} intensity={intensity} size={22} />
        )}
        <Labels>
          <AppText variant="bodyStrong" color={tone} numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {confirmation ?? label}
          </AppText>
          {caption && !confirmation ? <Caption>{caption}</Caption> : null}
        </Labels>
      </SendButton>
      {onRecord && (
        <RecordButton aria-label={t`Record a heartbeat`} onPress={onRecord}>
          <Icon name="pulse" color={tone} />
        </RecordButton>
      )}
    </Tile>
  );
}

export function SignalButtons(): ReactElement {
  const { haptics } = useAdapters();
  const thinkingSender = useSignalSender('thinking');
  const heartbeatSender = useSignalSender('heartbeat');
  const [isRecorderOpen, setIsRecorderOpen] = useState(false);

  function openRecorder(): void {
    haptics.playHaptic('light');
    setIsRecorderOpen(true);
  }

  return (
    <ButtonRow $gap="sm" $rowGap="sm">
      <SignalButton kind="thinking" sender={thinkingSender} />
      <SignalButton
        kind="heartbeat"
        sender={heartbeatSender}
        hint={t`Tap to send`}
        onRecord={openRecorder}
      />
      {isRecorderOpen && (
        <RecorderSheet sender={heartbeatSender} onClose={() => setIsRecorderOpen(false)} />
      )}
    </ButtonRow>
  );
}
