import { type ReactElement, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { MapProps } from '@/services/platform/map';

import { LISBON } from './location';

const PIXELS_PER_DEGREE = 20_000;
const COLORS = {
  light: { land: '#F1EDE4', street: '#FFFFFF', road: '#FBE3A6', park: '#CBE6C0', water: '#B5D9F2' },
  dark: { land: '#2A2C36', street: '#3D404D', road: '#5C5340', park: '#2A4034', water: '#1E3A55' },
};
const STREET_OFFSETS = [-460, -395, -310, -250, -170, -115, -45, 20, 95, 150, 235, 300, 380, 450];
const STREETS_PATH = STREET_OFFSETS.map((offset) => `M${offset} -700V700M-700 ${offset}H700`).join(
  '',
);
const RIVER_PATH = 'M-700 190C-300 40-120 130 40 85S330 20 700 150';
const ROAD_PATH = 'M-190 -700C-40 -300-130 -40-70 150S60 420 30 700';
const PIN_PATH = 'M0 0C-5 -9-14 -16-14 -26A14 14 0 1 1 14 -26C14 -16 5 -9 0 0Z';

/** Draws the same invented town around any position. */
export function FakeMapView({ pin, pinColor, colorScheme, onPinChange }: MapProps): ReactElement {
  const colors = COLORS[colorScheme];
  const [center] = useState(pin ?? LISBON);
  const [{ width, height }, setSize] = useState({ width: 1, height: 1 });
  const pinX = pin ? (pin.lng - center.lng) * PIXELS_PER_DEGREE : 0;
  const pinY = pin ? (center.lat - pin.lat) * PIXELS_PER_DEGREE : 0;

  function movePin({ nativeEvent }: GestureResponderEvent): void {
    onPinChange?.({
      lat: center.lat - (nativeEvent.locationY - height / 2) / PIXELS_PER_DEGREE,
      lng: center.lng + (nativeEvent.locationX - width / 2) / PIXELS_PER_DEGREE,
    });
  }

  return (
    <View
      role="img"
      aria-label="Map"
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.land }]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      onStartShouldSetResponder={() => onPinChange !== undefined}
      onResponderRelease={movePin}
    >
      <Svg width="100%" height="100%" viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
        <G transform="rotate(-14)">
          <Rect x={95} y={-115} width={140} height={135} fill={colors.park} />
          <Rect x={-170} y={235} width={125} height={145} fill={colors.park} />
          <Rect x={-250} y={-310} width={135} height={140} fill={colors.park} />
          <Path d={STREETS_PATH} stroke={colors.street} strokeWidth={6} />
        </G>
        <Path d={RIVER_PATH} stroke={colors.water} strokeWidth={54} fill="none" />
        <Path d={ROAD_PATH} stroke={colors.road} strokeWidth={11} fill="none" />
        {pin && (
          <G transform={`translate(${pinX} ${pinY})`}>
            <Path d={PIN_PATH} fill={pinColor} />
            <Circle cy={-26} r={5} fill={colors.street} />
          </G>
        )}
      </Svg>
    </View>
  );
}
