import { getDistanceM } from '../geo/distance';
import type { Coordinate } from '../geo/types';
import { getMinutesToSunset, getReason } from '../places/eligibility';
import { getCategory, type Reason } from '../places/place';
import { type EpochMs, MINUTE_MS } from '../time/koreanTime';
import type { Card } from './card';
import { clearCard } from './cardActions';
import { CORRIDOR_RADIUS_M } from './corridor';
import { getLookaheadPath } from './lookahead';
import { findNearestPathPoint, getPathPoint } from './pathGeometry';
import type { RadarState, RoadMatch } from './radarState';
import { getMetresPerEtaMinute } from './speed';
import type { RadarContext, RadarResult } from './types';

/** The card's road point is on the lookahead when it is this near. */
const ROAD_POINT_TOLERANCE_M = 5;

/** A car this near to the card's road point has reached it. */
const REACHED_DISTANCE_M = 1;

const ARRIVAL_RADIUS_M = 150;

/** A side road can lead away for a while, so "I'm going" is given up only beyond this. */
const MAX_RETREAT_M = 700;

type CardTracking = Pick<RadarState, 'cardRoadPoint' | 'closestApproachM'> & { card: Card };

/** Brings the card's distance, ETA and reason up to date, or lets it go once it is passed. */
export function updateCard(state: RadarState, context: RadarContext): RadarResult {
  const { card, position, match } = state;
  if (!card || !position || match?.status === 'unconfirmed') return { state, events: [] };

  const tracking =
    (match && trackAlongRoad(card, state.cardRoadPoint, match, context)) ??
    (card.isGoing ? trackOffRoad(card, state.closestApproachM, position) : null);
  if (!tracking || tracking.card.distanceM < REACHED_DISTANCE_M) {
    const { placeId } = card.place;
    return { state: clearCard(state), events: [{ type: 'cardPassed', placeId }] };
  }

  const etaMin = tracking.card.distanceM / getMetresPerEtaMinute(state.cruiseSpeedKmh);
  const reason = refreshReason(card, position.at + etaMin * MINUTE_MS, context);
  const category = getCategory(card.place, reason);
  const nextCard = { ...tracking.card, etaMin: Math.round(etaMin), reason, category };
  return { state: { ...state, ...tracking, card: nextCard }, events: [] };
}

/** Returns null when the car has turned onto a road that does not lead past the place. */
function trackAlongRoad(
  card: Card,
  cardRoadPoint: Coordinate | null,
  match: RoadMatch,
  { network }: RadarContext,
): CardTracking | null {
  const path = getLookaheadPath(match.lookahead, network);
  // The road point stays put, so a road that winds around the place does not move the card.
  const pinned = cardRoadPoint && findNearestPathPoint(path, cardRoadPoint, ROAD_POINT_TOLERANCE_M);
  if (pinned) {
    const distanceM = pinned.offsetM - match.offsetM;
    return { card: { ...card, distanceM }, cardRoadPoint, closestApproachM: null };
  }

  const nearest = findNearestPathPoint(path, card.place, CORRIDOR_RADIUS_M);
  if (!nearest || nearest.offsetM <= match.offsetM) return null;
  const distanceM = nearest.offsetM - match.offsetM;
  return {
    card: { ...card, distanceM, side: nearest.side, lateralOffsetM: nearest.distanceM },
    cardRoadPoint: getPathPoint(path, nearest.offsetM),
    closestApproachM: null,
  };
}

/** Follows the straight distance, until the car arrives or clearly heads elsewhere. */
function trackOffRoad(
  card: Card,
  previousClosestM: number | null,
  position: Coordinate,
): CardTracking | null {
  const distanceM = getDistanceM(position, card.place);
  // The straight distance was never more than the way along the road and then across.
  const closestApproachM = Math.min(
    previousClosestM ?? card.distanceM + card.lateralOffsetM,
    distanceM,
  );
  if (distanceM <= ARRIVAL_RADIUS_M || distanceM > closestApproachM + MAX_RETREAT_M) return null;
  return { card: { ...card, distanceM }, cardRoadPoint: null, closestApproachM };
}

function refreshReason(card: Card, arrivalAt: EpochMs, context: RadarContext): Reason | null {
  const sunset = context.getSunset(card.place, arrivalAt);
  // A sunset card keeps counting down when a faster drive moves the arrival before the window.
  if (card.reason?.kind === 'sunset' && arrivalAt <= sunset) {
    return { kind: 'sunset', minutesToSunset: getMinutesToSunset(arrivalAt, sunset) };
  }
  return getReason(card.place, arrivalAt, sunset);
}
