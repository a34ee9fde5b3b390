import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';

import { AppText, ErrorText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { useAsyncAction } from '@/hooks/use-async-action';
import type { ExportFile } from '@/hooks/use-file-export';
import { useAdapters } from '@/hooks/use-services';

export function FinishedExportCard({ uri, mimeType }: ExportFile): ReactElement {
  const { sharing } = useAdapters();
  const [isSaved, setIsSaved] = useState(false);
  const save = useAsyncAction(async () => {
    if (await sharing.saveFile?.(uri)) setIsSaved(true);
  });
  const share = useAsyncAction(() => sharing.shareFile(uri, mimeType));
  const saveErrorMessage =
    save.errorMessage && t`Couldn't save it there. Free up some space, or try another folder.`;
  return (
    <Card>
      <AppText variant="bodyStrong" accessibilityLiveRegion="polite">
        {isSaved ? t`Saved to your folder` : t`Your export is ready`}
      </AppText>
      <Button label={t`Save to a folder`} isBusy={save.isPending} onPress={save.runAction} />
      <Button
        label={t({ message: 'Share', context: 'share sheet' })}
        variant="tinted"
        isDisabled={save.isPending}
        onPress={share.runAction}
      />
      <ErrorText message={saveErrorMessage ?? share.errorMessage} />
    </Card>
  );
}
