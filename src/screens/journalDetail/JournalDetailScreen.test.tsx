import { screen } from '@testing-library/react-native';

import { renderWithTrip } from '../../../dev/testing/journalTrips';
import { pressButton, renderApp } from '../../../dev/testing/renderApp';

const getDetailUrl = (tripId: string) => `/records/${tripId}`;

it('acceptance check 12: a deleted record leaves the list, and its route progress stays', async () => {
  await renderWithTrip(() => '/records', { draft: { title: 'East coast' } });
  await pressButton(/East coast/);
  await pressButton('Delete trip');
  await pressButton('Delete');

  expect(screen.queryByText('East coast')).not.toBeOnTheScreen();
  expect(screen.getByText('No trips yet — pick a road to begin')).toBeOnTheScreen();
  await pressButton('Collection');
  expect(screen.getByText('1 / 51')).toBeOnTheScreen();
});

it('shows the cover, title, notes and stops', async () => {
  const draft = { title: 'East coast', notes: 'Fog', coverSourceUri: 'file:///cache/cover.jpg' };
  await renderWithTrip(getDetailUrl, { hasStop: true, draft });
  expect(screen.getByLabelText('Cover photo')).toHaveProp('source', [
    { uri: draft.coverSourceUri },
  ]);
  expect(screen.getByRole('heading', { name: 'East coast' })).toBeOnTheScreen();
  expect(screen.getByText('Fog')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Chuam Beach/ })).toBeOnTheScreen();
});

it('keeps the record when the deletion is cancelled', async () => {
  const app = await renderWithTrip(getDetailUrl, { draft: {} });
  await pressButton('Delete trip');
  await pressButton('Cancel');
  expect(app.store.getState().records.tripIds).toEqual([app.tripId]);
});

it('opens the poster', async () => {
  const app = await renderWithTrip(getDetailUrl, { draft: {} });
  await pressButton('View poster');
  expect(app.getPathname()).toBe(`/records/${app.tripId}/poster`);
});

it('loads the track again after a failed read', async () => {
  const app = await renderWithTrip(() => '/records', { draft: {} });
  jest
    .spyOn(app.services.keyValueStore, 'getItem')
    .mockRejectedValueOnce(new Error('Injected read failure'));
  await pressButton(/East coast/);
  await pressButton('Try again');
  expect(screen.getByLabelText(/^Poster: East coast/)).toBeOnTheScreen();
});

it('opens the editor for a trip that was never saved', async () => {
  const app = await renderWithTrip(getDetailUrl);
  expect(app.getPathname()).toBe(`/records/${app.tripId}/edit`);
});

it('shows NotFound for an unknown id', async () => {
  await renderApp({ url: '/records/unknown' });
  expect(screen.getByText('This road ends here')).toBeOnTheScreen();
});
