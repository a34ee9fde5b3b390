import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { type DialogOptions, useConfirm } from '@/components/dialog';
import { ListRow } from '@/components/list-row';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/hooks/use-services';

function buildSignOutDialog(): DialogOptions {
  return {
    icon: 'log-out-outline',
    title: t`Sign out of this phone?`,
    message: t`Everything will be here when you sign in again.`,
    confirmLabel: t`Sign out`,
  };
}

function buildUnsentDialog(unsentCount: number): DialogOptions {
  return {
    icon: 'cloud-upload-outline',
    title: plural(unsentCount, {
      one: '# change still waiting to sync',
      other: '# changes still waiting to sync',
    }),
    message: t`Your partner won't get what's waiting until you sign in on this phone again. Removing the app before then deletes it.`,
    confirmLabel: t`Sign out anyway`,
    cancelLabel: t`Stay signed in`,
    isDestructive: true,
  };
}

export function SignOutRow({ unsentCount = 0 }: { unsentCount?: number }): ReactElement {
  const { session } = useServices();
  const confirmAction = useConfirm();
  const signOut = useAsyncAction(async () => {
    const dialog = unsentCount > 0 ? buildUnsentDialog(unsentCount) : buildSignOutDialog();
    if (await confirmAction(dialog)) await session.signOut();
  }, useToast());
  return <ListRow icon="log-out-outline" title={t`Sign out`} onPress={signOut.runAction} />;
}
