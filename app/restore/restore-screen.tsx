import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { InfoList } from '@/app/me/info-list';
import { ErrorText } from '@/components/app-text';
import { Button } from '@/components/button';
import { useConfirm } from '@/components/dialog';
import { LoadingState } from '@/components/empty-state';
import { IconHalo } from '@/components/icon-halo';
import { Intro } from '@/components/intro';
import { Spacer } from '@/components/layout';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useUser } from '@/hooks/use-account';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePairingActions } from '@/hooks/use-pairing';
import { type RestoreNotice, useRestoreActions, useRestoreNotice } from '@/hooks/use-restore';
import { useServices } from '@/hooks/use-services';
import { describeError } from '@/services/api/error-messages';

import { buildRestoreRows, buildUnpairDialog } from './restore-text';

function RestoreChoice({ notice }: { notice: RestoreNotice }): ReactElement {
  const { partnerName } = notice;
  const isWaiting = useUser().restoreStatus === 'waiting' && partnerName !== null;
  const confirmAction = useConfirm();
  const { dissolveCouple } = usePairingActions();
  const continuing = useAsyncAction(useRestoreActions().continueAfterRestore);
  const unpairing = useAsyncAction(async () => {
    if (await confirmAction(buildUnpairDialog())) await dissolveCouple();
  });

  return (
    <>
      {isWaiting ? (
        <Intro
          artwork={<IconHalo icon="hourglass-outline" />}
          title={t`Waiting for ${partnerName}`}
          message={t`Your space opens as soon as they sign in and choose to continue too.`}
        />
      ) : (
        <Intro
          artwork={<IconHalo icon="time-outline" />}
          title={t`Your server was restored`}
          message={t`It went back to an earlier backup, so it doesn't know what happened since.`}
        />
      )}
      <InfoList rows={buildRestoreRows(notice)} />
      <Spacer />
      <ErrorText
        message={unpairing.errorMessage ?? (isWaiting ? undefined : continuing.errorMessage)}
      />
      {!isWaiting && (
        <Button
          label={partnerName === null ? t`Continue` : t`Continue with ${partnerName}`}
          isBusy={continuing.isPending}
          onPress={continuing.runAction}
        />
      )}
      {partnerName !== null && (
        <Button label={t`Unpair instead`} variant="tinted" onPress={unpairing.runAction} />
      )}
    </>
  );
}

/** Replaces every other screen from a restore until the couple opens or is dissolved. */
export function RestoreScreen(): ReactElement {
  const { session } = useServices();
  const { data: notice, error, isPending, refetch } = useRestoreNotice();
  return (
    <Screen>
      <ScrollBody>
        <Spacer />
        {isPending && <LoadingState />}
        {notice && <RestoreChoice notice={notice} />}
        {error && !notice && (
          <>
            <Intro
              artwork={<IconHalo icon="time-outline" />}
              title={t`Your server was restored`}
              message={describeError(error)}
            />
            <Spacer />
            <Button label={t`Try again`} onPress={() => refetch()} />
          </>
        )}
        <Button label={t`Sign out`} variant="text" onPress={() => session.signOut()} />
      </ScrollBody>
    </Screen>
  );
}
