import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import type { MapProps } from '../map';

export function NativeMapView({ pin, onPinChange }: MapProps): ReactElement {
  return (
    <MapView
      style={StyleSheet.absoluteFill}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPinChange?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {pin && <Marker coordinate={{ latitude: pin.lat, longitude: pin.lng }} />}
    </MapView>
  );
}
