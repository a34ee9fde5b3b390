import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { FlexColumn, Row } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { Touchable } from '@/components/touchable';
import { getColor, getRadius, getSize } from '@/constants/theme';
import { usePeople } from '@/hooks/use-couple';
import { useCoupleNames } from '@/hooks/use-couple-names';
import { useNow } from '@/hooks/use-now';
import { formatTime } from '@/utils/date-format';
import { getLocalDate, getZonedInstant } from '@/utils/dates';

const DAY_START_TIME = '06:00';
const NIGHT_START_TIME = '20:00';
/** In a narrower window, the label of the check-in button leaves no room for the names. */
const MIN_LABELLED_WIDTH = 360;

const AvatarPair = styled(Touchable)`
  min-height: ${getSize('touchTarget')};
  flex-direction: row;
  align-items: center;
`;

const OverlappingRing = styled.View`
  margin-left: -8px;
  border: 2px solid ${getColor('background')};
  border-radius: ${getRadius('pill')};
`;

/** Appears only while the partners' clocks differ. */
function PartnerTime(): ReactElement | null {
  const { viewer, partner } = usePeople();
  const now = useNow();
  const time = formatTime(now, partner.timeZone);
  if (time === formatTime(now, viewer.timeZone)) return null;

  const date = getLocalDate(now, partner.timeZone);
  const isDaytime =
    now >= getZonedInstant(date, DAY_START_TIME, partner.timeZone) &&
    now < getZonedInstant(date, NIGHT_START_TIME, partner.timeZone);
  const partnerName = partner.displayName;
  return (
    <Row $gap="xs">
      <Icon name={isDaytime ? 'sunny' : 'moon'} size={12} color="textMuted" />
      <Caption
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={1.4}
      >{t`${time} for ${partnerName}`}</Caption>
    </Row>
  );
}

export function HomeHeader({ onCheckIn }: { onCheckIn: () => void }): ReactElement {
  const navigation = useNavigation();
  const { viewer, partner } = usePeople();
  const names = useCoupleNames();
  const { width, fontScale } = useWindowDimensions();
  const partnerName = partner.displayName;
  return (
    <Row $gap="sm">
      <AvatarPair
        aria-label={t`Everything from ${partnerName}`}
        onPress={() => navigation.navigate('Activity')}
      >
        <Avatar person={viewer} />
        <OverlappingRing>
          <Avatar person={partner} />
        </OverlappingRing>
      </AvatarPair>
      <FlexColumn $gap="none">
        <AppText variant="title" role="heading" numberOfLines={2} maxFontSizeMultiplier={1.4}>
          {names}
        </AppText>
        <PartnerTime />
      </FlexColumn>
      <PillButton
        aria-label={t`Check in`}
        label={width / fontScale >= MIN_LABELLED_WIDTH ? t`Check in` : undefined}
        icon="partly-sunny-outline"
        onPress={onCheckIn}
      />
    </Row>
  );
}
