import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { RowGroup } from '@/components/list-row';
import { Touchable } from '@/components/touchable';
import { getSize, getSpacing } from '@/constants/theme';
import { usePeople } from '@/hooks/use-couple';

import { ActivityRow } from './activity-row';
import { useActivities } from './use-activities';

/** With more, the signal buttons would not fit on the first screenful. */
const MAX_ROW_COUNT = 2;

const Heading = styled(Touchable)`
  min-height: ${getSize('touchTarget')};
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${getSpacing('md')};
`;

export function ActivityCard(): ReactElement | null {
  const navigation = useNavigation();
  const partnerName = usePeople().partner.displayName;
  const { activities, unseenCount, isLoading } = useActivities();
  if (isLoading || activities.length === 0) return null;

  const title = t`From ${partnerName}`;
  const linkLabel =
    unseenCount > MAX_ROW_COUNT
      ? plural(unseenCount, { one: 'All #', other: 'All #' })
      : t`See all`;
  return (
    <RowGroup>
      <Heading
        aria-label={`${title}, ${linkLabel}`}
        onPress={() => navigation.navigate('Activity')}
      >
        <AppText variant="label" color="accent">
          {title}
        </AppText>
        <AppText variant="label" color="primary" style={{ flexShrink: 0 }}>
          {linkLabel}
        </AppText>
      </Heading>
      {activities.slice(0, MAX_ROW_COUNT).map((activity) => (
        <ActivityRow key={activity.id} activity={activity} />
      ))}
    </RowGroup>
  );
}
