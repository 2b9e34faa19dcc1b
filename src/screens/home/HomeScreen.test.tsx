import { fireEvent, screen } from 'expo-router/testing-library';

import { createPlace } from '../../../dev/fixtures/createPlace';
import { flushUpdates, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { offsetFromStart, START, TEST_NETWORK } from '../../../dev/testing/testRoads';
import { getRouteLines } from '../../domain/roads/routeGeometry';
import { endTrip } from '../../store/trip/tripThunks';

const LOCATION_NEEDED = 'Location needed to find nearby roads';

describe('road list', () => {
  it('acceptance check 2: lists and highlights route 7 for a position near it', async () => {
    const app = await renderApp();

    await app.emitFix(offsetFromStart(40, 0.9));

    expect(screen.getByRole('button', { name: /Busan – Goseong/ })).toHaveTextContent(/900 m/);
    expect(screen.UNSAFE_getByType(app.services.MapView).props.lines).toEqual(
      getRouteLines(TEST_NETWORK, '7'),
    );
  });

  it('says "Here" in place of a distance for the road that the user is on', async () => {
    const app = await renderApp();
    await app.emitFix(offsetFromStart(40));
    expect(screen.getByRole('button', { name: /Busan – Goseong/ })).toHaveTextContent(/Here/);
  });

  it('says that it is locating until the first fix', async () => {
    await renderApp();
    expect(screen.getByText('Finding where you are…')).toBeOnTheScreen();
  });

  it('lists the nearest road first', async () => {
    const app = await renderApp();

    await app.emitFix(offsetFromStart(7, -3));

    const rowTexts = screen.getAllByText(/ – /).map((text) => text.props.children);
    expect(rowTexts).toEqual(['Incheon – Donghae', 'Busan – Goseong', 'Seosan – Donghae']);
  });

  it('offers the nearest road when none is within 15 km', async () => {
    const app = await renderApp();

    await app.emitFix(offsetFromStart(60, 20));

    expect(screen.getByText(/No national road within 15 km/)).toBeOnTheScreen();
    expect(screen.getByText('Busan – Goseong')).toBeOnTheScreen();
  });

  it('opens Direction select for a tapped road', async () => {
    const app = await renderApp();
    await app.emitFix(START);

    fireEvent.press(screen.getByText('Busan – Goseong'));

    expect(app.getPathname()).toBe('/road/7');
  });
});

describe('hints', () => {
  const placeOnRoute7 = (overrides) =>
    createPlace({ name: '북평시장', ...offsetFromStart(2, 0.3), ...overrides });

  it('names a market on its market day', async () => {
    const app = await renderApp({
      places: [placeOnRoute7({ source: 'market', marketDays: [3, 8] })],
    });
    await app.emitFix(START);
    expect(screen.getByText('Market day today: Bukpyeong Market')).toBeOnTheScreen();
  });

  it('names a place that visitors look for together with others', async () => {
    const app = await renderApp({ places: [placeOnRoute7({ hintText: '묵호등대' })] });
    await app.emitFix(START);
    expect(screen.getByText(/Many people look for this together/)).toBeOnTheScreen();
  });

  it('shows no hint that the data does not support', async () => {
    const app = await renderApp({
      places: [placeOnRoute7({ source: 'market', marketDays: [4, 9] })],
    });
    await app.emitFix(START);
    expect(screen.getByRole('button', { name: /Busan/ })).not.toHaveTextContent(/Bukpyeong/);
  });
});

describe('permissions', () => {
  it('blocks the list with a button to system settings when location is denied', async () => {
    const app = await renderApp({ permissions: { foregroundLocation: 'denied' } });

    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(screen.getByText(LOCATION_NEEDED)).toBeOnTheScreen();
    expect(app.services.permissions.openedSettings).toEqual(['app']);
  });

  it('prompts again when a one-time permission has expired', async () => {
    await renderApp({ permissions: { foregroundLocation: 'undetermined' } });

    fireEvent.press(screen.getByRole('button', { name: 'Allow location' }));
    await flushUpdates();

    expect(screen.getByText('Finding where you are…')).toBeOnTheScreen();
  });

  it("opens the phone's location switch when location services are off", async () => {
    const app = await renderApp({ permissions: { isLocationServiceEnabled: false } });

    fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));

    expect(app.services.permissions.openedSettings).toEqual(['location']);
  });

  it.each([
    [{ isLocationPrecise: false }, 'Announcements need precise location'],
    [{ backgroundLocation: 'denied' }, 'Announcements work only while Gilmok is open'],
    [{ notifications: 'denied' }, 'Notifications are off, so cards stay inside the app'],
  ])('shows a banner for %j', async (permissions, expectedMessage) => {
    await renderApp({ permissions });
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('explains background location before it prompts for it', async () => {
    const { services } = await renderApp({
      platform: 'android',
      permissions: { backgroundLocation: 'undetermined' },
    });

    await pressButton('Turn on');
    expect(screen.getByText(/even when the app is closed or not in use/)).toBeOnTheScreen();
    expect(services.permissions.requests).toEqual([]);

    await pressButton('Continue');
    expect(services.permissions.requests).toEqual(['backgroundLocation']);
  });

  it('reads the permissions again when the app returns to the foreground', async () => {
    const app = await renderApp({ permissions: { foregroundLocation: 'denied' } });

    await app.setForeground(false);
    app.services.permissions.state.foregroundLocation = 'granted';
    await app.setForeground(true);

    expect(screen.getByText('Finding where you are…')).toBeOnTheScreen();
  });
});

describe('unfinished trips', () => {
  it('offers an ended trip that was not saved', async () => {
    await renderApp({
      async prepare({ startTrip, store }) {
        await startTrip();
        await store.dispatch(endTrip());
      },
    });
    expect(screen.getByText("Your last trip isn't saved yet")).toBeOnTheScreen();
  });

  it('resumes the active trip', async () => {
    const app = await renderApp({ prepare: ({ startTrip }) => startTrip() });
    fireEvent.press(screen.getByRole('button', { name: 'Back to the map' }));

    fireEvent.press(screen.getByRole('button', { name: 'Resume your trip on Route 7' }));

    expect(app.getPathname()).toBe('/drive');
  });
});
