import { z } from 'zod';

import { getDistanceM } from '../geo/distance';
import type { Listing } from './listing';
import { haveOverlappingName, listAliases } from './matchNames';

/** A row of the standard festival dataset, which has no photo and no hours. */
export const standardFestivalSchema = z.object({
  name: z.string(),
  venue: z.string(),
  lat: z.number(),
  lng: z.number(),
  start: z.string(),
  end: z.string(),
});

export type StandardFestival = z.infer<typeof standardFestivalSchema>;

const VENUE_RADIUS_M = 1000;
/** The two providers can locate one festival at different ends of a town. */
const SAME_NAME_RADIUS_M = 10_000;

const EDITION_PATTERN = /제?\s?\d+\s?회|20\d\d년?/g;

const listFestivalNames = (name: string) => listAliases(name.replace(EDITION_PATTERN, ''));

function isSameFestival(row: StandardFestival, listing: Listing): boolean {
  const distanceM = getDistanceM(row, listing);
  if (!listing.festival || distanceM > SAME_NAME_RADIUS_M) return false;
  return (
    (distanceM <= VENUE_RADIUS_M && listing.festival.end === row.end) ||
    haveOverlappingName(listFestivalNames(row.name), listFestivalNames(listing.title))
  );
}

function findVenue(row: StandardFestival, listings: readonly Listing[]): Listing | undefined {
  const venueNames = listAliases(row.venue.replace(/일원|일대/g, ''));
  return listings
    .filter((listing) => getDistanceM(row, listing) <= VENUE_RADIUS_M)
    .sort((first, second) => getDistanceM(row, first) - getDistanceM(row, second))
    .find((listing) => haveOverlappingName(venueNames, listAliases(listing.title)));
}

/**
 * Returns the standard festivals that the tourism organization does not list itself and that are
 * held at one of `venues`. Each takes the position, photo and hours of its venue.
 */
export function listVenueFestivals(
  standardFestivals: readonly StandardFestival[],
  tourismFestivals: readonly Listing[],
  venues: readonly Listing[],
): Listing[] {
  return standardFestivals.flatMap((row) => {
    const venue = findVenue(row, venues);
    if (!venue || tourismFestivals.some((listing) => isSameFestival(row, listing))) return [];
    const festival = { start: row.start, end: row.end, isCancelled: false };
    return [{ ...venue, title: row.name, marketDays: undefined, festival }];
  });
}
