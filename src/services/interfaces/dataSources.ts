import type { GridKey } from '../../domain/geo/grid';
import type { Place } from '../../domain/places/place';
import type { SunTimes } from '../../domain/sun/sunTimes';
import type { EpochMs, KoreanDate } from '../../domain/time/koreanTime';

export interface PlaceSource {
  /**
   * Rejects when the provider is unreachable or refuses the call. Lists that the source stored
   * before `freshAfter` are requested again.
   */
  fetchArea(gridKey: GridKey, freshAfter?: EpochMs): Promise<Place[]>;
  /** Resolves `place.relatedIds`, in order, from stored replies. Makes no request. */
  findRelatedPlaces(place: Place): Promise<Place[]>;
  /** The loads in progress write nothing more to the cache, and no later call shares them. */
  discardPendingLoads(): void;
}

export interface SunSource {
  fetchSunTimes(date: KoreanDate, gridKey: GridKey): Promise<SunTimes>;
}

export interface PhotoCache {
  /** Never rejects. */
  prefetch(photoUrls: readonly string[]): Promise<void>;
  clear(): Promise<void>;
}
