import { decode, encode } from 'vlq';
import { z } from 'zod';

import { SECOND_MS } from '../time/koreanTime';
import type { TrackPoint } from './trackPoint';

/** About 30 minutes of driving, and 3 KB. */
export const POINTS_PER_CHUNK = 360;

/** Steps of about 1.1 m, so a decoded point is within 0.8 m. */
const UNITS_PER_DEGREE = 1e5;
const NO_ROUTE = 0;

const pointValuesSchema = z.tuple([z.int(), z.int(), z.int(), z.int(), z.int()]);

/** Latitude, longitude, seconds since `startedAt`, km/h and route number. */
type PointValues = z.infer<typeof pointValuesSchema>;

const ZERO_VALUES: PointValues = [0, 0, 0, 0, 0];

export const encodedIntegersSchema = z.string().regex(/^[A-Za-z\d+/]*$/);

/** An append-only run of points. `deltas` is each point's difference from the last, in base64 VLQ. */
export const trackChunkSchema = z
  .object({
    startedAt: z.number(),
    pointCount: z.int(),
    deltas: encodedIntegersSchema,
    lastValues: pointValuesSchema,
  })
  .refine(({ deltas, pointCount }) => decode(deltas).length === pointCount * ZERO_VALUES.length, {
    when: ({ issues }) => issues.length === 0,
  });

type TrackChunk = z.infer<typeof trackChunkSchema>;

export const EMPTY_TRACK_CHUNK: TrackChunk = {
  startedAt: 0,
  pointCount: 0,
  deltas: '',
  lastValues: ZERO_VALUES,
};

export function appendTrackPoint(chunk: TrackChunk, point: TrackPoint): TrackChunk {
  const startedAt = chunk.pointCount === 0 ? point.at : chunk.startedAt;
  const values: PointValues = [
    Math.round(point.lat * UNITS_PER_DEGREE),
    Math.round(point.lng * UNITS_PER_DEGREE),
    Math.round((point.at - startedAt) / SECOND_MS),
    Math.round(point.speedKmh),
    Number(point.routeId ?? NO_ROUTE),
  ];
  const deltas = values.map((value, index) => value - (chunk.lastValues[index] ?? 0));
  return {
    startedAt,
    pointCount: chunk.pointCount + 1,
    deltas: chunk.deltas + encode(deltas),
    lastValues: values,
  };
}

export function decodeTrackChunk({ startedAt, pointCount, deltas }: TrackChunk): TrackPoint[] {
  const deltaIterator = decode(deltas).values();
  const readDelta = () => deltaIterator.next().value ?? 0;
  let [lat, lng, seconds, speedKmh, routeNumber] = ZERO_VALUES;
  return Array.from({ length: pointCount }, () => {
    lat += readDelta();
    lng += readDelta();
    seconds += readDelta();
    speedKmh += readDelta();
    routeNumber += readDelta();
    return {
      lat: lat / UNITS_PER_DEGREE,
      lng: lng / UNITS_PER_DEGREE,
      at: startedAt + seconds * SECOND_MS,
      speedKmh,
      routeId: routeNumber === NO_ROUTE ? null : String(routeNumber),
    };
  });
}
