import CheapRuler from 'cheap-ruler';

import type { Bounds, Coordinate } from './types';

const RULERS_PER_DEGREE = 20;
const rulersByLatitudeBand = new Map<number, CheapRuler>();

/** Returns a ruler in metres for the 0.05° latitude band that holds `lat`. */
export function getRuler(lat: number): CheapRuler {
  const latitudeBand = Math.round(lat * RULERS_PER_DEGREE);
  let ruler = rulersByLatitudeBand.get(latitudeBand);
  if (!ruler) {
    ruler = new CheapRuler(latitudeBand / RULERS_PER_DEGREE, 'meters');
    rulersByLatitudeBand.set(latitudeBand, ruler);
  }
  return ruler;
}

export function getDistanceM(from: Coordinate, to: Coordinate): number {
  return getRuler((from.lat + to.lat) / 2).distance([from.lng, from.lat], [to.lng, to.lat]);
}

/** Returns degrees clockwise from north, in [0, 360). */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  return (getRuler(from.lat).bearing([from.lng, from.lat], [to.lng, to.lat]) + 360) % 360;
}

/** Returns the smaller angle between two bearings, in [0, 180]. */
export function getAngleDifferenceDeg(firstDeg: number, secondDeg: number): number {
  const differenceDeg = Math.abs(firstDeg - secondDeg) % 360;
  return differenceDeg > 180 ? 360 - differenceDeg : differenceDeg;
}

export function getBoundsAround({ lat, lng }: Coordinate, radiusM: number): Bounds {
  const [west, south, east, north] = getRuler(lat).bufferPoint([lng, lat], radiusM);
  return { west, south, east, north };
}
