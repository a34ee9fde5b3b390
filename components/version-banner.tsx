import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { useOutdatedSide } from '@/hooks/use-outdated-side';

import { Banner } from './banner';

export function VersionBanner(): ReactElement | null {
  const outdatedSide = useOutdatedSide();
  if (!outdatedSide) return null;
  return (
    <Banner
      icon="arrow-up-circle-outline"
      message={
        outdatedSide === 'app'
          ? t`This app needs an update. Unsent changes wait on this phone until then.`
          : t`Your server needs an update. Unsent changes wait on this phone until then.`
      }
    />
  );
}
