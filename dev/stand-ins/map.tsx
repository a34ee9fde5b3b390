import type { ReactElement } from 'react';
import { Text } from 'react-native';

import type { MapProps } from '@/services/platform/map';

export function FakeMapView({ pin }: MapProps): ReactElement {
  return <Text>{pin && `${pin.lat}, ${pin.lng}`}</Text>;
}
