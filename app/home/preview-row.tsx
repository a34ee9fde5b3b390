import type { ReactElement } from 'react';
import { View } from 'react-native';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Badge } from '@/components/badge';
import { Icon, type IconName, IconTile } from '@/components/icon';
import { FlexColumn } from '@/components/layout';
import { formatNoticeLabel, NoticeDot } from '@/components/notice-dot';
import { Photo } from '@/components/photos/photo';
import { PhotoFrame } from '@/components/photos/photo-frame';
import { Touchable } from '@/components/touchable';
import { getSpacing, type Tone } from '@/constants/theme';

const Container = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${getSpacing('md')};
  padding: ${getSpacing('sm')} 0;
`;

interface PreviewRowProps {
  title: string;
  /** Limits `title` to one line, for a user's text of any length. */
  isExcerpt?: boolean;
  subtitle: string;
  icon: IconName;
  tone?: Tone;
  /** Replaces the icon. */
  photoKey?: string | null;
  isUnseen?: boolean;
  /** Replaces the chevron. */
  action?: { label: string; icon: IconName };
  onPress: () => void;
}

/** A row of Home that opens a record. */
export function PreviewRow({
  title,
  isExcerpt,
  subtitle,
  icon,
  tone,
  photoKey,
  isUnseen,
  action,
  onPress,
}: PreviewRowProps): ReactElement {
  const label = [title, subtitle, action?.label].filter(Boolean).join(', ');
  return (
    <Container aria-label={formatNoticeLabel(label, isUnseen)} onPress={onPress}>
      <View>
        {photoKey ? (
          <PhotoFrame $size={42}>
            <Photo photoKey={photoKey} size="thumbnail" hasPlaceholder={false} />
          </PhotoFrame>
        ) : (
          <IconTile icon={icon} tone={tone} />
        )}
        {isUnseen && <NoticeDot />}
      </View>
      <FlexColumn $gap="none">
        <AppText variant="bodyStrong" numberOfLines={isExcerpt ? 1 : undefined}>
          {title}
        </AppText>
        <Caption>{subtitle}</Caption>
      </FlexColumn>
      <View>
        {action ? (
          <Badge {...action} tone={tone} />
        ) : (
          <Icon name="chevron-forward" size={18} color="textMuted" />
        )}
      </View>
    </Container>
  );
}
