import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { IconName } from '@/components/icon';
import type { Tone } from '@/constants/theme';
import type { Person } from '@/hooks/use-couple';
import type { HapticKind } from '@/services/platform/haptics';
import type { SyncedRecord } from '@/services/sync/collections';
import { DEFAULT_HEARTBEAT_PATTERN } from '@/utils/heartbeat-pattern';

export type Signal = SyncedRecord<'signals'>;
export type SignalKind = Signal['kind'];

interface SignalKindConfig {
  label: MessageDescriptor;
  icon: IconName;
  tone: Tone;
  hapticKind: HapticKind;
  /** Sent by a tap, and played for a signal whose own pattern is empty. */
  defaultPattern: number[];
}

export const SIGNAL_KINDS: Record<SignalKind, SignalKindConfig> = {
  thinking: {
    label: msg`Thinking of you`,
    icon: 'sparkles',
    tone: 'primary',
    hapticKind: 'success',
    defaultPattern: [],
  },
  heartbeat: {
    label: msg`Heartbeat`,
    icon: 'heart',
    tone: 'accent',
    hapticKind: 'heavy',
    defaultPattern: DEFAULT_HEARTBEAT_PATTERN,
  },
};

export function describeSignal({ kind, senderId }: Signal, partner: Person): string {
  const isReceived = senderId === partner.id;
  const partnerName = partner.displayName;
  if (kind === 'heartbeat') {
    return isReceived ? t`${partnerName} sent a heartbeat` : t`You sent a heartbeat`;
  }
  return isReceived ? t`${partnerName} is thinking of you` : t`You thought of ${partnerName}`;
}
