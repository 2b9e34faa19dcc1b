import { z } from 'zod';

import type { RadarEvent } from '../radar/types';
import { announcementSchema, visitSchema, type Announcement } from './trip';

/** What a trip announced and visited. It changes with the card, not with each fix. */
export const tripLogSchema = z.object({
  announcements: z.array(announcementSchema),
  visits: z.array(visitSchema),
});

export type TripLog = z.infer<typeof tripLogSchema>;

export const EMPTY_TRIP_LOG: TripLog = { announcements: [], visits: [] };

type Outcome = Announcement['outcome'];

/** An outcome replaces only a weaker one: a saved place stays saved once it is passed. */
const OUTCOMES_WEAKEST_FIRST: Outcome[] = ['pending', 'passed', 'dismissed', 'saved', 'going'];

export function setOutcome(log: TripLog, placeId: string, outcome: Outcome): TripLog {
  const rank = OUTCOMES_WEAKEST_FIRST.indexOf(outcome);
  const announcements = log.announcements.map((announcement) =>
    announcement.placeId === placeId && OUTCOMES_WEAKEST_FIRST.indexOf(announcement.outcome) < rank
      ? { ...announcement, outcome }
      : announcement,
  );
  return { ...log, announcements };
}

/** Marks every pending announcement as passed, except that of `shownPlaceId`. */
export function closeAnnouncements(log: TripLog, shownPlaceId?: string): TripLog {
  return log.announcements
    .filter(({ placeId, outcome }) => outcome === 'pending' && placeId !== shownPlaceId)
    .reduce((closedLog, { placeId }) => setOutcome(closedLog, placeId, 'passed'), log);
}

/** Returns `log` itself when `event` does not concern the card. */
export function applyEventToLog(log: TripLog, event: RadarEvent): TripLog {
  if (event.type === 'cardPassed') return setOutcome(log, event.placeId, 'passed');
  if (event.type !== 'cardShown') return log;
  const { place, reason, etaMin, shownAt } = event.card;
  const announcement: Announcement = {
    placeId: place.placeId,
    reason,
    etaMin,
    shownAt,
    outcome: 'pending',
  };
  return { ...log, announcements: [...log.announcements, announcement] };
}
