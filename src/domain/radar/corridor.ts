import { getBoundsAround, getDistanceM } from '../geo/distance';
import { getGridBounds, type GridKey, listGridKeys } from '../geo/grid';
import type { Coordinate } from '../geo/types';
import { memoizeByKey } from '../memoize';
import type { Place } from '../places/place';
import { findNearestPathPoint, getPathPoint, type Path, type PathProjection } from './pathGeometry';

/** A place counts when it is at most this far from the road ahead. */
export const CORRIDOR_RADIUS_M = 2000;

export const MIN_ETA_MIN = 3;
export const MAX_ETA_MIN = 7;

const SAMPLE_SPACING_M = 500;

/** Circles of this radius around the samples cover the corridor between them too. */
const SAMPLE_RADIUS_M = Math.hypot(CORRIDOR_RADIUS_M, SAMPLE_SPACING_M / 2);

export interface CorridorPlace extends PathProjection {
  place: Place;
}

/** Lists the cells that the corridor touches, in the order that the road reaches them. */
export const listCorridorGridKeys = memoizeByKey((path: Path): readonly GridKey[] => {
  const gridKeys = new Set<GridKey>();
  for (let offsetM = 0; offsetM < path.lengthM + SAMPLE_SPACING_M; offsetM += SAMPLE_SPACING_M) {
    const sample = getPathPoint(path, offsetM);
    for (const gridKey of listGridKeys(getBoundsAround(sample, SAMPLE_RADIUS_M))) {
      if (!gridKeys.has(gridKey) && getDistanceToCellM(sample, gridKey) <= SAMPLE_RADIUS_M) {
        gridKeys.add(gridKey);
      }
    }
  }
  return [...gridKeys];
});

/** Each area is projected once for each lookahead, and not for each fix. */
const getAreaProjector = memoizeByKey((path: Path) =>
  memoizeByKey((places: readonly Place[]): readonly CorridorPlace[] => {
    const corridorPlaces: CorridorPlace[] = [];
    for (const place of places) {
      const projection = findNearestPathPoint(path, place, CORRIDOR_RADIUS_M);
      if (projection) corridorPlaces.push({ place, ...projection });
    }
    return corridorPlaces;
  }),
);

/** Lists the places whose nearest point on `path` is from `fromM` to `toM`, nearest first. */
export function listCorridorPlaces(
  path: Path,
  getAreaPlaces: (gridKey: GridKey) => readonly Place[],
  fromM: number,
  toM: number,
): CorridorPlace[] {
  const projectArea = getAreaProjector(path);
  return listCorridorGridKeys(path)
    .flatMap((gridKey) =>
      projectArea(getAreaPlaces(gridKey)).filter(
        ({ offsetM }) => fromM <= offsetM && offsetM <= toM,
      ),
    )
    .sort((first, second) => first.offsetM - second.offsetM);
}

function getDistanceToCellM(coordinate: Coordinate, gridKey: GridKey): number {
  const { west, south, east, north } = getGridBounds(gridKey);
  return getDistanceM(coordinate, {
    lat: Math.min(Math.max(coordinate.lat, south), north),
    lng: Math.min(Math.max(coordinate.lng, west), east),
  });
}
