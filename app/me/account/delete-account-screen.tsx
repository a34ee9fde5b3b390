import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { type InfoRow, InfoList } from '@/app/me/info-list';
import { ErrorText } from '@/components/app-text';
import { Button } from '@/components/button';
import { buildDeleteDialog, useConfirm } from '@/components/dialog';
import { IconHalo } from '@/components/icon-halo';
import { Intro } from '@/components/intro';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useToast } from '@/components/toast';
import { useAccount, useUser } from '@/hooks/use-account';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/hooks/use-services';

function buildConsequenceRows(): InfoRow[] {
  return [
    {
      icon: 'person-outline',
      title: t`Your account goes at once`,
      subtitle: t`Your email and profile are deleted, and you're signed out everywhere.`,
    },
    {
      icon: 'create-outline',
      title: t`So does what you added`,
      subtitle: t`Your notes, answers and photos can't come back.`,
    },
    {
      icon: 'hourglass-outline',
      title: t`A closed space can't be restored`,
      subtitle: t`This ends the chance to get it back by pairing again, for both of you. What's left is deleted when its 30 days are up.`,
    },
  ];
}

export function DeleteAccountScreen(): ReactElement {
  const { session } = useServices();
  const account = useAccount();
  const { email } = useUser();
  const confirmAction = useConfirm();
  const showToast = useToast();

  const deletion = useAsyncAction(async () => {
    if (!(await confirmAction(buildDeleteDialog(t`Delete this account?`)))) return;
    await session.deleteAccount(account);
    showToast(t`Your account has been deleted`);
  });

  return (
    <Screen header={<BackHeader title={t`Delete account`} />}>
      <ScrollBody>
        <Intro
          artwork={<IconHalo icon="trash-outline" tone="danger" />}
          title={t`Leave Twinleaf for good`}
          message={t`This deletes the account for ${email}.`}
        />
        <InfoList rows={buildConsequenceRows()} />
        <ErrorText message={deletion.errorMessage} />
        <Button
          label={t`Delete my account`}
          variant="danger"
          isBusy={deletion.isPending}
          onPress={deletion.runAction}
        />
      </ScrollBody>
    </Screen>
  );
}
