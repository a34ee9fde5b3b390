import type { ReactElement } from 'react';

import { type DialogOptions, useConfirm } from '@/components/dialog';
import { ListRow } from '@/components/list-row';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/hooks/use-services';
import { formatCount } from '@/utils/text';

const SIGN_OUT_DIALOG: DialogOptions = {
  icon: 'log-out-outline',
  title: 'Sign out of this phone?',
  message: 'Everything will be here when you sign in again.',
  confirmLabel: 'Sign out',
};

function buildUnsentDialog(unsentCount: number): DialogOptions {
  return {
    icon: 'cloud-upload-outline',
    title: `${formatCount(unsentCount, 'change')} still waiting to sync`,
    message:
      "Your partner won't get what's waiting until you sign in on this phone again. Removing the app before then deletes it.",
    confirmLabel: 'Sign out anyway',
    cancelLabel: 'Stay signed in',
    isDestructive: true,
  };
}

export function SignOutRow({ unsentCount = 0 }: { unsentCount?: number }): ReactElement {
  const { session } = useServices();
  const confirmAction = useConfirm();
  const signOut = useAsyncAction(async () => {
    const dialog = unsentCount > 0 ? buildUnsentDialog(unsentCount) : SIGN_OUT_DIALOG;
    if (await confirmAction(dialog)) await session.signOut();
  }, useToast());
  return <ListRow icon="log-out-outline" title="Sign out" onPress={signOut.runAction} />;
}
