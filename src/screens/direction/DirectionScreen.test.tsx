import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, renderApp } from '../../../dev/testing/renderApp';
import { offsetFromStart } from '../../../dev/testing/testRoads';
import { selectTrip } from '../../store/trip/tripSlice';

const getTrip = (app) => selectTrip(app.store.getState());

it('acceptance check 3: Start creates an active trip and opens Driving with no destination prompt', async () => {
  const app = await renderApp({ url: '/road/7' });

  await pressButton('Start');

  expect(getTrip(app)).toMatchObject({ routeId: '7', state: 'active' });
  expect(app.getPathname()).toBe('/drive');
  expect(screen.queryByText(/destination|where to|how long/i)).toBeNull();
});

it('starts the trip in the chosen direction', async () => {
  const app = await renderApp({ url: '/road/7' });

  fireEvent.press(screen.getByRole('radio', { name: /Toward Busan/ }));
  await pressButton('Start');

  expect(getTrip(app).direction).toBe('reverse');
});

it('takes the voice default from Settings', async () => {
  await renderApp({ url: '/road/7', settings: { voiceDefault: false } });
  expect(screen.getByRole('switch', { name: 'Voice announcements' })).not.toBeChecked();
});

it('starts one trip on a double tap', async () => {
  const app = await renderApp({ url: '/road/7' });

  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  await pressButton('Start');

  const keys = [...app.services.keyValueStore.entries.keys()];
  expect(keys.filter((key) => key.startsWith('activeTrip:'))).toHaveLength(1);
});

it('stays open and says so when the trip cannot be stored', async () => {
  const app = await renderApp({ url: '/road/7' });
  app.services.keyValueStore.failWritesFrom();

  await pressButton('Start');

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(getTrip(app)).toBeNull();
});

it('gives the bearing and distance to the access point', async () => {
  const app = await renderApp({ url: '/road/7' });
  await app.emitFix(offsetFromStart(30, 2));
  expect(screen.getByText('Join it 2.0 km west')).toBeOnTheScreen();
});

it('hands the access point to a navigation app', async () => {
  const app = await renderApp({ url: '/road/7' });
  app.services.linking.supportedSchemes = ['kakaomap'];
  await app.emitFix(offsetFromStart(30, 2));

  await pressButton('Navigate');
  await pressButton('KakaoMap');

  expect(app.services.linking.openedUrls).toEqual([
    expect.stringMatching(/^kakaomap:.*ep=37\.77\d*,129\.05&/),
  ]);
});

it('shows the not-found state for an unknown route', async () => {
  await renderApp({ url: '/road/999' });
  expect(screen.getByText('This road ends here')).toBeOnTheScreen();
});

describe('while another trip is active', () => {
  const renderWithTrip = () =>
    renderApp({ url: '/road/42', prepare: ({ startTrip }) => startTrip() });

  it('resumes that trip', async () => {
    const app = await renderWithTrip();

    await pressButton('Resume that trip');

    expect([app.getPathname(), getTrip(app).routeId]).toEqual(['/drive', '7']);
  });

  it('keeps that trip as a record when the user starts a new one', async () => {
    const app = await renderWithTrip();
    const firstTripId = getTrip(app).id;

    await pressButton('End it and start here');

    expect(getTrip(app).routeId).toBe('42');
    expect(app.store.getState().records.tripIds).toEqual([firstTripId]);
  });
});
