import { yupResolver } from '@hookform/resolvers/yup';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';
import { object } from 'yup';
import { useStore } from 'zustand';

import { usePrivacyPolicy } from '@/app/me/use-privacy-policy';
import type { ScreenProps } from '@/app/navigation/stack';
import { AppText, ErrorText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { CenteredColumn, Column, Row, Spacer } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { Logo } from '@/components/logo';
import { Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useServices } from '@/hooks/use-services';
import { hasErrorCode } from '@/services/api/errors';
import { emailSchema, getInvalidEmailMessage } from '@/utils/validation';

import { FormEmailField } from './email-field';
import { ServerAddressSheet } from './server-address-sheet';

/** In a shorter window, the large logo pushes the main button off the screen. */
const MIN_LARGE_LOGO_HEIGHT = 700;

const schema = object({ email: emailSchema });

export function WelcomeScreen({ navigation, route }: ScreenProps<'Welcome'>): ReactElement {
  const { session } = useServices();
  const { serverUrl, wasRevoked } = useStore(session.state);
  const [isEditingServer, setIsEditingServer] = useState(false);
  const openPrivacyPolicy = usePrivacyPolicy(serverUrl);
  const logoSize = useWindowDimensions().height >= MIN_LARGE_LOGO_HEIGHT ? 96 : 48;
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { email: route.params?.email ?? '' },
  });

  const codeRequest = useAsyncAction(async ({ email }: { email: string }) => {
    if (!serverUrl) return setIsEditingServer(true);
    try {
      await session.requestCode(email);
      navigation.navigate('CodeEntry', { email });
    } catch (error) {
      // The server's check of an address is stricter than `emailSchema`.
      if (!hasErrorCode(error, 'invalid_request')) throw error;
      form.setError('email', { message: getInvalidEmailMessage() });
    }
  });
  const submitForm = form.handleSubmit(codeRequest.runAction);

  function openPasswordSignIn(): void {
    if (!serverUrl) return setIsEditingServer(true);
    navigation.navigate('PasswordSignIn', { email: form.getValues('email') });
  }

  function openLanguages(): void {
    // A change of language remounts this screen, and keeps its params.
    navigation.setParams({ email: form.getValues('email') });
    navigation.navigate('Language');
  }

  return (
    <Screen>
      <ScrollBody>
        <Row>
          <IconButton
            icon="information-outline"
            label={t`What Twinleaf is, and isn't`}
            onPress={() => navigation.navigate('About')}
          />
          <Spacer />
          <IconButton icon="language-outline" label={t`Language`} onPress={openLanguages} />
          <IconButton
            icon="server-outline"
            label={t`Server address`}
            onPress={() => setIsEditingServer(true)}
          />
        </Row>
        <Column $gap="xl">
          <CenteredColumn $gap="xs">
            <Logo size={logoSize} />
            <AppText variant="display" role="heading">{t`Twinleaf`}</AppText>
            <AppText color="textMuted" isCentered>
              {t`A private space for two people\nwho are already together.`}
            </AppText>
          </CenteredColumn>
          <RowGroup>
            <ListRow
              icon="people-outline"
              title={t`Only the two of you`}
              subtitle={t`No feed, no matching, no strangers`}
            />
            <ListRow
              icon="mail-unread-outline"
              tone="accent"
              title={t`One question a day`}
              subtitle={t`Answers open when you both reply`}
            />
            <ListRow
              icon="leaf-outline"
              title={t`Nothing to score`}
              subtitle={t`Not dating, therapy or medical advice`}
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
        </Column>
        <Spacer />
        {wasRevoked && (
          <Banner
            icon="log-out-outline"
            message={t`You've been signed out. Sign in again to continue.`}
          />
        )}
        <FormEmailField control={form.control} name="email" onSubmitEditing={submitForm} />
        <ErrorText message={codeRequest.errorMessage} />
        <Column $gap="xs">
          <Button label={t`Email me a code`} isBusy={codeRequest.isPending} onPress={submitForm} />
          <Button label={t`Use a password instead`} variant="text" onPress={openPasswordSignIn} />
          <Button
            label={t`Privacy policy`}
            variant="text"
            onPress={serverUrl ? openPrivacyPolicy : () => setIsEditingServer(true)}
          />
        </Column>
      </ScrollBody>
      {isEditingServer && (
        <ServerAddressSheet serverUrl={serverUrl} onClose={() => setIsEditingServer(false)} />
      )}
    </Screen>
  );
}
