import { getPlaceId, isMarket, type Listing } from '../../domain/places/listing';
import { parseMarketDays, removeMarketDays } from '../../domain/places/marketDays';
import type { Place } from '../../domain/places/place';
import { hasSunsetView, isSunsetViewpoint } from '../../domain/places/sunsetView';
import type { EpochMs } from '../../domain/time/koreanTime';
import type { OpeningInfo } from './openingInfo';

const PHOTO_CREDIT = '한국관광공사';

function getSource(listing: Listing): Place['source'] {
  if (listing.festival) return 'festival';
  if (isMarket(listing)) return 'market';
  return isSunsetViewpoint(listing) ? 'viewpoint' : 'tourism';
}

export function toPlace(
  listing: Listing,
  info: OpeningInfo | null | undefined,
  relatedListings: readonly Listing[],
  fetchedAt: EpochMs,
): Place {
  const source = getSource(listing);
  const { openInfo = '', closedInfo = '', fairDay = '' } = info ?? {};
  const fairDays = parseMarketDays(fairDay);
  return {
    placeId: getPlaceId(listing),
    source,
    name: removeMarketDays(listing.title),
    lat: listing.lat,
    lng: listing.lng,
    photoUrl: listing.photoUrl,
    photoCredit: PHOTO_CREDIT,
    isPhotoCropForbidden: listing.isPhotoCropForbidden,
    // The market days are the only opening information of some periodic markets.
    openInfo: openInfo || (fairDays ? fairDay : ''),
    closedInfo: closedInfo || undefined,
    marketDays:
      source === 'market'
        ? (parseMarketDays(listing.title) ?? fairDays ?? listing.marketDays)
        : undefined,
    festivalStart: listing.festival?.start,
    festivalEnd: listing.festival?.end,
    hasSunsetView: source === 'tourism' && hasSunsetView(listing),
    district: listing.district,
    relatedIds: relatedListings.map(getPlaceId),
    hintText: relatedListings[0]?.title,
    fetchedAt: new Date(fetchedAt).toISOString(),
  };
}
