import { useState } from 'react';

import { getDistanceM } from '../domain/geo/distance';
import type { Coordinate } from '../domain/geo/types';

/** Returns an earlier `coordinate`, with a stable identity, until it has moved `thresholdM` away. */
export function useAnchor<Value extends Coordinate | null>(
  coordinate: Value,
  thresholdM: number,
): Value {
  const [anchor, setAnchor] = useState(coordinate);
  const hasMoved =
    anchor && coordinate ? getDistanceM(anchor, coordinate) > thresholdM : anchor !== coordinate;
  if (hasMoved) setAnchor(coordinate);
  return hasMoved ? coordinate : anchor;
}
