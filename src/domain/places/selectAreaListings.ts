import { getGridBounds, getGridKey, type GridKey } from '../geo/grid';
import type { Coordinate } from '../geo/types';
import { CORRIDOR_RADIUS_M } from '../radar/corridor';
import type { RoadNetwork } from '../roads/types';
import { DAY_MS, type EpochMs, getKoreanDate } from '../time/koreanTime';
import { compareByRegistration, getPlaceId, isMarket, type Listing } from './listing';
import { mergeMarkets, type StandardMarket } from './mergeMarkets';
import { hasSunsetView, isSunsetViewpoint } from './sunsetView';
import { listVenueFestivals, type StandardFestival } from './venueFestivals';

const MAX_LISTINGS_PER_AREA = 30;
/** Rows just outside a cell take part in its joins, so that neighbouring cells agree. */
const JOIN_MARGIN_DEG = 0.025;
/** An area is cached into tomorrow, which can be a Monday whose week ends six days later. */
const FESTIVAL_HORIZON_MS = 7 * DAY_MS;

/** Nature, history, landmarks, theme parks, and streets and villages. */
const SIGHT_CLASS_PATTERN = /^(NA|HS|VE01|VE02|VE04)/;
/** Local parks, resorts, halls, schools, sports, transport, spas and factories. */
const FACILITY_CLASS_PATTERN = /^(VE03|VE05|VE06|VE0704|VE08|VE09|VE1|EX05|EX06)/;

/** From the first choice to the last; a listing that matches none is a facility. */
const PRIORITY_TESTS: ((listing: Listing) => boolean)[] = [
  (listing) => listing.marketDays !== undefined || listing.festival !== undefined,
  isSunsetViewpoint,
  hasSunsetView,
  (listing) => isMarket(listing) || SIGHT_CLASS_PATTERN.test(listing.classCode),
  (listing) => !FACILITY_CLASS_PATTERN.test(listing.classCode),
  () => true,
];

export interface AreaLists {
  /** The attractions, cultural sites and markets of the provinces around the cell. */
  listings: readonly Listing[];
  festivals: readonly Listing[];
  standardMarkets: readonly StandardMarket[];
  standardFestivals: readonly StandardFestival[];
}

function compareByPriority(first: Listing, second: Listing): number {
  const getPriority = (listing: Listing) => PRIORITY_TESTS.findIndex((test) => test(listing));
  return getPriority(first) - getPriority(second) || compareByRegistration(first, second);
}

function joinLists(lists: AreaLists, gridKey: GridKey, now: EpochMs): Listing[] {
  const { west, south, east, north } = getGridBounds(gridKey);
  const isNearCell = ({ lat, lng }: Coordinate) =>
    lat > south - JOIN_MARGIN_DEG &&
    lat < north + JOIN_MARGIN_DEG &&
    lng > west - JOIN_MARGIN_DEG &&
    lng < east + JOIN_MARGIN_DEG;
  const today = getKoreanDate(now);
  const horizonDate = getKoreanDate(now + FESTIVAL_HORIZON_MS);
  const endsSoon = ({ end }: { end: string }) => today <= end && end <= horizonDate;

  const places = mergeMarkets(
    lists.listings.filter(isNearCell),
    lists.standardMarkets.filter(isNearCell),
  );
  const standardFestivals = lists.standardFestivals.filter(isNearCell).filter(endsSoon);
  return [
    ...places,
    ...lists.festivals.filter(
      ({ festival }) => festival && !festival.isCancelled && endsSoon(festival),
    ),
    ...listVenueFestivals(standardFestivals, lists.festivals, places),
  ];
}

/** Chooses the roadside listings of a cell that are worth a request for their opening hours. */
export function selectAreaListings(
  lists: AreaLists,
  gridKey: GridKey,
  roadNetwork: RoadNetwork,
  now: EpochMs,
): Listing[] {
  const candidates = joinLists(lists, gridKey, now)
    .filter((listing) => getGridKey(listing) === gridKey)
    .sort(compareByPriority);
  const listingsById = new Map<string, Listing>();
  for (const listing of candidates) {
    if (listingsById.size === MAX_LISTINGS_PER_AREA) break;
    if (roadNetwork.findNearbyEdges(listing, CORRIDOR_RADIUS_M).length > 0) {
      listingsById.set(getPlaceId(listing), listing);
    }
  }
  return [...listingsById.values()];
}
