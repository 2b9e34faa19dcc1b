import { Image } from 'expo-image';
import { act, screen } from 'expo-router/testing-library';

import { createPlace } from '../../../dev/fixtures/createPlace';
import { getRelaunchOptions } from '../../../dev/testing/createTestApp';
import { flushUpdates, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { offsetFromStart, START } from '../../../dev/testing/testRoads';
import { DAY_MS } from '../../domain/time/koreanTime';
import { DOUBLE_TAP_WINDOW_MS } from '../../hooks/useIsInDoubleTapWindow';
import { RadarMap } from './RadarMap';

const PLACE_NAME = 'Chuam Beach';
const placeAhead = createPlace({ name: PLACE_NAME, ...offsetFromStart(5.2, 0.4) });

function renderDriving(options = {}) {
  return renderApp({ places: [placeAhead], prepare: ({ startTrip }) => startTrip(), ...options });
}

/** Drives the first 250 m, after which the heading is known and a card can appear. */
async function renderAfterSettingOff(options = {}) {
  const app = await renderDriving(options);
  await app.drive(START, offsetFromStart(0.25));
  return app;
}

describe('the card', () => {
  it('acceptance check 4: appears with ETA 5 for a place 5 km ahead, and goes once it is passed', async () => {
    const app = await renderAfterSettingOff();
    expect(screen.getByText(PLACE_NAME)).toBeOnTheScreen();
    expect(screen.getByLabelText('In 5 min')).toBeOnTheScreen();

    await app.drive(offsetFromStart(0.25), offsetFromStart(5.5));

    expect(screen.queryByText(PLACE_NAME)).toBeNull();
  });

  it('acceptance check 5: does not appear for a place with no photo', async () => {
    await renderAfterSettingOff({ places: [{ ...placeAhead, photoUrl: '' }] });

    expect(screen.getByText('Just drive')).toBeOnTheScreen();
    expect(screen.queryByText(PLACE_NAME)).toBeNull();
  });

  it('acceptance check 6: reads "sunset in 30 min" for a viewpoint reached at 19:00', async () => {
    await renderAfterSettingOff({
      places: [{ ...placeAhead, source: 'viewpoint' }],
      now: Date.parse('2026-05-13T18:54:48+09:00'),
      sunsetTime: '19:30',
    });
    expect(screen.getByText('sunset in 30 min')).toBeOnTheScreen();
  });

  it('acceptance check 8: continues along route 42 after a change of road', async () => {
    const app = await renderDriving({
      places: [createPlace({ name: 'Mureung Valley', ...offsetFromStart(8.3, -6) })],
    });

    await app.drive(offsetFromStart(7), offsetFromStart(8));
    await app.drive(offsetFromStart(8), offsetFromStart(8, -1));

    expect(screen.getByLabelText('Route 42')).toBeOnTheScreen();
    expect(screen.getByText('Mureung Valley')).toBeOnTheScreen();
  });

  it('gives the side of the road and the distance from it', async () => {
    await renderAfterSettingOff();
    expect(screen.getByText('On your right · 400 m off the road')).toBeOnTheScreen();
  });

  it('shows the road ahead when its photo fails to load', async () => {
    await renderAfterSettingOff();
    act(() => screen.UNSAFE_getByType(Image).props.onError());
    expect(screen.UNSAFE_getByType(RadarMap).props.card.place.name).toBe(PLACE_NAME);
  });

  it('stays after Save, and shows the place as saved', async () => {
    await renderAfterSettingOff();
    await pressButton('Save');
    expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  });

  it("offers a navigation app after I'm going", async () => {
    await renderAfterSettingOff();

    await pressButton("I'm going");
    await pressButton('Navigate');

    expect(screen.getByRole('button', { name: 'Web browser' })).toBeOnTheScreen();
  });

  it('goes on Dismiss', async () => {
    await renderAfterSettingOff();
    await pressButton('Dismiss');
    expect(screen.queryByText(PLACE_NAME)).toBeNull();
  });

  it('opens the place when it is tapped', async () => {
    const app = await renderAfterSettingOff();
    await pressButton(PLACE_NAME);
    expect(app.getPathname()).toBe(`/place/${placeAhead.placeId}`);
  });
});

describe('place data', () => {
  const OFFLINE = 'Offline — cached finds';

  /** Caches the areas with a short drive, then relaunches `elapsedMs` later. */
  async function renderWithCache(elapsedMs) {
    const { services } = await renderAfterSettingOff({ settings: { categories: [] } });
    screen.unmount();
    return renderApp({
      ...getRelaunchOptions(services),
      now: services.clock.getNow() + elapsedMs,
      settings: { categories: ['attraction'] },
    });
  }

  it('acceptance check 11: in airplane mode the banner shows and cached cards still appear', async () => {
    const app = await renderWithCache(0);
    act(() => app.services.connectivity.setConnected(false));

    await app.drive(offsetFromStart(0.25), offsetFromStart(0.5));

    expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
    expect(screen.getByText(PLACE_NAME)).toBeOnTheScreen();
  });

  it.each(['failing', 'hanging'])(
    'acceptance check 11: a %s source leaves the expired cache in use',
    async (mode) => {
      const app = await renderWithCache(2 * DAY_MS);
      app.services.placeSource.mode = mode;

      await app.drive(offsetFromStart(0.25), offsetFromStart(0.5));
      await flushUpdates(8000);

      expect(screen.getByText(OFFLINE)).toBeOnTheScreen();
      expect(screen.getByText(PLACE_NAME)).toBeOnTheScreen();
    },
  );

  it('acceptance check 11: a source that answers with an empty area shows no banner', async () => {
    await renderAfterSettingOff({ places: [] });
    await flushUpdates(8000);

    expect(screen.getByText('Just drive')).toBeOnTheScreen();
    expect(screen.queryByText(/Offline|No data/)).toBeNull();
  });

  it('says "No data for this area" when the source fails and nothing is cached', async () => {
    const app = await renderDriving();
    app.services.placeSource.mode = 'failing';

    await app.drive(START, offsetFromStart(0.25));

    expect(screen.getByText('No data for this area')).toBeOnTheScreen();
  });
});

describe('the screen', () => {
  it('waits for the first fix', async () => {
    await renderDriving();
    expect(screen.getByText('Waiting for GPS')).toBeOnTheScreen();
  });

  it('shows the speed and the sunset', async () => {
    await renderAfterSettingOff();
    expect(screen.getByLabelText('60 km/h')).toBeOnTheScreen();
    expect(screen.getByLabelText('19:30 sunset')).toBeOnTheScreen();
  });

  it("shows tomorrow's sunset after dark", async () => {
    await renderAfterSettingOff({ now: Date.parse('2026-05-13T21:00:00+09:00') });
    expect(screen.getByLabelText(/^19:\d\d next sunset$/)).toBeOnTheScreen();
  });

  it('names the nearest route when the car is off the national roads', async () => {
    const app = await renderDriving({ places: [] });
    await app.drive(offsetFromStart(30), offsetFromStart(30, 2));
    expect(screen.getByText(/Route 7 is 2.0 km away/)).toBeOnTheScreen();
  });

  it('says that the radar works only in the foreground without "always"', async () => {
    await renderDriving({ permissions: { backgroundLocation: 'denied' } });
    expect(screen.getByText('Announcements work only while Gilmok is open')).toBeOnTheScreen();
  });

  it('is blocked, with a button to system settings, without location', async () => {
    await renderDriving({ permissions: { foregroundLocation: 'denied' } });
    expect(screen.getByText('Location needed to see the road ahead')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  });

  it('says so when the trip cannot be stored', async () => {
    const app = await renderAfterSettingOff();
    app.services.keyValueStore.failWritesFrom();

    await app.drive(offsetFromStart(0.25), offsetFromStart(0.35));

    expect(screen.getByText(/this trip isn't being saved/)).toBeOnTheScreen();
  });

  it('stays awake only while it is shown', async () => {
    const { services } = await renderDriving();
    expect(services.device.isKeptAwake).toBe(true);

    await pressButton('Back to the map');

    expect(services.device.isKeptAwake).toBe(false);
  });

  it('marks the first kilometre of a new route', async () => {
    const app = await renderDriving({ places: [] });
    await app.drive(START, offsetFromStart(1.3));
    expect(screen.getByText('Route 7 joined your collection')).toBeOnTheScreen();
  });

  it('opens on relaunch with its card', async () => {
    const { services } = await renderAfterSettingOff();
    screen.unmount();

    await renderApp(getRelaunchOptions(services));

    expect(screen.getByText(PLACE_NAME)).toBeOnTheScreen();
  });

  it('opens the trip summary after End trip is confirmed', async () => {
    const app = await renderAfterSettingOff();

    await flushUpdates(DOUBLE_TAP_WINDOW_MS);
    await pressButton('End trip');
    await pressButton('End and review');

    expect(app.getPathname()).toMatch(/^\/records\/.+\/edit$/);
  });

  it('ignores the second tap on Start, which lands on End trip', async () => {
    await renderDriving();
    await pressButton('End trip');
    expect(screen.queryByText('End this trip?')).toBeNull();
  });

  it('redirects a stale link to Home', async () => {
    const app = await renderApp({ url: '/drive' });
    expect(app.getPathname()).toBe('/');
  });
});
