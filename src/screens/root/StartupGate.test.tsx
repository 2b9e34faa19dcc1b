import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { flushUpdates, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { TEST_NETWORK } from '../../../dev/testing/testRoads';
import { AppProviders } from '../../AppProviders';
import { createAppStore } from '../../store/createAppStore';

async function renderWithFailingFirstRead() {
  jest.useFakeTimers();
  jest.spyOn(console, 'warn').mockImplementationOnce(() => undefined);
  const services = createFakeServices({ roadNetwork: TEST_NETWORK });
  jest.spyOn(services.keyValueStore, 'getAllKeys').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  render(
    <AppProviders services={services} store={createAppStore(services)}>
      <Text>App content</Text>
    </AppProviders>,
  );
  await flushUpdates();
}

it('says so when the storage cannot be opened', async () => {
  await renderWithFailingFirstRead();
  expect(screen.getByText("Couldn't open your data")).toBeOnTheScreen();
});

it('opens the app when a retry succeeds', async () => {
  await renderWithFailingFirstRead();
  await pressButton('Try again');
  expect(screen.getByText('App content')).toBeOnTheScreen();
});

it("starts in the device's language", async () => {
  await renderApp({ language: 'ko' });
  expect(screen.getByText('어느 길로 갈까요?')).toBeOnTheScreen();
});

it('shows the not-found state for an unknown path', async () => {
  await renderApp({ url: '/no-such-screen' });
  expect(screen.getByText('This road ends here')).toBeOnTheScreen();
});
