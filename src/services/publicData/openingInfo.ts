import { z } from 'zod';

import type { Listing } from '../../domain/places/listing';
import type { SourceContext } from './pagedList';
import { parseRows } from './parseReply';
import { hasFailureKind } from './publicDataError';
import { openingInfoRowSchema } from './replyRows';

const openingInfoSchema = z.object({
  /** Of the list row when these texts were requested. */
  modifiedTime: z.string(),
  openInfo: z.string(),
  closedInfo: z.string(),
  fairDay: z.string(),
});

export type OpeningInfo = z.infer<typeof openingInfoSchema>;

const EMPTY_TEXTS = { openInfo: '', closedInfo: '', fairDay: '' };

const getCacheKey = ({ contentId }: Listing) => `hours:${contentId}`;

export function readOpeningInfo({ cache }: SourceContext, listing: Listing) {
  return cache.read(getCacheKey(listing), openingInfoSchema);
}

/** An empty reply is stored too, so that it is not requested again. */
async function requestOpeningInfo({ gateway, cache }: SourceContext, listing: Listing) {
  const { contentId, contentTypeId, modifiedTime } = listing;
  const { rows } = await gateway.request('openingInfo', { contentId, contentTypeId });
  const [texts = EMPTY_TEXTS] = parseRows(rows, openingInfoRowSchema);
  const info: OpeningInfo = { ...texts, modifiedTime };
  await cache.write(getCacheKey(listing), info);
  return info;
}

/**
 * A resolved area is cached for a day, so it must not hide an outage: true when no place has an
 * answer, or when over a quarter (and more than one) have none and a retry can still get it.
 */
function isOutage(errors: readonly unknown[], listingCount: number): boolean {
  const retryableErrors = errors.filter(
    (error) => !hasFailureKind(error, 'quotaSpent', 'badRequest'),
  );
  return errors.length === listingCount || retryableErrors.length > Math.max(1, listingCount / 4);
}

/**
 * Returns the opening information of a whole cell by `contentId`. It requests what is not stored
 * or has been modified since, and only after `turn` resolves.
 */
export async function loadOpeningInfo(
  context: SourceContext,
  listings: readonly Listing[],
  turn: Promise<unknown>,
): Promise<Map<string, OpeningInfo>> {
  // A festival shares the content id of its venue.
  const uniqueListings = [...new Map(listings.map((row) => [row.contentId, row])).values()];
  const infoByContentId = new Map<string, OpeningInfo>();
  for (const listing of uniqueListings) {
    const stored = await readOpeningInfo(context, listing);
    if (stored) infoByContentId.set(listing.contentId, stored);
  }

  const outdatedListings = uniqueListings.filter(
    ({ contentId, modifiedTime }) => infoByContentId.get(contentId)?.modifiedTime !== modifiedTime,
  );
  if (outdatedListings.length === 0) return infoByContentId;

  await turn;
  const errors: unknown[] = [];
  await Promise.all(
    outdatedListings.map(async (listing) => {
      try {
        infoByContentId.set(listing.contentId, await requestOpeningInfo(context, listing));
      } catch (error) {
        if (!infoByContentId.has(listing.contentId)) errors.push(error);
      }
    }),
  );
  if (isOutage(errors, uniqueListings.length)) throw errors[0];
  return infoByContentId;
}
