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
  const saveAction = useAsyncAction(async () => {
    if (await sharing.saveFile?.(uri)) setIsSaved(true);
  });
  const shareAction = useAsyncAction(() => sharing.shareFile(uri, mimeType));
  const saveErrorMessage =
    saveAction.errorMessage &&
    t`Couldn't save it there. Free up some space, or try another folder.`;
  return (
    <Card>
      <AppText variant="bodyStrong" accessibilityLiveRegion="polite">
        {isSaved ? t`Saved to your folder` : t`Your export is ready`}
      </AppText>
      <Button
        label={t`Save to a folder`}
        isBusy={saveAction.isPending}
        onPress={saveAction.runAction}
      />
      <Button
        label={t({ message: 'Share', context: 'share sheet' })}
        variant="tinted"
        isDisabled={saveAction.isPending}
        onPress={shareAction.runAction}
      />
      <ErrorText message={saveErrorMessage ?? shareAction.errorMessage} />
    </Card>
  );
}
