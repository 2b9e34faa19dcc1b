import type { Strings } from '../en';

export const direction: Strings['direction'] = {};
