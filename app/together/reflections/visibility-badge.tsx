import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Badge } from '@/components/badge';
import { useAcceptedRecord } from '@/hooks/use-accepted-writes';
import { usePeople } from '@/hooks/use-couple';
import type { SyncedRecord } from '@/services/sync/collections';

export function VisibilityBadge({
  reflection,
}: {
  reflection: SyncedRecord<'reflections'>;
}): ReactElement {
  const { partner } = usePeople();
  const partnerName = partner.displayName;
  const isSharedOnServer = useAcceptedRecord('reflections', reflection.id)?.shared;
  if (reflection.authorId === partner.id) {
    return <Badge icon="heart" tone="accent" label={t`Shared by ${partnerName}`} />;
  }
  if (isSharedOnServer) {
    const label = reflection.shared
      ? t`Shared with ${partnerName}`
      : t`Still shared with ${partnerName}`;
    return <Badge icon="people" tone="accent" label={label} />;
  }
  if (reflection.shared) return <Badge icon="time-outline" label={t`Waiting to share`} />;
  return <Badge icon="lock-closed" label={t`Private`} />;
}
