import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { type LatLng, Marker } from 'react-native-maps';

import type { MapComponent, MapProps } from '../map';

const WORLD_REGION = { latitude: 25, longitude: 0, latitudeDelta: 110, longitudeDelta: 110 };
const PIN_REGION_SIZE = { latitudeDelta: 0.02, longitudeDelta: 0.02 };

function PinMap({
  pin,
  pinColor,
  colorScheme,
  isStatic = false,
  onPinChange,
}: MapProps): ReactElement {
  const coordinate = pin && { latitude: pin.lat, longitude: pin.lng };
  const [initialRegion] = useState(
    coordinate ? { ...coordinate, ...PIN_REGION_SIZE } : WORLD_REGION,
  );

  function movePin({ nativeEvent }: { nativeEvent: { coordinate: LatLng } }): void {
    onPinChange?.({ lat: nativeEvent.coordinate.latitude, lng: nativeEvent.coordinate.longitude });
  }

  return (
    <MapView
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      userInterfaceStyle={colorScheme}
      // Android ignores userInterfaceStyle if liteMode is present, even as false.
      liteMode={isStatic || undefined}
      scrollEnabled={!isStatic}
      zoomEnabled={!isStatic}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={movePin}
      // Google Maps reports a tap on a labelled place only through onPoiClick.
      onPoiClick={movePin}
    >
      {coordinate && <Marker coordinate={coordinate} pinColor={pinColor} />}
    </MapView>
  );
}

// Google Maps crashes the app when it mounts without an API key. Apple Maps needs none.
const isMapAvailable =
  Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasAndroidMapsKey === true;

export const NativeMapView: MapComponent | null = isMapAvailable ? PinMap : null;
