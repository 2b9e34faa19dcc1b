import { z } from 'zod';

import { placeSchema } from './place';

/** A saved place keeps its own copy of the place, so that it outlives the place cache. */
export const savedPlaceSchema = z.object({ place: placeSchema, savedAt: z.number() });

export type SavedPlace = z.infer<typeof savedPlaceSchema>;
