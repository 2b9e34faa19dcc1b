import { getGridKey, type GridKey } from '../../src/domain/geo/grid';
import type { Place } from '../../src/domain/places/place';
import type { EpochMs } from '../../src/domain/time/koreanTime';
import type { PlaceSource } from '../../src/services/interfaces/dataSources';
import { type NetworkMode, sendReply } from './networkMode';

interface FakePlaceSource extends PlaceSource {
  /** `fetchArea` answers with those that lie in the requested cell. */
  places: readonly Place[];
  mode: NetworkMode;
  requests: { gridKey: GridKey; freshAfter?: EpochMs }[];
}

export function createFakePlaceSource(places: readonly Place[] = []): FakePlaceSource {
  const source: FakePlaceSource = {
    places,
    mode: 'online',
    requests: [],
    fetchArea(gridKey, freshAfter) {
      source.requests.push({ gridKey, freshAfter });
      return sendReply(source.mode, () =>
        source.places.filter((place) => getGridKey(place) === gridKey),
      );
    },
    findRelatedPlaces: ({ relatedIds }) =>
      Promise.resolve(
        relatedIds.flatMap((id) => source.places.find((place) => place.placeId === id) ?? []),
      ),
    discardPendingLoads: () => undefined,
  };
  return source;
}
