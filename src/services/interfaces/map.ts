import type { ReactElement } from 'react';

import type { Bounds, Coordinate, Line } from '../../domain/geo/types';

/** The tiles that the map has kept, which show the regions that the user looked at. */
export interface MapCache {
  clear(): Promise<void>;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** Centred on `coordinate`. */
  element: ReactElement;
}

/** The map fills its parent, and always draws the national roads faintly. */
export interface MapViewProps {
  /** The camera fits these bounds, inside `padding`, whenever their values change. */
  bounds: Bounds;
  padding: { top: number; right: number; bottom: number; left: number };
  /** Keep the array's identity stable: a new array redraws the layer. */
  lines: readonly Line[];
  lineColor: string;
  markers: readonly MapMarker[];
  /** A dashed, tinted circle. */
  radius?: { center: Coordinate; radiusM: number };
  isInteractive: boolean;
  /** Reports whether the base tiles are missing, so that only the bundled geometry is drawn. */
  onTilesUnavailable?: (isUnavailable: boolean) => void;
}
