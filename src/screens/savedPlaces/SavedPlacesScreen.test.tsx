import { fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { createPlace } from '../../../dev/fixtures/createPlace';
import { flushUpdates, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { savePlace } from '../../store/savedPlaces/savedPlaceThunks';

const listNames = () =>
  screen.getAllByText(/^(Older|Newer) Pier$/).map((text) => text.props.children);

function renderWithPlaces() {
  return renderApp({
    url: '/saved',
    async prepare({ store }) {
      await store.dispatch(savePlace(createPlace({ placeId: 'older', name: 'Older Pier' }), 1000));
      await store.dispatch(savePlace(createPlace({ placeId: 'newer', name: 'Newer Pier' }), 2000));
    },
  });
}

async function removeOlderPlace() {
  fireEvent.press(screen.getAllByRole('button', { name: 'Remove' })[1]);
  await flushUpdates();
}

it('says how to save a place when the list is empty', async () => {
  await renderApp({ url: '/saved' });
  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

it('lists the newest place first', async () => {
  await renderWithPlaces();
  expect(listNames()).toEqual(['Newer Pier', 'Older Pier']);
});

it('removes a place with the button that a swipe reveals', async () => {
  await renderWithPlaces();
  await removeOlderPlace();
  expect(listNames()).toEqual(['Newer Pier']);
});

it('removes a place with an accessibility action', async () => {
  await renderWithPlaces();

  fireEvent(screen.getByRole('button', { name: 'Newer Pier' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'remove' },
  });
  await flushUpdates();

  expect(listNames()).toEqual(['Older Pier']);
});

it('tells a screen reader of a removal', async () => {
  await renderWithPlaces();
  await removeOlderPlace();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Removed Older Pier');
});

it('returns a place to its position on Undo', async () => {
  await renderWithPlaces();
  await removeOlderPlace();

  await pressButton('Undo');

  expect(listNames()).toEqual(['Newer Pier', 'Older Pier']);
});

it('keeps the place and says so when the removal fails', async () => {
  const { services } = await renderWithPlaces();
  services.keyValueStore.failWritesFrom();

  await removeOlderPlace();

  expect(screen.getByText(/Couldn't save/)).toBeOnTheScreen();
  expect(listNames()).toEqual(['Newer Pier', 'Older Pier']);
});
