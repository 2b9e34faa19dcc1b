import { Mutex } from 'async-mutex';
import { z } from 'zod';

import {
  joinRelatedPlaces,
  type RelatedIdsByContentId,
} from '../../domain/places/joinRelatedPlaces';
import type { Listing } from '../../domain/places/listing';
import { DAY_MS, getKoreanDate, toKoreanTime } from '../../domain/time/koreanTime';
import type { SourceContext } from './pagedList';
import { parseRows } from './parseReply';
import { relatedRowSchema } from './replyRows';
import { createSingleFlight } from './singleFlight';

/** A month is published late, and an unpublished one is an empty success. */
const MONTHS_BACK = [2, 3, 4, 5, 6];
const MAX_AGE_MS = 30 * DAY_MS;
const EMPTY_MAX_AGE_MS = DAY_MS;
/** Returns any district in one page. */
const PAGE_SIZE = 10_000;
/** A reply can exceed 2 MB, and a city cell touches up to ten districts. */
const MAX_DISTRICTS_PER_AREA = 3;

const MONTH_CACHE_KEY = 'related:month';
const storedMonthSchema = z.object({ checkedOn: z.string(), baseYm: z.string() });

const storedDistrictSchema = z.object({
  expiresAt: z.number(),
  relatedIds: z.record(z.string(), z.array(z.string())),
});

/** Returns the districts that hold the most of `listings`. */
function selectDistrictCodes(listings: readonly Listing[]): string[] {
  const countsByCode = new Map<string, number>();
  for (const { districtCode } of listings) {
    countsByCode.set(districtCode, (countsByCode.get(districtCode) ?? 0) + 1);
  }
  return [...countsByCode]
    .filter(([districtCode]) => /^\d{5}$/.test(districtCode))
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, MAX_DISTRICTS_PER_AREA)
    .map(([districtCode]) => districtCode);
}

export function createRelatedIdLoader({ gateway, cache, clock }: SourceContext) {
  const shareLoad = createSingleFlight<RelatedIdsByContentId>();
  const requestQueue = new Mutex();

  async function requestRows(districtCode: string, baseYm: string): Promise<unknown[]> {
    const { rows } = await gateway.request('relatedList', {
      baseYm,
      areaCd: districtCode.slice(0, 2),
      signguCd: districtCode,
      numOfRows: PAGE_SIZE,
      pageNo: 1,
    });
    return rows;
  }

  /** The first district of a day searches for the latest published month; the others reuse it. */
  async function requestLatestRows(districtCode: string): Promise<unknown[]> {
    const today = getKoreanDate(clock.getNow());
    const storedMonth = await cache.read(MONTH_CACHE_KEY, storedMonthSchema);
    if (storedMonth?.checkedOn === today) return requestRows(districtCode, storedMonth.baseYm);

    const months = MONTHS_BACK.map((monthCount) =>
      toKoreanTime(clock.getNow()).subtract(monthCount, 'month').format('YYYYMM'),
    );
    for (const baseYm of months) {
      const rows = await requestRows(districtCode, baseYm);
      if (rows.length === 0) continue;
      await cache.write(MONTH_CACHE_KEY, { checkedOn: today, baseYm });
      return rows;
    }
    await cache.write(MONTH_CACHE_KEY, { checkedOn: today, baseYm: months[0] });
    return [];
  }

  async function loadDistrict(districtCode: string, provinceListings: readonly Listing[]) {
    const cacheKey = `related:${districtCode}`;
    const stored = await cache.read(cacheKey, storedDistrictSchema);
    if (stored && clock.getNow() < stored.expiresAt) return stored.relatedIds;

    const rows = await requestQueue
      .runExclusive(() => requestLatestRows(districtCode))
      .catch(() => null);
    if (!rows) return stored?.relatedIds ?? {};
    // Only the district's own province is certain to be stored when the ids are resolved.
    const relatedIds = joinRelatedPlaces(
      parseRows(rows, relatedRowSchema),
      districtCode,
      provinceListings.filter((row) => row.districtCode.startsWith(districtCode.slice(0, 2))),
    );
    const expiresAt = clock.getNow() + (rows.length > 0 ? MAX_AGE_MS : EMPTY_MAX_AGE_MS);
    await cache.write(cacheKey, { expiresAt, relatedIds });
    return relatedIds;
  }

  /** Never rejects: a district that cannot be loaded has no related places. */
  return async function loadRelatedIds(
    areaListings: readonly Listing[],
    provinceListings: readonly Listing[],
  ): Promise<Map<string, string[]>> {
    const districts = await Promise.all(
      selectDistrictCodes(areaListings).map((districtCode) =>
        shareLoad(districtCode, () => loadDistrict(districtCode, provinceListings)),
      ),
    );
    return new Map(districts.flatMap((relatedIds) => Object.entries(relatedIds)));
  };
}
