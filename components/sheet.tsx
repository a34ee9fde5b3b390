import { t } from '@lingui/core/macro';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ActivityIndicator, Keyboard, ScrollView } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';

import { getColor, getRadius, getSize, getSpacing } from '@/constants/theme';

import { AppText } from './app-text';
import { IconButton } from './icon-button';
import { FlexColumn, Row } from './layout';
import { Overlay } from './overlay';
import { Touchable } from './touchable';

const Panel = styled.View<{ $isCompact: boolean }>`
  flex-grow: ${({ $isCompact }) => ($isCompact ? 0 : 1)};
  flex-shrink: 1;
  border: 1px solid ${getColor('border')};
  border-bottom-width: 0;
  border-top-left-radius: ${getRadius('sheet')};
  border-top-right-radius: ${getRadius('sheet')};
  background-color: ${getColor('background')};
`;

const TitleRow = styled(Row)`
  padding: ${getSpacing('md')} ${getSpacing('lg')};
`;

const ActionSlot = styled.View`
  min-width: 68px;
`;

const ActionPill = styled(Touchable)`
  min-height: ${getSize('touchTarget')};
  padding: 0 ${getSpacing('md')};
  justify-content: center;
  border-radius: ${getRadius('pill')};
  background-color: ${getColor('primary')};
`;

export interface SheetProps {
  title: string;
  /** Called after the exit animation. The sheet is open while it is mounted. */
  onClose: () => void;
  /** Resolves to whether the user may dismiss the sheet. */
  confirmClose?: () => Promise<boolean>;
  /** The sheet closes if `onPress` resolves to true. */
  action?: {
    label: string;
    onPress: () => Promise<boolean>;
    isDisabled?: boolean;
    isBusy?: boolean;
  };
  /**
   * `compact` fits its content above the keyboard, and suits one or two fields. `full` is a tall
   * form that scrolls to the focused field. `custom` is tall, with no padding or scrolling.
   */
  layout?: 'compact' | 'full' | 'custom';
  children: ReactNode;
}

function SheetBody({ layout, children }: Pick<SheetProps, 'layout' | 'children'>): ReactElement {
  const { spacing, sizes } = useTheme();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const scrollProps = {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      gap: spacing.md,
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingBottom,
    },
  } as const;
  if (layout === 'custom') return <FlexColumn>{children}</FlexColumn>;
  if (layout === 'compact') return <ScrollView {...scrollProps}>{children}</ScrollView>;
  return (
    <KeyboardAwareScrollView {...scrollProps} bottomOffset={sizes.control}>
      {children}
    </KeyboardAwareScrollView>
  );
}

export function Sheet({
  title,
  onClose,
  confirmClose,
  action,
  layout = 'compact',
  children,
}: SheetProps): ReactElement {
  const [isVisible, setIsVisible] = useState(true);
  const { colors, spacing } = useTheme();
  const marginTop = useSafeAreaInsets().top + spacing.sm;

  async function closeSheetIfAllowed(checkIsAllowed?: () => Promise<boolean>): Promise<void> {
    if (!isVisible || (checkIsAllowed && !(await checkIsAllowed()))) return;
    Keyboard.dismiss();
    setIsVisible(false);
  }

  return (
    <Overlay
      isVisible={isVisible}
      placement="bottom"
      onRequestClose={() => closeSheetIfAllowed(confirmClose)}
      onHidden={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        enabled={layout !== 'full'}
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end' }}
      >
        <Panel
          $isCompact={layout === 'compact'}
          role="dialog"
          aria-label={title}
          aria-modal
          style={{ marginTop }}
        >
          <TitleRow $gap="xs">
            <ActionSlot>
              <IconButton
                icon="close"
                label={t`Close`}
                onPress={() => closeSheetIfAllowed(confirmClose)}
              />
            </ActionSlot>
            <FlexColumn>
              <AppText
                variant="title"
                role="heading"
                maxFontSizeMultiplier={1.4}
                numberOfLines={2}
                isCentered
              >
                {title}
              </AppText>
            </FlexColumn>
            <ActionSlot>
              {action && (
                <ActionPill
                  aria-label={action.label}
                  aria-busy={action.isBusy}
                  disabled={action.isDisabled}
                  onPress={() => void closeSheetIfAllowed(action.onPress)}
                >
                  {action.isBusy ? (
                    <ActivityIndicator color={colors.onPrimary} />
                  ) : (
                    <AppText variant="label" color="onPrimary" isCentered>
                      {action.label}
                    </AppText>
                  )}
                </ActionPill>
              )}
            </ActionSlot>
          </TitleRow>
          <SheetBody layout={layout}>{children}</SheetBody>
        </Panel>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
