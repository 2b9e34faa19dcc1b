import {
  createLine,
  createPlaceAt,
  SCENARIO_SUNSET_AT,
  startScenario,
} from '../../../dev/testing/radarScenario';
import { MINUTE_MS } from '../time/koreanTime';
import { dismissCard, markCardGoing } from './cardActions';

const MARKET = { source: 'market', marketDays: [3, 8] };

describe('the ETA window', () => {
  it('shows a place 5 km ahead at 60 km/h with an ETA of 5', () => {
    const drive = startScenario({ places: [createPlaceAt('a', [5, 0.3])] });
    drive.driveBetween(0, 0.2);
    expect(drive.state.card).toMatchObject({ etaMin: 5, lateralOffsetM: expect.closeTo(300, 0) });
  });

  it('shows a farther place as it comes within 7 minutes', () => {
    const drive = startScenario({ places: [createPlaceAt('a', [20, 0.3])] });
    drive.driveBetween(0.04, 14);
    expect(drive.shownCards).toMatchObject([{ distanceM: expect.closeTo(6960, -1) }]);
  });

  it.each([
    [10, 2.5],
    [96, 8],
  ])('gives an ETA of 5 at %i km/h for a place %d km ahead', (speedKmh, northKm) => {
    const drive = startScenario({ places: [createPlaceAt('a', [northKm, 0.3])] });
    drive.driveBetween(0, 0.3, { speedKmh });
    expect(drive.shownCards).toMatchObject([{ etaMin: 5 }]);
  });

  it.each([
    ['behind the car', [-4, 0.3]],
    ['under 3 minutes ahead', [2.9, 0.3]],
    ['over 2 km from the road', [6, 2.05]],
    ['along a road that branches off', [8, -3]],
  ])('skips a place %s', (_, waypoint) => {
    const drive = startScenario({ places: [createPlaceAt('a', waypoint)] });
    drive.driveBetween(0, 10);
    expect(drive.shownCards).toEqual([]);
  });

  it('shows a place just inside the corridor', () => {
    const drive = startScenario({ places: [createPlaceAt('a', [6, 1.95])] });
    drive.driveBetween(0, 1);
    expect(drive.listShownPlaceIds()).toEqual(['a']);
  });

  it.each([
    [5, 'right'],
    [-5, 'left'],
  ])('puts a place east of the road, at northKm %i, on the %s', (northKm, side) => {
    const drive = startScenario({ places: [createPlaceAt('a', [northKm, 0.3])] });
    drive.driveBetween(0, northKm / 10);
    expect(drive.state.card.side).toBe(side);
  });

  it('shows places along the new road after a turn', () => {
    const drive = startScenario({ places: [createPlaceAt('a', [8.2, -6])] });
    drive.driveLine(createLine([6, 0], [8, 0], [8, -1]));
    expect(drive.shownCards).toMatchObject([{ etaMin: 6 }]);
  });

  it('judges opening hours at arrival', () => {
    const drive = startScenario({
      places: [
        createPlaceAt('closing', [4, 0.3], { openInfo: '09:00~11:02' }),
        createPlaceAt('opening', [5, 0.3], { openInfo: '11:03~18:00' }),
      ],
    });
    drive.driveBetween(0, 0.2);
    expect(drive.listShownPlaceIds()).toEqual(['opening']);
  });

  it('counts the minutes to sunset from arrival', () => {
    const drive = startScenario({
      places: [createPlaceAt('a', [5, 0.3], { source: 'viewpoint' })],
      startAt: SCENARIO_SUNSET_AT - 35 * MINUTE_MS,
    });
    drive.driveBetween(0, 0.2);
    expect(drive.state.card.reason).toEqual({ kind: 'sunset', minutesToSunset: 30 });
  });
});

describe('the choice of card', () => {
  it('prefers the nearer place', () => {
    const places = [createPlaceAt('far', [5, 0.3]), createPlaceAt('near', [4, 0.3])];
    const drive = startScenario({ places });
    drive.driveBetween(0, 6);
    expect(drive.listShownPlaceIds()).toEqual(['near']);
  });

  it('prefers a time-limited place to a nearer ordinary one', () => {
    const places = [createPlaceAt('near', [4, 0.3]), createPlaceAt('market', [5, 0.3], MARKET)];
    const drive = startScenario({ places });
    drive.driveBetween(0, 6);
    expect(drive.listShownPlaceIds()).toEqual(['market']);
  });

  it('announces a place once across U-turns', () => {
    const drive = startScenario({ places: [createPlaceAt('a', [5, 0.3])] });
    drive.driveLine(createLine([0, 0], [11, 0], [0, 0], [6, 0]));
    expect(drive.listShownPlaceIds()).toEqual(['a']);
  });
});

describe('replacement', () => {
  const places = [createPlaceAt('ordinary', [6, 0.3]), createPlaceAt('market', [7.5, 0.3], MARKET)];

  it('waits until the ordinary card has been shown for 60 seconds', () => {
    const drive = startScenario({ places });
    drive.driveBetween(0, 2);
    const [ordinaryCard, marketCard] = drive.shownCards;
    expect(marketCard.shownAt - ordinaryCard.shownAt).toBe(MINUTE_MS);
  });

  it('passes the ordinary card before it shows the new one', () => {
    const drive = startScenario({ places });
    drive.driveBetween(0, 2);
    expect(drive.events.filter(({ type }) => type.startsWith('card')).slice(1)).toMatchObject([
      { type: 'cardPassed', placeId: 'ordinary' },
      { type: 'cardShown', card: { place: { placeId: 'market' } } },
    ]);
  });

  it('spares a card that the user is going to', () => {
    const drive = startScenario({ places });
    drive.driveBetween(0, 0.25);
    drive.state = markCardGoing(drive.state);
    drive.driveBetween(0.25, 4);
    expect(drive.listShownPlaceIds()).toEqual(['ordinary']);
  });

  it('spares a time-limited card', () => {
    const drive = startScenario({ places: [createPlaceAt('first', [6, 0.3], MARKET), places[1]] });
    drive.driveBetween(0, 4);
    expect(drive.listShownPlaceIds()).toEqual(['first']);
  });
});

describe('after a dismissal', () => {
  function dismissFirstCard(secondPlace) {
    const drive = startScenario({ places: [createPlaceAt('first', [4, 0.3]), secondPlace] });
    drive.driveBetween(0, 0.24);
    const dismissedAt = drive.state.position.at;
    drive.state = dismissCard(drive.state, dismissedAt);
    drive.driveBetween(0.25, 2);
    return drive.state.card.shownAt - dismissedAt;
  }

  it('an ordinary place waits 60 seconds', () => {
    expect(dismissFirstCard(createPlaceAt('second', [7.2, 0.3]))).toBe(MINUTE_MS);
  });

  it('a time-limited place does not wait', () => {
    expect(dismissFirstCard(createPlaceAt('second', [7.2, 0.3], MARKET))).toBe(5000);
  });
});
