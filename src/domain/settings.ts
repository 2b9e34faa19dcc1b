import { z } from 'zod';

import { LANGUAGES } from './language';
import { CATEGORIES, categorySchema } from './places/place';

export const settingsSchema = z.object({
  voiceDefault: z.boolean(),
  volume: z.number().min(0).max(1),
  categories: z.array(categorySchema),
  lastRefresh: z.number().nullable(),
  theme: z.enum(['system', 'light', 'dark']),
  language: z.enum(['system', ...LANGUAGES]),
  isOnboarded: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  voiceDefault: true,
  volume: 1,
  categories: [...CATEGORIES],
  lastRefresh: null,
  theme: 'system',
  language: 'system',
  isOnboarded: false,
};
