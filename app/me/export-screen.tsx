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
import { formatCount } from '@/utils/text';

function ProgressCard({
  progress,
  onCancel,
}: {
  progress: number;
  onCancel: () => void;
}): ReactElement {
  return (
    <Card>
      <SpacedRow>
        <AppText variant="bodyStrong" accessibilityLiveRegion="polite">
          {progress > 0 ? 'Downloading' : 'Gathering everything'}
        </AppText>
        <AppText variant="bodyStrong" color="primary">
          {Math.round(progress * 100)}%
        </AppText>
      </SpacedRow>
      <ProgressBar label="Export progress" progress={progress} />
      <Caption>Keep this screen open until it finishes.</Caption>
      <Button label="Cancel" variant="tinted" onPress={onCancel} />
    </Card>
  );
}

export function ExportScreen(): ReactElement {
  const { progress, errorMessage, startExport, cancelExport } = useDataExport();
  const unsentCount = useUnsentChangeCount();
  return (
    <Screen header={<BackHeader title="Export my data" />}>
      <ScrollBody>
        <Intro
          artwork={<IconHalo icon="download-outline" />}
          title="Yours to keep"
          message="Save a copy of everything you can see in your space. Your partner isn't told."
        />
        {unsentCount > 0 && (
          <Banner
            icon="cloud-upload-outline"
            message={`${formatCount(unsentCount, 'change')} still waiting to sync won't be included.`}
          />
        )}
        {progress === null ? (
          <RowGroup>
            <ListRow
              icon="images-outline"
              tone="accent"
              title="Export with photos"
              subtitle="A ZIP file, which can be large"
              onPress={() => startExport('zip')}
            />
            <ListRow
              icon="document-text-outline"
              title="Export text only"
              subtitle="One JSON file"
              onPress={() => startExport('json')}
            />
          </RowGroup>
        ) : (
          <ProgressCard progress={progress} onCancel={cancelExport} />
        )}
        <ErrorText message={errorMessage} />
        <Caption isCentered>
          {
            "Your own private reflections are included. Hidden answers, the contents of sealed capsules and your partner's private reflections aren't."
          }
        </Caption>
      </ScrollBody>
    </Screen>
  );
}
