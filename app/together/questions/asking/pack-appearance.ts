import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

import type { IconName } from '@/components/icon';
import type { QuestionPack } from '@/hooks/use-question-packs';

const APPEARANCES: Record<QuestionPack['id'], { icon: IconName; tagline: MessageDescriptor }> = {
  affection: { icon: 'heart', tagline: msg`The soft stuff` },
  'this-or-that': { icon: 'git-compare', tagline: msg`One tap each` },
  apart: { icon: 'airplane', tagline: msg`For the miles between` },
  'big-things': { icon: 'telescope', tagline: msg`What matters to you` },
  'long-together': { icon: 'hourglass', tagline: msg`Years in` },
  parents: { icon: 'balloon', tagline: msg`Still the two of you` },
  'show-me': { icon: 'camera', tagline: msg`Answer with a photo` },
  anniversary: { icon: 'gift', tagline: msg`For the day itself` },
};

/** A pack that a newer server has added gets a general icon and no tagline. */
export function getPackAppearance({ id }: QuestionPack): { icon: IconName; tagline?: string } {
  if (!(id in APPEARANCES)) return { icon: 'chatbubbles' };
  const { icon, tagline } = APPEARANCES[id];
  return { icon, tagline: i18n._(tagline) };
}
