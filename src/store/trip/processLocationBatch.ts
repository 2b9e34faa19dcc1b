import { getBoundsAround } from '../../domain/geo/distance';
import { listGridKeys } from '../../domain/geo/grid';
import { advanceRadar } from '../../domain/radar/advanceRadar';
import { isParked } from '../../domain/radar/motion';
import type { LocationFix, RadarContext } from '../../domain/radar/types';
import { MINUTE_MS, type EpochMs } from '../../domain/time/koreanTime';
import { applyEventToTrip, type ActiveTrip } from '../../domain/trips/activeTrip';
import { applyEventToLog, type TripLog } from '../../domain/trips/tripLog';
import { enqueueWrite } from '../enqueueWrite';
import { fetchStaleAreas, restoreAreas } from '../places/areaThunks';
import { selectAreaPlaces, selectSunset } from '../places/placeSelectors';
import { selectSettings } from '../settings/settingsSlice';
import type { AppThunk, RootState, ThunkContext } from '../types';
import { announceCardChange } from './announcements';
import { checkpointTrip } from './checkpoint';
import { selectAnnouncedPlaceIds, selectCard, selectRadar, tripUpdated } from './tripSlice';

/** Cached areas this near are in memory before the radar knows which way the car is heading. */
const RESTORE_RADIUS_M = 10_000;

function createRadarContext(state: RootState, { roadNetwork, clock }: ThunkContext): RadarContext {
  const announcedPlaceIds = selectAnnouncedPlaceIds(state);
  return {
    network: roadNetwork,
    now: clock.getNow(),
    isNewestFix: false,
    enabledCategories: selectSettings(state).categories,
    getAreaPlaces: (gridKey) => selectAreaPlaces(state, gridKey),
    getSunset: (coordinate, at) => selectSunset(state, coordinate, at),
    isAnnounced: (placeId) => announcedPlaceIds.has(placeId),
  };
}

const getEpochMinute = (at: EpochMs) => Math.floor(at / MINUTE_MS);

/** A dropped fix changes nothing, and a parked car's position is stored once a minute. */
function isCheckpointDue(
  { trip: previous }: RootState,
  { radar, openTrackChunk }: ActiveTrip,
  log: TripLog,
  fixAt: EpochMs,
): boolean {
  if (previous.isCheckpointFailing || log !== previous.log) return true;
  if (openTrackChunk !== previous.active?.openTrackChunk) return true;
  if (radar === previous.active.radar) return false;
  const previousFixAt = previous.active.radar.position?.at ?? 0;
  return !isParked(radar, fixAt) || getEpochMinute(fixAt) !== getEpochMinute(previousFixAt);
}

/** `fixes` are oldest first. */
const recordFixes =
  (fixes: LocationFix[]): AppThunk =>
  async (dispatch, getState, thunkContext) => {
    let { active: activeTrip, log } = getState().trip;
    const newestFix = fixes.at(-1);
    if (activeTrip?.trip.state !== 'active' || !newestFix) return;

    const nearbyGridKeys = listGridKeys(getBoundsAround(newestFix, RESTORE_RADIUS_M));
    await dispatch(restoreAreas([...activeTrip.radar.gridKeys, ...nearbyGridKeys]));

    const context = createRadarContext(getState(), thunkContext);
    for (const fix of fixes) {
      const step = advanceRadar(activeTrip.radar, fix, {
        ...context,
        isNewestFix: fix === newestFix,
      });
      activeTrip = { ...activeTrip, radar: step.state };
      for (const event of step.events) {
        activeTrip = applyEventToTrip(activeTrip, event, fix.at);
        log = applyEventToLog(log, event);
      }
    }
    if (isCheckpointDue(getState(), activeTrip, log, newestFix.at)) {
      await dispatch(checkpointTrip(activeTrip, log));
    } else if (activeTrip.radar !== selectRadar(getState())) {
      dispatch(tripUpdated({ activeTrip, log }));
    }
    void dispatch(fetchStaleAreas(activeTrip.radar.gridKeys));
  };

/**
 * The one path for a location fix, from the watcher, the background task and the replay. It needs
 * no screen, never waits for the network, and resolves once the trip is stored and any speech ends.
 */
export const processLocationBatch =
  (fixes: readonly LocationFix[]): AppThunk =>
  async (dispatch, getState) => {
    const { previousCard, card } = await dispatch(
      enqueueWrite(async () => {
        const previousCard = selectCard(getState());
        await dispatch(recordFixes(orderFixes(fixes)));
        return { previousCard, card: selectCard(getState()) };
      }),
    );
    if (card?.place.placeId !== previousCard?.place.placeId) {
      await dispatch(announceCardChange(card));
    }
  };

/** Oldest first, with one fix for each timestamp. */
function orderFixes(fixes: readonly LocationFix[]): LocationFix[] {
  return [...fixes]
    .sort((first, second) => first.at - second.at)
    .filter((fix, index, sortedFixes) => fix.at !== sortedFixes[index - 1]?.at);
}
