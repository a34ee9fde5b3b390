import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled, { useTheme } from 'styled-components/native';

import { Caption } from '@/components/app-text';
import { useConfirmDiscard } from '@/components/dialog';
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

function formatLatitude(lat: number): string {
  const degrees = Math.abs(lat).toFixed(4);
  return lat < 0
    ? t({ message: `${degrees}° S`, comment: 'Latitude south' })
    : t({ message: `${degrees}° N`, comment: 'Latitude north' });
}

function formatLongitude(lng: number): string {
  const degrees = Math.abs(lng).toFixed(4);
  return lng < 0
    ? t({ message: `${degrees}° W`, comment: 'Longitude west' })
    : t({ message: `${degrees}° E`, comment: 'Longitude east' });
}

function describePin({ lat, lng }: Coordinates): string {
  const latitude = formatLatitude(lat);
  const longitude = formatLongitude(lng);
  return t`Pinned at ${latitude}, ${longitude}`;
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
  if (!useAdapters().MapView) return <Caption selectable>{describePin(pin)}</Caption>;
  return (
    <PreviewFrame aria-label={label} onPress={onPress}>
      <FlexColumn style={{ pointerEvents: 'none' }}>
        <ThemedMap key={`${pin.lat},${pin.lng}`} pin={pin} isStatic />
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
  const confirmDiscard = useConfirmDiscard();
  const [pickedPin, setPickedPin] = useState<Coordinates>();
  const pin = pickedPin ?? initialPin;

  async function confirmPin(): Promise<boolean> {
    onPick(pin);
    return true;
  }

  return (
    <Sheet
      title={t`Pick a place`}
      layout="custom"
      action={{ label: t`Done`, onPress: confirmPin, isDisabled: pin === null }}
      confirmClose={() => confirmDiscard(pickedPin !== undefined)}
      onClose={onClose}
    >
      <Caption isCentered>{t`Tap the map to place the pin.`}</Caption>
      <SheetMap pin={pin} onPinChange={setPickedPin} />
    </Sheet>
  );
}
