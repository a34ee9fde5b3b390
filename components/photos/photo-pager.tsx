import { t } from '@lingui/core/macro';
import { type ReactElement, useRef, useState } from 'react';
import { FlatList } from 'react-native-gesture-handler';
import styled from 'styled-components/native';

import { Badge } from '@/components/badge';
import { Column, FlexColumn, SpacedRow } from '@/components/layout';
import { PillButton } from '@/components/pill-button';
import { getSpacing } from '@/constants/theme';

const Controls = styled(SpacedRow)`
  position: absolute;
  right: ${getSpacing('sm')};
  bottom: ${getSpacing('xs')};
  left: ${getSpacing('sm')};
`;

export interface PageSize {
  width: number;
  height: number;
}

interface PhotoPagerProps {
  photoKeys: string[];
  initialIndex?: number;
  isScrollEnabled?: boolean;
  /** False hides the counter and the buttons. */
  hasControls?: boolean;
  renderPhoto: (photoKey: string, index: number, pageSize: PageSize) => ReactElement;
  onIndexChange?: (index: number) => void;
}

/** Fills its parent with one photo at a time. Swiping and its buttons change the photo. */
export function PhotoPager({
  photoKeys,
  initialIndex = 0,
  isScrollEnabled = true,
  hasControls = true,
  renderPhoto,
  onIndexChange,
}: PhotoPagerProps): ReactElement {
  const listRef = useRef<FlatList<string>>(null);
  const [pageSize, setPageSize] = useState<PageSize>({ width: 0, height: 0 });
  const [scrolledIndex, setScrolledIndex] = useState(initialIndex);
  const { width } = pageSize;
  const photoCount = photoKeys.length;
  const lastIndex = photoCount - 1;
  const currentIndex = Math.min(scrolledIndex, lastIndex);
  const photoNumber = currentIndex + 1;

  function updateIndex(scrollOffset: number): void {
    const index = Math.max(0, Math.round(scrollOffset / width));
    if (index === scrolledIndex) return;
    setScrolledIndex(index);
    onIndexChange?.(index);
  }

  return (
    <FlexColumn
      testID="photo-pager"
      onLayout={({ nativeEvent: { layout } }) =>
        setPageSize({ width: layout.width, height: layout.height })
      }
    >
      {width > 0 && (
        <FlatList
          ref={listRef}
          data={photoKeys}
          horizontal
          pagingEnabled
          scrollEnabled={isScrollEnabled}
          showsHorizontalScrollIndicator={false}
          initialScrollIndex={initialIndex}
          // A full-size photo takes about 12 MB of memory, so only its neighbours are mounted.
          initialNumToRender={1}
          windowSize={3}
          getItemLayout={(_data, index) => ({ index, length: width, offset: width * index })}
          onScroll={({ nativeEvent }) => updateIndex(nativeEvent.contentOffset.x)}
          renderItem={({ item, index }) => (
            <Column style={pageSize}>{renderPhoto(item, index, pageSize)}</Column>
          )}
        />
      )}
      {hasControls && photoCount > 1 && (
        <Controls pointerEvents="box-none">
          <PillButton
            icon="chevron-back"
            isRepeatable
            aria-label={t`Previous photo`}
            disabled={currentIndex === 0}
            onPress={() => listRef.current?.scrollToIndex({ index: currentIndex - 1 })}
          />
          <Column>
            <Badge label={t`${photoNumber} of ${photoCount}`} />
          </Column>
          <PillButton
            icon="chevron-forward"
            isRepeatable
            aria-label={t`Next photo`}
            disabled={currentIndex === lastIndex}
            onPress={() => listRef.current?.scrollToIndex({ index: currentIndex + 1 })}
          />
        </Controls>
      )}
    </FlexColumn>
  );
}
