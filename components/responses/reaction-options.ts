import { msg, t } from '@lingui/core/macro';

export const REACTION_OPTIONS = [
  {
    kind: 'love',
    icon: 'heart',
    label: msg({ message: 'Loved', context: 'reaction' }),
    describeReaction: (partnerName: string): string => t`${partnerName} loved this`,
  },
  {
    kind: 'laugh',
    icon: 'happy',
    label: msg({ message: 'Laughed', context: 'reaction' }),
    describeReaction: (partnerName: string): string => t`${partnerName} laughed`,
  },
  {
    kind: 'wow',
    icon: 'sparkles',
    label: msg({ message: 'Amazed', context: 'reaction' }),
    describeReaction: (partnerName: string): string => t`${partnerName} was amazed`,
  },
] as const;

/** Returns undefined for a kind that a newer server has added. */
export function findReactionOption(kind: string): (typeof REACTION_OPTIONS)[number] | undefined {
  return REACTION_OPTIONS.find((option) => option.kind === kind);
}
