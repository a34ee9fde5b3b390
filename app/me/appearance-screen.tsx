import { i18n, type MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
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
import { type ColorScheme, type PaletteId, PALETTES } from '@/constants/palettes';
import { buildTheme, getRadius, type Tone } from '@/constants/theme';
import { useServices } from '@/hooks/use-services';

function buildColorSchemeOptions(): { value: ColorScheme | 'system'; label: string }[] {
  return [
    { value: 'system', label: t({ message: 'System', context: 'colour scheme' }) },
    { value: 'light', label: t({ message: 'Light', context: 'colour scheme' }) },
    { value: 'dark', label: t({ message: 'Dark', context: 'colour scheme' }) },
  ];
}
const PALETTE_IDS = Object.keys(PALETTES) as PaletteId[];

const PALETTE_NAMES: Record<PaletteId, MessageDescriptor> = {
  blossom: msg({ message: 'Blossom', context: 'palette' }),
  meadow: msg({ message: 'Meadow', context: 'palette' }),
  dusk: msg({ message: 'Dusk', context: 'palette' }),
};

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
  const name = i18n._(PALETTE_NAMES[paletteId]);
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
    <Screen header={<BackHeader title={t`Appearance`} subtitle={t`On this phone only`} />}>
      <ScrollBody>
        <SectionLabel>{t`Light or dark`}</SectionLabel>
        <SegmentedControl
          radioGroupLabel={t`Light or dark`}
          options={buildColorSchemeOptions()}
          value={selectedScheme}
          onChange={(colorScheme) => preferences.updatePreferences({ colorScheme })}
        />
        <SectionLabel>{t`Palette`}</SectionLabel>
        {PALETTE_IDS.map((paletteId) => (
          <PaletteOption key={paletteId} paletteId={paletteId} />
        ))}
        <Caption isCentered>
          {t`The first colour is yours, and the second is your partner's.`}
        </Caption>
      </ScrollBody>
    </Screen>
  );
}
