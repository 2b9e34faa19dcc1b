import { getGridKey, type GridKey } from '../../src/domain/geo/grid';
import { CATEGORIES, type Category, type Place } from '../../src/domain/places/place';
import { advanceRadar } from '../../src/domain/radar/advanceRadar';
import type { Card } from '../../src/domain/radar/card';
import { createRadarState, type RadarState } from '../../src/domain/radar/radarState';
import type { LocationFix, RadarContext, RadarEvent } from '../../src/domain/radar/types';
import type { RoadNetwork, RouteId } from '../../src/domain/roads/types';
import type { EpochMs } from '../../src/domain/time/koreanTime';

export interface RadarDriveOptions {
  network: RoadNetwork;
  routeId: RouteId;
  startAt: EpochMs;
  sunsetAt: EpochMs;
  placesByArea?: ReadonlyMap<GridKey, readonly Place[]>;
  enabledCategories?: readonly Category[];
}

/** One trip through the pure radar, with no store. Tests may replace `state` and `network`. */
interface RadarDrive {
  state: RadarState;
  network: RoadNetwork;
  events: RadarEvent[];
  /** As first shown. */
  shownCards: Card[];
  kmByRoute: Record<RouteId, number>;
  /** Delivers each fix on time, in a batch of its own. */
  deliverFixes(fixes: readonly LocationFix[]): void;
  deliverBatch(fixes: readonly LocationFix[], receivedAt: EpochMs): void;
}

const NO_PLACES: readonly Place[] = [];

export function groupPlacesByArea(places: readonly Place[]): Map<GridKey, Place[]> {
  const placesByArea = new Map<GridKey, Place[]>();
  for (const place of places) {
    const areaPlaces = placesByArea.get(getGridKey(place)) ?? [];
    areaPlaces.push(place);
    placesByArea.set(getGridKey(place), areaPlaces);
  }
  return placesByArea;
}

export function createRadarDrive(options: RadarDriveOptions): RadarDrive {
  const { placesByArea, sunsetAt, enabledCategories = CATEGORIES } = options;
  const announcedPlaceIds = new Set<string>();

  function recordEvent(event: RadarEvent) {
    drive.events.push(event);
    if (event.type === 'cardShown') {
      drive.shownCards.push(event.card);
      announcedPlaceIds.add(event.card.place.placeId);
    } else if (event.type === 'routeDriven') {
      const previousKm = drive.kmByRoute[event.routeId] ?? 0;
      drive.kmByRoute[event.routeId] = previousKm + event.distanceM / 1000;
    }
  }

  const drive: RadarDrive = {
    state: createRadarState(options.routeId, options.startAt),
    network: options.network,
    events: [],
    shownCards: [],
    kmByRoute: {},
    deliverFixes(fixes) {
      for (const fix of fixes) drive.deliverBatch([fix], fix.at);
    },
    deliverBatch(fixes, receivedAt) {
      fixes.forEach((fix, index) => {
        const context: RadarContext = {
          network: drive.network,
          now: receivedAt,
          isNewestFix: index === fixes.length - 1,
          enabledCategories,
          getAreaPlaces: (gridKey) => placesByArea?.get(gridKey) ?? NO_PLACES,
          getSunset: () => sunsetAt,
          isAnnounced: (placeId) => announcedPlaceIds.has(placeId),
        };
        const { state, events } = advanceRadar(drive.state, fix, context);
        drive.state = state;
        events.forEach(recordEvent);
      });
    },
  };
  return drive;
}
