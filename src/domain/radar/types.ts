import type { GridKey } from '../geo/grid';
import type { Coordinate } from '../geo/types';
import type { Category, Place } from '../places/place';
import type { RoadNetwork, RouteId } from '../roads/types';
import type { EpochMs } from '../time/koreanTime';
import type { TrackPoint } from '../trips/trackPoint';
import type { Card } from './card';
import type { RadarState } from './radarState';

export interface LocationFix extends Coordinate {
  at: EpochMs;
  speedMps: number | null;
  accuracyM: number | null;
}

export interface RadarContext {
  network: RoadNetwork;
  now: EpochMs;
  /** False for every fix of a batch except the newest. */
  isNewestFix: boolean;
  enabledCategories: readonly Category[];
  /** Returns the same array until the area's places change. */
  getAreaPlaces(gridKey: GridKey): readonly Place[];
  /** Returns the sunset at `coordinate` on the Korean date of `at`. */
  getSunset(coordinate: Coordinate, at: EpochMs): EpochMs;
  isAnnounced(placeId: string): boolean;
}

export type RadarEvent =
  /** `distanceM` is the distance travelled since the previous point; 0 after a gap. */
  | { type: 'pointRecorded'; point: TrackPoint; distanceM: number }
  /** `cellIds` are the coverage cells of the stretch. */
  | { type: 'routeDriven'; routeId: RouteId; distanceM: number; cellIds: number[] }
  | { type: 'cardShown'; card: Card }
  | { type: 'cardPassed'; placeId: string };

export interface RadarResult {
  state: RadarState;
  events: RadarEvent[];
}
