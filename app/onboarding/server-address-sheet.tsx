import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/button';
import { EditorSheet } from '@/components/editor-sheet';
import { FormTextField } from '@/components/fields/text-field';
import { useServices } from '@/hooks/use-services';
import { normalizeServerUrl } from '@/utils/server-url';

export function ServerAddressSheet({
  serverUrl,
  onClose,
}: {
  serverUrl: string;
  onClose: () => void;
}): ReactElement {
  const { session, serverConfig } = useServices();
  const form = useForm({ defaultValues: { address: serverUrl } });

  function refuseAddress(message: string): false {
    form.setError('address', { message });
    return false;
  }

  async function saveAddress({ address }: { address: string }): Promise<boolean> {
    const url = normalizeServerUrl(address);
    if (!url) return refuseAddress(t`Enter an address, like twinleaf.example.com.`);
    if (!url.startsWith('https://') && !serverConfig.isHttpAllowed) {
      return refuseAddress(
        t`The address has to start with https://, to keep what you write private.`,
      );
    }
    await session.setServerUrl(url);
    return true;
  }

  return (
    <EditorSheet title={t`Server address`} form={form} onSave={saveAddress} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="address"
        label={t`Address`}
        hint={t`You and your partner need to use the same server.`}
        placeholder={t`https://twinleaf.example.com`}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      {serverConfig.defaultUrl !== '' && serverUrl !== serverConfig.defaultUrl && (
        <Button
          label={t`Use the default address`}
          variant="text"
          onPress={() => form.setValue('address', serverConfig.defaultUrl, { shouldDirty: true })}
        />
      )}
    </EditorSheet>
  );
}
