import { router } from 'expo-router';

import type { Place } from '../../src/domain/places/place';
import type { Card } from '../../src/domain/radar/card';
import type { Settings } from '../../src/domain/settings';
import { DAY_MS, MINUTE_MS } from '../../src/domain/time/koreanTime';
import type { Trip } from '../../src/domain/trips/trip';
import type { PermissionState } from '../../src/services/interfaces/permissions';
import { clearAllData } from '../../src/store/app/appThunks';
import type { AppStore } from '../../src/store/createAppStore';
import { refreshPermissions } from '../../src/store/location/locationUpdates';
import { saveJournal } from '../../src/store/records/recordThunks';
import { savePlace } from '../../src/store/savedPlaces/savedPlaceThunks';
import { selectSettings, settingsChanged } from '../../src/store/settings/settingsSlice';
import { updateSettings } from '../../src/store/settings/settingsThunks';
import { goToCardPlace } from '../../src/store/trip/cardThunks';
import { processLocationBatch } from '../../src/store/trip/processLocationBatch';
import { selectCard, selectTrip } from '../../src/store/trip/tripSlice';
import { endTrip, startTrip } from '../../src/store/trip/tripThunks';
import { FIX_INTERVAL_MS } from '../simulator/simulator';
import type { Preview } from './createPreview';
import { createInitialState } from './previewStore';

const MAX_SEARCH_MINUTES = 60;

export type DevHandle = ReturnType<typeof createDevHandle>;

declare global {
  /** For browser tests and the browser's console. Set once the app has loaded its data. */
  var gilmokDev: DevHandle | undefined;
}

/** Operates the simulated world and the app together. */
export function createDevHandle({ fakes, store, simulator }: Preview, appStore: AppStore) {
  const { dispatch } = appStore;
  const getCard = () => selectCard(appStore.getState());

  async function processNextFix(): Promise<void> {
    await simulator.step();
    // The watcher returns no promise, so an empty batch waits in the queue behind its fix.
    await dispatch(processLocationBatch([]));
    await new Promise((resolve) => setTimeout(resolve));
  }

  async function driveUntil(isDone: () => boolean, conditionName: string): Promise<void> {
    const deadline = store.getState().now + MAX_SEARCH_MINUTES * MINUTE_MS;
    while (!isDone()) {
      if (store.getState().now >= deadline) {
        throw new Error(`Drove ${MAX_SEARCH_MINUTES} minutes without reaching: ${conditionName}`);
      }
      await processNextFix();
    }
  }

  function findPlace(placeId: string): Place {
    const place = fakes.placeSource.places.find((fixture) => fixture.placeId === placeId);
    if (!place) throw new RangeError(`placeId must name a fixture place, received "${placeId}"`);
    return place;
  }

  return {
    fakes,
    simulator,
    appStore,
    getWorld: store.getState,
    updateWorld: store.update,
    getCard,
    findPlace,
    router,
    updateSettings: (changes: Partial<Settings>) => dispatch(updateSettings(changes)),
    savePlace: (placeId: string) => dispatch(savePlace(findPlace(placeId))),
    goToCardPlace: (placeId: string) => dispatch(goToCardPlace(placeId)),

    /** Changes the theme and the language without storing them. */
    showAppearance(appearance: Pick<Settings, 'theme' | 'language'>): void {
      dispatch(settingsChanged({ ...selectSettings(appStore.getState()), ...appearance }));
    },

    setPermissions: (changes: Partial<PermissionState>) => {
      store.update({ permissions: { ...store.getState().permissions, ...changes } });
      return dispatch(refreshPermissions());
    },

    startTrip: (choice: Partial<Pick<Trip, 'routeId' | 'direction' | 'voiceOn'>> = {}) =>
      dispatch(startTrip({ routeId: '7', direction: 'reverse', voiceOn: true, ...choice })),

    /** Resolves to the id of the ended trip. */
    async endTrip(): Promise<string> {
      const trip = selectTrip(appStore.getState());
      if (!trip) throw new Error('endTrip requires an active trip');
      await dispatch(endTrip());
      return trip.id;
    },

    /** Saves `count` trips of no distance, a day apart, titled "Trip 1" and so on. */
    async saveEmptyTrips(count: number): Promise<void> {
      for (let tripNumber = 1; tripNumber <= count; tripNumber += 1) {
        store.update({ now: store.getState().now + DAY_MS });
        await this.startTrip();
        const tripId = await this.endTrip();
        await dispatch(saveJournal(tripId, { title: `Trip ${tripNumber}`, notes: '' }));
      }
    },

    /** Drives at once, and resolves when the app has processed every fix. */
    async driveMinutes(minutes: number): Promise<void> {
      for (let elapsedMs = 0; elapsedMs < minutes * MINUTE_MS; elapsedMs += FIX_INTERVAL_MS) {
        await processNextFix();
      }
    },

    /** Drives until a card shows: the card of `placeId`, if that is given. */
    async driveUntilCard(placeId?: string): Promise<Card | null> {
      const isShown = () => (placeId ? getCard()?.place.placeId === placeId : getCard() !== null);
      await driveUntil(isShown, `a card for ${placeId ?? 'any place'}`);
      return getCard();
    },

    /** Drives until the current card is gone or replaced. */
    driveUntilPassed(): Promise<void> {
      const placeId = getCard()?.place.placeId;
      return driveUntil(() => getCard()?.place.placeId !== placeId, `the end of card ${placeId}`);
    },

    /** Returns the app and the world to a first launch. */
    async reset(): Promise<void> {
      await dispatch(clearAllData());
      store.update(createInitialState(store.getState().editionId));
      await dispatch(refreshPermissions());
      router.dismissTo('/');
    },
  };
}
