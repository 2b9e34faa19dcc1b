import { z } from 'zod';

import { getDistanceM } from '../geo/distance';
import { compareByRegistration, isMarket, type Listing } from './listing';
import { haveOverlappingName, listAliases } from './matchNames';

/** A row of the traditional-market dataset. A daily market has no `marketDays`. */
export const standardMarketSchema = z.object({
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  marketDays: z.array(z.number()).optional(),
});

export type StandardMarket = z.infer<typeof standardMarketSchema>;

/** Rows this close are one market, whatever their names. */
const SAME_SITE_RADIUS_M = 50;
const SAME_NAME_RADIUS_M = 300;
const JOIN_RADIUS_M = 500;

const GENERIC_WORD_PATTERN = /전통|재래|공설|상설|정기|민속|종합|향토|오일|5일|(?:시장|장터|장)$/g;

function haveSimilarName(firstName: string, secondName: string): boolean {
  const listStems = (name: string) =>
    listAliases(name).map((alias) => alias.replace(GENERIC_WORD_PATTERN, ''));
  return haveOverlappingName(listStems(firstName), listStems(secondName));
}

function findStandardMarket(market: Listing, standardMarkets: readonly StandardMarket[]) {
  const candidates = standardMarkets
    .filter((row) => getDistanceM(market, row) <= JOIN_RADIUS_M)
    .sort((first, second) => getDistanceM(market, first) - getDistanceM(market, second));
  return (
    candidates.find((row) => haveSimilarName(market.title, row.name)) ??
    candidates.find((row) => getDistanceM(market, row) <= SAME_SITE_RADIUS_M)
  );
}

function isSameMarket(first: Listing, second: Listing): boolean {
  const distanceM = getDistanceM(first, second);
  if (distanceM > JOIN_RADIUS_M) return false;
  return (
    distanceM <= SAME_SITE_RADIUS_M ||
    (distanceM <= SAME_NAME_RADIUS_M && haveSimilarName(first.title, second.title)) ||
    (first.marketDays !== undefined && first.marketDays.join() === second.marketDays?.join())
  );
}

/** A stable sort that moves the markets with `marketDays` to the front. */
function sortPeriodicFirst(markets: Listing[]): Listing[] {
  return markets.sort((first, second) => Number(!first.marketDays) - Number(!second.marketDays));
}

/**
 * Gives each market the days of the standard dataset, unless its title states them, and keeps one
 * row of a market that has several. Other listings pass through.
 */
export function mergeMarkets(
  listings: readonly Listing[],
  standardMarkets: readonly StandardMarket[],
): Listing[] {
  const titledFirst = sortPeriodicFirst(listings.filter(isMarket).sort(compareByRegistration));
  const markets = sortPeriodicFirst(
    titledFirst.map((market) => ({
      ...market,
      marketDays: market.marketDays ?? findStandardMarket(market, standardMarkets)?.marketDays,
    })),
  );
  return [
    ...listings.filter((listing) => !isMarket(listing)),
    ...markets.filter(
      (market, index) => markets.findIndex((other) => isSameMarket(market, other)) === index,
    ),
  ];
}
