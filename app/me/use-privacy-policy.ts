import { t } from '@lingui/core/macro';

import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useAdapters } from '@/hooks/use-services';

/** Returns a function that opens the public privacy page of the server at `serverUrl`. */
export function usePrivacyPolicy(serverUrl: string): () => void {
  const { system } = useAdapters();
  const showToast = useToast();
  const { runAction } = useAsyncAction(
    () => system.openBrowser(`${serverUrl}/privacy`),
    () => showToast(t`Couldn't open that link.`),
  );
  return runAction;
}
