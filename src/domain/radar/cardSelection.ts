import { getReason, isEligible, isTimeLimited } from '../places/eligibility';
import { getCategory, type Reason } from '../places/place';
import { type EpochMs, MINUTE_MS } from '../time/koreanTime';
import { clearCard } from './cardActions';
import { type CorridorPlace, listCorridorPlaces, MAX_ETA_MIN, MIN_ETA_MIN } from './corridor';
import { getLookaheadPath } from './lookahead';
import { isParked } from './motion';
import { getPathPoint } from './pathGeometry';
import type { RadarState, RoadMatch } from './radarState';
import { getMetresPerEtaMinute } from './speed';
import type { RadarContext, RadarEvent, RadarResult } from './types';

const MAX_FIX_AGE_MS = MINUTE_MS;
const MIN_CARD_DURATION_MS = MINUTE_MS;
const DISMISSAL_COOLDOWN_MS = MINUTE_MS;

interface Candidate extends CorridorPlace {
  reason: Reason | null;
}

/** Shows the best place in the ETA window, when the rules allow a new card. */
export function showNextCard(state: RadarState, context: RadarContext): RadarResult {
  const { match, position } = state;
  if (!match || !position || !canShowCard(state, position.at, context.now)) {
    return { state, events: [] };
  }
  const candidate = selectCandidate(state, match, position.at, context);
  if (!candidate) return { state, events: [] };

  const { place, reason, side } = candidate;
  const distanceM = candidate.offsetM - match.offsetM;
  const card = {
    place,
    category: getCategory(place, reason),
    reason,
    etaMin: Math.round(distanceM / getMetresPerEtaMinute(state.cruiseSpeedKmh)),
    distanceM,
    initialDistanceM: distanceM,
    side,
    lateralOffsetM: candidate.distanceM,
    shownAt: context.now,
    isGoing: false,
  };
  const path = getLookaheadPath(match.lookahead, context.network);
  const events: RadarEvent[] = state.card
    ? [{ type: 'cardPassed', placeId: state.card.place.placeId }]
    : [];
  return {
    state: { ...clearCard(state), card, cardRoadPoint: getPathPoint(path, candidate.offsetM) },
    events: [...events, { type: 'cardShown', card }],
  };
}

function canShowCard(state: RadarState, fixAt: EpochMs, now: EpochMs): boolean {
  const { match, card } = state;
  if (now - fixAt >= MAX_FIX_AGE_MS || isParked(state, fixAt)) return false;
  if (match?.status === 'unconfirmed') return false;
  return !card || (!card.reason && !card.isGoing && now - card.shownAt >= MIN_CARD_DURATION_MS);
}

/** Returns the nearest time-limited place, or else the nearest ordinary one. */
function selectCandidate(
  { card, dismissedAt, cruiseSpeedKmh }: RadarState,
  match: RoadMatch,
  fixAt: EpochMs,
  context: RadarContext,
): Candidate | null {
  const metresPerMinute = getMetresPerEtaMinute(cruiseSpeedKmh);
  const corridorPlaces = listCorridorPlaces(
    getLookaheadPath(match.lookahead, context.network),
    (gridKey) => context.getAreaPlaces(gridKey),
    match.offsetM + MIN_ETA_MIN * metresPerMinute,
    match.offsetM + MAX_ETA_MIN * metresPerMinute,
  );
  const isCoolingDown = dismissedAt !== null && context.now - dismissedAt < DISMISSAL_COOLDOWN_MS;
  let isOrdinaryNeeded = !card && !isCoolingDown;
  let ordinaryCandidate: Candidate | null = null;

  for (const corridorPlace of corridorPlaces) {
    const { place, offsetM } = corridorPlace;
    if (!isOrdinaryNeeded && !isTimeLimited(place)) continue;
    if (context.isAnnounced(place.placeId)) continue;
    const arrivalAt = fixAt + ((offsetM - match.offsetM) / metresPerMinute) * MINUTE_MS;
    const sunset = context.getSunset(place, arrivalAt);
    if (!isEligible(place, arrivalAt, sunset, context.enabledCategories)) continue;

    const reason = getReason(place, arrivalAt, sunset);
    if (reason) return { ...corridorPlace, reason };
    if (isOrdinaryNeeded) ordinaryCandidate = { ...corridorPlace, reason };
    isOrdinaryNeeded = false;
  }
  return ordinaryCandidate;
}
