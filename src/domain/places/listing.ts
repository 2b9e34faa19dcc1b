import { z } from 'zod';

/** A row of the tourism organization's lists that has a photo. It has no opening hours yet. */
export const listingSchema = z.object({
  contentId: z.string(),
  contentTypeId: z.string(),
  title: z.string(),
  lat: z.number(),
  lng: z.number(),
  photoUrl: z.string(),
  isPhotoCropForbidden: z.boolean(),
  /** `lclsSystm3`, whose first two and four characters are the broader classes. */
  classCode: z.string(),
  /** Five digits. */
  districtCode: z.string(),
  district: z.string().optional(),
  modifiedTime: z.string(),
  marketDays: z.array(z.number()).optional(),
  festival: z
    .object({
      start: z.string(),
      end: z.string(),
      isCancelled: z.boolean(),
    })
    .optional(),
});

export type Listing = z.infer<typeof listingSchema>;

export const CONTENT_TYPES = {
  attraction: '12',
  culture: '14',
  festival: '15',
  shopping: '38',
} as const;

/** Only the market class of the shopping type is requested. */
export function isMarket(listing: Listing): boolean {
  return listing.contentTypeId === CONTENT_TYPES.shopping;
}

/** A festival of the standard dataset shares the `contentId` of its venue. */
export function getPlaceId({ contentId, contentTypeId, festival }: Listing): string {
  const isAtVenue = festival && contentTypeId !== CONTENT_TYPES.festival;
  return isAtVenue ? `kto-${contentId}-${festival.start}` : `kto-${contentId}`;
}

/** Content ids are issued in sequence, and the best-known sights were registered first. */
export function compareByRegistration(first: Listing, second: Listing): number {
  return Number(first.contentId) - Number(second.contentId);
}
