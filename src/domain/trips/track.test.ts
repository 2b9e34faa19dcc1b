import { offsetFromStart } from '../../../dev/testing/testRoads';
import { splitTrackAtGaps } from './track';

const createPoint = ([northKm, seconds]) => ({
  ...offsetFromStart(northKm),
  at: seconds * 1000,
  speedKmh: 60,
  routeId: '7',
});

/** Each step is `[northKm, seconds]`. Returns the seconds of each run. */
const splitSteps = (...steps) =>
  splitTrackAtGaps(steps.map(createPoint)).map((run) => run.map(({ at }) => at / 1000));

describe('splitTrackAtGaps', () => {
  it('joins a tunnel of 10 minutes', () => {
    expect(splitSteps([0, 0], [0.1, 5], [10, 605])).toEqual([[0, 5, 605]]);
  });

  it('splits at a longer gap', () => {
    expect(splitSteps([0, 0], [0.1, 5], [10, 606], [10.1, 611])).toEqual([
      [0, 5],
      [606, 611],
    ]);
  });

  it('splits at a jump above 200 km/h', () => {
    expect(splitSteps([0, 0], [0.1, 5], [5, 10], [5.1, 15])).toEqual([
      [0, 5],
      [10, 15],
    ]);
  });

  it('allows for times that were rounded to seconds', () => {
    expect(splitSteps([0, 0], [0.08, 1])).toEqual([[0, 1]]);
  });

  it('leaves out a point that joins nothing', () => {
    expect(splitSteps([-30, 0], [0, 5], [0.1, 10])).toEqual([[5, 10]]);
  });

  it('keeps the last point when no two points join', () => {
    expect(splitSteps([-30, 0], [0, 5])).toEqual([[5]]);
  });

  it('returns no run for an empty track', () => {
    expect(splitSteps()).toEqual([]);
  });
});
