import { fireEvent, screen } from '@testing-library/react-native';

import { createTestApp, getRelaunchOptions } from '../../../dev/testing/createTestApp';
import { recordTrip, renderWithTrip } from '../../../dev/testing/journalTrips';
import { flushUpdates, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { DAY_MS } from '../../domain/time/koreanTime';
import { storageKeys } from '../../services/storage/storageKeys';
import { selectListedRecords } from '../../store/records/recordsSlice';

/** Saves one trip a day, titled "Trip 1" onward. Returns the ids oldest first. */
async function storeDailyTrips(tripCount: number, firstStartTime = '2026-05-13T14:00:00+09:00') {
  const app = await createTestApp();
  const tripIds = [];
  for (let index = 0; index < tripCount; index += 1) {
    app.services.clock.setNow(Date.parse(firstStartTime) + index * DAY_MS);
    tripIds.push(await recordTrip(app, { distanceKm: 0.3, draft: { title: `Trip ${index + 1}` } }));
  }
  return {
    tripIds,
    keyValueStore: app.services.keyValueStore,
    renderList: () => renderApp({ ...getRelaunchOptions(app.services), url: '/records' }),
  };
}

it('acceptance check 1: a fresh install has no trips, and a collection of 0 / 51', async () => {
  await renderApp();
  await pressButton('Records');
  expect(screen.getByText('No trips yet — pick a road to begin')).toBeOnTheScreen();
  await pressButton('Collection');
  expect(screen.getByText('0 / 51')).toBeOnTheScreen();
});

it('says in the empty state that records stay on the phone', async () => {
  await renderApp({ url: '/records' });
  expect(screen.getByText('Your records stay on this phone only.')).toBeOnTheScreen();
});

it('lists records newest first under their month in Korean time', async () => {
  const { renderList } = await storeDailyTrips(3, '2026-05-31T01:00:00+09:00');
  await renderList();
  const actualTexts = screen.getAllByText(/^Trip \d|2026$/).map((text) => text.props.children);
  expect(actualTexts).toEqual(['June 2026', 'Trip 3', 'Trip 2', 'May 2026', 'Trip 1']);
});

it('shows the date, distance, stops and routes of a record', async () => {
  await renderWithTrip(() => '/records', { hasStop: true, draft: {} });
  expect(screen.getByLabelText('East coast, May 13 · 1.9 km · 1 stop, Route 7')).toBeOnTheScreen();
});

it('shows the poster of a record without a cover', async () => {
  const posterSourceUri = 'file:///cache/poster.png';
  await renderWithTrip(() => '/records', { draft: { posterSourceUri } });
  expect(screen.getByLabelText('Poster')).toHaveProp('source', [{ uri: posterSourceUri }]);
});

it('opens the editor for an unsaved trip', async () => {
  const app = await renderWithTrip(() => '/records');
  await pressButton(/Not saved yet/);
  expect(app.getPathname()).toBe(`/records/${app.tripId}/edit`);
});

it('reads no track', async () => {
  const { keyValueStore, renderList } = await storeDailyTrips(3);
  keyValueStore.reads.length = 0;
  await renderList();
  expect(screen.getByText('Trip 1')).toBeOnTheScreen();
  expect(keyValueStore.reads.filter((key) => key.startsWith('track:'))).toEqual([]);
});

it('reads the next page only at the end of the list', async () => {
  const { renderList } = await storeDailyTrips(30);
  const { store } = await renderList();
  expect(selectListedRecords(store.getState())).toHaveLength(21);
  fireEvent(screen.getByTestId('record-list'), 'endReached');
  await flushUpdates();
  expect(selectListedRecords(store.getState())).toHaveLength(30);
});

it('lists the records behind a whole page of unreadable ones, with a note', async () => {
  const { tripIds, keyValueStore, renderList } = await storeDailyTrips(25);
  for (const tripId of tripIds.slice(1)) keyValueStore.entries.set(storageKeys.record(tripId), '{');
  await renderList();
  await flushUpdates();
  expect(screen.getByText('Trip 1')).toBeOnTheScreen();
  expect(screen.getByText(/Some saved data couldn't be read/)).toBeOnTheScreen();
});
