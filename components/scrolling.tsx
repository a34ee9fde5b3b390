import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { RefreshControl, ScrollView, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from 'styled-components/native';

import { CoupleSessionContext } from '@/hooks/use-couple-session';

/** The space kept between the caret and the keyboard, for the field's hint and its buttons. */
const KEYBOARD_CLEARANCE = 210;

/**
 * One screen of rows renders first, and the others in batches that are short enough not to delay a
 * tap. One screen stays mounted on either side. The default would mount about 150 rows.
 */
export const VIRTUALIZATION_PROPS = {
  initialNumToRender: 6,
  maxToRenderPerBatch: 4,
  windowSize: 3,
};

type SharedScrollProps = Pick<
  ScrollViewProps,
  'contentContainerStyle' | 'keyboardShouldPersistTaps' | 'keyboardDismissMode' | 'refreshControl'
>;

/** The padding, keyboard behaviour and pull to refresh of a screen's list or scroll view. */
export function useScrollProps(): SharedScrollProps {
  const { spacing, colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const coupleSession = useContext(CoupleSessionContext);
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshRecords(): Promise<void> {
    setIsRefreshing(true);
    void coupleSession?.sender.retryImmediately();
    await coupleSession?.sync.requestSync();
    setIsRefreshing(false);
  }

  return {
    contentContainerStyle: {
      flexGrow: 1,
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.xl + (isAboveTabBar ? 0 : insets.bottom),
    },
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'interactive',
    refreshControl: coupleSession ? (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={refreshRecords}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    ) : undefined,
  };
}

interface ScrollBodyProps {
  /** False omits the keyboard handling, which is slow to mount and runs on every keystroke. */
  hasFields?: boolean;
  children: ReactNode;
}

/** The body of a screen that is not a long list. It keeps the focused field above the keyboard. */
export function ScrollBody({ hasFields = true, children }: ScrollBodyProps): ReactElement {
  const sharedProps = useScrollProps();
  const contentContainerStyle = [sharedProps.contentContainerStyle, { gap: useTheme().spacing.md }];
  const scrollProps = { ...sharedProps, contentContainerStyle, children };
  if (!hasFields) return <ScrollView {...scrollProps} />;
  return <KeyboardAwareScrollView {...scrollProps} bottomOffset={KEYBOARD_CLEARANCE} />;
}
