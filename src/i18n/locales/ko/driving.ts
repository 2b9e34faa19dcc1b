import type { Strings } from '../en';

export const driving: Strings['driving'] = {};
