import { plural, t } from '@lingui/core/macro';

import type { InfoRow } from '@/app/me/info-list';
import type { DialogOptions } from '@/components/dialog';
import type { RestoreNotice } from '@/hooks/use-restore';

export function buildRestoreRows({
  partnerName,
  unsharedReflectionCount,
}: RestoreNotice): InfoRow[] {
  const rows: InfoRow[] = [];
  if (partnerName !== null) {
    rows.push(
      {
        icon: 'lock-closed-outline',
        title: t`Your space is closed for now`,
        subtitle: t`It opens only if you both choose to continue.`,
      },
      {
        icon: 'phone-portrait-outline',
        title: t`Recent things may be missing`,
        subtitle: t`If this phone has something newer that you wrote, you can send it again.`,
      },
    );
  }
  if (unsharedReflectionCount > 0) {
    rows.push({
      icon: 'eye-off-outline',
      title: plural(unsharedReflectionCount, {
        one: '# reflection you shared is private again',
        other: '# reflections you shared are private again',
      }),
      subtitle: t`Sharing again is up to you.`,
    });
  }
  rows.push({
    icon: 'key-outline',
    title: t`Passwords were removed`,
    subtitle: t`Sign in with an emailed code, or set a new password.`,
  });
  return rows;
}

export function buildUnpairDialog(): DialogOptions {
  return {
    icon: 'unlink-outline',
    title: t`Unpair instead?`,
    message: t`Your space stays closed for you both, and neither of you can export it. After 30 days it's deleted for good, unless you pair with each other again.`,
    confirmLabel: t`Unpair now`,
    isDestructive: true,
  };
}
