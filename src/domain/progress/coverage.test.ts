import { createLine, startScenario } from '../../../dev/testing/radarScenario';
import { createTestNetwork } from '../../../dev/testing/roadFixtures';
import { measureLineLengthM } from '../roads/lineMeasure';
import { getRouteCoverage } from './coverage';

const ROAD = createLine([0, 0], [6, 8], [12, 0]);
const FIRST_HALF = ROAD.slice(0, 2);
const network = createTestNetwork([{ routeId: '7', coordinates: ROAD }]);

function driveCellIds(line) {
  const drive = startScenario({ network });
  drive.driveLine(line, { noiseM: 8 });
  return new Set(drive.events.flatMap(({ cellIds = [] }) => cellIds));
}

describe('getRouteCoverage', () => {
  it('is empty for a route that was never driven', () => {
    expect(getRouteCoverage(network, '7', new Set())).toEqual({ share: 0, lines: [] });
  });

  it('reaches the whole route', () => {
    expect(getRouteCoverage(network, '7', driveCellIds(ROAD)).share).toBeGreaterThanOrEqual(0.99);
  });

  it('counts a stretch once when it is driven both ways', () => {
    const cellIds = driveCellIds([...FIRST_HALF, ROAD[0]]);
    expect(getRouteCoverage(network, '7', cellIds).share).toBeCloseTo(0.5, 1);
  });

  it('draws a driven stretch as one line', () => {
    const { lines } = getRouteCoverage(network, '7', driveCellIds(FIRST_HALF));
    expect(lines.map(measureLineLengthM)).toEqual([expect.closeTo(10_000, -3)]);
  });

  it('survives a new edition that reverses, extends and shifts the road', () => {
    const coordinates = createLine([12.07, 0.005], [6, 8.005], [0, 0.005]);
    const newEdition = createTestNetwork([{ routeId: '7', coordinates }]);
    expect(getRouteCoverage(newEdition, '7', driveCellIds(ROAD)).share).toBeGreaterThan(0.97);
  });

  it('uses ids that fit 31 bits', () => {
    expect([...driveCellIds(ROAD)].filter((id) => id !== (id & 0x7fffffff))).toEqual([]);
  });
});
