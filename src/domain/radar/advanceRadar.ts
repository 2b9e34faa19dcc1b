import { showNextCard } from './cardSelection';
import { updateCard } from './cardUpdate';
import { validateFix } from './fixValidation';
import type { RadarState } from './radarState';
import { resetPosition, migrateMatch, trackCar } from './carTracking';
import type { LocationFix, RadarContext, RadarResult } from './types';

/**
 * Applies one location fix. A dropped fix moves nothing; when it ends a batch, the batch still
 * announces from its newest accepted fix.
 */
export function advanceRadar(
  state: RadarState,
  fix: LocationFix,
  context: RadarContext,
): RadarResult {
  const result = applyFix(migrateMatch(state, context.network), fix, context);
  return context.isNewestFix ? chainResult(result, showNextCard(result.state, context)) : result;
}

function applyFix(state: RadarState, fix: LocationFix, context: RadarContext): RadarResult {
  const verdict = validateFix(state, fix, context.now);
  switch (verdict.kind) {
    case 'dropped':
      return { state, events: [] };
    case 'rejected':
      return { state: { ...state, rejectedFixes: verdict.fixes }, events: [] };
    case 'relocated':
      return acceptFixes(resetPosition(state), verdict.fixes, context);
    case 'accepted':
      return acceptFixes(state, [fix], context);
  }
}

function acceptFixes(
  state: RadarState,
  fixes: readonly LocationFix[],
  context: RadarContext,
): RadarResult {
  let result: RadarResult = { state, events: [] };
  for (const fix of fixes) {
    result = chainResult(result, trackCar(result.state, fix, context.network));
  }
  return chainResult(result, updateCard(result.state, context));
}

function chainResult(earlier: RadarResult, later: RadarResult): RadarResult {
  return { state: later.state, events: earlier.events.concat(later.events) };
}
