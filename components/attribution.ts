import { t } from '@lingui/core/macro';

import type { Person } from '@/hooks/use-couple';

export function formatAttribution({ isViewer, displayName: partnerName }: Person): string {
  return isViewer ? t`Added by you` : t`Added by ${partnerName}`;
}
