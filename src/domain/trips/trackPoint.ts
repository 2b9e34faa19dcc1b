import type { Coordinate } from '../geo/types';
import type { RouteId } from '../roads/types';
import type { EpochMs } from '../time/koreanTime';

export interface TrackPoint extends Coordinate {
  speedKmh: number;
  at: EpochMs;
  /** The route matched within 50 m, if any. */
  routeId: RouteId | null;
}
