import { Mutex } from 'async-mutex';

import { getGridBounds, getGridKey, type GridKey } from '../../domain/geo/grid';
import { hasOpeningInfo } from '../../domain/hours/openingStatus';
import { getPlaceId, type Listing } from '../../domain/places/listing';
import { mergeMarkets } from '../../domain/places/mergeMarkets';
import type { Place } from '../../domain/places/place';
import { selectAreaListings } from '../../domain/places/selectAreaListings';
import type { RoadNetwork } from '../../domain/roads/types';
import type { EpochMs } from '../../domain/time/koreanTime';
import type { PlaceSource } from '../interfaces/dataSources';
import { loadOpeningInfo, readOpeningInfo } from './openingInfo';
import type { SourceContext } from './pagedList';
import { createPlaceLists } from './placeLists';
import { createRelatedIdLoader } from './relatedIds';
import { createSingleFlight } from './singleFlight';
import { toPlace } from './toPlace';
import { waitForOptional } from './waitForOptional';

type PlaceLoader = Omit<PlaceSource, 'discardPendingLoads'>;

/** Keeps no reply in memory: all state is in `context.cache`, which can be cleared at any time. */
function createPlaceLoader(context: SourceContext, roadNetwork: RoadNetwork): PlaceLoader {
  const placeLists = createPlaceLists(context);
  const loadRelatedIds = createRelatedIdLoader(context);
  const shareLoad = createSingleFlight<Place[]>();
  const openingInfoQueue = new Mutex();

  async function loadListings(gridKey: GridKey, freshAfter: EpochMs) {
    const lists = await placeLists.load(getGridBounds(gridKey), freshAfter);
    // Province bounds overlap, so a failed province matters when no other covers the cell.
    if (
      lists.provinceErrors.length > 0 &&
      !lists.listings.some((listing) => getGridKey(listing) === gridKey)
    ) {
      throw lists.provinceErrors[0];
    }
    return {
      provinceListings: lists.listings,
      areaListings: selectAreaListings(lists, gridKey, roadNetwork, context.clock.getNow()),
    };
  }

  async function loadArea(gridKey: GridKey, freshAfter: EpochMs): Promise<Place[]> {
    // Joining the queue at once serves the cells in call order, whichever list arrives first.
    const turn = openingInfoQueue.acquire();
    const listingsLoad = loadListings(gridKey, freshAfter);
    const openingInfoLoad = listingsLoad
      .then(({ areaListings }) => loadOpeningInfo(context, areaListings, turn))
      .finally(() => void turn.then((release) => release()));
    const relatedIdsLoad = listingsLoad
      .then(({ areaListings, provinceListings }) => loadRelatedIds(areaListings, provinceListings))
      .catch(() => null);

    const infoByContentId = await openingInfoLoad;
    const relatedIdsByContentId = await waitForOptional(relatedIdsLoad);
    const { areaListings, provinceListings } = await listingsLoad;
    const listingsByContentId = new Map(provinceListings.map((row) => [row.contentId, row]));
    const findRelatedListings = ({ contentId }: Listing) =>
      (relatedIdsByContentId?.get(contentId) ?? []).flatMap(
        (relatedId) => listingsByContentId.get(relatedId) ?? [],
      );
    const now = context.clock.getNow();
    return areaListings
      .map((row) => toPlace(row, infoByContentId.get(row.contentId), findRelatedListings(row), now))
      .filter(hasOpeningInfo);
  }

  return {
    fetchArea: (gridKey, freshAfter = 0) =>
      shareLoad(`${gridKey}@${freshAfter}`, () => loadArea(gridKey, freshAfter)),

    async findRelatedPlaces(place) {
      if (place.relatedIds.length === 0) return [];
      const listings = await placeLists.readStoredListings(getGridBounds(getGridKey(place)));
      const relatedListings = mergeMarkets(
        listings.filter((listing) => place.relatedIds.includes(getPlaceId(listing))),
        await placeLists.readStoredMarkets(),
      );
      const now = context.clock.getNow();
      return Promise.all(
        place.relatedIds
          .flatMap((placeId) => relatedListings.find((row) => getPlaceId(row) === placeId) ?? [])
          .map(async (row) => toPlace(row, await readOpeningInfo(context, row), [], now)),
      );
    },
  };
}

export function createPlaceSource(context: SourceContext, roadNetwork: RoadNetwork): PlaceSource {
  let currentLoader = createGuardedLoader();

  /** Returns a loader that writes to the cache only while it is `currentLoader`. */
  function createGuardedLoader(): PlaceLoader {
    async function write(key: string, value: unknown): Promise<void> {
      if (loader === currentLoader) await context.cache.write(key, value);
    }
    const loader = createPlaceLoader(
      { ...context, cache: { ...context.cache, write } },
      roadNetwork,
    );
    return loader;
  }

  return {
    fetchArea: (gridKey, freshAfter) => currentLoader.fetchArea(gridKey, freshAfter),
    findRelatedPlaces: (place) => currentLoader.findRelatedPlaces(place),
    discardPendingLoads() {
      currentLoader = createGuardedLoader();
    },
  };
}
