import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';

import { useIsOnline } from '@/hooks/use-services';
import type { SyncStatus } from '@/services/outbox/pending-records';

import { Badge } from './badge';
import { Touchable } from './touchable';

/** A write that syncs faster than this shows no badge, which avoids a flicker on every save. */
const PENDING_BADGE_DELAY_MS = 800;

function PendingBadge(): ReactElement | null {
  const isOnline = useIsOnline();
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), PENDING_BADGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (isOnline && !hasDelayElapsed) return null;
  return <Badge label={t`Waiting to sync`} tone="warning" icon="cloud-upload-outline" />;
}

function FailedBadge(): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable role="link" hitSlop={10} onPress={() => navigation.navigate('UnsentChanges')}>
      <Badge label={t`Couldn't sync`} tone="danger" icon="alert-circle-outline" />
    </Touchable>
  );
}

export function SyncBadge({ status }: { status: SyncStatus | undefined }): ReactElement | null {
  if (!status) return null;
  return status === 'failed' ? <FailedBadge /> : <PendingBadge />;
}
