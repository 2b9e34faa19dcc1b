import { listCoverageCellIds } from '../progress/coverage';
import type { EdgeSpan, RoadNetwork, RouteId } from '../roads/types';
import type { RadarState } from './radarState';
import type { Step } from './step';
import type { RadarEvent } from './types';

interface MatchedStep {
  step: Step;
  speedKmh: number;
  /** The route that the end of the step lies on, if any. */
  routeId: RouteId | null;
  drivenSpans: readonly EdgeSpan[];
}

/** Returns the track points and the progress of a step that began in the state `before`. */
export function createStepEvents(
  before: RadarState,
  { step, speedKmh, routeId, drivenSpans }: MatchedStep,
  network: RoadNetwork,
): RadarEvent[] {
  const events: RadarEvent[] = [];
  // A first fix can be far off, so it enters the track only with the step that confirms it.
  if (!before.anchor?.isRecorded) {
    const point = { ...step.from, speedKmh, routeId: drivenSpans[0]?.edge.routeId ?? null };
    events.push({ type: 'pointRecorded', point, distanceM: 0 });
  }

  const drivenM = drivenSpans.reduce((totalM, span) => totalM + getSpanLengthM(span), 0);
  // After an unconfirmed step, the spans reach back over a step that is already recorded.
  const isAlongRoad = drivenM > 0 && before.match?.status !== 'unconfirmed';
  events.push({
    type: 'pointRecorded',
    point: { ...step.to, speedKmh, routeId },
    distanceM: isAlongRoad ? drivenM : step.distanceM,
  });

  for (const span of drivenSpans) {
    const distanceM = getSpanLengthM(span);
    if (distanceM === 0) continue;
    const cellIds = listCoverageCellIds(network, span);
    events.push({ type: 'routeDriven', routeId: span.edge.routeId, distanceM, cellIds });
  }
  return events;
}

function getSpanLengthM({ fromOffsetM, toOffsetM }: EdgeSpan): number {
  return Math.abs(toOffsetM - fromOffsetM);
}
