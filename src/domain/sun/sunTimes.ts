import { z } from 'zod';

/** `date` is a Korean calendar date; `sunrise` and `sunset` are epoch milliseconds. */
export const sunTimesSchema = z.object({
  date: z.iso.date(),
  gridKey: z.string(),
  sunrise: z.number(),
  sunset: z.number(),
});

export type SunTimes = z.infer<typeof sunTimesSchema>;
