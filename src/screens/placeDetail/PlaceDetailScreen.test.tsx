import { act, screen } from 'expo-router/testing-library';

import { createPlace } from '../../../dev/fixtures/createPlace';
import { flushUpdates, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { offsetFromStart } from '../../../dev/testing/testRoads';
import { savePlace } from '../../store/savedPlaces/savedPlaceThunks';

const market = createPlace({
  ...offsetFromStart(2, 0.4),
  name: '북평시장',
  source: 'market',
  marketDays: [3, 8, 13, 18, 23, 28],
  openInfo: '08:00~19:00',
  district: '동해시',
  photoCredit: '한국관광공사',
});

/** The time is 14:00 on Wednesday the 13th. */
function renderDetail(overrides = {}, options = {}) {
  const place = { ...market, ...overrides };
  return renderApp({
    url: `/place/${place.placeId}`,
    prepare: ({ store }) => store.dispatch(savePlace(place)),
    ...options,
  });
}

function renderWithInstalledApps(schemes) {
  const prepare = ({ store, services }) => {
    services.linking.supportedSchemes = schemes;
    return store.dispatch(savePlace(market));
  };
  return renderDetail({}, { prepare });
}

it.each([
  ['romanised name', 'Bukpyeong Market'],
  ['Hangul name', '북평시장'],
  ['category', 'Market'],
  ['reason', 'market day today'],
  ['district and road', 'Donghae · 400 m from Route 7'],
  ["day's hours", 'Today 08:00–19:00'],
  ['market days', 'Days ending in 3 and 8'],
  ['photo credit', 'Photo: 한국관광공사'],
])('shows the %s', async (_, expectedText) => {
  await renderDetail();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it.each([
  ['08:00~19:00', 'Open now'],
  ['06:00~12:00', 'Closed now'],
  ['점포별 상이', 'Check before you go'],
])('for openInfo "%s" shows "%s"', async (openInfo, expectedStatus) => {
  await renderDetail({ openInfo });
  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

it.each([
  ['연중무휴', 'Open all year'],
  ['매주 월요일', 'Closed days'],
])('for closedInfo "%s" shows "%s"', async (closedInfo, expectedText) => {
  await renderDetail({ closedInfo });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('opens a place that is sought together with it', async () => {
  const related = createPlace({ placeId: 'related', name: 'Mukho Lighthouse' });
  await renderDetail({ relatedIds: ['related'] }, { places: [related] });

  await pressButton('Mukho Lighthouse');

  expect(screen.getByText('Attraction')).toBeOnTheScreen();
});

it('keeps the place on screen after its only copy is removed from the saved places', async () => {
  await renderDetail();
  await pressButton('Saved');
  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

it('offers only the installed navigation apps', async () => {
  await renderWithInstalledApps(['tmap']);

  await pressButton('Open in navigation');

  expect(screen.getByRole('button', { name: 'TMAP' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Naver Map' })).toBeNull();
});

it('falls back to the web when the navigation app does not open', async () => {
  const { services } = await renderWithInstalledApps(['nmap']);
  await pressButton('Open in navigation');
  services.linking.supportedSchemes = ['https'];

  await pressButton('Naver Map');

  expect(services.linking.openedUrls).toEqual([
    expect.stringContaining('https://map.kakao.com/link/to/'),
  ]);
});

it("opens when the place's notification is tapped", async () => {
  const { services } = await renderDetail({}, { url: '/' });

  await act(() => services.notifications.respond({ action: 'open', placeId: market.placeId }));
  await flushUpdates();

  expect(screen.getByText('Bukpyeong Market')).toBeOnTheScreen();
});

it('shows the not-found state for an unknown id', async () => {
  await renderApp({ url: '/place/unknown' });
  expect(screen.getByText("This place isn't on this phone any more.")).toBeOnTheScreen();
});
