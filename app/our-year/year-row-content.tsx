import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Button } from '@/components/button';
import { SpacedRow } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { getSpacing } from '@/constants/theme';
import { formatDate } from '@/utils/date-format';
import { getYear } from '@/utils/relationship-dates';

import { formatMonthName } from './month-name';
import { PhotoRow } from './photo-row';
import { AnswersCard, GratitudeCard } from './quote-cards';
import type { YearRow } from './year-rows';

const MonthHeading = styled(SpacedRow)`
  align-items: baseline;
  padding-top: ${getSpacing('xs')};
`;

function RowCard(props: ComponentProps<typeof ListRow>): ReactElement {
  return (
    <RowGroup>
      <ListRow {...props} />
    </RowGroup>
  );
}

interface YearRowContentProps {
  row: YearRow;
  onExpandMonth: (monthDate: string) => void;
}

export function YearRowContent({ row, onExpandMonth }: YearRowContentProps): ReactElement {
  const navigation = useNavigation();
  switch (row.kind) {
    case 'month':
      return (
        <MonthHeading
          accessible
          role="heading"
          aria-label={formatDate(row.month.date, 'monthYear')}
        >
          <AppText variant="serif">{formatMonthName(row.month.date)}</AppText>
          <Caption>{getYear(row.month.date)}</Caption>
        </MonthHeading>
      );
    case 'photos':
      return <PhotoRow photos={row.photos} />;
    case 'question':
      return <AnswersCard question={row.question} />;
    case 'gratitude':
      return <GratitudeCard gratitude={row.gratitude} />;
    case 'memory':
      return (
        <RowCard
          icon="bookmark-outline"
          tone="accent"
          title={row.memory.title}
          subtitle={formatDate(row.memory.date, 'dayMonth')}
          onPress={() => navigation.navigate('Memory', { memoryId: row.memory.id })}
        />
      );
    case 'song':
      return (
        <RowCard
          icon="musical-notes-outline"
          tone="accent"
          title={row.song.title}
          subtitle={row.song.artist}
          onPress={() => navigation.navigate('Song', { songId: row.song.id })}
        />
      );
    case 'plan':
      return (
        <RowCard
          icon="checkmark-done"
          title={row.plan.title}
          subtitle={t`A plan that came true`}
          onPress={() => navigation.navigate('Plan', { planId: row.plan.id })}
        />
      );
    case 'expander':
      return (
        <Button
          label={t`More from this month`}
          variant="text"
          onPress={() => onExpandMonth(row.month.date)}
        />
      );
  }
}
