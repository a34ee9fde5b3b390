import type { ComponentType } from 'react';

import type { Coordinates } from './location';

export interface MapProps {
  pin: Coordinates | null;
  /** Makes the map interactive. */
  onPinChange?: (pin: Coordinates) => void;
}

/** Fills its parent. */
export type MapComponent = ComponentType<MapProps>;
