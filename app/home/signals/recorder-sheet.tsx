import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { useConfirmDiscard } from '@/components/dialog';
import { CenteredColumn, FlexColumn, Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { MAX_PATTERN_DURATION_MS } from '@/constants/limits';

import { PulsingDisc } from './pulse';
import { RecordingRing } from './recording-ring';
import { TapPad } from './tap-pad';
import { usePatternPlayer } from './use-pattern-player';
import type { SignalSender } from './use-signal-sender';
import { type RecordingStatus, useTapRecorder } from './use-tap-recorder';

/** Each text fits one line, so that the heart does not move while the user taps it. */
function describeRecording(status: RecordingStatus, pattern: number[]): string {
  const beatCount = pattern.length + 1;
  if (status === 'idle') return t`Tap the heart to start`;
  if (status === 'recording') return plural(beatCount, { one: '# beat', other: '# beats' });
  if (status === 'tooShort') return t`Tap at least twice`;
  return plural(beatCount, { one: '# beat recorded', other: '# beats recorded' });
}

export function RecorderSheet({
  sender: { sendSignal, isSending },
  onClose,
}: {
  sender: SignalSender;
  onClose: () => void;
}): ReactElement {
  const { status, pattern, recordTap, stopRecording, resetRecording } = useTapRecorder();
  const { intensity, playBeat, playPattern, stopPlayback } = usePatternPlayer('heartbeat');
  const confirmDiscard = useConfirmDiscard();
  const hasPattern = pattern.length > 0;
  const maxSeconds = MAX_PATTERN_DURATION_MS / 1000;

  function recordBeat(): void {
    recordTap();
    playBeat();
  }

  function previewRecording(): void {
    stopRecording();
    playPattern(pattern);
  }

  function discardRecording(): void {
    stopPlayback();
    resetRecording();
  }

  function sendRecording(): Promise<boolean> {
    stopRecording();
    stopPlayback();
    return sendSignal(pattern);
  }

  return (
    <Sheet
      title={t`Your heartbeat`}
      action={{ label: t`Send`, onPress: sendRecording, isDisabled: !hasPattern || isSending }}
      confirmClose={() => confirmDiscard(hasPattern)}
      onClose={onClose}
    >
      <CenteredColumn>
        <AppText color="textMuted" isCentered>
          {plural(maxSeconds, {
            one: 'Tap a rhythm of up to # second.',
            other: 'Tap a rhythm of up to # seconds.',
          })}
        </AppText>
        <RecordingRing status={status}>
          <TapPad isDisabled={status === 'finished'} onTap={recordBeat}>
            <PulsingDisc kind="heartbeat" intensity={intensity} />
          </TapPad>
        </RecordingRing>
        <AppText variant="bodyStrong" accessibilityLiveRegion="polite" numberOfLines={1}>
          {describeRecording(status, pattern)}
        </AppText>
      </CenteredColumn>
      <Row $gap="sm">
        <FlexColumn>
          <Button
            label={t`Start again`}
            variant="tinted"
            isDisabled={status === 'idle' || isSending}
            onPress={discardRecording}
          />
        </FlexColumn>
        <FlexColumn>
          <Button
            label={t`Preview`}
            icon="play"
            variant="tinted"
            isDisabled={!hasPattern}
            onPress={previewRecording}
          />
        </FlexColumn>
      </Row>
    </Sheet>
  );
}
