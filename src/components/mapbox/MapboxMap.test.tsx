import { act, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { START, TEST_NETWORK } from '../../../dev/testing/testRoads';
import { ServicesContext } from '../../hooks/useServices';
import { MapboxMap } from './MapboxMap';

const mockRenderSource = jest.fn();
const mockQuerySourceFeatures = jest.fn();

jest.mock('@rnmapbox/maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  return {
    setAccessToken: async () => null,
    setTelemetryEnabled: () => undefined,
    Camera: 'Camera',
    FillLayer: 'FillLayer',
    LineLayer: 'LineLayer',
    MarkerView: 'MarkerView',
    MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => ({ querySourceFeatures: mockQuerySourceFeatures }));
      return createElement('MapView', props);
    },
    ShapeSource({ id, shape, children }) {
      mockRenderSource(id, shape);
      return children;
    },
  };
});
jest.mock('react-native-reanimated', () => ({ useReducedMotion: () => false }));
jest.mock('../../hooks/useStrings', () => ({ useLanguage: () => 'ko' }));

const SERVICES = { roadNetwork: TEST_NETWORK };
const LINES = [TEST_NETWORK.edges[0].coordinates];

function createMap(props = {}) {
  return (
    <ServicesContext value={SERVICES}>
      <MapboxMap
        bounds={{ west: 128, south: 37, east: 129, north: 38 }}
        padding={{ top: 10, right: 20, bottom: 300, left: 40 }}
        lines={LINES}
        lineColor="#818cf8"
        markers={[]}
        radius={{ center: { ...START }, radiusM: 15_000 }}
        isInteractive
        {...props}
      />
    </ServicesContext>
  );
}

async function renderMap(props) {
  render(createMap(props));
  await act(async () => undefined);
}

const getMapProps = () => screen.UNSAFE_getByType('MapView').props;
const getCameraProps = () => screen.UNSAFE_getByType('Camera').props;
const getShape = (sourceId) => mockRenderSource.mock.calls.findLast(([id]) => id === sourceId)[1];

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_MAPBOX_TOKEN = 'pk.test';
});

it('draws every national road', async () => {
  await renderMap();
  expect(getShape('network').coordinates).toHaveLength(TEST_NETWORK.edges.length);
});

it('leaves out a line of one position', async () => {
  await renderMap({ lines: [...LINES, [[129, 37]]] });
  expect(getShape('highlight').coordinates).toEqual(LINES);
});

it('sends no geometry again when a marker changes', async () => {
  await renderMap();
  mockRenderSource.mockClear();

  screen.rerender(
    createMap({ markers: [{ id: 'user', coordinate: START, element: <Text>You</Text> }] }),
  );

  expect(screen.getByText('You')).toBeOnTheScreen();
  expect(mockRenderSource).not.toHaveBeenCalled();
});

it('sends only the circle again when the position changes', async () => {
  await renderMap();
  mockRenderSource.mockClear();
  screen.rerender(createMap({ radius: { center: { lat: 37, lng: 129 }, radiusM: 15_000 } }));
  expect(mockRenderSource.mock.calls.map(([id]) => id)).toEqual(['radius']);
});

it('fits the bounds inside the padding, at a regional zoom', async () => {
  await renderMap();
  expect(getCameraProps()).toMatchObject({
    bounds: { ne: [129, 38], sw: [128, 37] },
    padding: { paddingTop: 10, paddingRight: 20, paddingBottom: 300, paddingLeft: 40 },
    maxZoomLevel: 12,
  });
});

it('keeps the camera stop for bounds of equal values', async () => {
  await renderMap();
  const { bounds } = getCameraProps();
  screen.rerender(createMap());
  expect(getCameraProps().bounds).toBe(bounds);
});

it('shows the logo and the attribution above the bottom padding', async () => {
  await renderMap();
  expect(getMapProps().logoPosition.bottom).toBeGreaterThan(300);
  expect(getMapProps().attributionPosition.bottom).toBeGreaterThan(300);
});

describe('without a token', () => {
  beforeEach(() => delete process.env.EXPO_PUBLIC_MAPBOX_TOKEN);

  it('draws the bundled land from a style that names no Mapbox resource', async () => {
    await renderMap();
    const { styleJSON } = getMapProps();
    expect(JSON.parse(styleJSON).layers.map((layer) => layer.id)).toEqual(['sea', 'land']);
    expect(styleJSON).not.toContain('mapbox://');
  });

  it('reports the tiles as unavailable', async () => {
    const onTilesUnavailable = jest.fn();
    await renderMap({ onTilesUnavailable });
    expect(onTilesUnavailable.mock.calls).toEqual([[true]]);
  });
});

describe('after a loading error', () => {
  it.each([
    { state: 'unavailable while none has loaded', features: [], expected: [false, true] },
    { state: 'available once one has loaded', features: [{}], expected: [false, true, false] },
  ])('reports the tiles as $state', async ({ features, expected }) => {
    const onTilesUnavailable = jest.fn();
    mockQuerySourceFeatures.mockResolvedValue({ features });
    await renderMap({ onTilesUnavailable });

    act(() => getMapProps().onMapLoadingError());
    await act(async () => getMapProps().onMapIdle());

    expect(onTilesUnavailable.mock.calls.flat()).toEqual(expected);
  });
});
