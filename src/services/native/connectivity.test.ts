import * as Network from 'expo-network';

import { connectivity } from './connectivity';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

const flushPromises = () => new Promise(setImmediate);
const emitState = (state) => Network.addNetworkStateListener.mock.lastCall[0](state);

function recordChanges() {
  const changes = [];
  connectivity.onChange((isConnected) => changes.push(isConnected));
  return changes;
}

it('reports the current state, then each change', async () => {
  Network.getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const changes = recordChanges();
  await flushPromises();
  emitState({ isConnected: true });
  expect(changes).toEqual([false, true]);
});

it('drops a first reading that a change has overtaken', async () => {
  Network.getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const changes = recordChanges();
  emitState({ isConnected: true });
  await flushPromises();
  expect(changes).toEqual([true]);
});

it('reports an unreadable state as connected', async () => {
  Network.getNetworkStateAsync.mockRejectedValue(new Error('Unavailable'));
  const changes = recordChanges();
  await flushPromises();
  expect(changes).toEqual([true]);
});
