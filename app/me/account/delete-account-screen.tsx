import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { type Fact, FactList } from '@/app/me/fact-list';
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

const DELETION_FACTS: Fact[] = [
  {
    icon: 'person-outline',
    title: 'Your account goes at once',
    subtitle: "Your email and profile are deleted, and you're signed out everywhere.",
  },
  {
    icon: 'create-outline',
    title: 'So does what you added',
    subtitle: "Your notes, answers and photos can't come back, even if you pair again.",
  },
  {
    icon: 'hourglass-outline',
    title: 'The rest follows',
    subtitle: "What's left of a closed space is deleted when its 30 days are up.",
  },
];

export function DeleteAccountScreen(): ReactElement {
  const { session } = useServices();
  const account = useAccount();
  const { email } = useUser();
  const confirmAction = useConfirm();
  const showToast = useToast();

  const deletion = useAsyncAction(async () => {
    if (!(await confirmAction(buildDeleteDialog(t`Delete this account?`)))) return;
    await session.deleteAccount(account);
    showToast('Your account has been deleted');
  });

  return (
    <Screen header={<BackHeader title="Delete account" />}>
      <ScrollBody>
        <Intro
          artwork={<IconHalo icon="trash-outline" tone="danger" />}
          title="Leave Twinleaf for good"
          message={`This deletes the account for ${email}.`}
        />
        <FactList facts={DELETION_FACTS} />
        <ErrorText message={deletion.errorMessage} />
        <Button
          label="Delete my account"
          variant="danger"
          isBusy={deletion.isPending}
          onPress={deletion.runAction}
        />
      </ScrollBody>
    </Screen>
  );
}
