import fc from 'fast-check';

import { getDistanceM, getRuler } from '../geo/distance';
import { toCoordinate, toPosition } from '../geo/types';
import { doBoxesOverlap, getBoxAround, isBoxInside } from './box';
import { CANVAS_SIZE, CREDIT_BOX, DATE_BOX, FIGURES_BOX, SCALE_BAR_BOX, TITLE_BOX } from './canvas';
import { layOutPoster } from './layout';

const HOME = { lat: 36.5003, lng: 127.8007 };
const FRAME = { x: 0, y: 0, ...CANVAS_SIZE };
const STEP_M = 100;

const move = (from, distanceM, bearingDeg) =>
  toCoordinate(getRuler(from.lat).destination([from.lng, from.lat], distanceM, bearingDeg));

/** Drives each leg straight, with a point every 100 m. `pauseMin` interrupts the recording. */
function createTrack(legs, start = HOME) {
  let point = { ...start, at: 0, speedKmh: 60, routeId: legs[0].routeId };
  const track = [point];
  for (const { distanceM, bearingDeg, routeId, pauseMin = 0 } of legs) {
    for (let step = 0; step < distanceM / STEP_M; step += 1) {
      const at = point.at + 6000 + (step === 0 ? pauseMin * 60_000 : 0);
      point = { ...move(point, STEP_M, bearingDeg), at, speedKmh: 60, routeId };
      track.push(point);
    }
  }
  return track;
}

const onRoad = (distanceM, bearingDeg = 0, routeId = '7') => ({ distanceM, bearingDeg, routeId });
const offRoad = (distanceM, bearingDeg = 90) => ({ distanceM, bearingDeg, routeId: null });

const getDistancesM = (lines, from) =>
  lines.flat().map((position) => getDistanceM(toCoordinate(position), from));

const anyLeg = fc.record({
  distanceM: fc.integer({ min: 100, max: 20_000 }),
  bearingDeg: fc.integer({ min: 0, max: 359 }),
  routeId: fc.constantFrom('7', '38', '42', null),
  pauseMin: fc.constantFrom(0, 0, 0, 30),
});
const anyLegs = fc.array(anyLeg, { minLength: 1, maxLength: 8 });

const anyStop = fc.record({
  name: fc.oneof(
    fc.constantFrom('북평시장', 'Chuam Beach'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 40 }),
  ),
  trackPercent: fc.integer({ min: 0, max: 99 }),
  offsetM: fc.integer({ min: 0, max: 2000 }),
  bearingDeg: fc.integer({ min: 0, max: 359 }),
});

const anyLayout = fc
  .tuple(anyLegs, fc.array(anyStop, { maxLength: 25, size: 'max' }))
  .map(([legs, stops]) => {
    const track = createTrack(legs);
    const places = stops.map(({ name, trackPercent, offsetM, bearingDeg }) => ({
      name,
      ...move(track[Math.floor((track.length * trackPercent) / 100)], offsetM, bearingDeg),
    }));
    return layOutPoster(track, places);
  });

const checkLayouts = (assertion) => fc.assert(fc.property(anyLayout, assertion), { seed: 1 });

const listBoxes = ({ labels, shields, locatorBox }) =>
  [...labels.map(({ box }) => box), ...shields.map(({ box }) => box), locatorBox].filter(Boolean);

const findOverlaps = (boxes, otherBoxes) =>
  boxes.filter((box) => otherBoxes.some((other) => other !== box && doBoxesOverlap(box, other)));

describe('labels, shields and the locator', () => {
  it('never overlap each other', () => {
    checkLayouts((layout) => {
      const boxes = listBoxes(layout);
      expect(findOverlaps(boxes, boxes)).toEqual([]);
    });
  });

  it('never cover a stop', () => {
    checkLayouts((layout) => {
      const size = { width: 2 * layout.stopRadius, height: 2 * layout.stopRadius };
      const stopBoxes = layout.stops.map(({ point }) => getBoxAround(point, size));
      expect(findOverlaps(listBoxes(layout), stopBoxes)).toEqual([]);
    });
  });

  it('never cover the title or the figures', () => {
    checkLayouts((layout) => {
      const textBoxes = [DATE_BOX, TITLE_BOX, SCALE_BAR_BOX, FIGURES_BOX, CREDIT_BOX];
      expect(findOverlaps(listBoxes(layout), textBoxes)).toEqual([]);
    });
  });

  it('stay inside the frame', () => {
    checkLayouts((layout) => {
      expect(listBoxes(layout).filter((box) => !isBoxInside(box, FRAME))).toEqual([]);
    });
  });

  it('labels all of 25 stops along a long run', () => {
    const places = Array.from({ length: 25 }, (_, index) => ({
      name: `Stop ${index}`,
      ...move(HOME, index * 8000, 0),
    }));
    expect(layOutPoster(createTrack([onRoad(200_000)]), places).labels).toHaveLength(25);
  });

  it('puts a shield on each route, except one that was only crossed', () => {
    const track = createTrack([onRoad(20_000), onRoad(200, 90, '38'), onRoad(20_000, 90, '42')]);
    expect(layOutPoster(track, []).shields.map(({ routeId }) => routeId)).toEqual(['7', '42']);
  });
});

describe('the path', () => {
  it('is centred on the canvas', () => {
    const [start, end] = layOutPoster(createTrack([onRoad(30_000, 60)]), []).endPoints;
    expect([(start.x + end.x) / 2, (start.y + end.y) / 2]).toEqual([
      expect.closeTo(300),
      expect.closeTo(450),
    ]);
  });

  it('marks one end on a loop', () => {
    const track = createTrack([0, 90, 180, 270].map((bearingDeg) => onRoad(5000, bearingDeg)));
    expect(layOutPoster(track, []).endPoints).toHaveLength(1);
  });

  it('joins the runs on either side of a gap with a gap line', () => {
    const { lines, gapLines } = layOutPoster(
      createTrack([onRoad(3000), { ...onRoad(3000), pauseMin: 30 }]),
      [],
    );
    expect(gapLines).toEqual([[lines[0].at(-1), lines[1][0]]]);
  });

  it.each([
    ['no points', []],
    ['100 m of movement', createTrack([onRoad(100)])],
  ])('gives way to the whole country for a track with %s', (_, track) => {
    const { lines, viewport } = layOutPoster(track, []);
    expect(lines).toEqual([]);
    expect(viewport.bounds.north - viewport.bounds.south).toBeGreaterThan(4);
  });
});

describe('privacy', () => {
  it('draws nothing within 500 m of an off-road start', () => {
    fc.assert(
      fc.property(anyLeg, ({ distanceM, bearingDeg }) => {
        const { lines } = layOutPoster(
          createTrack([offRoad(distanceM, bearingDeg), onRoad(5000, bearingDeg)]),
          [],
        );
        expect(Math.min(...getDistancesM(lines, HOME))).toBeGreaterThan(500);
      }),
      { seed: 1 },
    );
  });

  it('draws nothing within 500 m of an off-road end', () => {
    const track = createTrack([onRoad(5000), offRoad(800)]);
    expect(Math.min(...getDistancesM(layOutPoster(track, []).lines, track.at(-1)))).toBeGreaterThan(
      500,
    );
  });

  it('keeps both ends when they are on a national road', () => {
    const track = createTrack([onRoad(2000)]);
    expect(layOutPoster(track, []).lines).toEqual([track.map(toPosition)]);
  });

  it('keeps an off-road detour away from the ends', () => {
    const track = createTrack([onRoad(2000), offRoad(2000), onRoad(2000)]);
    expect(layOutPoster(track, []).lines).toEqual([track.map(toPosition)]);
  });

  it('hides a return home in the middle of the trip', () => {
    const track = createTrack([offRoad(2000), offRoad(2000, 270), offRoad(2000, 0), onRoad(2000)]);
    const { lines, gapLines } = layOutPoster(track, []);
    expect(Math.min(...getDistancesM([...lines, ...gapLines], HOME))).toBeGreaterThan(500);
  });

  it('hides the home when a stale fix from elsewhere comes first', () => {
    const staleFix = { ...move(HOME, 30_000, 180), at: -5000, speedKmh: 0, routeId: '7' };
    const { lines } = layOutPoster([staleFix, ...createTrack([offRoad(1000), onRoad(3000)])], []);
    expect(Math.min(...getDistancesM(lines, HOME))).toBeGreaterThan(500);
  });

  it('hides a stop next to the home', () => {
    const places = [{ name: 'Corner market', ...move(HOME, 200, 0) }];
    expect(layOutPoster(createTrack([offRoad(1000), onRoad(3000)]), places).stops).toEqual([]);
  });

  it('gives two neighbours the same poster, so that its cut and framing locate neither', () => {
    const track = createTrack([offRoad(1000), onRoad(3000)]);
    const neighbourTrack = [{ ...track[0], ...move(HOME, 120, 270), at: -6000 }, ...track];
    const [first, second] = [track, neighbourTrack].map((points) => layOutPoster(points, []));
    expect(JSON.stringify(second)).toBe(JSON.stringify(first));
  });
});
