import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { createPlace } from '../../../dev/fixtures/createPlace';
import { openTestApp } from '../../../dev/testing/createTestApp';
import { offsetFromStart, TEST_NETWORK } from '../../../dev/testing/testRoads';
import { ServicesContext } from '../../hooks/useServices';
import { Poster } from './Poster';

const STARTED_AT = Date.UTC(2026, 9, 13, 1);
const TRACK = Array.from({ length: 21 }, (_, minute) => ({
  ...offsetFromStart(minute),
  at: STARTED_AT + minute * 60_000,
  speedKmh: 60,
  routeId: '7',
}));
const RECORD = {
  trip: { routeId: '7', startedAt: STARTED_AT, endedAt: STARTED_AT + 125 * 60_000 },
  visits: [{ place: createPlace({ name: '북평시장', ...offsetFromStart(5, 0.3) }) }],
  distanceKm: 20,
  routeIds: ['7'],
};

async function renderPoster(recordOverrides = {}, track = TRACK) {
  const { services, store } = await openTestApp(createFakeServices({ roadNetwork: TEST_NETWORK }));
  render(
    <Provider store={store}>
      <ServicesContext value={services}>
        <Poster
          record={{ ...RECORD, ...recordOverrides }}
          track={track}
          title="No plan"
          width={300}
        />
      </ServicesContext>
    </Provider>,
  );
}

it.each([
  ['title', 'No plan'],
  ['date', '13 OCTOBER 2026'],
  ['distance', '20'],
  ['duration', '2:05'],
  ['stop, in the app language', 'Bukpyeong Market'],
  ['map credit', /OpenStreetMap/],
])('shows the %s', async (_, expectedText) => {
  await renderPoster();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('counts the routes that have no room for a shield', async () => {
  await renderPoster({ routeIds: ['7', '38', '42', '35', '6'] });

  expect(screen.getByText('+2')).toBeOnTheScreen();
});

it('shows the chosen route for a trip without a track', async () => {
  await renderPoster({ routeIds: [], distanceKm: 0 }, []);

  expect(screen.getByLabelText('Route 7')).toBeOnTheScreen();
});
