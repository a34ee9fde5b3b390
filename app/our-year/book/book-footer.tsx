import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { FinishedExportCard } from '@/app/me/finished-export-card';
import { AppText, Caption, ErrorText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Column, FlexColumn, Row } from '@/components/layout';
import { ProgressBar } from '@/components/progress-bar';
import { Sheet } from '@/components/sheet';
import { getSpacing } from '@/constants/theme';
import { useUnsentChangeCount } from '@/hooks/use-unsent-work';

import type { YearReview } from '../year-review';
import { useBookExport } from './use-book-export';

const Footer = styled(Column)`
  padding: ${getSpacing('sm')} ${getSpacing('lg')} ${getSpacing('md')};
`;

export function BookFooter({ review }: { review: YearReview }): ReactElement {
  const { progress, errorMessage, finishedFile, startExport, cancelExport, clearFinishedFile } =
    useBookExport(review);
  const hasUnsentChanges = useUnsentChangeCount() > 0;

  return (
    <Footer $gap="sm" style={{ marginBottom: useSafeAreaInsets().bottom }}>
      <ErrorText message={errorMessage && t`Couldn't make your book. ${errorMessage}`} />
      {hasUnsentChanges && (
        <Caption isCentered>{t`Changes that haven't synced aren't included.`}</Caption>
      )}
      {progress === null ? (
        <Button label={t`Save as a book`} icon="book-outline" onPress={startExport} />
      ) : (
        <Row>
          <FlexColumn $gap="xs">
            <AppText
              variant="label"
              accessibilityLiveRegion="polite"
            >{t`Making your book`}</AppText>
            <ProgressBar label={t`Book progress`} progress={progress} />
          </FlexColumn>
          <Button label={t`Cancel`} variant="tinted" onPress={cancelExport} />
        </Row>
      )}
      {finishedFile && (
        <Sheet title={t`Your book`} onClose={clearFinishedFile}>
          <FinishedExportCard {...finishedFile} />
        </Sheet>
      )}
    </Footer>
  );
}
