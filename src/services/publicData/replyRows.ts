import { z } from 'zod';

import type { RelatedRow } from '../../domain/places/joinRelatedPlaces';
import { CONTENT_TYPES, type Listing } from '../../domain/places/listing';
import { parseMarketDays } from '../../domain/places/marketDays';
import type { StandardMarket } from '../../domain/places/mergeMarkets';
import type { StandardFestival } from '../../domain/places/venueFestivals';

const NO_ALTERATION_LICENCE = 'Type3';
/** Cancelled and postponed. */
const CANCELLED_PROGRESS_TYPES = ['취소', '행사연기'];

const requiredText = z.string().trim().min(1);
const optionalText = z.string().trim().catch('');
const numericId = z.coerce.string().regex(/^\d+$/);
// The providers write 0 or a point in the South China Sea for an unknown position.
const latitude = z.coerce.number().min(33).max(38.7);
const longitude = z.coerce.number().min(124.5).max(132);
const date = z
  .string()
  .transform((text) => text.trim().replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3'))
  .pipe(z.iso.date());
// The photo host serves both schemes, and phones block cleartext.
const photoUrl = requiredText
  .regex(/^https?:\/\//)
  .transform((url) => url.replace(/^http:/, 'https:'));

/** Returns the city or county of an address; a ward of a metropolitan city gives that city. */
function parseDistrict(address: string): string | undefined {
  const [province = '', municipality = ''] = address.split(/\s+/);
  if (/[시군]$/.test(municipality)) return municipality;
  // The wards of the merged province 전남광주 are those of 광주.
  return province.endsWith('시') ? `${province.replace(/^전남/, '').slice(0, 2)}시` : undefined;
}

const listFieldsSchema = z.object({
  contentid: numericId,
  contenttypeid: numericId,
  title: requiredText,
  mapy: latitude,
  mapx: longitude,
  firstimage: photoUrl,
  cpyrhtDivCd: optionalText,
  lclsSystm3: optionalText,
  lDongRegnCd: optionalText,
  lDongSignguCd: optionalText,
  addr1: optionalText,
  modifiedtime: optionalText,
});

function toListing(row: z.infer<typeof listFieldsSchema>): Listing {
  return {
    contentId: row.contentid,
    contentTypeId: row.contenttypeid,
    title: row.title,
    lat: row.mapy,
    lng: row.mapx,
    photoUrl: row.firstimage,
    isPhotoCropForbidden: row.cpyrhtDivCd === NO_ALTERATION_LICENCE,
    classCode: row.lclsSystm3,
    // Sejong's region code already has five digits.
    districtCode: (row.lDongRegnCd + row.lDongSignguCd).slice(0, 5),
    district: parseDistrict(row.addr1),
    modifiedTime: row.modifiedtime,
    marketDays:
      row.contenttypeid === CONTENT_TYPES.shopping ? parseMarketDays(row.title) : undefined,
  };
}

export const areaRowSchema = listFieldsSchema.transform(toListing);

export const festivalRowSchema = listFieldsSchema
  .extend({ eventstartdate: date, eventenddate: date, progresstype: optionalText })
  .refine((row) => row.eventstartdate <= row.eventenddate)
  .transform((row): Listing => ({
    ...toListing(row),
    festival: {
      start: row.eventstartdate,
      end: row.eventenddate,
      isCancelled: CANCELLED_PROGRESS_TYPES.includes(row.progresstype),
    },
  }));

/** Each content type names its fields differently. `usetimefestival` is the fee, not the hours. */
export const openingInfoRowSchema = z
  .object({
    usetime: optionalText,
    usetimeculture: optionalText,
    playtime: optionalText,
    opentime: optionalText,
    restdate: optionalText,
    restdateculture: optionalText,
    restdateshopping: optionalText,
    fairday: optionalText,
  })
  .transform((row) => ({
    openInfo: row.usetime || row.usetimeculture || row.playtime || row.opentime,
    closedInfo: row.restdate || row.restdateculture || row.restdateshopping,
    fairDay: row.fairday,
  }));

export const relatedRowSchema = z
  .object({
    tAtsNm: requiredText,
    rlteTatsNm: requiredText,
    rlteSignguCd: numericId,
    rlteRank: z.coerce.number(),
    // Leaves out restaurants and lodging, which are often named after a sight.
    rlteCtgryLclsNm: z.literal('관광지'),
  })
  .transform((row): RelatedRow => ({
    name: row.tAtsNm,
    relatedName: row.rlteTatsNm,
    relatedDistrictCode: row.rlteSignguCd,
    rank: row.rlteRank,
  }));

export const standardMarketRowSchema = z
  .object({ mrktNm: requiredText, mrktEstblCycle: optionalText, latitude, longitude })
  .transform((row): StandardMarket => ({
    name: row.mrktNm,
    lat: row.latitude,
    lng: row.longitude,
    marketDays: parseMarketDays(row.mrktEstblCycle),
  }));

export const standardFestivalRowSchema = z
  .object({
    fstvlNm: requiredText,
    opar: requiredText,
    fstvlStartDate: date,
    fstvlEndDate: date,
    latitude,
    longitude,
  })
  .refine((row) => row.fstvlStartDate <= row.fstvlEndDate)
  .transform((row): StandardFestival => ({
    name: row.fstvlNm,
    venue: row.opar,
    lat: row.latitude,
    lng: row.longitude,
    start: row.fstvlStartDate,
    end: row.fstvlEndDate,
  }));
