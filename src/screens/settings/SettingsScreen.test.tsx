import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createPlace } from '../../../dev/fixtures/createPlace';
import { createTestApp, getRelaunchOptions } from '../../../dev/testing/createTestApp';
import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';
import { START } from '../../../dev/testing/testRoads';
import { savePlace } from '../../store/savedPlaces/savedPlaceThunks';
import { selectSettings } from '../../store/settings/settingsSlice';
import { lightColors } from '../../theme';

const renderSettings = (options = {}) => renderApp({ url: '/settings', ...options });

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await flushUpdates();
}

async function readStoredSettings({ services }) {
  const relaunchedApp = await createTestApp(getRelaunchOptions(services));
  return selectSettings(relaunchedApp.store.getState());
}

describe('preferences', () => {
  it.each([
    ['Off', { voiceDefault: false }],
    ['Low', { volume: 0.4 }],
    ['Dark', { theme: 'dark' }],
    ['English', { language: 'en' }],
  ])('stores the segment %s at once', async (name, expectedSettings) => {
    const app = await renderSettings();

    await press('radio', name);

    expect(await readStoredSettings(app)).toMatchObject(expectedSettings);
  });

  it('marks the stored value as selected', async () => {
    await renderSettings({ settings: { volume: 0.7 } });
    expect(screen.getByRole('radio', { name: 'Medium' })).toBeChecked();
  });

  it('applies a theme at once', async () => {
    await renderSettings({ settings: { theme: 'dark' } });

    await press('radio', 'Light');

    expect(screen.getByText('Settings')).toHaveStyle({ color: lightColors.foreground });
  });

  it('applies a language at once', async () => {
    await renderSettings();

    await press('radio', '한국어');

    expect(screen.getByRole('heading', { name: '설정' })).toBeOnTheScreen();
  });

  it('keeps the old value and reports a failed write', async () => {
    const app = await renderSettings();
    app.services.keyValueStore.failWritesFrom();

    await press('radio', 'Off');

    expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'On' })).toBeChecked();
  });
});

describe('categories', () => {
  it.each([
    ['off', ['market', 'sunset'], ['sunset']],
    ['on', ['sunset'], ['sunset', 'market']],
  ])('switches one %s and leaves the others', async (_, categories, expectedCategories) => {
    const app = await renderSettings({ settings: { categories } });

    await press('switch', 'Market');

    expect((await readStoredSettings(app)).categories).toEqual(expectedCategories);
  });

  it('warns when none is on', async () => {
    await renderSettings({ settings: { categories: [] } });
    expect(screen.getByText(/Gilmok announces nothing/)).toBeOnTheScreen();
  });
});

describe('voice test', () => {
  it("speaks in the app's language at the chosen volume", async () => {
    const app = await renderSettings({ settings: { language: 'ko', volume: 0.4 } });

    await press('button', '음성 들어 보기');

    expect(app.services.speech.utterances).toMatchObject([
      { segments: [{ text: expect.stringMatching(/^길목이에요/), language: 'ko' }], volume: 0.4 },
    ]);
  });

  it('reports a failure to speak', async () => {
    const app = await renderSettings();
    app.services.speech.speak = () => Promise.reject(new Error('No speech engine'));

    await press('button', 'Test the voice');

    expect(screen.getByText(/Couldn't speak/)).toBeOnTheScreen();
  });
});

describe('refresh now', () => {
  async function refreshWithNetwork(mode) {
    const app = await renderSettings();
    await app.emitFix(START);
    app.services.placeSource.mode = mode;
    app.services.clock.setNow(Date.parse('2026-05-13T15:20:00+09:00'));
    await press('button', 'Refresh now');
  }

  it('says when nothing has been refreshed', async () => {
    await renderSettings();
    expect(screen.getByText('Not refreshed yet')).toBeOnTheScreen();
  });

  it('is busy until the provider answers', async () => {
    await refreshWithNetwork('hanging');
    expect(screen.getByRole('button', { name: 'Refreshing…' })).toBeBusy();
  });

  it('confirms a refresh and shows its time', async () => {
    await refreshWithNetwork('online');

    expect(screen.getByText('Places around you are up to date')).toBeOnTheScreen();
    expect(screen.getByText('Last refreshed May 13, 15:20')).toBeOnTheScreen();
  });

  it('reports a failure', async () => {
    await refreshWithNetwork('failing');
    expect(screen.getByText(/Couldn't refresh/)).toBeOnTheScreen();
  });

  it('explains that it needs a location', async () => {
    await renderSettings({ permissions: { foregroundLocation: 'denied' } });

    await press('button', 'Refresh now');

    expect(screen.getByText(/needs your location/)).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  it.each([
    [{}, 'Location, Allowed', 'app'],
    [{ foregroundLocation: 'denied' }, 'Location, Not allowed', 'app'],
    [{ isLocationPrecise: false }, 'Location, Approximate only', 'app'],
    [{ isLocationServiceEnabled: false }, 'Location, Off for the whole phone', 'location'],
    [{ backgroundLocation: 'denied' }, 'Background location, Not allowed', 'app'],
    [{ notifications: 'denied' }, 'Notifications, Not allowed', 'app'],
    [{ photoLibrary: 'denied' }, 'Photos, Not allowed', 'app'],
  ])('for %j, the row "%s" opens the %s settings', async (permissions, name, expectedSettings) => {
    const app = await renderSettings({ permissions });

    await press('button', name);

    expect(app.services.permissions.openedSettings).toEqual([expectedSettings]);
  });

  it('prompts for a permission that was never requested', async () => {
    await renderSettings({ permissions: { notifications: 'undetermined' } });

    await press('button', 'Notifications, Not set');

    expect(screen.getByRole('button', { name: 'Notifications, Allowed' })).toBeOnTheScreen();
  });

  it('prompts for foreground location before background location', async () => {
    const app = await renderSettings({
      permissions: { foregroundLocation: 'undetermined', backgroundLocation: 'undetermined' },
    });

    await press('button', 'Background location, Not set');

    expect(app.services.permissions.requests).toEqual(['foregroundLocation']);
  });

  it('has no Photos row on Android', async () => {
    await renderSettings({ platform: 'android' });
    expect(screen.queryByText('Photos')).toBeNull();
  });
});

describe('clear all data', () => {
  const prepare = ({ store }) => store.dispatch(savePlace(createPlace(START)));

  async function confirmClear() {
    await press('button', 'Clear all data');
    await press('button', 'Clear everything');
  }

  it('erases nothing when cancelled', async () => {
    const { entries } = (await renderSettings({ prepare })).services.keyValueStore;
    const expectedEntries = new Map(entries);

    await press('button', 'Clear all data');
    await press('button', 'Cancel');

    expect(entries).toEqual(expectedEntries);
  });

  it('erases everything stored', async () => {
    const app = await renderSettings({ prepare });

    await confirmClear();

    expect(app.services.keyValueStore.entries.size).toBe(0);
  });

  it('opens onboarding with nothing to go back to, even from an active trip', async () => {
    const app = await renderApp({ prepare: ({ startTrip }) => startTrip() });
    act(() => router.push('/settings'));

    await confirmClear();

    expect(app.getPathname()).toBe('/onboarding');
    expect(router.canGoBack()).toBe(false);
  });

  it('stays in Settings and reports a failure', async () => {
    const app = await renderSettings({ prepare });
    app.services.keyValueStore.failWritesFrom();

    await confirmClear();

    expect(screen.getByText(/Couldn't clear everything/)).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/settings');
  });
});
