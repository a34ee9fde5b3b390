import type { ComponentType } from 'react';

import type { ColorScheme } from '@/constants/palettes';

import type { Coordinates } from './location';

export interface MapProps {
  /** The map starts centred on the pin, or shows the world if there is none. */
  pin: Coordinates | null;
  pinColor: string;
  colorScheme: ColorScheme;
  /** A static map ignores gestures, for use inside a scroll view. */
  isStatic?: boolean;
  /** Lets a tap place the pin. */
  onPinChange?: (pin: Coordinates) => void;
}

/** Fills its parent. */
export type MapComponent = ComponentType<MapProps>;
