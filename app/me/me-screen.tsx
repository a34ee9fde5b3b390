import type { ReactElement } from 'react';

import { Caption } from '@/components/app-text';
import { RowGroup } from '@/components/list-row';
import { Header, TabScreen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { usePeople } from '@/hooks/use-couple';

import { NavigationRow } from './navigation-row';
import { ProfileCard } from './profile-card';

export function MeScreen(): ReactElement {
  const { partner } = usePeople();
  return (
    <TabScreen header={<Header title="Me" />}>
      <ScrollBody>
        <ProfileCard pairingStatus={`Paired with ${partner.displayName}`} />
        <RowGroup>
          <NavigationRow route="Dates" />
          <NavigationRow route="Playlist" />
        </RowGroup>
        <RowGroup>
          <NavigationRow route="NotificationSettings" />
          <NavigationRow route="Appearance" />
          <NavigationRow route="WidgetHelp" />
          <NavigationRow route="Privacy" />
          <NavigationRow route="Export" />
          <NavigationRow route="About" />
        </RowGroup>
        <Caption isCentered>Twinleaf is not a dating, therapy or medical product.</Caption>
      </ScrollBody>
    </TabScreen>
  );
}
