import type { EpochMs } from '../time/koreanTime';
import type { RadarState } from './radarState';

export function clearCard(state: RadarState): RadarState {
  return { ...state, card: null, cardRoadPoint: null, closestApproachM: null };
}

export function dismissCard(state: RadarState, now: EpochMs): RadarState {
  return state.card ? { ...clearCard(state), dismissedAt: now } : state;
}

/** Protects the card from replacement, and lets it leave the road with the car. */
export function markCardGoing(state: RadarState): RadarState {
  return state.card ? { ...state, card: { ...state.card, isGoing: true } } : state;
}
