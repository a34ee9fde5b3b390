import { useNavigation } from '@react-navigation/native';
import minBy from 'lodash/minBy';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { countDaysLeft } from '@/app/plans/future/plan-dates';
import { AppText, Caption } from '@/components/app-text';
import { Icon, type IconName } from '@/components/icon';
import { Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { getColor, getRadius, getSize, getSpacing } from '@/constants/theme';
import { useToday } from '@/hooks/use-now';
import { useAcceptedRecords } from '@/hooks/use-records';
import { formatDaysLeft } from '@/utils/relationship-dates';

/** In a narrower window, an icon leaves a chip too little room for a long word. */
const MIN_WIDTH_FOR_ICONS = 360;

const Chip = styled(Touchable)`
  min-height: ${getSize('touchTarget')};
  min-width: 118px;
  flex-shrink: 1;
  align-self: stretch;
  flex-direction: row;
  align-items: center;
  gap: ${getSpacing('sm')};
  padding: ${getSpacing('xs')} 10px;
  border-radius: ${getRadius('control')};
  background-color: ${getColor('surface')};
`;

const ChipText = styled.View`
  flex-shrink: 1;
`;

interface Countdown {
  title: string;
  daysLeft: number;
}

function CountdownChip({
  countdown: { title, daysLeft },
  icon,
  onPress,
}: {
  countdown: Countdown;
  icon: IconName;
  onPress: () => void;
}): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const daysLeftText = formatDaysLeft(daysLeft);
  return (
    <Chip aria-label={`${title} · ${daysLeftText}`} onPress={onPress}>
      {width / fontScale >= MIN_WIDTH_FOR_ICONS && <Icon name={icon} size={18} color="accent" />}
      <ChipText>
        <AppText variant="label" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <Caption maxFontSizeMultiplier={1.4}>{daysLeftText}</Caption>
      </ChipText>
    </Chip>
  );
}

/** The next anniversary and the nearest dated plan. An anniversary today has the cover alone. */
export function Countdowns({ anniversary }: { anniversary: Countdown }): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const upcomingPlans = useAcceptedRecords('plans').records.flatMap((plan) => {
    const daysLeft = countDaysLeft(plan, today);
    return daysLeft === undefined ? [] : { ...plan, daysLeft };
  });
  const nearestPlan = minBy(upcomingPlans, 'daysLeft');
  if (anniversary.daysLeft === 0) return null;
  return (
    <Row $gap="sm">
      <CountdownChip
        countdown={anniversary}
        icon="gift"
        onPress={() => navigation.navigate('Dates')}
      />
      {nearestPlan && (
        <CountdownChip
          countdown={nearestPlan}
          icon="map"
          onPress={() => navigation.navigate('Plan', { planId: nearestPlan.id })}
        />
      )}
    </Row>
  );
}
