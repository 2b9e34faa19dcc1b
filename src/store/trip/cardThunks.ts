import { dismissCard, markCardGoing } from '../../domain/radar/cardActions';
import { setOutcome } from '../../domain/trips/tripLog';
import { enqueueWrite } from '../enqueueWrite';
import type { AppThunk } from '../types';
import { stopAnnouncements } from './announcements';
import { checkpointTrip } from './checkpoint';

// Each action names its place, so that a late tap never lands on the next card.

/** Records one visit, however often it is dispatched. */
export const goToCardPlace = (placeId: string): AppThunk =>
  enqueueWrite(async (dispatch, getState, { clock }) => {
    const { active, log } = getState().trip;
    const place = active?.radar.card?.place;
    if (!active || place?.placeId !== placeId) return;
    const isVisited = log.visits.some((visit) => visit.place.placeId === placeId);
    const visits = isVisited ? log.visits : [...log.visits, { place, at: clock.getNow() }];
    await dispatch(
      checkpointTrip(
        { ...active, radar: markCardGoing(active.radar) },
        { ...setOutcome(log, placeId, 'going'), visits },
      ),
    );
  });

export const dismissCardPlace = (placeId: string): AppThunk =>
  enqueueWrite(async (dispatch, getState, { clock }) => {
    const { active, log } = getState().trip;
    if (active?.radar.card?.place.placeId !== placeId) return;
    await dispatch(
      checkpointTrip(
        { ...active, radar: dismissCard(active.radar, clock.getNow()) },
        setOutcome(log, placeId, 'dismissed'),
      ),
    );
    await dispatch(stopAnnouncements());
  });
