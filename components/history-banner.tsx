import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useCoupleSession } from '@/hooks/use-couple-session';

import { Caption } from './app-text';
import { Banner } from './banner';
import { Column } from './layout';
import { ProgressBar } from './progress-bar';

function HistoryProgress(): ReactElement {
  const { sync } = useCoupleSession();
  const { progress, error } = useStore(sync.status);
  if (error !== null) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message={t`Your earlier days haven't reached this phone yet.`}
        action={{ label: t`Try again`, onPress: () => void sync.requestSync() }}
      />
    );
  }
  return (
    <Column $gap="xs">
      <Caption isCentered>{t`Your earlier days are on their way.`}</Caption>
      <ProgressBar label={t`Sync progress`} progress={progress} />
    </Column>
  );
}

/** Explains why the long lists of a new phone are still loading. */
export function HistoryBanner(): ReactElement | null {
  const { cache } = useCoupleSession();
  const isPartial = useStore(cache.summary, ({ partialNames }) => partialNames.length > 0);
  return isPartial ? <HistoryProgress /> : null;
}
