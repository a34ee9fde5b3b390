import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { buildDiscardUnsentDialog, useConfirm } from '@/components/dialog';
import { EmptyState } from '@/components/empty-state';
import { RecordList } from '@/components/record-list';
import { BackHeader, Screen } from '@/components/screen';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePeople } from '@/hooks/use-couple';
import { useCoupleSession } from '@/hooks/use-couple-session';
import type { LostChange } from '@/services/recovery/lost-changes';

import { LostChangeCard } from './lost-change-card';

function SendOffer(): ReactElement | null {
  const { recovery } = useCoupleSession();
  const { changes, summary } = useStore(recovery.state);
  const { id: partnerId, displayName: partnerName } = usePeople().partner;
  const sending = useAsyncAction(() => recovery.sendChanges(), useToast());
  const sendableCount = changes.filter(
    ({ blocker }) => !blocker || (blocker === 'missingParent' && !summary?.isApproved),
  ).length;
  if (sendableCount === 0) return null;

  const formerPartnerName = summary?.partner?.id !== partnerId && summary?.partner?.displayName;
  return (
    <>
      <Card $tone="primary">
        <AppText>
          {t`Your server went back to an earlier backup. This phone kept what you wrote since, but not the photos you had already sent.`}
        </AppText>
      </Card>
      {formerPartnerName ? (
        <Banner
          icon="people-outline"
          message={t`You wrote these in a space with ${formerPartnerName}. Your partner now, ${partnerName}, has a different account and will see what you send.`}
        />
      ) : null}
      <Button
        label={plural(sendableCount, { one: 'Send # change again', other: 'Send # changes again' })}
        isBusy={sending.isPending}
        onPress={sending.runAction}
      />
    </>
  );
}

export function LostChangesScreen(): ReactElement {
  const { recovery } = useCoupleSession();
  const { changes } = useStore(recovery.state);
  const confirmAction = useConfirm();
  const discarding = useAsyncAction(async (discardedChanges: LostChange[]) => {
    const changeCount = discardedChanges.length;
    const title = plural(changeCount, { one: 'Discard # change?', other: 'Discard # changes?' });
    if (await confirmAction(buildDiscardUnsentDialog(title)))
      await recovery.discardChanges(discardedChanges);
  }, useToast());
  const discardAllAction = {
    icon: 'trash-outline',
    label: t`Discard all`,
    onPress: () => discarding.runAction(changes),
  } as const;

  return (
    <Screen
      header={
        <BackHeader
          title={t`Lost changes`}
          subtitle={t`Kept on this phone until you decide`}
          rightAction={changes.length > 0 ? discardAllAction : undefined}
        />
      }
    >
      <RecordList
        items={changes}
        header={<SendOffer />}
        renderItem={(change) => (
          <LostChangeCard change={change} onDiscard={() => discarding.runAction([change])} />
        )}
        emptyState={<EmptyState icon="checkmark" message={t`Nothing needs your attention.`} />}
      />
    </Screen>
  );
}
