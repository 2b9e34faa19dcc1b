import type { Strings } from '../en';

export const permissions: Strings['permissions'] = {};
