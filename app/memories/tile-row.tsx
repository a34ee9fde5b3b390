import times from 'lodash/times';
import type { ReactElement } from 'react';
import styled from 'styled-components/native';

import { FlexColumn, Row } from '@/components/layout';
import { getColor, getRadius } from '@/constants/theme';

const Tile = styled.View`
  aspect-ratio: 1;
  overflow: hidden;
  border-radius: ${getRadius('control')};
  background-color: ${getColor('primaryTint')};
`;

interface TileRowProps<Item> {
  items: Item[];
  columnCount: number;
  isDimmed?: boolean;
  renderItem: (item: Item) => ReactElement;
}

/** Shows the first `columnCount` items as squares. A shorter row keeps the same tile size. */
export function TileRow<Item>({
  items,
  columnCount,
  isDimmed,
  renderItem,
}: TileRowProps<Item>): ReactElement {
  return (
    <Row $gap="xs" style={{ opacity: isDimmed ? 0.35 : 1 }}>
      {times(columnCount, (index) => {
        const item = items[index];
        return <FlexColumn key={index}>{item ? <Tile>{renderItem(item)}</Tile> : null}</FlexColumn>;
      })}
    </Row>
  );
}
