import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { ListRow, RowGroup } from '@/components/list-row';
import { useCouple } from '@/hooks/use-couple';
import { useToday } from '@/hooks/use-now';
import { calculateStartDateCountdown } from '@/utils/relationship-dates';

/** Offers the Anniversary pack on the anniversary of the couple's start date. */
export function AnniversaryOffer(): ReactElement | null {
  const navigation = useNavigation();
  const { title, daysLeft } = calculateStartDateCountdown(useCouple().startDate, useToday());
  if (daysLeft > 0) return null;
  return (
    <RowGroup>
      <ListRow
        icon="gift"
        tone="accent"
        title={title}
        subtitle={t`Ask an anniversary question`}
        onPress={() => navigation.navigate('QuestionPack', { packId: 'anniversary' })}
      />
    </RowGroup>
  );
}
