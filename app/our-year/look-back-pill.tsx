import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PillButton } from '@/components/pill-button';
import { useCouple } from '@/hooks/use-couple';
import { useToday } from '@/hooks/use-now';
import { calculateStartDateCountdown } from '@/utils/relationship-dates';

import { getCurrentYearNumber } from './relationship-years';

/** Shows only on the start date's anniversary, and opens the year that ended the day before. */
export function LookBackPill(): ReactElement | null {
  const navigation = useNavigation();
  const { startDate } = useCouple();
  const today = useToday();
  if (calculateStartDateCountdown(startDate, today).daysLeft > 0) return null;
  const yearNumber = getCurrentYearNumber(startDate, today) - 1;
  return (
    <PillButton
      label={t`Look back on our year`}
      icon="book"
      onPress={() => navigation.navigate('OurYear', { yearNumber })}
    />
  );
}
