import { decodeCellIds } from '../../domain/progress/routeProgress';
import type { RouteId } from '../../domain/roads/types';
import type { AppThunk } from '../types';
import { selectDistanceByRoute } from './progressSelectors';

/** Returns the coverage cells of each route that has been driven, the active trip included. */
export const loadCoveredCellIds =
  (): AppThunk<Map<RouteId, Set<number>>> =>
  async (_dispatch, getState, { storage }) => {
    const state = getState();
    const cellChunks = state.trip.active
      ? await storage.activeTrip.readCellChunks(state.trip.active)
      : [];
    return new Map(
      Object.keys(selectDistanceByRoute(state)).map((routeId) => [
        routeId,
        new Set([
          ...decodeCellIds(state.progress[routeId]?.coveredCells ?? ''),
          ...cellChunks.flatMap((chunk) => chunk[routeId] ?? []),
        ]),
      ]),
    );
  };
