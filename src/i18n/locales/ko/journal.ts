import type { Strings } from '../en';

export const journal: Strings['journal'] = {};
