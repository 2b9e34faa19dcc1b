import { getRuler } from '../../src/domain/geo/distance';
import type { Coordinate, Line } from '../../src/domain/geo/types';
import { getTravelDistanceM, KMH_PER_MPS } from '../../src/domain/radar/speed';
import type { LocationFix } from '../../src/domain/radar/types';
import { getItem } from '../../src/domain/roads/getItem';
import { measureVertexOffsetsM } from '../../src/domain/roads/lineMeasure';
import { type EpochMs, SECOND_MS } from '../../src/domain/time/koreanTime';

interface FixOptions {
  /** The time of the first fix. */
  startAt: EpochMs;
  intervalMs?: number;
  accuracyM?: number;
  /** The standard deviation of the position error, on each axis. */
  noiseM?: number;
  seed?: number;
}

export interface DriveOptions extends FixOptions {
  speedKmh?: number;
}

const DEFAULT_INTERVAL_MS = 5 * SECOND_MS;

/** Returns the fixes of a car that drives `line` at a steady speed, 60 km/h by default. */
export function createDriveFixes(line: Line, options: DriveOptions): LocationFix[] {
  const { speedKmh = 60, intervalMs = DEFAULT_INTERVAL_MS } = options;
  const coordinates = sampleLine(line, getTravelDistanceM(speedKmh, intervalMs));
  return createFixes(coordinates, speedKmh / KMH_PER_MPS, options);
}

/** Returns the fixes of a car that stands at `coordinate` for `durationMs`. */
export function createParkedFixes(
  coordinate: Coordinate,
  durationMs: number,
  options: FixOptions,
): LocationFix[] {
  const length = Math.floor(durationMs / (options.intervalMs ?? DEFAULT_INTERVAL_MS)) + 1;
  return createFixes(
    Array.from({ length }, () => coordinate),
    0,
    options,
  );
}

function createFixes(
  coordinates: readonly Coordinate[],
  speedMps: number,
  { startAt, intervalMs = DEFAULT_INTERVAL_MS, accuracyM = 8, noiseM = 0, seed = 1 }: FixOptions,
): LocationFix[] {
  const sampleNormal = createNormalSampler(seed);
  return coordinates.map((coordinate, index) => {
    const [lng, lat] = getRuler(coordinate.lat).offset(
      [coordinate.lng, coordinate.lat],
      noiseM * sampleNormal(),
      noiseM * sampleNormal(),
    );
    return { lat, lng, at: startAt + index * intervalMs, speedMps, accuracyM };
  });
}

function sampleLine(line: Line, spacingM: number): Coordinate[] {
  const vertexOffsetsM = measureVertexOffsetsM(line);
  const coordinates: Coordinate[] = [];
  for (let index = 1; index < line.length; index += 1) {
    const [startLng, startLat] = getItem(line, index - 1);
    const [endLng, endLat] = getItem(line, index);
    const startM = getItem(vertexOffsetsM, index - 1);
    const endM = getItem(vertexOffsetsM, index);
    while (coordinates.length * spacingM < endM) {
      const fraction = (coordinates.length * spacingM - startM) / (endM - startM);
      coordinates.push({
        lat: startLat + (endLat - startLat) * fraction,
        lng: startLng + (endLng - startLng) * fraction,
      });
    }
  }
  return coordinates;
}

/** The Box-Muller transform over the Park-Miller generator. `seed` is a positive integer. */
function createNormalSampler(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  function sampleUniform() {
    state = (state * 48_271) % modulus;
    return state / modulus;
  }
  // The first value from a small seed is near zero, which would make an outlier.
  sampleUniform();
  return () => Math.sqrt(-2 * Math.log(sampleUniform())) * Math.cos(2 * Math.PI * sampleUniform());
}
