import { t } from '@lingui/core/macro';
import noop from 'lodash/noop';
import { type ComponentProps, type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { SwipeRow } from 'react-native-swipe-list-view';
import styled from 'styled-components/native';
import { shallow } from 'zustand/shallow';

import { getColor, getRadius } from '@/constants/theme';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

// The library's types predate React 18, which requires `children` to be declared.
declare module 'react-native-swipe-list-view' {
  // eslint-disable-next-line @typescript-eslint/no-unused-vars
  interface IPropsSwipeRow<T> {
    children: ReactNode;
  }
}

const BUTTON_WIDTH = 76;
const OPEN_OFFSET = -84;
/** The library's default of 2 points turns a slightly unsteady tap into a swipe. */
const SWIPE_THRESHOLD = 10;

const DeleteButton = styled(Touchable)`
  flex: 1;
  width: ${BUTTON_WIDTH}px;
  align-self: flex-end;
  align-items: center;
  justify-content: center;
  border-radius: ${getRadius('card')};
  background-color: ${getColor('danger')};
`;

export type SwipeToDeleteProps = ComponentProps<typeof SwipeRow> & {
  deleteLabel: string;
  onDelete: () => void;
  children: ReactElement | null;
};

interface LayerProps {
  isRevealed: boolean;
  onPress: () => void;
}

function HiddenLayer({
  isRevealed,
  label,
  onPress,
}: LayerProps & { label: string }): ReactElement | null {
  if (!isRevealed) return null;
  return (
    <DeleteButton aria-label={label} onPress={() => void onPress()}>
      <Icon name="trash-outline" color="onPrimary" />
      <AppText variant="tab" color="onPrimary">{t`Delete`}</AppText>
    </DeleteButton>
  );
}

function VisibleLayer({
  isRevealed,
  onPress,
  children,
}: LayerProps & { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      {isRevealed && (
        <Pressable accessible={false} style={StyleSheet.absoluteFill} onPress={onPress} />
      )}
    </>
  );
}

/** Reveals a delete button when `children` are swiped to the left. */
export function SwipeToDelete({
  deleteLabel,
  onDelete,
  children,
  ...rowProps
}: SwipeToDeleteProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <SwipeRow
      {...rowProps}
      // The list passes new callbacks on each render, which would render every mounted row.
      item={{ ...(children?.props as object), isRevealed }}
      shouldItemUpdate={(item, nextItem) => !shallow(item, nextItem)}
      disableRightSwipe
      disableHiddenLayoutCalculation
      rightOpenValue={OPEN_OFFSET}
      directionalDistanceChangeThreshold={SWIPE_THRESHOLD}
      onSwipeValueChange={({ value }) => setIsRevealed(value < -SWIPE_THRESHOLD)}
    >
      <HiddenLayer isRevealed={isRevealed} label={deleteLabel} onPress={onDelete} />
      {/* SwipeRow makes `onPress` close the row. Without it, it adds a touchable to every row. */}
      <VisibleLayer isRevealed={isRevealed} onPress={noop}>
        {children}
      </VisibleLayer>
    </SwipeRow>
  );
}
