import { inspect } from 'node:util';

import { createFakeClock } from '../../../dev/fakes/clock';
import { createBaseUrls } from '../../../dev/publicDataServer/baseUrls';
import { EMPTY_DATASET } from '../../../dev/publicDataServer/dataset';
import { createGatewayError } from '../../../dev/publicDataServer/replies';
import { startServer } from '../../../dev/publicDataServer/startServer';
import {
  setUpTestServer,
  TEST_NOW,
  TEST_SERVICE_KEY,
} from '../../../dev/publicDataServer/testClient';
import { createGateway } from './gateway';

const serveRows = setUpTestServer();

const ROW = { title: '추암' };
const HEADER = { resultCode: '0000', resultMsg: 'OK' };
const createJsonReply = (document, status = 200) => ({ status, body: JSON.stringify(document) });
const createSuccess = (body) => createJsonReply({ response: { header: HEADER, body } });
const createFault = (resultCode) => createJsonReply({ response: { header: { resultCode } } });

function setUp(reply, options = {}) {
  const server = serveRows();
  server.interceptor = () => reply;
  const clock = createFakeClock(TEST_NOW);
  const gateway = createGateway({
    serviceKey: TEST_SERVICE_KEY,
    baseUrls: createBaseUrls(server.origin),
    platform: 'android',
    delay: () => Promise.resolve(),
    clock,
    ...options,
  });
  return { server, clock, gateway, requestList: () => gateway.request('areaList', {}) };
}

describe('replies', () => {
  it.each([
    ['an item array', createSuccess({ items: { item: [ROW] }, totalCount: 1 })],
    ['a bare item', createSuccess({ items: { item: ROW }, totalCount: 1 })],
    ['an items array', createSuccess({ items: [ROW], totalCount: '1' })],
    [
      'no response wrapper',
      createJsonReply({ header: { resultCode: '00' }, body: { items: { item: [ROW] } } }),
    ],
    [
      'XML',
      {
        status: 200,
        body: `<?xml version="1.0"?><response><header><resultCode>00</resultCode></header><body>
          <items><item><title>추암</title></item></items><totalCount>1</totalCount></body></response>`,
      },
    ],
  ])('reads %s', async (_form, reply) => {
    expect(await setUp(reply).requestList()).toEqual({ rows: [ROW], totalCount: 1 });
  });

  it.each([
    ['empty items', createSuccess({ items: '', totalCount: 0 })],
    ['result code 03', createFault('03')],
  ])('reads %s as no rows', async (_form, reply) => {
    expect(await setUp(reply).requestList()).toEqual({ rows: [], totalCount: 0 });
  });
});

describe('failures', () => {
  const FAILURES = [
    ['top-level code 10', createJsonReply({ resultCode: '10' }), 'badRequest', 1],
    ['top-level code 11', createJsonReply({ resultCode: 11 }), 'badRequest', 1],
    ['gateway code 12', createGatewayError(400, '12'), 'badRequest', 1],
    ['gateway code 30 in XML', createGatewayError(403, '30', 'xml'), 'keyDenied', 1],
    ['gateway code 30 in JSON', createGatewayError(403, '30', 'json'), 'keyDenied', 1],
    ['gateway code 22 with HTTP 200', createGatewayError(200, '22'), 'quotaSpent', 1],
    ['gateway code 22 with HTTP 429', createGatewayError(429, '22', 'json'), 'quotaSpent', 1],
    ['gateway code 23', createGatewayError(429, '23'), 'rateLimited', 2],
    ['result code 99', createFault('99'), 'providerFault', 2],
    ['"Unauthorized"', { status: 401, body: 'Unauthorized\n' }, 'keyDenied', 1],
    ['"Forbidden"', { status: 403, body: 'Forbidden' }, 'keyDenied', 1],
    ['"API not found"', { status: 404, body: 'API not found' }, 'badRequest', 1],
    ['the quota text', { status: 429, body: 'API token quota exceeded' }, 'quotaSpent', 1],
    ['the rate text', { status: 429, body: 'API rate limit exceeded' }, 'rateLimited', 2],
    ['an HTML page', { status: 502, body: '<html><body>Bad Gateway' }, 'providerFault', 2],
    ['truncated JSON', { status: 200, body: '{"response":{"hea' }, 'providerFault', 2],
    ['an empty body', { status: 200, body: '' }, 'providerFault', 2],
    ['a success without a body', createFault('0000'), 'providerFault', 2],
  ];

  it.each(FAILURES)('classifies %s', async (_form, reply, expectedKind, expectedRequestCount) => {
    const { server, requestList } = setUp(reply);

    await expect(requestList()).rejects.toMatchObject({ kind: expectedKind });
    expect(server.requests).toHaveLength(expectedRequestCount);
  });

  it('recovers from one provider fault', async () => {
    const { server, requestList } = setUp();
    server.interceptor = () => (server.requests.length === 1 ? createFault('04') : undefined);

    expect(await requestList()).toEqual({ rows: [], totalCount: 0 });
  });

  it('rejects a request that times out', async () => {
    const { requestList } = setUp(new Promise(() => undefined), { timeoutMs: 20 });

    await expect(requestList()).rejects.toMatchObject({ kind: 'unreachable' });
  });

  it('rejects an unknown parameter', async () => {
    const request = setUp().gateway.request('areaList', { listYN: 'Y' });

    await expect(request).rejects.toThrow('result code 10');
  });
});

describe('the service key', () => {
  it.each([
    ['Decoding', TEST_SERVICE_KEY],
    ['Encoding', encodeURIComponent(TEST_SERVICE_KEY)],
    ['padded', ` ${TEST_SERVICE_KEY}\n`],
  ])('is encoded once from its %s form', async (_form, serviceKey) => {
    const { server, requestList } = setUp(undefined, { serviceKey });
    await requestList();

    expect(server.requests[0].serviceKey).toBe(TEST_SERVICE_KEY);
  });

  it('is refused by the server when it is encoded twice', async () => {
    const serviceKey = encodeURIComponent(encodeURIComponent(TEST_SERVICE_KEY));

    await expect(setUp(undefined, { serviceKey }).requestList()).rejects.toThrow('result code 30');
  });

  it.each([undefined, ' ', 'Secret%2'])('makes no request when it is %p', async (serviceKey) => {
    const { server, requestList } = setUp(undefined, { serviceKey });

    await expect(requestList()).rejects.toThrow(/^serviceKey (?!.*Secret)/);
    expect(server.requests).toEqual([]);
  });

  it.each([
    ['a text reply that echoes it', { status: 500, body: `No route for ${TEST_SERVICE_KEY}` }],
    ['a result that echoes it', createJsonReply({ resultCode: '10', resultMsg: TEST_SERVICE_KEY })],
    ['a timeout', new Promise(() => undefined)],
  ])('is absent from the error for %s', async (_form, reply) => {
    const error = await setUp(reply, { timeoutMs: 200 })
      .requestList()
      .catch((reason) => reason);

    expect(inspect(error, { depth: null, showHidden: true })).toMatch(/^(?![^]*Secret)[^]*failed/);
  });

  it('is absent from the error for a refused connection', async () => {
    const closedServer = await startServer(EMPTY_DATASET);
    await closedServer.close();
    const { requestList } = setUp(undefined, { baseUrls: createBaseUrls(closedServer.origin) });
    const error = await requestList().catch((reason) => reason);

    expect(error.kind).toBe('unreachable');
    expect(inspect(error, { depth: null, showHidden: true })).not.toContain('Secret');
  });
});

describe('limits', () => {
  it.each([
    ['ios', 'IOS'],
    ['android', 'AND'],
  ])('names the platform %s', async (platform, expectedMobileOs) => {
    const { server, requestList } = setUp(undefined, { platform });
    await requestList();

    expect(server.requests[0].query.MobileOS).toBe(expectedMobileOs);
  });

  it('waits over a fifth of a second between two requests', async () => {
    const delays = [];
    const delay = (durationMs) => new Promise((finish) => delays.push({ durationMs, finish }));
    const { server, requestList } = setUp(undefined, { delay });
    const [first, second] = [requestList(), requestList()];

    await first;
    expect(server.requests).toHaveLength(1);
    expect(delays[0].durationMs).toBeGreaterThan(200);
    delays[0].finish();
    await second;
    expect(server.requests).toHaveLength(2);
  });

  it('stops an operation whose quota is spent until midnight in Korea', async () => {
    const { server, clock, requestList } = setUp(createGatewayError(429, '22'));
    await expect(requestList()).rejects.toThrow();
    server.interceptor = null;

    clock.setNow(Date.parse('2026-05-13T23:59:59+09:00'));
    await expect(requestList()).rejects.toMatchObject({ kind: 'quotaSpent' });
    clock.setNow(Date.parse('2026-05-14T00:00:00+09:00'));
    await requestList();
    expect(server.requests).toHaveLength(2);
  });

  it('goes on with the other operations when one quota is spent', async () => {
    const { server, gateway, requestList } = setUp(createGatewayError(429, '22'));
    await expect(requestList()).rejects.toThrow();
    server.interceptor = null;

    expect(await gateway.request('standardMarkets', {})).toEqual({ rows: [], totalCount: 0 });
  });

  it('tries a denied key again after ten minutes', async () => {
    const { server, clock, requestList } = setUp(createGatewayError(403, '30'));
    await expect(requestList()).rejects.toThrow();
    server.interceptor = null;

    await expect(requestList()).rejects.toMatchObject({ kind: 'keyDenied' });
    clock.setNow(TEST_NOW + 10 * 60_000);
    await requestList();
    expect(server.requests).toHaveLength(2);
  });
});
