import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';

import { getColor, getSize, getSpacing } from '@/constants/theme';

import { AppText, Caption } from './app-text';
import { FailedWritesBanner } from './failed-writes-banner';
import { HistoryBanner } from './history-banner';
import { IconButton, type IconButtonProps } from './icon-button';
import { Column, FlexColumn, Row } from './layout';
import { RecoveryBanner } from './recovery-banner';
import { UploadBanner } from './upload-banner';
import { VersionBanner } from './version-banner';

const Background = styled.View`
  flex: 1;
  background-color: ${getColor('background')};
`;

const HeaderArea = styled(Column)`
  padding: ${getSpacing('sm')} ${getSpacing('lg')};
`;

const ActionSlot = styled.View`
  width: ${getSize('touchTarget')};
  height: ${getSize('touchTarget')};
`;

interface ScreenProps {
  /** Stays in place above the scrolling `children`. */
  header?: ReactNode;
  children?: ReactNode;
}

export function Screen({ header, children }: ScreenProps): ReactElement {
  return (
    <Background style={{ paddingTop: useSafeAreaInsets().top }}>
      {header ? <HeaderArea>{header}</HeaderArea> : null}
      {children}
    </Background>
  );
}

const SyncBanners = memo(function SyncBanners(): ReactElement {
  return (
    <>
      <VersionBanner />
      <FailedWritesBanner />
      <RecoveryBanner />
      <UploadBanner />
      <HistoryBanner />
    </>
  );
});

/** The root screen of a tab, which also reports uploads and what cannot be synced. */
export function TabScreen({ header, children }: ScreenProps): ReactElement {
  return (
    <Screen
      header={
        <>
          {header}
          <SyncBanners />
        </>
      }
    >
      {children}
    </Screen>
  );
}

interface HeaderProps {
  title: string;
  subtitle?: string;
  leftAction?: IconButtonProps;
  /** Replaces `leftAction`. */
  leading?: ReactNode;
  rightAction?: IconButtonProps;
}

export function Header({
  title,
  subtitle,
  leftAction,
  leading,
  rightAction,
}: HeaderProps): ReactElement {
  return (
    <Row $gap="sm">
      <ActionSlot>{leading ?? (leftAction && <IconButton {...leftAction} />)}</ActionSlot>
      <FlexColumn $gap="none">
        <AppText
          variant="title"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
          isCentered
        >
          {title}
        </AppText>
        {subtitle ? (
          <Caption maxFontSizeMultiplier={1.4} isCentered>
            {subtitle}
          </Caption>
        ) : null}
      </FlexColumn>
      <ActionSlot>{rightAction && <IconButton {...rightAction} />}</ActionSlot>
    </Row>
  );
}

export function BackHeader(props: Omit<HeaderProps, 'leftAction'>): ReactElement {
  const navigation = useNavigation();
  return (
    <Header
      {...props}
      leftAction={{ icon: 'chevron-back', label: t`Back`, onPress: navigation.goBack }}
    />
  );
}
