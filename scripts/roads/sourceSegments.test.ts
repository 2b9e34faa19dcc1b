import { parseSourceSegments } from './sourceSegments';

const LINE = [
  [129.1, 37.5],
  [129.11, 37.52],
];
const EXPECTED_SEGMENT = { routeId: '7', coordinates: LINE };

function parseFeature({ properties = { 노선번호: '07' }, geometry = createLineString(LINE) }) {
  const features = [{ type: 'Feature', properties, geometry }];
  return parseSourceSegments([{ type: 'FeatureCollection', features }]);
}

function createLineString(coordinates) {
  return { type: 'LineString', coordinates };
}

describe('parseSourceSegments', () => {
  it.each(['07', '7', '007', ' 07 ', 7])('reads the route number %j', (routeNumber) => {
    expect(parseFeature({ properties: { 노선번호: routeNumber } })).toEqual([EXPECTED_SEGMENT]);
  });

  it('returns each part of a MultiLineString', () => {
    const geometry = { type: 'MultiLineString', coordinates: [LINE, LINE] };
    expect(parseFeature({ geometry })).toEqual([EXPECTED_SEGMENT, EXPECTED_SEGMENT]);
  });

  it('drops Z coordinates', () => {
    const geometry = createLineString(LINE.map((position) => [...position, 12.5]));
    expect(parseFeature({ geometry })).toEqual([EXPECTED_SEGMENT]);
  });

  it.each([null, createLineString([])])('skips the geometry %j', (geometry) => {
    expect(parseFeature({ geometry })).toEqual([]);
  });

  it('lists the fields that it found when the route field is missing', () => {
    expect(() => parseFeature({ properties: { ROAD_NO: '07' } })).toThrow(
      'no route field "노선번호" (its fields: ROAD_NO)',
    );
  });

  it.each(['', '7호선', 7.5, null])('rejects the route number %j', (routeNumber) => {
    expect(() => parseFeature({ properties: { 노선번호: routeNumber } })).toThrow(
      `received ${JSON.stringify(routeNumber)}`,
    );
  });

  it('rejects projected coordinates', () => {
    const geometry = createLineString([
      [1_141_000, 1_946_000],
      [1_142_000, 1_947_000],
    ]);
    expect(() => parseFeature({ geometry })).toThrow('projected coordinates [1141000, 1946000]');
  });

  it('rejects swapped axes', () => {
    const geometry = createLineString(LINE.map(([lng, lat]) => [lat, lng]));
    expect(() => parseFeature({ geometry })).toThrow('must be [longitude, latitude]');
  });

  it('rejects geometry that is not a line', () => {
    const geometry = { type: 'Point', coordinates: LINE[0] };
    expect(() => parseFeature({ geometry })).toThrow('features[0].geometry.type');
  });

  it('rejects JSON that is not a FeatureCollection', () => {
    expect(() => parseSourceSegments([{ name: 'gilmok' }])).toThrow('expected a FeatureCollection');
  });
});
