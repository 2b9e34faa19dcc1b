import { screen } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { layOutOffscreenPoster, renderWithTrip } from '../../../dev/testing/journalTrips';
import { flushUpdates, pressButton } from '../../../dev/testing/renderApp';

const renderPoster = () => renderWithTrip((tripId) => `/records/${tripId}/poster`, { draft: {} });

const queryOffscreenPoster = () =>
  screen.queryByTestId('offscreen-poster', { includeHiddenElements: true });

async function exportPoster() {
  await pressButton('Export poster');
  await layOutOffscreenPoster();
}

it('saves a PNG 2,160 px wide to Photos', async () => {
  const { services } = await renderPoster();
  await exportPoster();
  const [uri] = services.photoLibrary.savedUris;
  expect(services.posterCapture.captures).toEqual([{ uri, width: 2160, height: 3240 }]);
  expect(screen.getByText('Poster saved to Photos')).toBeOnTheScreen();
});

it('lays the captured view out at the size of the PNG', async () => {
  await renderPoster();
  await pressButton('Export poster');
  expect(queryOffscreenPoster()).toHaveStyle({ width: 2160 / PixelRatio.get() });
});

it('captures nothing before the view is laid out', async () => {
  const { services } = await renderPoster();
  await pressButton('Export poster');
  await flushUpdates(1000);
  expect(services.posterCapture.captures).toEqual([]);
});

it('unmounts the captured view after the export', async () => {
  await renderPoster();
  await exportPoster();
  expect(queryOffscreenPoster()).toBeNull();
});

it('shows the error toast when Photos refuses access', async () => {
  const { services } = await renderPoster();
  services.photoLibrary.saveResult = 'denied';
  await exportPoster();
  expect(screen.getByText(/Couldn't export the poster. Allow access/)).toBeOnTheScreen();
});

it('shows the error toast when the write to Photos fails', async () => {
  const { services } = await renderPoster();
  services.photoLibrary.saveResult = new Error('Injected write failure');
  await exportPoster();
  expect(screen.getByText("Couldn't export the poster. Try again.")).toBeOnTheScreen();
});

it('shows the error toast when the capture fails', async () => {
  const { services } = await renderPoster();
  services.posterCapture.isFailing = true;
  await exportPoster();
  expect(screen.getByText("Couldn't export the poster. Try again.")).toBeOnTheScreen();
});
