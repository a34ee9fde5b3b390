import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeMapView } from './map';

jest.mock('expo-constants', () => ({ expoConfig: { extra: { hasAndroidMapsKey: true } } }));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

const PIN = { lat: 38.7, lng: -9.1 };
const COORDINATE = { latitude: 38.7, longitude: -9.1 };

test('the map starts centred on the marker', async () => {
  await render(<NativeMapView pin={PIN} />);

  expect(screen.root.props.initialRegion).toMatchObject(COORDINATE);
  expect(screen.root.children[0].props.coordinate).toEqual(COORDINATE);
});

test.each(['press', 'poiClick'])('a %s event moves the pin', async (eventName) => {
  const onPinChange = jest.fn();
  await render(<NativeMapView pin={null} onPinChange={onPinChange} />);

  await fireEvent(screen.root, eventName, { nativeEvent: { coordinate: COORDINATE } });

  expect(onPinChange).toHaveBeenCalledWith(PIN);
});

test('without an Android maps key, only iOS has a map', () => {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig: {} }));

  const hasMap = jest.requireActual('./map').NativeMapView !== null;

  expect(hasMap).toBe(Platform.OS === 'ios');
});
