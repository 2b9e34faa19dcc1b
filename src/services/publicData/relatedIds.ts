import { z } from 'zod';

import {
  joinRelatedPlaces,
  type RelatedIdsByContentId,
} from '../../domain/places/joinRelatedPlaces';
import type { Listing } from '../../domain/places/listing';
import { DAY_MS, toKoreanTime } from '../../domain/time/koreanTime';
import type { SourceContext } from './pagedList';
import { parseRows } from './parseReply';
import { relatedRowSchema } from './replyRows';
import { createSingleFlight } from './singleFlight';

/** A month is published late, and an unpublished one is an empty success. */
const MONTHS_BACK = [2, 3, 4, 5, 6];
const MAX_AGE_MS = 30 * DAY_MS;
/** Returns any district in one page. */
const PAGE_SIZE = 10_000;
/** A reply can exceed 2 MB, and a city cell touches up to ten districts. */
const MAX_DISTRICTS_PER_AREA = 3;

const storedDistrictSchema = z.object({
  fetchedAt: z.number(),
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

  async function requestLatestRows(districtCode: string): Promise<unknown[]> {
    for (const monthCount of MONTHS_BACK) {
      const { rows } = await gateway.request('relatedList', {
        baseYm: toKoreanTime(clock.getNow()).subtract(monthCount, 'month').format('YYYYMM'),
        areaCd: districtCode.slice(0, 2),
        signguCd: districtCode,
        numOfRows: PAGE_SIZE,
        pageNo: 1,
      });
      if (rows.length > 0) return rows;
    }
    return [];
  }

  async function loadDistrict(districtCode: string, provinceListings: readonly Listing[]) {
    const cacheKey = `related:${districtCode}`;
    const stored = await cache.read(cacheKey, storedDistrictSchema);
    if (stored && clock.getNow() - stored.fetchedAt < MAX_AGE_MS) return stored.relatedIds;

    const rows = await requestLatestRows(districtCode).catch(() => null);
    if (!rows) return stored?.relatedIds ?? {};
    // Only the district's own province is certain to be stored when the ids are resolved.
    const relatedIds = joinRelatedPlaces(
      parseRows(rows, relatedRowSchema),
      districtCode,
      provinceListings.filter((row) => row.districtCode.startsWith(districtCode.slice(0, 2))),
    );
    await cache.write(cacheKey, { fetchedAt: clock.getNow(), relatedIds });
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
