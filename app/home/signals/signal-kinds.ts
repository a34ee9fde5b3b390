import type { IconName } from '@/components/icon';
import type { Tone } from '@/constants/theme';
import type { Person } from '@/hooks/use-couple';
import type { HapticKind } from '@/services/platform/haptics';
import type { SyncedRecord } from '@/services/sync/collections';
import { DEFAULT_HEARTBEAT_PATTERN } from '@/utils/heartbeat-pattern';

export type Signal = SyncedRecord<'signals'>;
export type SignalKind = Signal['kind'];

interface SignalKindConfig {
  label: string;
  icon: IconName;
  tone: Tone;
  hapticKind: HapticKind;
  /** Sent by a tap, and played for a signal whose own pattern is empty. */
  defaultPattern: number[];
}

export const SIGNAL_KINDS: Record<SignalKind, SignalKindConfig> = {
  thinking: {
    label: 'Thinking of you',
    icon: 'sparkles',
    tone: 'primary',
    hapticKind: 'success',
    defaultPattern: [],
  },
  heartbeat: {
    label: 'Heartbeat',
    icon: 'heart',
    tone: 'accent',
    hapticKind: 'heavy',
    defaultPattern: DEFAULT_HEARTBEAT_PATTERN,
  },
};

export function describeSignal({ kind, senderId }: Signal, partner: Person): string {
  const isReceived = senderId === partner.id;
  if (kind === 'heartbeat') return `${isReceived ? partner.displayName : 'You'} sent a heartbeat`;
  return isReceived
    ? `${partner.displayName} is thinking of you`
    : `You thought of ${partner.displayName}`;
}
