import { createPlace } from '../../../dev/fixtures/createPlace';
import { applyEventToLog, closeAnnouncements, EMPTY_TRIP_LOG, setOutcome } from './tripLog';

function showCard(log, placeId) {
  const card = { place: createPlace({ placeId }), reason: null, etaMin: 5, shownAt: 1000 };
  return applyEventToLog(log, { type: 'cardShown', card });
}

const LOG = showCard(showCard(EMPTY_TRIP_LOG, 'a'), 'b');

const listOutcomes = (log) => log.announcements.map(({ outcome }) => outcome);

describe('applyEventToLog', () => {
  it('records a shown card as pending', () => {
    expect(showCard(EMPTY_TRIP_LOG, 'a').announcements).toEqual([
      { placeId: 'a', reason: null, etaMin: 5, shownAt: 1000, outcome: 'pending' },
    ]);
  });

  it('marks only the passed card', () => {
    const log = applyEventToLog(LOG, { type: 'cardPassed', placeId: 'b' });
    expect(listOutcomes(log)).toEqual(['pending', 'passed']);
  });

  it('returns the same log for an event of the track', () => {
    const event = { type: 'routeDriven', routeId: '7', distanceM: 80, cellIds: [] };
    expect(applyEventToLog(LOG, event)).toBe(LOG);
  });
});

describe('setOutcome', () => {
  it.each([
    ['saved', 'passed', 'saved'],
    ['going', 'passed', 'going'],
    ['dismissed', 'passed', 'dismissed'],
    ['saved', 'dismissed', 'saved'],
    ['saved', 'going', 'going'],
    ['going', 'saved', 'going'],
  ])('turns %s and then %s into %s', (first, second, expected) => {
    const log = setOutcome(setOutcome(LOG, 'a', first), 'a', second);
    expect(log.announcements[0].outcome).toBe(expected);
  });
});

describe('closeAnnouncements', () => {
  it('marks every pending announcement as passed', () => {
    expect(listOutcomes(closeAnnouncements(LOG))).toEqual(['passed', 'passed']);
  });

  it('leaves the shown card pending', () => {
    expect(listOutcomes(closeAnnouncements(LOG, 'b'))).toEqual(['passed', 'pending']);
  });
});
