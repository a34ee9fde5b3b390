import { t } from '@lingui/core/macro';

import { usePeople } from './use-couple';

export function useCoupleNames(): string {
  const { viewer, partner } = usePeople();
  const viewerName = viewer.displayName;
  const partnerName = partner.displayName;
  return t`${viewerName} & ${partnerName}`;
}
