import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';

import { Caption } from '@/components/app-text';
import { FlexColumn } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Touchable } from '@/components/touchable';
import { getColor, getRadius } from '@/constants/theme';
import { useAdapters } from '@/hooks/use-services';
import type { Coordinates } from '@/services/platform/location';
import type { MapProps } from '@/services/platform/map';

const PreviewFrame = styled(Touchable)`
  height: 160px;
  overflow: hidden;
  border: 1px solid ${getColor('border')};
  border-radius: ${getRadius('card')};
`;

function ThemedMap(props: Omit<MapProps, 'pinColor' | 'colorScheme'>): ReactElement | null {
  const { MapView } = useAdapters();
  const { colors, colorScheme } = useTheme();
  return MapView && <MapView {...props} pinColor={colors.accent} colorScheme={colorScheme} />;
}

function formatCoordinates({ lat, lng }: Coordinates): string {
  const latitude = `${Math.abs(lat).toFixed(4)}° ${lat < 0 ? 'S' : 'N'}`;
  const longitude = `${Math.abs(lng).toFixed(4)}° ${lng < 0 ? 'W' : 'E'}`;
  return `${latitude}, ${longitude}`;
}

/** A small map around `pin`, or its coordinates in a build that cannot show maps. */
export function MapPreview({
  pin,
  label,
  onPress,
}: {
  pin: Coordinates;
  label: string;
  onPress: () => void;
}): ReactElement {
  if (!useAdapters().MapView)
    return <Caption selectable>Pinned at {formatCoordinates(pin)}</Caption>;
  return (
    <PreviewFrame aria-label={label} onPress={onPress}>
      <FlexColumn style={{ pointerEvents: 'none' }}>
        <ThemedMap key={formatCoordinates(pin)} pin={pin} isStatic />
      </FlexColumn>
    </PreviewFrame>
  );
}

/** The bottom inset keeps the map's attribution clear of the home bar. */
function SheetMap(props: Pick<MapProps, 'pin' | 'onPinChange'>): ReactElement {
  return (
    <FlexColumn style={{ marginBottom: useSafeAreaInsets().bottom }}>
      <ThemedMap {...props} />
    </FlexColumn>
  );
}

export function MapSheet({
  title,
  pin,
  onClose,
}: {
  title: string;
  pin: Coordinates;
  onClose: () => void;
}): ReactElement {
  return (
    <Sheet title={title} layout="custom" onClose={onClose}>
      <SheetMap pin={pin} />
    </Sheet>
  );
}

export function PinPickerSheet({
  initialPin,
  onPick,
  onClose,
}: {
  initialPin: Coordinates | null;
  onPick: (pin: Coordinates | null) => void;
  onClose: () => void;
}): ReactElement {
  const [pin, setPin] = useState(initialPin);

  async function confirmPin(): Promise<boolean> {
    onPick(pin);
    return true;
  }

  return (
    <Sheet
      title="Pick a place"
      layout="custom"
      action={{ label: 'Done', onPress: confirmPin, isDisabled: pin === null }}
      onClose={onClose}
    >
      <Caption isCentered>Tap the map to place the pin.</Caption>
      <SheetMap pin={pin} onPinChange={setPin} />
    </Sheet>
  );
}
