import { createGatewayError } from '../../../dev/publicDataServer/replies';
import {
  createFestivalRow,
  createListRow,
  createTestClient,
  listQueries,
  setUpTestServer,
  TEST_GRID_KEY,
  TEST_NOW,
} from '../../../dev/publicDataServer/testClient';
import { DAY_MS } from '../../domain/time/koreanTime';

const serveRows = setUpTestServer();

const FAULT = { status: 500, body: 'Internal Server Error' };
const NEXT_GRID_KEY = '376:1290';
/** Within the bounds of both Gangwon and Gyeongbuk. */
const BORDER_GRID_KEY = '370:1290';

const createListRows = (rowCount, fields = {}) =>
  Array.from({ length: rowCount }, (_, index) => createListRow(index + 1, fields));

function setUp(rows) {
  const server = serveRows(rows);
  const client = createTestClient(server);
  const fetchArea = (gridKey = TEST_GRID_KEY, freshAfter = undefined) =>
    client.placeSource.fetchArea(gridKey, freshAfter);
  return { ...client, server, fetchArea };
}

function failRequests(server, failedOperation, reply = FAULT, isFailed = () => true) {
  server.interceptor = ({ operation, query }) =>
    operation === failedOperation && isFailed(query) ? reply : undefined;
}

const listRequestedIds = (server) =>
  listQueries(server, 'detailIntro2').map(({ contentId }) => Number(contentId));

describe('lists', () => {
  it('asks for the attractions, culture and markets of the province', async () => {
    const { server, fetchArea } = setUp();

    expect(await fetchArea()).toEqual([]);
    const queries = listQueries(server, 'areaBasedList2');
    expect(queries.map((query) => [query.contentTypeId, query.lclsSystm2]).sort()).toEqual([
      ['12', undefined],
      ['14', undefined],
      ['38', 'SH06'],
    ]);
    expect(queries.map(({ lDongRegnCd }) => lDongRegnCd)).toEqual(['51', '51', '51']);
  });

  it('resumes at the page that failed', async () => {
    const listRows = [...createListRows(1000, { firstimage: '' }), createListRow(1001)];
    const { server, fetchArea } = setUp({ listRows });
    failRequests(server, 'areaBasedList2', FAULT, ({ pageNo }) => pageNo === '2');
    await expect(fetchArea()).rejects.toThrow();
    server.interceptor = null;
    server.requests = [];

    expect(await fetchArea()).toMatchObject([{ placeId: 'kto-1001' }]);
    expect(listQueries(server, 'areaBasedList2')).toMatchObject([{ pageNo: '2' }]);
  });

  it('shares its requests between concurrent calls', async () => {
    const { server, fetchArea } = setUp({ listRows: createListRows(1) });
    await Promise.all([fetchArea(), fetchArea(), fetchArea(NEXT_GRID_KEY, TEST_NOW)]);

    const queryTexts = server.requests.map(({ operation, query }) =>
      JSON.stringify([operation, query]),
    );
    expect(queryTexts).toEqual([...new Set(queryTexts)]);
  });

  it('makes no request after a relaunch on the same day', async () => {
    const { server, cache, fetchArea } = setUp({ listRows: createListRows(2) });
    const expectedPlaces = await fetchArea();
    server.requests = [];

    const { placeSource } = createTestClient(server, { cache });
    expect(await placeSource.fetchArea(TEST_GRID_KEY)).toEqual(expectedPlaces);
    expect(server.requests).toEqual([]);
  });

  it.each([
    ['on the next Korean day', Date.parse('2026-05-14T00:00+09:00'), undefined],
    ['when they predate freshAfter', TEST_NOW + 1, TEST_NOW + 1],
    ['when the clock was set back', TEST_NOW - DAY_MS, undefined],
  ])('requests the lists again %s', async (_case, now, freshAfter) => {
    const { server, clock, fetchArea } = setUp();
    await fetchArea();
    clock.setNow(now);
    await fetchArea(TEST_GRID_KEY, freshAfter);

    expect(listQueries(server, 'areaBasedList2')).toHaveLength(6);
  });

  it('requests everything again after the cache is cleared', async () => {
    const { server, cache, fetchArea } = setUp({ listRows: createListRows(2) });
    await fetchArea();
    const coldRequestCount = server.requests.length;
    await cache.clear();
    await fetchArea();

    expect(server.requests).toHaveLength(2 * coldRequestCount);
  });

  it('loads an area when the cache stores nothing', async () => {
    const cache = { read: async () => null, write: async () => undefined };
    const { placeSource } = createTestClient(serveRows({ listRows: createListRows(2) }), { cache });

    expect(await placeSource.fetchArea(TEST_GRID_KEY)).toHaveLength(2);
  });

  it.each([
    ['resolves when another province covers the cell', '47', 'fulfilled'],
    ['rejects when no other province covers the cell', '51', 'rejected'],
  ])('with one failed province, %s', async (_case, failedCode, expectedStatus) => {
    const { server, fetchArea } = setUp({ listRows: createListRows(1, { mapy: '37.08' }) });
    failRequests(server, 'areaBasedList2', FAULT, (query) => query.lDongRegnCd === failedCode);

    const [result] = await Promise.allSettled([fetchArea(BORDER_GRID_KEY)]);
    expect(result.status).toBe(expectedStatus);
  });

  it.each([
    'searchFestival2',
    'areaBasedList1',
    'tn_pubr_public_trdit_mrkt_api',
    'tn_pubr_public_cltur_fstvl_api',
  ])('keeps the area when the key is not approved for %s', async (operation) => {
    const { server, fetchArea } = setUp({ listRows: createListRows(1) });
    failRequests(server, operation, { status: 403, body: 'Forbidden' });

    expect(await fetchArea()).toHaveLength(1);
  });

  it.each(['areaBasedList1', 'tn_pubr_public_trdit_mrkt_api'])(
    'does not wait for the timeout of %s',
    async (operation) => {
      const server = serveRows({ listRows: createListRows(1) });
      failRequests(server, operation, new Promise(() => undefined));
      const { placeSource } = createTestClient(server, { timeoutMs: DAY_MS });

      expect(await placeSource.fetchArea(TEST_GRID_KEY)).toHaveLength(1);
    },
  );

  it("falls back to yesterday's festivals", async () => {
    const { server, clock, fetchArea } = setUp({ festivalRows: [createFestivalRow(1)] });
    await fetchArea();
    clock.setNow(TEST_NOW + DAY_MS);
    failRequests(server, 'searchFestival2');

    expect(await fetchArea()).toHaveLength(1);
  });

  it('rejects without a request when the key is missing', async () => {
    const server = serveRows();
    const { placeSource } = createTestClient(server, { serviceKey: undefined });

    await expect(placeSource.fetchArea(TEST_GRID_KEY)).rejects.toThrow('serviceKey is empty');
    expect(server.requests).toEqual([]);
  });
});

describe('opening hours', () => {
  it('requests at most 30 for a cell', async () => {
    const { server, fetchArea } = setUp({ listRows: createListRows(45), introRows: [] });
    await fetchArea();

    expect(listRequestedIds(server)).toHaveLength(30);
  });

  it('requests again only the row whose modifiedtime changed', async () => {
    const { server, clock, fetchArea } = setUp({ listRows: createListRows(3) });
    server.dataset.introRows.pop();
    await fetchArea();
    server.dataset.listRows[1].modifiedtime = '20260514030000';
    server.requests = [];
    clock.setNow(TEST_NOW + 40 * DAY_MS);
    await fetchArea();

    expect(listRequestedIds(server)).toEqual([2]);
  });

  it('keeps the earlier hours of a modified row when its request fails', async () => {
    const { server, clock, fetchArea } = setUp({ listRows: createListRows(1) });
    await fetchArea();
    server.dataset.listRows[0].modifiedtime = '20260514030000';
    clock.setNow(TEST_NOW + DAY_MS);
    failRequests(server, 'detailIntro2');

    expect(await fetchArea()).toMatchObject([{ openInfo: '09:00~18:00' }]);
  });

  it('serves the cells in call order', async () => {
    const nextCellRows = [101, 102].map((contentId) => createListRow(contentId, { mapy: '37.65' }));
    const { server, fetchArea } = setUp({ listRows: [...createListRows(10), ...nextCellRows] });
    await Promise.all([fetchArea(), fetchArea(NEXT_GRID_KEY)]);

    expect(listRequestedIds(server).slice(10).sort()).toEqual([101, 102]);
  });

  it('keeps the cell when one request fails', async () => {
    const { server, fetchArea } = setUp({ listRows: createListRows(2) });
    failRequests(server, 'detailIntro2', FAULT, ({ contentId }) => contentId === '1');

    expect(await fetchArea()).toMatchObject([{ placeId: 'kto-2' }]);
  });

  it('rejects when every request is refused', async () => {
    const { server, fetchArea } = setUp({ listRows: createListRows(3) });
    failRequests(server, 'detailIntro2', createGatewayError(429, '22'));

    await expect(fetchArea()).rejects.toMatchObject({ kind: 'quotaSpent' });
  });

  it('keeps the places that it has when the quota runs out', async () => {
    const { server, fetchArea } = setUp({ listRows: createListRows(6) });
    const isFailed = ({ contentId }) => contentId !== '1';
    failRequests(server, 'detailIntro2', createGatewayError(429, '22'), isFailed);

    expect(await fetchArea()).toMatchObject([{ placeId: 'kto-1' }]);
  });

  it('rejects on an outage in mid-cell, then resumes with the missing places', async () => {
    const { server, fetchArea } = setUp({ listRows: createListRows(6) });
    failRequests(server, 'detailIntro2', FAULT, ({ contentId }) => Number(contentId) > 3);
    await expect(fetchArea()).rejects.toThrow();
    server.interceptor = null;
    server.requests = [];

    expect(await fetchArea()).toHaveLength(6);
    expect(listRequestedIds(server).sort()).toEqual([4, 5, 6]);
  });

  it('stores each reply before the cell is complete', async () => {
    const { server, cache, fetchArea } = setUp({ listRows: createListRows(2) });
    const write = cache.write;
    const firstReplyStored = new Promise((resolve) => {
      cache.write = (key, value) => write(key, value).then(() => key === 'hours:1' && resolve());
    });
    const secondRequestReceived = new Promise((resolve) => {
      server.interceptor = ({ query }) =>
        query.contentId === '2' ? new Promise(() => resolve()) : undefined;
    });
    fetchArea().catch(() => undefined);
    await Promise.all([firstReplyStored, secondRequestReceived]);
    server.interceptor = null;
    server.requests = [];

    await createTestClient(server, { cache }).placeSource.fetchArea(TEST_GRID_KEY);
    expect(listRequestedIds(server)).toEqual([2]);
  });
});
