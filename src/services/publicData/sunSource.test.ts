import {
  createTestClient,
  listQueries,
  setUpTestServer,
} from '../../../dev/publicDataServer/testClient';

const serveRows = setUpTestServer();

function fetchSunTimesFrom(item) {
  const server = serveRows();
  const response = { header: { resultCode: '00' }, body: { items: { item } } };
  server.interceptor = () => ({ status: 200, body: JSON.stringify({ response }) });
  return createTestClient(server).sunSource.fetchSunTimes('2026-05-13', '375:1290');
}

describe('fetchSunTimes', () => {
  it('asks for the centre of the cell in decimal degrees', async () => {
    const server = serveRows();
    await createTestClient(server).sunSource.fetchSunTimes('2026-05-13', '375:1290');

    expect(listQueries(server, 'getLCRiseSetInfo')).toEqual([
      { locdate: '20260513', latitude: '37.55', longitude: '129.05', dnYn: 'Y' },
    ]);
  });

  it.each([
    ['HHMM with padding', { sunrise: '0516  ', sunset: '1924  ' }],
    ['HHMMSS', { sunrise: '051612', sunset: '192448' }],
  ])('reads %s as Korean time', async (_form, item) => {
    expect(await fetchSunTimesFrom(item)).toEqual({
      date: '2026-05-13',
      gridKey: '375:1290',
      sunrise: Date.parse('2026-05-13T05:16+09:00'),
      sunset: Date.parse('2026-05-13T19:24+09:00'),
    });
  });

  it('rejects a missing event', async () => {
    await expect(fetchSunTimesFrom({ sunrise: '0516  ', sunset: '----  ' })).rejects.toThrow(
      'No sunrise and sunset for date 2026-05-13',
    );
  });
});
