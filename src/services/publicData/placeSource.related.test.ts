import { createMemoryKeyValueStore } from '../../../dev/fakes/keyValueStore';
import {
  createListRow,
  createTestClient,
  listQueries,
  setUpTestServer,
  TEST_GRID_KEY,
  TEST_NOW,
} from '../../../dev/publicDataServer/testClient';
import { createTestNetwork } from '../../../dev/testing/roadFixtures';
import { DAY_MS } from '../../domain/time/koreanTime';
import { createCacheStore } from '../storage/cacheStore';

const serveRows = setUpTestServer();

const LIST_ROWS = [
  createListRow(1, { title: '솔숲 공원' }),
  createListRow(2, { title: '동해 은빛해변', mapy: '37.65' }),
  createListRow(3, { title: '용굴(삼척)', mapy: '37.35', lDongSignguCd: '230' }),
];

const createRelatedRow = (rlteTatsNm, rank, fields = {}) => ({
  baseYm: '202603',
  areaCd: '51',
  signguCd: '51170',
  tAtsNm: '솔숲공원',
  rlteTatsNm,
  rlteSignguCd: '51170',
  rlteCtgryLclsNm: '관광지',
  rlteRank: String(rank),
  ...fields,
});

const RELATED_ROWS = [
  createRelatedRow('은빛해변/남쪽', 10),
  createRelatedRow('용굴', 9, { rlteSignguCd: '51230' }),
  createRelatedRow('바닷가역', 1),
];

async function setUp(relatedRows, options = {}) {
  const server = serveRows({ listRows: LIST_ROWS, relatedRows });
  const client = createTestClient(server, options);
  const [place] = await client.placeSource.fetchArea(TEST_GRID_KEY);
  return { ...client, server, place };
}

const listRequestedMonths = (server) =>
  listQueries(server, 'areaBasedList1').map(({ baseYm }) => baseYm);

describe('related places', () => {
  it('joins them by name, highest rank first', async () => {
    const { place } = await setUp(RELATED_ROWS);

    expect(place).toMatchObject({ relatedIds: ['kto-3', 'kto-2'], hintText: '용굴(삼척)' });
  });

  it.each([
    ['a namesake in another district', createRelatedRow('용굴', 1)],
    ['a restaurant', createRelatedRow('은빛해변', 1, { rlteCtgryLclsNm: '음식' })],
    ['the place itself', createRelatedRow('솔숲공원/주차장', 1)],
  ])('gives no hint for %s', async (_case, row) => {
    const { place } = await setUp([row]);

    expect([place.relatedIds, place.hintText]).toEqual([[], undefined]);
  });

  it('stores no name of the reply', async () => {
    const store = createMemoryKeyValueStore();
    await setUp(RELATED_ROWS, { cache: createCacheStore(store) });

    expect([...store.entries.values()].join()).not.toContain('바닷가역');
  });

  it('steps back to the latest published month, and reuses it for the next district', async () => {
    const { server, placeSource } = await setUp([
      createRelatedRow('은빛해변', 1, { baseYm: '202601' }),
    ]);
    await placeSource.fetchArea('373:1290');

    expect(listRequestedMonths(server)).toEqual(['202603', '202602', '202601', '202601']);
  });

  it('requests a district once a month', async () => {
    const { server, clock, placeSource } = await setUp(RELATED_ROWS);
    clock.setNow(TEST_NOW + 29 * DAY_MS);
    await placeSource.fetchArea(TEST_GRID_KEY);

    expect(listRequestedMonths(server)).toEqual(['202603']);
  });

  it("asks for Sejong's five-digit region code as area 36", async () => {
    const sejongRow = createListRow(1, { lDongRegnCd: '36110', lDongSignguCd: '36110' });
    const coordinates = [36.5, 36.6].map((lat) => [127.25, lat]);
    const server = serveRows({ listRows: [{ ...sejongRow, mapx: '127.25', mapy: '36.55' }] });
    const roadNetwork = createTestNetwork([{ routeId: '1', coordinates }]);
    await createTestClient(server, { roadNetwork }).placeSource.fetchArea('365:1272');

    expect(listQueries(server, 'areaBasedList1')[0]).toMatchObject({
      areaCd: '36',
      signguCd: '36110',
    });
  });
});

describe('findRelatedPlaces', () => {
  it('resolves the ids in order from expired replies, without a request', async () => {
    const { server, clock, placeSource, place } = await setUp(RELATED_ROWS);
    await placeSource.fetchArea('376:1290');
    server.requests = [];
    clock.setNow(TEST_NOW + 90 * DAY_MS);

    expect(await placeSource.findRelatedPlaces(place)).toMatchObject([
      { placeId: 'kto-3', openInfo: '' },
      { placeId: 'kto-2', openInfo: '09:00~18:00' },
    ]);
    expect(server.requests).toEqual([]);
  });

  it('finds none after the cache is cleared', async () => {
    const { cache, placeSource, place } = await setUp(RELATED_ROWS);
    await cache.clear();

    expect(await placeSource.findRelatedPlaces(place)).toEqual([]);
  });
});
