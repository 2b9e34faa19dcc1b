import { act, fireEvent, screen } from 'expo-router/testing-library';

import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';
import { offsetFromStart } from '../../../dev/testing/testRoads';
import { ROUTES } from '../../domain/roads/routeCatalogue';
import { progressStored } from '../../store/progress/progressSlice';
import { endTrip } from '../../store/trip/tripThunks';

/** Drives west along route 38, which is 40 km long in the test network. */
async function driveRoute38(app, distanceKm) {
  await app.startTrip({ routeId: '38' });
  await app.drive(offsetFromStart(-4, -5), offsetFromStart(-4, -5 - distanceKm));
}

async function completeTrip(app, distanceKm) {
  await driveRoute38(app, distanceKm);
  await app.store.dispatch(endTrip());
}

const getTile = (routeId) => screen.getByRole('button', { name: new RegExp(`^Route ${routeId},`) });

// `prepare` drives on real timers, and the previous render leaves fake ones on.
afterEach(() => jest.useRealTimers());

describe('Collection', () => {
  it('starts at 0 / 51 and says how to collect a route', async () => {
    await renderApp({ url: '/collection' });

    expect(screen.getByText('0 / 51')).toBeOnTheScreen();
    expect(screen.getByText(/Drive 1 km of any national road/)).toBeOnTheScreen();
    expect(screen.getAllByText('Not yet')).toHaveLength(51);
  });

  it('acceptance check 10: 2 km on route 38 shows route 38 and 1 / 51', async () => {
    await renderApp({ url: '/collection', prepare: (app) => completeTrip(app, 2) });

    expect(screen.getByText('1 / 51')).toBeOnTheScreen();
    expect(getTile('38')).toHaveAccessibleName(
      /^Route 38, (1\.9|2\.0) km, first driven \w+ \d+, 2026/,
    );
  });

  it('does not collect a route that was driven for under 1 km', async () => {
    await renderApp({ url: '/collection', prepare: (app) => completeTrip(app, 0.6) });

    expect(screen.getByText('0 / 51')).toBeOnTheScreen();
    expect(getTile('38')).toHaveAccessibleName(/^Route 38, 0\.\d km, Not yet$/);
  });

  it('counts the active trip', async () => {
    await renderApp({ url: '/collection', prepare: (app) => driveRoute38(app, 4) });

    expect(getTile('38')).toHaveAccessibleName(/10% covered$/);
  });

  it('marks the complete collection', async () => {
    const { store } = await renderApp({ url: '/collection' });

    act(() => {
      for (const { routeId } of ROUTES) {
        store.dispatch(
          progressStored({
            routeId,
            kmDriven: 30,
            firstDrivenAt: 0,
            lastTripId: 'trip',
            coveredCells: '',
          }),
        );
      }
    });

    expect(screen.getByText('51 / 51')).toBeOnTheScreen();
    expect(screen.getByText('1,530 km')).toBeOnTheScreen();
    expect(screen.getByText('You have driven all 51 national roads.')).toBeOnTheScreen();
  });

  it('opens a route from its tile', async () => {
    const app = await renderApp({ url: '/collection' });

    fireEvent.press(getTile('38'));
    await flushUpdates();

    expect(app.getPathname()).toBe('/collection/38');
    expect(screen.getByText('Seosan – Donghae')).toBeOnTheScreen();
  });
});

describe('Route progress', () => {
  it('shows the share covered', async () => {
    await renderApp({ url: '/collection/38', prepare: (app) => completeTrip(app, 4) });

    expect(screen.getByLabelText('10% covered')).toBeOnTheScreen();
    expect(screen.getByLabelText('3.9 km driven')).toBeOnTheScreen();
  });

  it('driving one stretch twice adds km but not coverage', async () => {
    await renderApp({
      url: '/collection/38',
      async prepare(app) {
        await completeTrip(app, 4);
        await completeTrip(app, 4);
      },
    });

    expect(screen.getByLabelText('10% covered')).toBeOnTheScreen();
    expect(screen.getByLabelText('7.8 km driven')).toBeOnTheScreen();
  });

  it('says how to collect a route that has not been driven', async () => {
    await renderApp({ url: '/collection/7' });

    expect(screen.getByLabelText('0% covered')).toBeOnTheScreen();
    expect(screen.getByText('Drive 1 km of this road to collect it.')).toBeOnTheScreen();
  });

  it('leads to Direction select', async () => {
    const app = await renderApp({ url: '/collection/7' });

    fireEvent.press(screen.getByRole('button', { name: 'Drive this road' }));
    await flushUpdates();

    expect(app.getPathname()).toBe('/road/7');
  });

  it('shows the not-found screen for an unknown routeId', async () => {
    await renderApp({ url: '/collection/999' });

    expect(screen.getByText('This road ends here')).toBeOnTheScreen();
  });
});
