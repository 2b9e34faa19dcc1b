import type { Strings } from '../en';

export const saved: Strings['saved'] = {};
