import * as ImagePicker from 'expo-image-picker';
import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPermissionService } from './permissions';

jest.mock('expo-image-picker', () => ({
  getMediaLibraryPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  getBackgroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  requestBackgroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const GRANTED = { status: 'granted', canAskAgain: true };
const PRECISE = Platform.select({
  ios: { ...GRANTED, ios: { accuracy: 'full' } },
  android: { ...GRANTED, android: { accuracy: 'fine' } },
});
const APPROXIMATE = Platform.select({
  ios: { ...GRANTED, ios: { accuracy: 'reduced' } },
  android: { ...GRANTED, android: { accuracy: 'coarse' } },
});

const getState = () => createPermissionService().getState();

beforeEach(() => {
  jest.resetAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue(PRECISE);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
  ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue(GRANTED);
});

it('reports every permission as granted', async () => {
  expect(await getState()).toEqual({
    foregroundLocation: 'granted',
    backgroundLocation: 'granted',
    notifications: 'granted',
    photoLibrary: 'granted',
    isLocationPrecise: true,
    isLocationServiceEnabled: true,
  });
});

it('reports approximate location as granted and not precise', async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(APPROXIMATE);
  expect(await getState()).toMatchObject({
    foregroundLocation: 'granted',
    isLocationPrecise: false,
  });
});

it('reports location services that are off', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  expect((await getState()).isLocationServiceEnabled).toBe(false);
});

it('reports background location apart from foreground location', async () => {
  Location.getBackgroundPermissionsAsync.mockResolvedValue({ status: 'denied' });
  expect(await getState()).toMatchObject({
    foregroundLocation: 'granted',
    backgroundLocation: 'denied',
  });
});

it('reads the state again on each call, since "Allow once" expires', async () => {
  const permissions = createPermissionService();
  await permissions.getState();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ status: 'undetermined' });
  expect((await permissions.getState()).foregroundLocation).toBe('undetermined');
});

it.each([
  ['foregroundLocation', Location.requestForegroundPermissionsAsync],
  ['backgroundLocation', Location.requestBackgroundPermissionsAsync],
  ['notifications', Notifications.requestPermissionsAsync],
])('shows the system prompt for %s', async (kind, requestPermission) => {
  await createPermissionService().request(kind);
  expect(requestPermission).toHaveBeenCalledTimes(1);
});

describe('notifications that the system reports as denied', () => {
  it('are undetermined while the prompt can still be shown', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    expect((await getState()).notifications).toBe('undetermined');
  });

  it('are denied once the prompt is declined', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    const permissions = createPermissionService();
    await permissions.request('notifications');
    expect((await permissions.getState()).notifications).toBe('denied');
  });

  it('are denied when no prompt can be shown', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });
    expect((await getState()).notifications).toBe('denied');
  });
});

if (Platform.OS === 'ios') {
  it('reports a denied photo library', async () => {
    ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied' });
    expect((await getState()).photoLibrary).toBe('denied');
  });

  it("opens the app's settings in place of the location switch", async () => {
    await createPermissionService().openLocationSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  });
} else {
  it('needs no permission for the system photo picker', async () => {
    ImagePicker.getMediaLibraryPermissionsAsync.mockResolvedValue({ status: 'denied' });
    await createPermissionService().request('photoLibrary');
    expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
    expect((await getState()).photoLibrary).toBe('granted');
  });

  it("opens the device's location switch", async () => {
    await createPermissionService().openLocationSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });
}
