import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { flushUpdates, renderApp } from '../../../dev/testing/renderApp';
import { recordTrip } from '../../../dev/testing/storeScenario';
import { offsetFromStart, START, TEST_NETWORK } from '../../../dev/testing/testRoads';

const mockOnRender = jest.fn();

/** Wraps a route's screen in a Profiler, which reports each commit of any component inside it. */
function mockProfiledRoute(routePath, screenName) {
  const { default: Screen } = jest.requireActual(routePath);
  return {
    __esModule: true,
    default: () => (
      <Profiler id={screenName} onRender={mockOnRender}>
        <Screen />
      </Profiler>
    ),
  };
}

jest.mock('../../../app/index', () => mockProfiledRoute('../../../app/index', 'Home'));
jest.mock('../../../app/drive', () => mockProfiledRoute('../../../app/drive', 'Driving'));
jest.mock('../../../app/road/[routeId]', () =>
  mockProfiledRoute('../../../app/road/[routeId]', 'Direction'),
);
jest.mock('../../../app/settings/index', () =>
  mockProfiledRoute('../../../app/settings/index', 'Settings'),
);
jest.mock('../../../app/records/index', () =>
  mockProfiledRoute('../../../app/records/index', 'Journal list'),
);
jest.mock('../../../app/collection/index', () =>
  mockProfiledRoute('../../../app/collection/index', 'Collection'),
);

const FIX_SPACING_KM = 0.12;
const SETTING_OFF_FIX_COUNT = 3;

/** About 1 km, which is less than either map moves before it recentres. */
const MEASURED_FIX_COUNT = 8;

const listRenderedScreens = () => [...new Set(mockOnRender.mock.calls.map(([name]) => name))];

async function emitFixes(app, firstIndex, count) {
  for (let index = firstIndex; index < firstIndex + count; index += 1) {
    await app.emitFix(offsetFromStart(index * FIX_SPACING_KM));
  }
}

/** Opens `urls` over Home during a trip, and drives until the areas ahead have loaded. */
async function renderDuringTrip(urls, options = {}) {
  mockOnRender.mockClear();
  const app = await renderApp({ prepare: (testApp) => recordTrip(testApp), ...options });
  await app.emitFix(START);
  await act(() => app.startTrip());
  for (const url of urls) {
    act(() => router.push(url));
    await flushUpdates();
  }
  await emitFixes(app, 1, SETTING_OFF_FIX_COUNT);
  return { driveOn: () => emitFixes(app, SETTING_OFF_FIX_COUNT + 1, MEASURED_FIX_COUNT) };
}

/** Jest lays nothing out, and a map draws only once it has a size. */
function layOutViews() {
  const layout = { width: 390, height: 600 };
  for (const view of screen.UNSAFE_root.findAll(
    (node) => node.type === 'View' && node.props.onLayout,
  )) {
    fireEvent(view, 'layout', { nativeEvent: { layout }, persist() {} });
  }
}

describe('a location fix', () => {
  it.each([
    ['Home', []],
    ['Direction', ['/road/7']],
    ['Settings', ['/settings']],
    ['Journal list', ['/records']],
    ['Collection', ['/collection']],
  ])('renders Driving, and not %s beneath it', async (screenName, urls) => {
    const { driveOn } = await renderDuringTrip([...urls, '/drive']);
    expect(listRenderedScreens()).toContain(screenName);
    mockOnRender.mockClear();

    await driveOn();

    expect(listRenderedScreens()).toEqual(['Driving']);
  });

  it.each([
    ['Settings', '/settings'],
    ['Journal list', '/records'],
  ])('renders no screen while %s is open', async (screenName, url) => {
    const { driveOn } = await renderDuringTrip([url]);
    expect(listRenderedScreens()).toContain(screenName);
    mockOnRender.mockClear();

    await driveOn();

    expect(listRenderedScreens()).toEqual([]);
  });

  it('reaches Home once the screen that covered it closes', async () => {
    const { driveOn } = await renderDuringTrip(['/settings']);
    await driveOn();

    act(() => router.back());

    // The distance to route 42, which was 8 km from START.
    expect(screen.getByText(/6\.7 km/)).toBeOnTheScreen();
  });

  it.each([
    ['Home', []],
    ['Direction', ['/road/7']],
    ['Driving', ['/drive']],
  ])('moves the position on %s without rendering a road layer', async (screenName, urls) => {
    // A road layer queries the network once in each render.
    const findEdgesInBounds = jest.fn(TEST_NETWORK.findEdgesInBounds);
    const roadNetwork = { ...TEST_NETWORK, findEdgesInBounds };
    const { driveOn } = await renderDuringTrip(urls, { roadNetwork });
    findEdgesInBounds.mockClear();
    layOutViews();
    expect(findEdgesInBounds).toHaveBeenCalled();
    findEdgesInBounds.mockClear();
    mockOnRender.mockClear();

    await driveOn();

    expect(listRenderedScreens()).toContain(screenName);
    expect(findEdgesInBounds).not.toHaveBeenCalled();
  });
});
