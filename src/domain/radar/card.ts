import { z } from 'zod';

import { categorySchema, placeSchema, reasonSchema } from '../places/place';

export const cardSchema = z.object({
  place: placeSchema,
  category: categorySchema,
  reason: reasonSchema.nullable(),
  /** Rounded to the nearest minute. */
  etaMin: z.number(),
  /** Along the road to the point nearest the place. */
  distanceM: z.number(),
  /** `distanceM` when the card appeared. */
  initialDistanceM: z.number(),
  side: z.enum(['left', 'right']),
  /** From the road to the place. */
  lateralOffsetM: z.number(),
  shownAt: z.number(),
  isGoing: z.boolean(),
});

export type Card = z.infer<typeof cardSchema>;
