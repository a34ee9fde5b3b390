import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Caption } from '@/components/app-text';
import { useConfirm } from '@/components/dialog';
import { EmptyState, LoadingState } from '@/components/empty-state';
import { ListRow, RowGroup } from '@/components/list-row';
import { PillButton } from '@/components/pill-button';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useToast } from '@/components/toast';
import { useAccount, useUser } from '@/hooks/use-account';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useToday } from '@/hooks/use-now';
import { unwrapResponse } from '@/services/api/client';
import { describeError } from '@/services/api/error-messages';
import { hasErrorCode } from '@/services/api/errors';
import type { Schemas } from '@/services/api/types';
import { formatRelativeDate } from '@/utils/date-format';
import { getLocalDate } from '@/utils/dates';

interface DeviceRowProps {
  session: Schemas['SessionRead'];
  onRevoked: () => Promise<unknown>;
}

function DeviceRow({ session, onRevoked }: DeviceRowProps): ReactElement {
  const { api } = useAccount();
  const { timeZone } = useUser();
  const today = useToday();
  const confirmAction = useConfirm();
  const showToast = useToast();
  const deviceName = session.deviceName ?? 'Unnamed device';
  const formatDay = (instant: string): string =>
    formatRelativeDate(getLocalDate(instant, timeZone), today);

  const revocation = useAsyncAction(async () => {
    const isConfirmed = await confirmAction({
      icon: 'log-out-outline',
      title: `Sign out ${deviceName}?`,
      message: "It loses access now, and clears your space the next time it's online.",
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await unwrapResponse(
        api.DELETE('/me/sessions/{id}', { params: { path: { id: session.id } } }),
      );
    } catch (error) {
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
    showToast(`${deviceName} is signed out`);
    await onRevoked();
  }, showToast);

  const usage = session.isCurrent ? 'This phone' : `Last used: ${formatDay(session.lastUsedAt)}`;
  return (
    <ListRow
      icon="phone-portrait-outline"
      tone={session.isCurrent ? 'primary' : 'accent'}
      title={deviceName}
      subtitle={`${usage}\nSigned in: ${formatDay(session.createdAt)}`}
      trailing={
        !session.isCurrent && (
          <PillButton
            label="Sign out"
            aria-label={`Sign out ${deviceName}`}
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
  const { api } = useAccount();
  const {
    data: sessions,
    error,
    refetch,
  } = useQuery({
    queryKey: ['sessions'],
    queryFn: () => unwrapResponse(api.GET('/me/sessions')),
  });

  if (error) {
    const action = { label: 'Try again', onPress: () => refetch() };
    return (
      <EmptyState icon="cloud-offline-outline" message={describeError(error)} action={action} />
    );
  }
  if (!sessions) return <LoadingState />;
  return (
    <>
      <RowGroup>
        {sessions.map((session) => (
          <DeviceRow key={session.id} session={session} onRevoked={refetch} />
        ))}
      </RowGroup>
      <Caption isCentered>A device is signed out by itself after 90 days without use.</Caption>
    </>
  );
}

export function DevicesScreen(): ReactElement {
  return (
    <Screen
      header={<BackHeader title="Signed-in devices" subtitle="Your partner can't see these" />}
    >
      <ScrollBody>
        <DeviceList />
      </ScrollBody>
    </Screen>
  );
}
