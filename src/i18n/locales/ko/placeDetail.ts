import type { Strings } from '../en';

export const placeDetail: Strings['placeDetail'] = {};
