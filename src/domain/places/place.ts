import { z } from 'zod';

export const placeSchema = z.object({
  placeId: z.string(),
  source: z.enum(['tourism', 'market', 'festival', 'viewpoint']),
  name: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** Empty when the provider has no photo. */
  photoUrl: z.string(),
  photoCredit: z.string().optional(),
  /** The photo's licence forbids alteration, so it is shown whole and never cropped. */
  isPhotoCropForbidden: z.boolean().optional(),
  /** The provider's opening-hours text; empty when there is none. */
  openInfo: z.string(),
  /** The provider's closed-day text. */
  closedInfo: z.string().optional(),
  /** Days of the month; only the last digit of each is significant. */
  marketDays: z.array(z.number().int()).optional(),
  festivalStart: z.iso.date().optional(),
  festivalEnd: z.iso.date().optional(),
  hasSunsetView: z.boolean().optional(),
  /** The city or county, in Hangul, such as "동해시". */
  district: z.string().optional(),
  /** Places that the same visitors looked for, highest rank first. */
  relatedIds: z.array(z.string()),
  /** The name of the top-ranked related place; present only when the provider lists one. */
  hintText: z.string().optional(),
  /** ISO 8601. */
  fetchedAt: z.string(),
});

export type Place = z.infer<typeof placeSchema>;

export const CATEGORIES = ['market', 'sunset', 'festival', 'attraction'] as const;

export const categorySchema = z.enum(CATEGORIES);

export type Category = z.infer<typeof categorySchema>;

/** Why a place is only possible now. */
export const reasonSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('marketDay') }),
  /** `minutesToSunset` is counted from arrival. */
  z.object({ kind: z.literal('sunset'), minutesToSunset: z.number() }),
  /** `endWeekday` is 0 for Sunday to 6 for Saturday. */
  z.object({ kind: z.literal('festivalEnding'), endWeekday: z.number(), endsToday: z.boolean() }),
]);

export type Reason = z.infer<typeof reasonSchema>;

const CATEGORY_BY_SOURCE = {
  tourism: 'attraction',
  market: 'market',
  festival: 'festival',
  viewpoint: 'sunset',
} as const;

/** An attraction with a sunset view is a sunset spot while its `reason` is the sunset. */
export function getCategory(place: Place, reason: Reason | null = null): Category {
  return reason?.kind === 'sunset' ? 'sunset' : CATEGORY_BY_SOURCE[place.source];
}
