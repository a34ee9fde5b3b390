import type { ReactElement } from 'react';
import styled, { ThemeProvider, useTheme } from 'styled-components/native';
import { useStore } from 'zustand';

import { AppText, Caption, SectionLabel } from '@/components/app-text';
import { TintGradient, TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { FlexColumn, Row } from '@/components/layout';
import { BackHeader, Screen } from '@/components/screen';
import { ScrollBody } from '@/components/scrolling';
import { SegmentedControl } from '@/components/segmented-control';
import { type PaletteId, PALETTES } from '@/constants/palettes';
import { buildTheme, getRadius, type Tone } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';

const COLOR_SCHEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;
const PALETTE_IDS = Object.keys(PALETTES) as PaletteId[];

const PaletteCard = styled(TouchableCard)<{ $isSelected: boolean }>`
  overflow: hidden;
  border: 2px solid ${({ theme, $isSelected }) => theme.colors[$isSelected ? 'primary' : 'border']};
`;

const Swatch = styled.View<{ $tone: Tone }>`
  width: 28px;
  height: 48px;
  border-radius: ${getRadius('pill')};
  background-color: ${({ theme, $tone }) => theme.colors[$tone]};
`;

/** Each option is drawn in its own palette. */
function PaletteOption({ paletteId }: { paletteId: PaletteId }): ReactElement {
  const { preferences } = useServices();
  const isSelected = useStore(preferences.state, (state) => state.paletteId === paletteId);
  const { name } = PALETTES[paletteId];
  return (
    <ThemeProvider theme={buildTheme(paletteId, useTheme().colorScheme)}>
      <PaletteCard
        role="radio"
        aria-label={name}
        aria-checked={isSelected}
        $isSelected={isSelected}
        onPress={() => void preferences.updatePreferences({ paletteId })}
      >
        <TintGradient />
        <Row $gap="lg">
          <Row $gap="xs">
            <Swatch $tone="primary" />
            <Swatch $tone="accent" />
          </Row>
          <FlexColumn>
            <AppText variant="serif">{name}</AppText>
          </FlexColumn>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color="primary"
          />
        </Row>
      </PaletteCard>
    </ThemeProvider>
  );
}

export function AppearanceScreen(): ReactElement {
  const { preferences } = useServices();
  const selectedScheme = useStore(preferences.state, (state) => state.colorScheme);
  return (
    <Screen header={<BackHeader title="Appearance" subtitle="On this phone only" />}>
      <ScrollBody>
        <SectionLabel>Light or dark</SectionLabel>
        <SegmentedControl
          options={COLOR_SCHEME_OPTIONS}
          value={selectedScheme}
          onChange={(colorScheme) => preferences.updatePreferences({ colorScheme })}
        />
        <SectionLabel>Palette</SectionLabel>
        {PALETTE_IDS.map((paletteId) => (
          <PaletteOption key={paletteId} paletteId={paletteId} />
        ))}
        <Caption isCentered>
          {"The first colour is yours, and the second is your partner's."}
        </Caption>
      </ScrollBody>
    </Screen>
  );
}
