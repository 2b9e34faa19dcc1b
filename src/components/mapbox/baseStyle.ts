import { KOREA_LAND } from '../../domain/geo/land';
import type { Language } from '../../domain/language';
import type { Colors } from '../../theme';

export const TILE_SOURCE_ID = 'streets';
export const PLACE_SOURCE_LAYER = 'place_label';

/** A tile at this zoom is about 30 km wide. The camera enlarges it rather than load a finer one. */
const MAX_TILE_ZOOM = 10;

/** The bundled land ends at the border, so roads and names beyond it would float on the sea. */
const IS_IN_KOREA = ['==', ['get', 'iso_3166_1'], 'KR'];

function hasClass(...classes: string[]) {
  return ['match', ['get', 'class'], classes, true, false];
}

function createTileLayers(colors: Colors, language: Language) {
  return [
    {
      id: 'water',
      type: 'fill',
      source: TILE_SOURCE_ID,
      'source-layer': 'water',
      paint: { 'fill-color': colors.mapWater },
    },
    {
      id: 'other-roads',
      type: 'line',
      source: TILE_SOURCE_ID,
      'source-layer': 'road',
      minzoom: 8,
      filter: ['all', IS_IN_KOREA, hasClass('motorway', 'trunk', 'primary', 'secondary')],
      paint: { 'line-color': colors.mapRoad, 'line-opacity': 0.45, 'line-width': 0.7 },
    },
    {
      id: 'settlements',
      type: 'symbol',
      source: TILE_SOURCE_ID,
      'source-layer': PLACE_SOURCE_LAYER,
      filter: ['all', IS_IN_KOREA, hasClass('settlement'), ['<=', ['get', 'filterrank'], 2]],
      layout: {
        'text-field': ['coalesce', ['get', `name_${language}`], ['get', 'name']],
        'text-font': ['DIN Pro Medium', 'Arial Unicode MS Regular'],
        'text-size': 12,
        'text-padding': 16,
      },
      paint: {
        'text-color': colors.foregroundSubtle,
        'text-halo-color': colors.mapLand,
        'text-halo-width': 1.2,
      },
    },
  ];
}

/**
 * Returns the style as JSON. A style from a URL fails to load offline, and then no layer of the app
 * is added. This one always loads, and tiles only add detail to its bundled land.
 */
export function createBaseStyle(colors: Colors, language: Language, hasTiles: boolean): string {
  const bundledStyle = {
    version: 8,
    sources: { land: { type: 'geojson', data: KOREA_LAND } },
    layers: [
      { id: 'sea', type: 'background', paint: { 'background-color': colors.mapWater } },
      { id: 'land', type: 'fill', source: 'land', paint: { 'fill-color': colors.mapLand } },
    ],
  };
  if (!hasTiles) return JSON.stringify(bundledStyle);

  return JSON.stringify({
    ...bundledStyle,
    glyphs: 'mapbox://fonts/mapbox/{fontstack}/{range}.pbf',
    sources: {
      ...bundledStyle.sources,
      [TILE_SOURCE_ID]: {
        type: 'vector',
        url: 'mapbox://mapbox.mapbox-streets-v8',
        maxzoom: MAX_TILE_ZOOM,
      },
    },
    layers: [...bundledStyle.layers, ...createTileLayers(colors, language)],
  });
}
