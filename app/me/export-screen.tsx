import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';

import { AppText, Caption, ErrorText } from '@/components/app-text';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconHalo } from '@/components/icon-halo';
import { Intro } from '@/components/intro';
import { SpacedRow } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { ProgressBar } from '@/components/progress-bar';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { useDataExport } from '@/hooks/use-data-export';
import { useUnsentChangeCount } from '@/hooks/use-unsent-work';

import { FinishedExportCard } from './finished-export-card';

function ProgressCard({
  progress,
  onCancel,
}: {
  progress: number;
  onCancel: () => void;
}): ReactElement {
  const percent = Math.round(progress * 100);
  return (
    <Card>
      <SpacedRow>
        <AppText variant="bodyStrong" accessibilityLiveRegion="polite">
          {progress > 0 ? t`Downloading` : t`Gathering everything`}
        </AppText>
        <AppText variant="bodyStrong" color="primary">
          {t`${percent}%`}
        </AppText>
      </SpacedRow>
      <ProgressBar label={t`Export progress`} progress={progress} />
      <Caption>{t`Keep this screen open until it finishes.`}</Caption>
      <Button label={t`Cancel`} variant="tinted" onPress={onCancel} />
    </Card>
  );
}

export function ExportScreen(): ReactElement {
  const { progress, errorMessage, finishedFile, startExport, cancelExport } = useDataExport();
  const unsentCount = useUnsentChangeCount();
  return (
    <Screen header={<BackHeader title={t`Export my data`} />}>
      <ScrollBody>
        <Intro
          artwork={<IconHalo icon="download-outline" />}
          title={t`Yours to keep`}
          message={t`Save a copy of everything you can see in your space. Your partner isn't told.`}
        />
        {unsentCount > 0 && (
          <Banner
            icon="cloud-upload-outline"
            message={plural(unsentCount, {
              one: "# change still waiting to sync won't be included.",
              other: "# changes still waiting to sync won't be included.",
            })}
          />
        )}
        {finishedFile && <FinishedExportCard {...finishedFile} />}
        {progress === null ? (
          <RowGroup>
            <ListRow
              icon="images-outline"
              tone="accent"
              title={t`Export with photos`}
              subtitle={t`A ZIP file, which can be large`}
              onPress={() => startExport('zip')}
            />
            <ListRow
              icon="document-text-outline"
              title={t`Export text only`}
              subtitle={t`One JSON file`}
              onPress={() => startExport('json')}
            />
          </RowGroup>
        ) : (
          <ProgressCard progress={progress} onCancel={cancelExport} />
        )}
        <ErrorText message={errorMessage} />
        <Caption isCentered>
          {t`Your own private reflections and gift ideas are included. Hidden answers, the contents of sealed capsules and what your partner keeps private aren't.`}
        </Caption>
      </ScrollBody>
    </Screen>
  );
}
