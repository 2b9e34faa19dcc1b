import { getGridKey } from '../../src/domain/geo/grid';
import { createPublicDataSources, type PublicDataOptions } from '../../src/services/publicData';
import { createCacheStore } from '../../src/services/storage/cacheStore';
import { createFakeClock } from '../fakes/clock';
import { createMemoryKeyValueStore } from '../fakes/keyValueStore';
import { createTestNetwork } from '../testing/roadFixtures';
import { createBaseUrls } from './baseUrls';
import { type Dataset, EMPTY_DATASET, type Row } from './dataset';
import { type PublicDataServer, startServer } from './startServer';

/** Holds each character that needs encoding in a real key. */
export const TEST_SERVICE_KEY = 'test+Secret/Key==';

/** A Wednesday. */
export const TEST_NOW = Date.parse('2026-05-13T14:00:00+09:00');

/** On the test road, in a cell that only Gangwon's bounds cover. */
const TEST_POSITION = { lat: 37.55, lng: 129.05 };
export const TEST_GRID_KEY = getGridKey(TEST_POSITION);

/** One road that runs due north through `TEST_POSITION`. */
export const TEST_NETWORK = createTestNetwork([
  {
    routeId: '7',
    coordinates: [
      [TEST_POSITION.lng, 37],
      [TEST_POSITION.lng, 38],
    ],
  },
]);

/** An attraction at `TEST_POSITION`. */
export function createListRow(contentId: number, fields: Row = {}): Row {
  return {
    contentid: String(contentId),
    contenttypeid: '12',
    title: `명소 ${contentId}`,
    addr1: '강원특별자치도 동해시 해안로 1',
    mapy: String(TEST_POSITION.lat),
    mapx: String(TEST_POSITION.lng),
    firstimage: `https://photos.example/${contentId}.jpg`,
    cpyrhtDivCd: 'Type1',
    modifiedtime: '20260101090000',
    lDongRegnCd: '51',
    lDongSignguCd: '170',
    lclsSystm1: 'HS',
    lclsSystm2: 'HS01',
    lclsSystm3: 'HS010100',
    ...fields,
  };
}

export function createMarketRow(contentId: number, fields: Row = {}): Row {
  const classFields = { lclsSystm1: 'SH', lclsSystm2: 'SH06', lclsSystm3: 'SH060200' };
  return createListRow(contentId, { contenttypeid: '38', ...classFields, ...fields });
}

/** A festival that runs through the week of `TEST_NOW`. */
export function createFestivalRow(contentId: number, fields: Row = {}): Row {
  const dates = { eventstartdate: '20260511', eventenddate: '20260517' };
  return createListRow(contentId, { contenttypeid: '15', ...dates, ...fields });
}

const HOURS_FIELDS_BY_TYPE: Row = { '14': 'usetimeculture', '15': 'playtime', '38': 'opentime' };

function createIntroRow({ contentid = '', contenttypeid = '' }: Row): Row {
  return {
    contentid,
    contenttypeid,
    [HOURS_FIELDS_BY_TYPE[contenttypeid] ?? 'usetime']: '09:00~18:00',
  };
}

/** Registers the Jest hooks that give each test of a file its own server. */
export function setUpTestServer() {
  let server: PublicDataServer;
  beforeEach(async () => {
    server = await startServer(EMPTY_DATASET);
  });
  afterEach(() => server.close());

  /** Every row has opening hours unless `introRows` is given. */
  return function serveRows(rows: Partial<Dataset> = {}): PublicDataServer {
    const introRows = [...(rows.listRows ?? []), ...(rows.festivalRows ?? [])].map(createIntroRow);
    server.dataset = { ...EMPTY_DATASET, introRows, ...rows };
    return server;
  };
}

/** The real client against `server`, with no waiting between requests. */
export function createTestClient(
  server: Pick<PublicDataServer, 'origin'>,
  options: Partial<PublicDataOptions> = {},
) {
  const clock = createFakeClock(TEST_NOW);
  const cache = options.cache ?? createCacheStore(createMemoryKeyValueStore());
  const sources = createPublicDataSources({
    serviceKey: TEST_SERVICE_KEY,
    baseUrls: createBaseUrls(server.origin),
    platform: 'android',
    roadNetwork: TEST_NETWORK,
    delay: () => Promise.resolve(),
    clock,
    cache,
    ...options,
  });
  return { ...sources, clock, cache };
}

export function listQueries(server: PublicDataServer, operation: string) {
  return server.requests
    .filter((request) => request.operation === operation)
    .map(({ query }) => query);
}
