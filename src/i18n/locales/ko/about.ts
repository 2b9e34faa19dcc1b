import type { Strings } from '../en';

export const about: Strings['about'] = {};
