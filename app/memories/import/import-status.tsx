import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppText, Caption } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Card } from '@/components/card';
import { type DialogOptions, useConfirm } from '@/components/dialog';
import { FlexColumn, Row } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { ProgressBar } from '@/components/progress-bar';
import { useToast } from '@/components/toast';
import { useAsyncAction } from '@/hooks/use-async-action';
import { useIsOnline } from '@/hooks/use-services';

import { listFilePaths } from './import-draft';
import { useImportUpload } from './use-import-upload';
import { useImportDraft } from './use-photo-import';

function buildStopDialog(): DialogOptions {
  return {
    icon: 'images-outline',
    title: t`Stop adding photos?`,
    message: t`Memories that have synced will stay. The rest won't be added, and their photos are still in your library.`,
    confirmLabel: t`Stop adding`,
    cancelLabel: t`Keep going`,
    isDestructive: true,
  };
}

export function ImportUploadCard(): ReactElement | null {
  const { isActive, uploadedCount, photoCount, cancelUpload } = useImportUpload();
  const isOnline = useIsOnline();
  const confirmAction = useConfirm();
  const stopAction = useAsyncAction(async () => {
    if (await confirmAction(buildStopDialog())) await cancelUpload();
  }, useToast());

  if (!isActive) return null;
  const progressText = plural(photoCount, {
    one: `${uploadedCount} of # photo uploaded`,
    other: `${uploadedCount} of # photos uploaded`,
  });
  return (
    <Card>
      <Row>
        <FlexColumn $gap="none">
          <AppText variant="bodyStrong">
            {isOnline ? t`Adding old photos` : t`Waiting for a connection`}
          </AppText>
          <Caption>{progressText}</Caption>
        </FlexColumn>
        <PillButton
          label={t({ message: 'Stop', context: 'photo import' })}
          onPress={stopAction.runAction}
        />
      </Row>
      <ProgressBar progress={uploadedCount / photoCount} label={progressText} />
    </Card>
  );
}

export function UnfinishedImportBanner(): ReactElement | null {
  const navigation = useNavigation();
  const photoCount = listFilePaths(useImportDraft()).length;
  if (photoCount === 0) return null;
  return (
    <Banner
      icon="images-outline"
      tone="primary"
      message={plural(photoCount, {
        one: "# old photo hasn't been added yet.",
        other: "# old photos haven't been added yet.",
      })}
      action={{ label: t`Continue`, onPress: () => navigation.navigate('PhotoImport') }}
    />
  );
}
