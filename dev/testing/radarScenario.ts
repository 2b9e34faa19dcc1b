import { type Line, toPosition } from '../../src/domain/geo/types';
import type { Place } from '../../src/domain/places/place';
import type { LocationFix } from '../../src/domain/radar/types';
import { type EpochMs, SECOND_MS } from '../../src/domain/time/koreanTime';
import { createPlace } from '../fixtures/createPlace';
import { createDriveFixes, createParkedFixes, type DriveOptions } from './driveFixes';
import { createRadarDrive, groupPlacesByArea, type RadarDriveOptions } from './radarDrive';
import { offsetFromStart, TEST_NETWORK } from './testRoads';

/** Relative to START. */
type Waypoint = readonly [northKm: number, eastKm: number];

type LegOptions = Partial<DriveOptions>;

/** A Tuesday, and a market day for markets on the 3rd and 8th. */
export const SCENARIO_START_AT = Date.parse('2026-10-13T11:00:00+09:00');

export const SCENARIO_SUNSET_AT = Date.parse('2026-10-13T19:30:00+09:00');

export function createLine(...waypoints: Waypoint[]): Line {
  return waypoints.map((waypoint) => toPosition(offsetFromStart(...waypoint)));
}

export function createPlaceAt(placeId: string, waypoint: Waypoint, overrides?: Partial<Place>) {
  return createPlace({ placeId, ...offsetFromStart(...waypoint), ...overrides });
}

/** Starts a trip on route 7 of TEST_NETWORK. Each leg begins one fix after the one before it. */
export function startScenario({
  places = [],
  ...options
}: Partial<RadarDriveOptions> & { places?: Place[] } = {}) {
  const { startAt = SCENARIO_START_AT } = options;
  const drive = createRadarDrive({
    network: TEST_NETWORK,
    routeId: '7',
    startAt,
    sunsetAt: SCENARIO_SUNSET_AT,
    placesByArea: groupPlacesByArea(places),
    ...options,
  });

  function getNextFixAt(intervalMs = 5 * SECOND_MS): EpochMs {
    return drive.state.position ? drive.state.position.at + intervalMs : startAt;
  }

  function createFixes(line: Line, leg: LegOptions = {}): LocationFix[] {
    return createDriveFixes(line, { startAt: getNextFixAt(leg.intervalMs), ...leg });
  }

  return Object.assign(drive, {
    getNextFixAt,
    createFixes,
    driveLine(line: Line, leg?: LegOptions) {
      drive.deliverFixes(createFixes(line, leg));
    },
    /** Along route 7 of TEST_NETWORK, in either direction. */
    driveBetween(fromNorthKm: number, toNorthKm: number, leg?: LegOptions) {
      drive.deliverFixes(createFixes(createLine([fromNorthKm, 0], [toNorthKm, 0]), leg));
    },
    parkAt(waypoint: Waypoint, durationMs: number, leg?: LegOptions) {
      const fixOptions = { startAt: getNextFixAt(), ...leg };
      drive.deliverFixes(createParkedFixes(offsetFromStart(...waypoint), durationMs, fixOptions));
    },
    listShownPlaceIds: () => drive.shownCards.map(({ place }) => place.placeId),
    listTrackPoints: () =>
      drive.events.flatMap((event) =>
        event.type === 'pointRecorded' ? [{ ...event.point, distanceM: event.distanceM }] : [],
      ),
  });
}
