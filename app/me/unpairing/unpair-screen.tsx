import { type ReactElement, useState } from 'react';

import { type Fact, FactList } from '@/app/me/fact-list';
import type { ScreenProps } from '@/app/navigation/stack';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { TextField } from '@/components/fields/text-field';
import { IconHalo } from '@/components/icon-halo';
import { Intro } from '@/components/intro';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useAccount } from '@/hooks/use-account';
import { useAsyncAction } from '@/hooks/use-async-action';
import { usePeople } from '@/hooks/use-couple';
import { useUnsentChangeCount } from '@/hooks/use-unsent-work';
import { unwrapResponse } from '@/services/api/client';
import { formatCount } from '@/utils/text';

const CONFIRMATION = 'UNPAIR';

const UNPAIR_FACTS: Fact[] = [
  {
    icon: 'lock-closed-outline',
    title: 'It closes for you both, now',
    subtitle: 'Neither of you can open or export it.',
  },
  {
    icon: 'hourglass-outline',
    title: "It's kept for 30 days",
    subtitle: 'Pair with each other again in that time, and everything comes back.',
  },
  {
    icon: 'trash-outline',
    title: "Then it's deleted for good",
    subtitle: 'Photos and private reflections too.',
  },
];

export function UnpairScreen({ navigation }: ScreenProps<'Unpair'>): ReactElement {
  const account = useAccount();
  const { partner } = usePeople();
  const unsentCount = useUnsentChangeCount();
  const [typedText, setTypedText] = useState('');

  const unpairing = useAsyncAction(
    async () => {
      await unwrapResponse(account.api.POST('/unpair', { body: { confirmation: CONFIRMATION } }));
      await account.applyUserChanges({ coupleId: null });
    },
    // The couple is dissolved despite an error if the response was lost or the partner was first.
    () => void account.reloadUser(),
  );

  return (
    <Screen header={<BackHeader title="Unpair" />}>
      <ScrollBody>
        <Intro
          artwork={<IconHalo icon="unlink-outline" />}
          title={`Close your space with ${partner.displayName}`}
          message="You don't need their agreement. They get no notification, only a short note in the app."
        />
        <FactList facts={UNPAIR_FACTS} />
        <Button
          label="Export my data first"
          icon="download-outline"
          variant="tinted"
          onPress={() => navigation.navigate('Export')}
        />
        {unsentCount > 0 && (
          <Banner
            icon="cloud-upload-outline"
            message={`${formatCount(unsentCount, 'change')} still waiting to sync won't be sent. You can copy the text afterwards.`}
          />
        )}
        <TextField
          label={`Type ${CONFIRMATION} to confirm`}
          value={typedText}
          onChangeText={setTypedText}
          errorMessage={unpairing.errorMessage}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Button
          label="Unpair now"
          variant="danger"
          isBusy={unpairing.isPending}
          isDisabled={typedText.trim() !== CONFIRMATION}
          onPress={unpairing.runAction}
        />
      </ScrollBody>
    </Screen>
  );
}
