import { fireEvent, screen } from '@testing-library/react-native';

import { saveJournal, type JournalDraft } from '../../src/store/records/recordThunks';
import { goToCardPlace } from '../../src/store/trip/cardThunks';
import { endTrip } from '../../src/store/trip/tripThunks';
import { createPlace } from '../fixtures/createPlace';
import { createTestApp, getRelaunchOptions } from './createTestApp';
import { flushUpdates, renderApp } from './renderApp';
import { offsetFromStart, START } from './testRoads';

type TestApp = Awaited<ReturnType<typeof createTestApp>>;
type RenderOptions = NonNullable<Parameters<typeof renderApp>[0]>;

const FRAME_MS = 20;

/** Its card is showing after a drive of 2 km north from START. */
export const STOP_PLACE = createPlace({ name: 'Chuam Beach', ...offsetFromStart(6) });

export interface TripOptions {
  distanceKm?: number;
  /** The app's places must include STOP_PLACE. */
  hasStop?: boolean;
  /** Saves the trip. Without it, the trip is ended and unsaved. */
  draft?: Partial<JournalDraft>;
}

/** Drives north on route 7, ends the trip, and returns its id. */
export async function recordTrip(
  { store, ...app }: TestApp,
  { distanceKm = 2, hasStop = false, draft }: TripOptions = {},
): Promise<string> {
  await app.startTrip();
  await app.drive(START, offsetFromStart(distanceKm));
  if (hasStop) await store.dispatch(goToCardPlace(STOP_PLACE.placeId));
  await store.dispatch(endTrip());
  const [tripId = ''] = store.getState().records.tripIds;
  if (draft)
    await store.dispatch(saveJournal(tripId, { title: 'East coast', notes: '', ...draft }));
  return tripId;
}

/** Records one trip, then launches the app again at the URL that `getUrl` returns. */
export async function renderWithTrip(
  getUrl: (tripId: string) => string,
  tripOptions: TripOptions = {},
  renderOptions: RenderOptions = {},
) {
  const earlierApp = await createTestApp({ places: [STOP_PLACE] });
  const tripId = await recordTrip(earlierApp, tripOptions);
  const app = await renderApp({
    ...getRelaunchOptions(earlierApp.services),
    ...renderOptions,
    url: getUrl(tripId),
  });
  await flushUpdates();
  return {
    ...app,
    tripId,
    getJournal: () => app.store.getState().records.byTripId[tripId]?.journal,
  };
}

/** Jest lays nothing out, so this sends the layout event that a poster capture waits for. */
export async function layOutOffscreenPoster(): Promise<void> {
  const view = screen.getByTestId('offscreen-poster', { includeHiddenElements: true });
  fireEvent(view, 'layout');
  await flushUpdates(FRAME_MS);
}
