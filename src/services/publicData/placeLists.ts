import type { Bounds } from '../../domain/geo/types';
import { CONTENT_TYPES, type Listing, listingSchema } from '../../domain/places/listing';
import { standardMarketSchema } from '../../domain/places/mergeMarkets';
import { findProvinceCodes } from '../../domain/places/provinces';
import type { AreaLists } from '../../domain/places/selectAreaListings';
import { standardFestivalSchema } from '../../domain/places/venueFestivals';
import {
  DAY_MS,
  type EpochMs,
  getKoreanDate,
  getKoreanMidnight,
} from '../../domain/time/koreanTime';
import type { RequestParams } from './operations';
import { createPagedList, type PagedList, type SourceContext } from './pagedList';
import {
  areaRowSchema,
  festivalRowSchema,
  standardFestivalRowSchema,
  standardMarketRowSchema,
} from './replyRows';
import { waitForOptional } from './waitForOptional';

/** The shopping type is mostly chain shops, so only its market class is requested. */
const PROVINCE_FILTERS: (RequestParams & { contentTypeId: string })[] = [
  { contentTypeId: CONTENT_TYPES.attraction },
  { contentTypeId: CONTENT_TYPES.culture },
  { contentTypeId: CONTENT_TYPES.shopping, lclsSystm1: 'SH', lclsSystm2: 'SH06' },
];

/** By creation date, the one order that an edit between two pages does not change. */
const PAGING_ORDER = 'D';

/** The standard datasets are revised a few times a year. */
const STANDARD_DATA_MAX_AGE_MS = 7 * DAY_MS;

interface LoadedLists extends AreaLists {
  /** Why a province is missing from `listings`. */
  provinceErrors: unknown[];
}

/** A list that only adds to an area falls back to its stored copy, or to no rows. */
async function loadOptionalList<Row>(
  list: PagedList<Row>,
  freshAfter: EpochMs,
  provincesLoad: Promise<unknown>,
): Promise<Row[]> {
  const listLoad = list.load(freshAfter).catch(() => null);
  await provincesLoad;
  return (await waitForOptional(listLoad)) ?? list.readStored();
}

export function createPlaceLists(context: SourceContext) {
  const getToday = () => getKoreanDate(context.clock.getNow());

  const festivalList = createPagedList(context, {
    name: 'festivals',
    operation: 'festivalList',
    // Returns the events that end on or after this date, running ones included.
    getParams: () => ({ eventStartDate: getToday().replaceAll('-', ''), arrange: PAGING_ORDER }),
    replyRowSchema: festivalRowSchema,
    storedRowSchema: listingSchema,
  });
  const standardMarketList = createPagedList(context, {
    name: 'standardMarkets',
    operation: 'standardMarkets',
    replyRowSchema: standardMarketRowSchema,
    storedRowSchema: standardMarketSchema,
  });
  const standardFestivalList = createPagedList(context, {
    name: 'standardFestivals',
    operation: 'standardFestivals',
    replyRowSchema: standardFestivalRowSchema,
    storedRowSchema: standardFestivalSchema,
  });
  const listsByProvince = new Map<string, PagedList<Listing>[]>();

  function getProvinceLists(provinceCode: string): PagedList<Listing>[] {
    const lists =
      listsByProvince.get(provinceCode) ??
      PROVINCE_FILTERS.map((filter) =>
        createPagedList(context, {
          name: `${provinceCode}:${filter.contentTypeId}`,
          operation: 'areaList',
          getParams: () => ({ ...filter, lDongRegnCd: provinceCode, arrange: PAGING_ORDER }),
          replyRowSchema: areaRowSchema,
          storedRowSchema: listingSchema,
        }),
      );
    listsByProvince.set(provinceCode, lists);
    return lists;
  }

  async function loadProvince(provinceCode: string, freshAfter: EpochMs): Promise<Listing[]> {
    const lists = getProvinceLists(provinceCode);
    return (await Promise.all(lists.map((list) => list.load(freshAfter)))).flat();
  }

  return {
    /** Requests a tourism list once per Korean day, and again when it predates `freshAfter`. */
    async load(bounds: Bounds, freshAfter: EpochMs): Promise<LoadedLists> {
      const midnight = getKoreanMidnight(getToday());
      const tourismFreshAfter = Math.max(freshAfter, midnight);
      const standardFreshAfter = Math.max(freshAfter, midnight - STANDARD_DATA_MAX_AGE_MS);
      const provincesLoad = Promise.allSettled(
        findProvinceCodes(bounds).map((code) => loadProvince(code, tourismFreshAfter)),
      );
      const [provinces, festivals, standardMarkets, standardFestivals] = await Promise.all([
        provincesLoad,
        loadOptionalList(festivalList, tourismFreshAfter, provincesLoad),
        loadOptionalList(standardMarketList, standardFreshAfter, provincesLoad),
        loadOptionalList(standardFestivalList, standardFreshAfter, provincesLoad),
      ]);
      return {
        listings: provinces.flatMap((result) =>
          result.status === 'fulfilled' ? result.value : [],
        ),
        provinceErrors: provinces
          .filter((result) => result.status === 'rejected')
          .map((result): unknown => result.reason),
        festivals,
        standardMarkets,
        standardFestivals,
      };
    },

    async readStoredListings(bounds: Bounds): Promise<Listing[]> {
      const lists = findProvinceCodes(bounds).flatMap(getProvinceLists);
      return (await Promise.all(lists.map((list) => list.readStored()))).flat();
    },

    readStoredMarkets: () => standardMarketList.readStored(),
  };
}
