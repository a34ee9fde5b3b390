import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Caption } from '@/components/app-text';
import { GradientCard } from '@/components/card';
import { CenteredColumn } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { getSize } from '@/constants/theme';
import { useCouple } from '@/hooks/use-couple';
import { useToday } from '@/hooks/use-now';
import { useAcceptedRecords } from '@/hooks/use-records';
import { formatDate } from '@/utils/date-format';
import {
  calculateDaysTogether,
  findNextAnniversary,
  formatDaysLeft,
  listCelebrations,
} from '@/utils/relationship-dates';

import { CelebrationCard } from './celebration-card';
import { Confetti } from './confetti';
import { NumberPhrase } from './number-phrase';

/** Keeps the card's height while the anniversaries load. */
const CountdownSlot = styled(CenteredColumn)`
  min-height: ${getSize('touchTarget')};
`;

export function DayCountCard(): ReactElement {
  const navigation = useNavigation();
  const { startDate } = useCouple();
  const today = useToday();
  const { records: anniversaries, isLoading } = useAcceptedRecords('anniversaries');
  const nextAnniversary = findNextAnniversary(startDate, anniversaries, today);
  const celebrations = listCelebrations(startDate, anniversaries, today);
  const dayNumber = calculateDaysTogether(startDate, today).toLocaleString();
  const date = formatDate(startDate);
  return (
    <>
      <GradientCard>
        {celebrations.length > 0 && <Confetti />}
        <CenteredColumn $gap="none">
          <NumberPhrase
            phrase={t`Day ${dayNumber}`}
            numberText={dayNumber}
            numberVariant="hero"
            wordVariant="serif"
            wordColor="primary"
          />
          <Caption isCentered>{t`together since ${date}`}</Caption>
        </CenteredColumn>
        <CountdownSlot>
          {!isLoading && (
            <PillButton
              label={`${nextAnniversary.title} · ${formatDaysLeft(nextAnniversary.daysLeft)}`}
              icon="gift-outline"
              iconColor="accent"
              onPress={() => navigation.navigate('Dates')}
            />
          )}
        </CountdownSlot>
      </GradientCard>
      {[...new Set(celebrations)].map((title) => (
        <CelebrationCard key={title} title={title} date={today} />
      ))}
    </>
  );
}
