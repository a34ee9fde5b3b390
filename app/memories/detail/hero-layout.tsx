import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';

import { IconButton, type IconButtonProps } from '@/components/icon-button';
import { SpacedRow } from '@/components/layout';
import { getColor, getSpacing } from '@/constants/theme';

const Background = styled.View`
  flex: 1;
  background-color: ${getColor('background')};
`;

const TopOverlay = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  left: 0;
  z-index: 1;
`;

const Actions = styled(SpacedRow)`
  padding: ${getSpacing('sm')} ${getSpacing('lg')};
`;

/** The first child of the scrolling body. It cancels the body's padding to reach the edges. */
export const Hero = styled.View`
  margin: -${getSpacing('xs')} -${getSpacing('lg')} 0;
`;

interface HeroLayoutProps {
  rightAction?: IconButtonProps;
  children: ReactNode;
}

/** A screen whose body scrolls beneath the status bar and two floating buttons. */
export function HeroLayout({ rightAction, children }: HeroLayoutProps): ReactElement {
  const navigation = useNavigation();
  const { colors, motionDurationMs } = useTheme();
  const { background } = colors;
  const insets = useSafeAreaInsets();
  return (
    <Background>
      <TopOverlay pointerEvents="box-none">
        {/* Keeps the status bar readable over any photo. */}
        <LinearGradient
          colors={[background, `${background}99`, `${background}00`]}
          locations={[0, 0.7, 1]}
          style={{ height: insets.top }}
        />
        <Actions pointerEvents="box-none">
          <IconButton icon="chevron-back" label={t`Back`} onPress={navigation.goBack} />
          {rightAction && <IconButton {...rightAction} />}
        </Actions>
      </TopOverlay>
      <Animated.View entering={FadeIn.duration(motionDurationMs)} style={{ flex: 1 }}>
        {children}
      </Animated.View>
    </Background>
  );
}
