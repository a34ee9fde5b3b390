import { plural, t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText, Caption } from '@/components/app-text';
import { Card } from '@/components/card';
import { CheckboxMark } from '@/components/checkbox-mark';
import { Icon } from '@/components/icon';
import { FlexColumn, Row } from '@/components/layout';
import { Photo } from '@/components/photos/photo';
import { PhotoFrame } from '@/components/photos/photo-frame';
import { PillButton } from '@/components/pill-button';
import { Touchable } from '@/components/touchable';
import { getSize, getSpacing } from '@/constants/theme';

import { formatDateCaption, formatDefaultTitle, formatPhotoCount } from '../memory';
import { TileRow } from '../tile-row';
import type { DatedPhotoGroup, PhotoGroup } from './photo-groups';

const PREVIEW_COUNT = 4;

const Container = styled(Card)`
  padding: ${getSpacing('md')};
`;

const CheckboxTarget = styled(Touchable)`
  width: ${getSize('touchTarget')};
  height: ${getSize('touchTarget')};
  margin-left: -${getSpacing('sm')};
  align-items: center;
  justify-content: center;
`;

const EditTarget = styled(Touchable)`
  flex: 1;
  min-height: ${getSize('touchTarget')};
  flex-direction: row;
  align-items: center;
  gap: ${getSpacing('sm')};
`;

interface GroupCardProps {
  group: DatedPhotoGroup;
  onToggle: () => void;
  onEdit: () => void;
}

export function GroupCard({ group, onToggle, onEdit }: GroupCardProps): ReactElement {
  const { happenedOn, photoKeys, isIncluded } = group;
  const title = group.title || formatDefaultTitle(happenedOn);
  const caption = [
    formatDateCaption({ title, happenedOn }, 'full'),
    formatPhotoCount(photoKeys.length),
  ].join(' · ');
  return (
    <Container>
      <Row $gap="none">
        <CheckboxTarget
          role="checkbox"
          aria-label={t`Include ${title}`}
          aria-checked={isIncluded}
          onPress={onToggle}
        >
          <CheckboxMark isChecked={isIncluded} />
        </CheckboxTarget>
        <EditTarget aria-label={t`Edit ${title}`} accessibilityHint={caption} onPress={onEdit}>
          <FlexColumn $gap="none">
            <AppText
              variant="bodyStrong"
              color={isIncluded ? 'text' : 'textMuted'}
              numberOfLines={2}
            >
              {title}
            </AppText>
            <Caption>{caption}</Caption>
          </FlexColumn>
          <Icon name="pencil" size={18} color="primary" />
        </EditTarget>
      </Row>
      <TileRow
        items={photoKeys}
        columnCount={PREVIEW_COUNT}
        isDimmed={!isIncluded}
        renderItem={(photoKey) => <Photo photoKey={photoKey} size="thumbnail" />}
      />
    </Container>
  );
}

export function UndatedGroupCard({
  group,
  onEdit,
}: {
  group: PhotoGroup;
  onEdit: () => void;
}): ReactElement {
  const [coverKey] = group.photoKeys;
  return (
    <Container>
      <Row>
        <PhotoFrame $size={44}>
          {coverKey ? <Photo photoKey={coverKey} size="thumbnail" /> : null}
        </PhotoFrame>
        <FlexColumn>
          <AppText variant="bodyStrong">{formatUndatedCount(group.photoKeys.length)}</AppText>
        </FlexColumn>
        <PillButton
          label={t`Choose`}
          aria-label={t`Choose a date`}
          color="primary"
          onPress={onEdit}
        />
      </Row>
    </Container>
  );
}

export function formatUndatedCount(photoCount: number): string {
  return plural(photoCount, { one: '# photo has no date', other: '# photos have no date' });
}
