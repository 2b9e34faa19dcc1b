import type { Strings } from '../en';

export const collection: Strings['collection'] = {};
