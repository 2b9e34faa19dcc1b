import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, renderHook } from '@testing-library/react-native';

import { useMapboxSdk } from './useMapboxSdk';

jest.mock('@rnmapbox/maps', () => ({ setAccessToken: jest.fn(), setTelemetryEnabled: jest.fn() }));

it('sets a non-blank token, then turns telemetry off, and only then allows a map', async () => {
  let confirmToken;
  setAccessToken.mockReturnValue(new Promise((resolve) => (confirmToken = resolve)));
  expect(setAccessToken).not.toHaveBeenCalled();

  const { result } = renderHook(() => useMapboxSdk(''));
  expect(setAccessToken).toHaveBeenCalledWith(expect.stringMatching(/\S/));
  expect(setTelemetryEnabled).not.toHaveBeenCalled();
  expect(result.current).toBe(false);

  await act(async () => confirmToken());
  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(result.current).toBe(true);
});
