import { AppState } from 'react-native';

import { appLifecycle } from './lifecycle';

function listChanges(initialState, states) {
  AppState.currentState = initialState;
  const changes = [];
  appLifecycle.onChange((isForeground) => changes.push(isForeground));
  states.forEach(jest.mocked(AppState.addEventListener).mock.lastCall[1]);
  return changes;
}

it('is in the background in a headless launch', () => {
  AppState.currentState = 'background';
  expect(appLifecycle.isForeground()).toBe(false);
});

it('reports no change for a system prompt on iOS', () => {
  expect(listChanges('active', ['inactive', 'active'])).toEqual([]);
});

it('reports leaving and returning once each', () => {
  const states = ['inactive', 'background', 'inactive', 'active'];
  expect(listChanges('active', states)).toEqual([false, true]);
});

it('reports the app opening after a headless launch', () => {
  expect(listChanges('background', ['active'])).toEqual([true]);
});
