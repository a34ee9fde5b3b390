import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Badge } from '@/components/badge';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { FlexColumn, Row, WrappingRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { usePeople } from '@/hooks/use-couple';
import { useUnseenIds } from '@/hooks/use-unseen';

import { Timestamp } from '../timestamp';
import { describeSignal, type Signal, SIGNAL_KINDS } from './signal-kinds';

export const SignalCard = memo(function SignalCard({ signal }: { signal: Signal }): ReactElement {
  const navigation = useNavigation();
  const { partner, getPerson } = usePeople();
  const sender = getPerson(signal.senderId);
  const isHeartbeat = signal.kind === 'heartbeat';
  const isNew = useUnseenIds('signals').has(signal.id) && isHeartbeat;
  return (
    <Card>
      <Row>
        <Avatar person={sender} />
        <FlexColumn $gap="none">
          <AppText variant="bodyStrong">{describeSignal(signal, partner)}</AppText>
          <WrappingRow $gap="xs">
            {isNew && <Badge label={t({ message: 'New', context: 'signal' })} tone="accent" />}
            <Timestamp instant={signal.sentAt} />
          </WrappingRow>
        </FlexColumn>
        {isHeartbeat ? (
          <PillButton
            label={sender.isViewer ? t`Play` : t`Feel it`}
            icon="play"
            color={sender.tone}
            onPress={() => navigation.navigate('Signal', { signalId: signal.id })}
          />
        ) : (
          <Icon name={SIGNAL_KINDS.thinking.icon} color={sender.tone} />
        )}
      </Row>
    </Card>
  );
});
