import { i18n } from '@lingui/core';
import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';

import { NumberPhrase } from './number-phrase';

export function CountdownText({ daysLeft }: { daysLeft: number }): ReactElement {
  if (daysLeft === 0) {
    return <AppText variant="serif" color="accent">{t`Today`}</AppText>;
  }
  const dayCount = i18n.number(daysLeft);
  return (
    <NumberPhrase
      phrase={plural(daysLeft, { one: `${dayCount} day`, other: `${dayCount} days` })}
      numberText={dayCount}
      numberVariant="serif"
      wordVariant="caption"
      wordColor="textMuted"
    />
  );
}
