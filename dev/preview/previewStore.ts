import { z } from 'zod';

import type { CardNotification } from '../../src/services/interfaces/announcements';
import type { KeyValueStore } from '../../src/services/interfaces/storage';
import { createPermissionStatuses } from '../fakes/permissions';
import { START_POSITIONS, START_TIME } from '../fixtures/scenario';
import { carSchema, createOffRoadCar } from '../simulator/car';

const STORAGE_KEY = 'preview:state';

const statusSchema = z.enum(['granted', 'denied', 'undetermined']);

/** What a reload keeps, so that the car and the clock resume where the stored trip left off. */
const storedStateSchema = z.object({
  /** `car.lane` is valid only in this edition of the road network. */
  editionId: z.string(),
  now: z.number(),
  car: carSchema,
  /** The trip that the car has set off on. */
  tripId: z.string().nullable(),
  isDriving: z.boolean(),
  speedKmh: z.number(),
  /** Simulated seconds for each real second. At 0, only explicit steps move the car. */
  timeMultiplier: z.number(),
  hasGpsSignal: z.boolean(),
  network: z.enum(['online', 'failing', 'hanging', 'airplane']),
  permissions: z.object({
    foregroundLocation: statusSchema,
    backgroundLocation: statusSchema,
    notifications: statusSchema,
    photoLibrary: statusSchema,
    isLocationPrecise: z.boolean(),
    isLocationServiceEnabled: z.boolean(),
  }),
  /** The answer that each permission prompt gets. */
  promptAnswer: z.enum(['granted', 'denied']),
});

type StoredState = z.infer<typeof storedStateSchema>;

export interface PreviewState extends StoredState {
  isForeground: boolean;
  notification: CardNotification | null;
  lastSpokenText: string | null;
  lastOpenedUrl: string | null;
  lastSavedPhotoUri: string | null;
}

export function createInitialState(editionId: string): PreviewState {
  return {
    editionId,
    now: START_TIME,
    car: createOffRoadCar(START_POSITIONS.Donghae),
    tripId: null,
    isDriving: false,
    speedKmh: 60,
    timeMultiplier: 5,
    hasGpsSignal: true,
    network: 'online',
    permissions: {
      ...createPermissionStatuses('undetermined'),
      isLocationPrecise: true,
      isLocationServiceEnabled: true,
    },
    promptAnswer: 'granted',
    isForeground: true,
    notification: null,
    lastSpokenText: null,
    lastOpenedUrl: null,
    lastSavedPhotoUri: null,
  };
}

export type PreviewStore = ReturnType<typeof createPreviewStore>;

/** The simulated world: everything that the controls change and the fakes report to the app. */
export function createPreviewStore(storage: KeyValueStore, editionId: string) {
  const listeners = new Set<() => void>();
  let state = createInitialState(editionId);
  let lastSave = Promise.resolve();

  function update(changes: Partial<PreviewState>): void {
    state = { ...state, ...changes };
    lastSave = storage.setItem(STORAGE_KEY, JSON.stringify(storedStateSchema.parse(state)));
    for (const listener of listeners) listener();
  }

  async function restore(): Promise<void> {
    const text = await storage.getItem(STORAGE_KEY);
    const { data } = storedStateSchema.safeParse(JSON.parse(text ?? 'null'));
    if (!data) return;
    const car = createOffRoadCar(data.car.position);
    update(data.editionId === editionId ? data : { ...data, editionId, car, tripId: null });
  }

  return {
    getState: () => state,
    update,
    restore,
    waitForSave: () => lastSave,
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
