import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Banner } from '@/components/banner';
import { useHasMissingCouple } from '@/hooks/use-restore';

export function MissingCoupleNotice(): ReactElement | null {
  if (!useHasMissingCouple()) return null;
  return (
    <Banner
      icon="time-outline"
      tone="primary"
      message={t`Your server went back to a backup from before you paired. What you wrote is still on this phone. Pair again to send it.`}
    />
  );
}
