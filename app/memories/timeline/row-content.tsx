import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { AppText } from '@/components/app-text';
import { Photo } from '@/components/photos/photo';
import { Touchable } from '@/components/touchable';

import type { CapsuleState, Memory } from '../memory';
import { TileRow } from '../tile-row';
import { MemoryCard } from './memory-card';
import { GRID_COLUMN_COUNT, type GridPhoto, type TimelineRow } from './rows';

const HeadingArea = styled.View`
  flex: 1;
  justify-content: center;
`;

const PhotoButton = styled(Touchable)`
  flex: 1;
`;

function GridTile({ memory: { id, title }, photoKey, photoIndex }: GridPhoto): ReactElement {
  const navigation = useNavigation();
  const photoNumber = photoIndex + 1;
  return (
    <PhotoButton
      aria-label={t`${title}, photo ${photoNumber}`}
      onPress={() => navigation.navigate('Memory', { memoryId: id, photoIndex })}
    >
      <Photo photoKey={photoKey} size="thumbnail" />
    </PhotoButton>
  );
}

interface RowContentProps {
  row: TimelineRow;
  getCapsuleState: (memory: Memory) => CapsuleState | null;
}

export function RowContent({ row, getCapsuleState }: RowContentProps): ReactElement {
  switch (row.type) {
    case 'heading':
      return (
        <HeadingArea>
          <AppText variant="serif" role="heading" numberOfLines={1}>
            {row.text}
          </AppText>
        </HeadingArea>
      );
    case 'memory':
      return <MemoryCard memory={row.memory} capsuleState={getCapsuleState(row.memory)} />;
    case 'photos':
      return (
        <TileRow
          items={row.photos}
          columnCount={GRID_COLUMN_COUNT}
          renderItem={(photo) => <GridTile {...photo} />}
        />
      );
  }
}
