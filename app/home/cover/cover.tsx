import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import styled from 'styled-components/native';

import { Caption } from '@/components/app-text';
import { Column } from '@/components/layout';
import { UploadStatus } from '@/components/photos/upload-status';
import { PillButton } from '@/components/pill-button';
import { getSize } from '@/constants/theme';
import { useCouple } from '@/hooks/use-couple';
import { useCoverPhoto } from '@/hooks/use-cover-photo';
import { useToday } from '@/hooks/use-now';
import { useAcceptedRecords } from '@/hooks/use-records';
import { COVER_RECORD_ID } from '@/services/outbox/outbox-entry';
import { formatDate } from '@/utils/date-format';
import {
  calculateDaysTogether,
  findNextAnniversary,
  listCelebrations,
} from '@/utils/relationship-dates';

import { Celebration } from './celebration';
import { Countdowns } from './countdowns';
import { CoverFrame } from './cover-frame';
import { CoverSheet } from './cover-sheet';
import { NumberPhrase } from '../dates/number-phrase';

const DayCount = styled.View`
  margin-right: ${getSize('touchTarget')};
`;

/** Keeps the day count in place while the anniversaries load. */
const CountdownPlaceholder = styled.View`
  height: ${getSize('touchTarget')};
`;

/** The day count and the countdowns, over the couple's photo. A celebration replaces the count. */
export function Cover(): ReactElement {
  const { startDate } = useCouple();
  const { coverPhotoKey } = useCoverPhoto();
  const today = useToday();
  const { records: anniversaries, isLoading } = useAcceptedRecords('anniversaries');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [title, ...otherTitles] = new Set(listCelebrations(startDate, anniversaries, today));
  const dayNumber = i18n.number(calculateDaysTogether(startDate, today));
  const date = formatDate(startDate);
  return (
    <Column $gap="xs">
      <CoverFrame
        photoKey={coverPhotoKey}
        isCelebrating={title !== undefined}
        cornerButton={
          <PillButton
            aria-label={coverPhotoKey ? t`Change the cover photo` : t`Add a cover photo`}
            icon="camera-outline"
            color="textMuted"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      >
        {title === undefined ? (
          <DayCount>
            {!coverPhotoKey && <Caption>{t`Together since ${date}`}</Caption>}
            <NumberPhrase
              phrase={t`Day ${dayNumber}`}
              numberText={dayNumber}
              numberVariant="hero"
              wordVariant="serif"
              wordColor="primary"
            />
          </DayCount>
        ) : (
          <Celebration title={title} otherTitles={otherTitles} dayNumber={dayNumber} />
        )}
        {isLoading ? (
          <CountdownPlaceholder />
        ) : (
          <Countdowns anniversary={findNextAnniversary(startDate, anniversaries, today)} />
        )}
      </CoverFrame>
      <UploadStatus recordId={COVER_RECORD_ID} />
      {isSheetOpen && <CoverSheet onClose={() => setIsSheetOpen(false)} />}
    </Column>
  );
}
