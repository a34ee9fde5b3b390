import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { Avatar } from '@/components/avatar';
import { Card, TintGradient } from '@/components/card';
import { ListRow } from '@/components/list-row';
import { getSpacing } from '@/constants/theme';
import { useUser } from '@/hooks/use-account';
import { buildPerson } from '@/hooks/use-couple';
import { formatTimeZone } from '@/utils/date-format';

const Container = styled(Card)`
  padding: ${getSpacing('sm')} ${getSpacing('lg')};
  overflow: hidden;
`;

export function ProfileCard({ pairingStatus }: { pairingStatus: string }): ReactElement {
  const navigation = useNavigation();
  const viewer = buildPerson(useUser(), true);
  const city = formatTimeZone(viewer.timeZone);
  return (
    <Container>
      <TintGradient />
      <ListRow
        leading={<Avatar person={viewer} size={48} />}
        title={viewer.displayName}
        subtitle={[pairingStatus, t`${city} time`].join(' · ')}
        onPress={() => navigation.navigate('EditProfile')}
      />
    </Container>
  );
}
