import { t } from '@lingui/core/macro';

import { useAsyncAction } from '@/hooks/use-async-action';
import { useAdapters } from '@/hooks/use-services';

import { useToast } from './toast';

/** Returns a function that copies text to the clipboard and reports the result in a toast. */
export function useCopyText(): (text: string) => Promise<boolean> {
  const { sharing } = useAdapters();
  const showToast = useToast();
  return useAsyncAction(async (text: string) => {
    await sharing.copyText(text);
    showToast(t`Copied`);
  }, showToast).runAction;
}
