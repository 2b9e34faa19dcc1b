import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import { z } from 'zod';

import { parseMarketDays } from '../../src/domain/places/marketDays';
import type { Place } from '../../src/domain/places/place';
import { createPlace } from '../fixtures/createPlace';
import { getReferencePath } from './referenceData';

const MARKET_CONTENT_TYPE_ID = '38';

const placeRowSchema = z.object({
  contentid: z.string(),
  contenttypeid: z.string(),
  title: z.string(),
  mapx: z.coerce.number(),
  mapy: z.coerce.number(),
  firstimage: z.string(),
});

const hoursRowSchema = z.object({ contentid: z.string(), hours: z.string(), closed: z.string() });

function readRows<Row>(relativePath: string, rowSchema: z.ZodType<Row>): Row[] {
  const rows = parse(readFileSync(getReferencePath(relativePath)), { columns: true, bom: true });
  return rowSchema.array().parse(rows);
}

/**
 * Reads the tourism organization's nationwide list, with market days from the titles. A place
 * that the table of opening hours lacks is open at all hours.
 */
export function loadNationwidePlaces(): Place[] {
  const hoursRows = readRows('places/opening_hours_2025-09.csv', hoursRowSchema);
  const hoursRowById = new Map(hoursRows.map((row) => [row.contentid, row]));
  return readRows('places/tour_places_nationwide_2025-03.csv', placeRowSchema).map((row) => {
    const isMarket = row.contenttypeid === MARKET_CONTENT_TYPE_ID;
    const hoursRow = hoursRowById.get(row.contentid);
    return createPlace({
      placeId: row.contentid,
      source: isMarket ? 'market' : 'tourism',
      name: row.title,
      lat: row.mapy,
      lng: row.mapx,
      photoUrl: row.firstimage,
      marketDays: isMarket ? parseMarketDays(row.title) : undefined,
      ...(hoursRow && { openInfo: hoursRow.hours, closedInfo: hoursRow.closed }),
    });
  });
}
