import fc from 'fast-check';

import {
  createPlaneRoad,
  createTestNetwork,
  getPlaneCoordinate,
} from '../../../dev/testing/roadFixtures';
import { getBoundsAround, getDistanceM } from '../geo/distance';
import { getPointAtOffset, listSectionMiddles, sliceEdge } from './edgeGeometry';
import { measureLineLengthM } from './lineMeasure';

const cornerNetwork = createTestNetwork([createPlaneRoad('7', [0, 0], [0, 1000], [2000, 1000])]);
const [cornerEdge] = cornerNetwork.edges;

// Long enough to span several runs of the spatial index.
const wavePoints = Array.from({ length: 200 }, (_, index) => [300 * Math.sin(index), index * 100]);
const waveNetwork = createTestNetwork([createPlaneRoad('7', ...wavePoints)]);
const [waveEdge] = waveNetwork.edges;
const waveOffsets = fc.double({ min: 0, max: waveEdge.lengthM, noNaN: true });

describe('findNearbyEdges', () => {
  it('gives the offset, distance and bearing at the nearest point', () => {
    const [projection] = cornerNetwork.findNearbyEdges(getPlaneCoordinate(500, 1040), 50);

    expect(projection.offsetM).toBeCloseTo(1500, -1);
    expect(projection.distanceM).toBeCloseTo(40, -0.5);
    expect(projection.bearingDeg).toBeCloseTo(90, 0);
  });

  it('omits an edge beyond radiusM', () => {
    expect(cornerNetwork.findNearbyEdges(getPlaneCoordinate(500, 940), 50)).toEqual([]);
  });

  it('returns one projection for an edge that spans several index runs', () => {
    expect(waveNetwork.findNearbyEdges(getPlaneCoordinate(0, 10_000), 15_000)).toHaveLength(1);
  });

  it('finds nothing in an empty network', () => {
    expect(createTestNetwork([]).findNearbyEdges(getPlaneCoordinate(0, 0), 15_000)).toEqual([]);
  });

  it('recovers the offset of any point on an edge', () => {
    fc.assert(
      fc.property(waveOffsets, (offsetM) => {
        const point = getPointAtOffset(waveNetwork, waveEdge, offsetM);
        expect(waveNetwork.findNearbyEdges(point, 1)[0].offsetM).toBeCloseTo(offsetM, 1);
      }),
      { seed: 1 },
    );
  });

  it('returns a point that no vertex is nearer than', () => {
    const metres = fc.integer({ min: -5000, max: 25_000 });
    fc.assert(
      fc.property(metres, metres, (eastM, northM) => {
        const coordinate = getPlaneCoordinate(eastM, northM);
        const [{ point }] = waveNetwork.findNearbyEdges(coordinate, 50_000);
        const vertexDistancesM = waveEdge.coordinates.map(([lng, lat]) =>
          getDistanceM(coordinate, { lat, lng }),
        );
        expect(getDistanceM(coordinate, point)).toBeLessThanOrEqual(
          Math.min(...vertexDistancesM) * 1.001,
        );
      }),
      { seed: 1 },
    );
  });
});

describe('findEdgesInBounds', () => {
  it('lists each edge in the bounds once', () => {
    const bounds = getBoundsAround(getPlaneCoordinate(0, 10_000), 15_000);
    expect(waveNetwork.findEdgesInBounds(bounds)).toEqual([waveEdge]);
  });

  it('lists an edge that only crosses the bounds', () => {
    const bounds = getBoundsAround(getPlaneCoordinate(0, 10_000), 1000);
    expect(waveNetwork.findEdgesInBounds(bounds)).toEqual([waveEdge]);
  });

  it('omits an edge outside the bounds', () => {
    const bounds = getBoundsAround(getPlaneCoordinate(5000, 0), 1000);
    expect(waveNetwork.findEdgesInBounds(bounds)).toEqual([]);
  });
});

describe('getPointAtOffset', () => {
  it.each([
    [-50, [0, 0]],
    [9000, [2000, 1000]],
  ])('clamps offsetM %d to the edge', (offsetM, expectedPoint) => {
    const point = getPointAtOffset(cornerNetwork, cornerEdge, offsetM);
    expect(getDistanceM(point, getPlaneCoordinate(...expectedPoint))).toBeLessThan(1);
  });
});

describe('listSectionMiddles', () => {
  it.each([1, 7, 1000])('agrees with getPointAtOffset for sectionCount %d', (sectionCount) => {
    const expectedMiddles = Array.from({ length: sectionCount }, (_, index) =>
      getPointAtOffset(waveNetwork, waveEdge, (index + 0.5) * (waveEdge.lengthM / sectionCount)),
    );
    expect(listSectionMiddles(waveNetwork, waveEdge, sectionCount)).toEqual(expectedMiddles);
  });
});

describe('sliceEdge', () => {
  it('returns the coordinates of the edge for its whole length', () => {
    expect(sliceEdge(cornerNetwork, cornerEdge, 0, cornerEdge.lengthM)).toEqual(
      cornerEdge.coordinates,
    );
  });

  it('is as long as the difference of the offsets', () => {
    fc.assert(
      fc.property(waveOffsets, waveOffsets, (fromOffsetM, toOffsetM) => {
        const line = sliceEdge(waveNetwork, waveEdge, fromOffsetM, toOffsetM);
        expect(measureLineLengthM(line)).toBeCloseTo(Math.abs(toOffsetM - fromOffsetM), 0);
      }),
      { seed: 1 },
    );
  });

  it('reverses the line when the offsets are swapped', () => {
    const forwardLine = sliceEdge(cornerNetwork, cornerEdge, 400, 1600);
    expect(sliceEdge(cornerNetwork, cornerEdge, 1600, 400)).toEqual([...forwardLine].reverse());
  });
});
