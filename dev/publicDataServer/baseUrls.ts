import type { BaseUrls } from '../../src/services/publicData/operations';

/** The loopback server answers for both of the portal's hosts. */
export function createBaseUrls(origin: string): BaseUrls {
  return { services: origin, standardData: origin };
}
