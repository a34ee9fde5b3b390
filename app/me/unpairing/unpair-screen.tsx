import { plural, t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';

import { type InfoRow, InfoList } from '@/app/me/info-list';
import type { ScreenProps } from '@/app/navigation/stack';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { IconHalo } from '@/components/icon-halo';
import { Intro } from '@/components/intro';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePeople } from '@/hooks/use-couple';
import { UNPAIR_CONFIRMATION, usePairingActions } from '@/hooks/use-pairing';
import { useUnsentChangeCount } from '@/hooks/use-unsent-work';

function buildConsequenceRows(): InfoRow[] {
  return [
    {
      icon: 'lock-closed-outline',
      title: t`It closes for you both, now`,
      subtitle: t`Neither of you can open or export it.`,
    },
    {
      icon: 'hourglass-outline',
      title: t`It's kept for 30 days`,
      subtitle: t`Pair with each other again in that time, and everything comes back, unless one of you has deleted their account.`,
    },
    {
      icon: 'trash-outline',
      title: t`Then it's deleted for good`,
      subtitle: t`Photos and private reflections too.`,
    },
  ];
}

export function UnpairScreen({ navigation }: ScreenProps<'Unpair'>): ReactElement {
  const { dissolveCouple } = usePairingActions();
  const partnerName = usePeople().partner.displayName;
  const unsentCount = useUnsentChangeCount();
  const [typedText, setTypedText] = useState('');
  const confirmationWord = t({
    message: 'UNPAIR',
    comment: 'Typed to confirm unpairing. One word, in capitals if the language has them.',
  });
  const isConfirmed = [confirmationWord, UNPAIR_CONFIRMATION].includes(typedText.trim());

  const unpairing = useAsyncAction(dissolveCouple);

  return (
    <Screen header={<BackHeader title={t`Unpair`} />}>
      <ScrollBody>
        <Intro
          artwork={<IconHalo icon="unlink-outline" />}
          title={t`Close your space with ${partnerName}`}
          message={t`You don't need their agreement. They get no notification, only a short note in the app.`}
        />
        <InfoList rows={buildConsequenceRows()} />
        <Button
          label={t`Export my data first`}
          icon="download-outline"
          variant="tinted"
          onPress={() => navigation.navigate('Export')}
        />
        {unsentCount > 0 && (
          <Banner
            icon="cloud-upload-outline"
            message={plural(unsentCount, {
              one: "# change still waiting to sync won't be sent. You can copy the text afterwards.",
              other:
                "# changes still waiting to sync won't be sent. You can copy the text afterwards.",
            })}
          />
        )}
        <TextField
          label={t`Type ${confirmationWord} to confirm`}
          value={typedText}
          onChangeText={setTypedText}
          errorMessage={unpairing.errorMessage}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Button
          label={t`Unpair now`}
          variant="danger"
          isBusy={unpairing.isPending}
          isDisabled={!isConfirmed}
          onPress={unpairing.runAction}
        />
      </ScrollBody>
    </Screen>
  );
}
