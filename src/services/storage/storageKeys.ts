/**
 * Each trip has one owner value: `activeTrip` while it is driven and `record` after that. Writing
 * or removing the owner commits a change, and the trip's other values exist only through it.
 * Called with no id, a function returns the prefix that its keys share.
 */
export const storageKeys = {
  settings: 'settings',
  savedPlace: (placeId = '') => `savedPlace:${placeId}`,
  progress: (routeId = '') => `progress:${routeId}`,
  activeTrip: (tripId = '') => `activeTrip:${tripId}`,
  record: (tripId = '') => `record:${tripId}`,
  /** Present while the trip may have files that its record does not name. */
  fileChange: (tripId = '') => `fileChange:${tripId}`,
  log: (tripId: string) => `log:${tripId}`,
  trackChunk: (tripId: string, chunkIndex: number) => `track:${tripId}:${chunkIndex}`,
  cellChunk: (tripId: string, chunkIndex: number) => `cells:${tripId}:${chunkIndex}`,
};

/** Returns the keys of which one must exist for `key` to be kept; none when it has no owner. */
export function listOwnerKeys(key: string): string[] {
  const [, kind, tripId] = /^(log|cells|track):([^:~]+)/.exec(key) ?? [];
  if (!tripId) return [];
  const activeTripKey = storageKeys.activeTrip(tripId);
  return kind === 'track' ? [activeTripKey, storageKeys.record(tripId)] : [activeTripKey];
}

export function listChunkKeys(
  getKey: (tripId: string, chunkIndex: number) => string,
  tripId: string,
  chunkCount: number,
): string[] {
  return Array.from({ length: chunkCount }, (_, chunkIndex) => getKey(tripId, chunkIndex));
}

/** File names start with the id of the trip that owns them. */
export function createFileName(tripId: string, uniqueSuffix: string): string {
  return `${tripId}_${uniqueSuffix}`;
}

export function getFileTripId(fileName: string): string {
  return fileName.replace(/_.*/, '');
}
