import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { Caption } from '@/components/app-text';
import { useConfirm } from '@/components/dialog';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { ListRow, RowGroup } from '@/components/list-row';
import { PillButton } from '@/components/pill-button';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useToast } from '@/components/toast';
import { useUser } from '@/hooks/use-account';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToday } from '@/hooks/use-now';
import { useSessions } from '@/hooks/use-sessions';
import { describeError } from '@/services/api/error-messages';
import type { Schemas } from '@/services/api/types';
import { formatRelativeDate } from '@/utils/date-format';
import { getLocalDate } from '@/utils/dates';

interface DeviceRowProps {
  session: Schemas['SessionRead'];
  onRevoke: () => Promise<void>;
}

function DeviceRow({ session, onRevoke }: DeviceRowProps): ReactElement {
  const { timeZone } = useUser();
  const today = useToday();
  const confirmAction = useConfirm();
  const showToast = useToast();
  const deviceName = session.deviceName ?? t`Unnamed device`;
  const formatDay = (instant: string): string =>
    formatRelativeDate(getLocalDate(instant, timeZone), today);

  const revocation = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      icon: 'log-out-outline',
      title: t`Sign out ${deviceName}?`,
      message: t`It loses access now, and clears your space the next time it's online.`,
      confirmLabel: t`Sign out`,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await onRevoke();
    showToast(t`${deviceName} is signed out`);
  }, showToast);

  const lastUseDate = formatDay(session.lastUsedAt);
  const signInDate = formatDay(session.createdAt);
  const subtitleLines = [
    session.isCurrent ? t`This phone` : t`Last used: ${lastUseDate}`,
    t`Signed in: ${signInDate}`,
  ];
  return (
    <ListRow
      title={deviceName}
      subtitle={subtitleLines.join('\n')}
      trailing={
        !session.isCurrent && (
          <PillButton
            label={t`Sign out`}
            aria-label={t`Sign out ${deviceName}`}
            color="danger"
            disabled={revocation.isPending}
            onPress={revocation.runAction}
          />
        )
      }
    />
  );
}

function DeviceList(): ReactElement {
  const { sessions, loadError, reloadSessions, revokeSession } = useSessions();

  if (loadError) {
    const action = { label: t`Try again`, onPress: reloadSessions };
    return (
      <EmptyState icon="cloud-offline-outline" message={describeError(loadError)} action={action} />
    );
  }
  if (!sessions) return <LoadingState />;
  return (
    <>
      <RowGroup>
        {sessions.map((session) => (
          <DeviceRow
            key={session.id}
            session={session}
            onRevoke={() => revokeSession(session.id)}
          />
        ))}
      </RowGroup>
      <Caption isCentered>{t`A device is signed out by itself after 90 days without use.`}</Caption>
    </>
  );
}

export function DevicesScreen(): ReactElement {
  return (
    <Screen
      header={
        <BackHeader title={t`Signed-in devices`} subtitle={t`Your partner can't see these`} />
      }
    >
      <ScrollBody>
        <DeviceList />
      </ScrollBody>
    </Screen>
  );
}
