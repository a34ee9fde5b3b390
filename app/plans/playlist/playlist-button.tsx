import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { formatNoticeLabel, NoticeDot } from '@/components/notice-dot';
import { Touchable } from '@/components/touchable';
import { getColor, getRadius, getSize } from '@/constants/theme';
import { useHasUnseen } from '@/hooks/use-has-unseen';

/** It extends past its header slot into the gap, so that the title stays centred. */
const Tile = styled(Touchable)`
  width: 58px;
  height: ${getSize('touchTarget')};
  align-items: center;
  justify-content: center;
  border: 1px solid ${getColor('border')};
  border-radius: ${getRadius('control')};
  background-color: ${getColor('surface')};
`;

export function PlaylistButton(): ReactElement {
  const navigation = useNavigation();
  const hasUnseen = useHasUnseen();
  const hasNotice = hasUnseen('songs');
  return (
    <Tile
      aria-label={formatNoticeLabel(t`Our playlist`, hasNotice)}
      onPress={() => navigation.navigate('Playlist')}
    >
      <Icon name="musical-notes-outline" size={18} />
      <AppText variant="tab" numberOfLines={1}>
        {t({ message: 'Playlist', comment: 'Label under an icon, at most 8 letters' })}
      </AppText>
      {hasNotice && <NoticeDot />}
    </Tile>
  );
}
