import type { Language } from '../../src/domain/language';
import type { DeviceService, HapticPattern } from '../../src/services/interfaces/device';

interface FakeDeviceService extends DeviceService {
  language: Language;
  haptics: HapticPattern[];
  isKeptAwake: boolean;
}

/** UUIDs count up from 1, so that a test's ids are the same on every run. */
export function createFakeDeviceService(
  language: Language = 'en',
  platform: DeviceService['platform'] = 'ios',
): FakeDeviceService {
  let uuidCount = 0;

  const device: FakeDeviceService = {
    platform,
    applicationId: 'app.gilmok.dev',
    appVersion: '1.0.0',
    language,
    haptics: [],
    isKeptAwake: false,
    getLanguage: () => device.language,
    createUuid() {
      uuidCount += 1;
      return `00000000-0000-4000-8000-${uuidCount.toString(16).padStart(12, '0')}`;
    },
    playHaptic(pattern) {
      device.haptics.push(pattern);
    },
    setKeepAwake(isEnabled) {
      device.isKeptAwake = isEnabled;
    },
  };
  return device;
}
