import {
  createFestivalRow,
  createListRow,
  createMarketRow,
  createTestClient,
  setUpTestServer,
  TEST_GRID_KEY,
} from '../../../dev/publicDataServer/testClient';
import { createTestNetwork } from '../../../dev/testing/roadFixtures';

const serveRows = setUpTestServer();

const fetchPlaces = (rows) =>
  createTestClient(serveRows(rows)).placeSource.fetchArea(TEST_GRID_KEY);
const fetchPlaceIds = async (rows) => (await fetchPlaces(rows)).map(({ placeId }) => placeId);

/** About `distanceM` north of the test position. */
const getLatitude = (distanceM) => String(37.55 + distanceM / 111_000);

describe('places', () => {
  it('maps a row and its opening information', async () => {
    const row = createListRow(1, {
      title: '해암정 <별관> & 정원',
      firstimage: 'http://photos.example/1.JPG',
      cpyrhtDivCd: 'Type3',
    });
    const introRow = { ...row, usetime: '09:00~18:00', restdate: '매주 월요일 ' };

    expect(await fetchPlaces({ listRows: [row], introRows: [introRow] })).toEqual([
      {
        placeId: 'kto-1',
        source: 'tourism',
        name: '해암정 <별관> & 정원',
        lat: 37.55,
        lng: 129.05,
        photoUrl: 'https://photos.example/1.JPG',
        photoCredit: '한국관광공사',
        isPhotoCropForbidden: true,
        openInfo: '09:00~18:00',
        closedInfo: '매주 월요일',
        hasSunsetView: false,
        district: '동해시',
        relatedIds: [],
        fetchedAt: '2026-05-13T05:00:00.000Z',
      },
    ]);
  });

  it.each([
    ['no photo', { firstimage: '' }],
    ['a photo that is no web address', { firstimage: 'file:///photo.jpg' }],
    ['zero coordinates', { mapx: '0', mapy: '0' }],
    ['the placeholder coordinates', { mapx: '117.9925663', mapy: '19.6944275' }],
    ['text for coordinates', { mapx: 'null' }],
    ['no title', { title: null }],
    ['a position 2.5 km from the road', { mapx: '129.078' }],
    ['a position in the next cell', { mapy: '37.61' }],
  ])('skips a row with %s', async (_defect, fields) => {
    const listRows = [createListRow(1, fields), createListRow(2)];

    expect(await fetchPlaceIds({ listRows })).toEqual(['kto-2']);
  });

  it('leaves out a place without opening information', async () => {
    expect(await fetchPlaces({ listRows: [createListRow(1)], introRows: [] })).toEqual([]);
  });

  it.each([
    ['강원특별자치도 고성군 죽왕면', '고성군'],
    ['부산광역시 중구 중앙대로', '부산시'],
    ['전남광주통합특별시 북구 무등로', '광주시'],
    ['', undefined],
  ])('takes the district from "%s"', async (addr1, expectedDistrict) => {
    const [place] = await fetchPlaces({ listRows: [createListRow(1, { addr1 })] });

    expect(place.district).toBe(expectedDistrict);
  });

  it('keeps 30 places: time-limited ones, then sights, then facilities', async () => {
    const libraries = Array.from({ length: 40 }, (_, index) =>
      createListRow(index + 1, { contenttypeid: '14', lclsSystm3: 'VE090300' }),
    );
    const listRows = [
      ...libraries,
      createListRow(101),
      createListRow(102, { title: '노을 언덕' }),
      createMarketRow(103, { title: '바닷가장 (3, 8일)' }),
    ];
    const placeIds = await fetchPlaceIds({ listRows, festivalRows: [createFestivalRow(104)] });

    expect(placeIds).toHaveLength(30);
    expect(placeIds.slice(0, 5)).toEqual(['kto-103', 'kto-104', 'kto-102', 'kto-101', 'kto-1']);
  });
});

describe('sunset places', () => {
  it.each([
    ['a sunset word', { title: '해넘이 공원' }, { source: 'viewpoint' }],
    ['a gallery', { title: '노을미술관', contenttypeid: '14' }, { source: 'tourism' }],
    ['an observatory', { lclsSystm3: 'VE010200' }, { source: 'tourism', hasSunsetView: true }],
    ['an east-coast beach', { lclsSystm3: 'NA020900' }, { hasSunsetView: false }],
  ])('classifies %s', async (_kind, fields, expectedFields) => {
    expect(await fetchPlaces({ listRows: [createListRow(1, fields)] })).toMatchObject([
      expectedFields,
    ]);
  });

  it('gives a west-coast beach a sunset view', async () => {
    const fields = { mapx: '126.25', mapy: '36.75', lDongRegnCd: '44', lclsSystm3: 'NA020900' };
    const coordinates = [36.7, 36.8].map((lat) => [126.25, lat]);
    const { placeSource } = createTestClient(serveRows({ listRows: [createListRow(1, fields)] }), {
      roadNetwork: createTestNetwork([{ routeId: '77', coordinates }]),
    });

    expect(await placeSource.fetchArea('367:1262')).toMatchObject([{ hasSunsetView: true }]);
  });
});

describe('markets', () => {
  const createStandardRow = (mrktNm, mrktEstblCycle, distanceM) => ({
    mrktNm,
    mrktEstblCycle,
    latitude: getLatitude(distanceM),
    longitude: '129.05',
  });

  it.each([
    ['a similar name nearby', [createStandardRow('바닷가공설시장', '2일+7일', 400)], [2, 7]],
    ['another name on the same site', [createStandardRow('중앙시장', '2일+7일', 20)], [2, 7]],
    ['another name nearby', [createStandardRow('중앙시장', '2일+7일', 200)], undefined],
    ['the same name far away', [createStandardRow('바닷가시장', '2일+7일', 900)], undefined],
    [
      'a daily namesake beside a periodic neighbour',
      [createStandardRow('중앙시장', '2일+7일', 20), createStandardRow('바닷가시장', '매일', 90)],
      undefined,
    ],
  ])('joins the dataset for %s', async (_case, standardMarketRows, expectedDays) => {
    const listRows = [createMarketRow(1, { title: '동해 바닷가전통시장' })];
    const [market] = await fetchPlaces({ listRows, standardMarketRows });

    expect([market.source, market.marketDays]).toEqual(['market', expectedDays]);
  });

  it('prefers the days in the title', async () => {
    const row = createMarketRow(1, { title: '바닷가장 (4, 9일)' });
    const [market] = await fetchPlaces({
      listRows: [row],
      introRows: [{ ...row, opentime: '08:00~17:00', fairday: '1일, 6일' }],
      standardMarketRows: [createStandardRow('바닷가장', '5일+10일', 0)],
    });

    expect(market.marketDays).toEqual([4, 9]);
  });

  it('takes fairday as the days and the opening information of a market with no other', async () => {
    const row = createMarketRow(1);
    const places = await fetchPlaces({
      listRows: [row],
      introRows: [{ ...row, fairday: '1일, 6일' }],
    });

    expect(places).toMatchObject([{ marketDays: [1, 6], openInfo: '1일, 6일' }]);
  });

  it('keeps the row with days of a market that has two rows', async () => {
    const listRows = [
      createMarketRow(1, { title: '바닷가전통시장' }),
      createMarketRow(2, { title: '바닷가장 (2, 7일)', mapy: getLatitude(120) }),
    ];

    expect(await fetchPlaceIds({ listRows })).toEqual(['kto-2']);
  });

  it('drops a second row whose first lies in the next cell', async () => {
    const listRows = [
      createMarketRow(1, { title: '바닷가시장', mapy: '37.6005' }),
      createMarketRow(2, { title: '바닷가전통시장', mapy: '37.5995' }),
    ];

    expect(await fetchPlaceIds({ listRows })).toEqual([]);
  });

  it('keeps two different markets in one street', async () => {
    const listRows = [
      createMarketRow(1, { title: '동부시장' }),
      createMarketRow(2, { title: '서부시장', mapy: getLatitude(120) }),
    ];

    expect(await fetchPlaceIds({ listRows })).toEqual(['kto-1', 'kto-2']);
  });
});

describe('festivals', () => {
  const STANDARD_ROW = {
    fstvlNm: '제3회 등불 축제',
    opar: '솔숲공원 일원',
    fstvlStartDate: '2026-05-12',
    fstvlEndDate: '2026-05-16',
    latitude: getLatitude(300),
    longitude: '129.05',
  };
  const VENUE_ROW = createListRow(1, { title: '솔숲공원' });

  it('keeps the dates and takes playtime, not the fee, as the hours', async () => {
    const row = createFestivalRow(1);
    const introRows = [{ ...row, playtime: '10:00~21:00', usetimefestival: '무료' }];

    expect(await fetchPlaces({ festivalRows: [row], introRows })).toMatchObject([
      {
        source: 'festival',
        festivalStart: '2026-05-11',
        festivalEnd: '2026-05-17',
        openInfo: '10:00~21:00',
      },
    ]);
  });

  it.each([
    ['is cancelled', { progresstype: '취소' }],
    ['is postponed', { progresstype: '행사연기' }],
    ['ends before it starts', { eventstartdate: '20260601' }],
    ['has an impossible date', { eventstartdate: '20260230' }],
    ['ends next month', { eventenddate: '20260630' }],
  ])('leaves out a festival that %s', async (_case, fields) => {
    expect(await fetchPlaces({ festivalRows: [createFestivalRow(1, fields)] })).toEqual([]);
  });

  it('includes on Sunday night a festival of the next week', async () => {
    const row = createFestivalRow(1, { eventstartdate: '20260518', eventenddate: '20260524' });
    const { placeSource, clock } = createTestClient(serveRows({ festivalRows: [row] }));
    clock.setNow(Date.parse('2026-05-17T23:00+09:00'));

    expect(await placeSource.fetchArea(TEST_GRID_KEY)).toHaveLength(1);
  });

  it('gives a standard festival the photo and hours of its venue, once', async () => {
    const standardFestivalRows = [STANDARD_ROW, STANDARD_ROW];

    expect(await fetchPlaces({ listRows: [VENUE_ROW], standardFestivalRows })).toMatchObject([
      {
        placeId: 'kto-1-2026-05-12',
        source: 'festival',
        name: '제3회 등불 축제',
        photoUrl: VENUE_ROW.firstimage,
        openInfo: '09:00~18:00',
      },
      { placeId: 'kto-1' },
    ]);
  });

  it('leaves out a standard festival whose venue is not listed', async () => {
    const standardFestivalRows = [{ ...STANDARD_ROW, opar: '시청 광장' }];

    expect(await fetchPlaceIds({ listRows: [VENUE_ROW], standardFestivalRows })).toEqual(['kto-1']);
  });

  it('leaves out a standard festival that the tourism list has cancelled', async () => {
    const placeIds = await fetchPlaceIds({
      listRows: [VENUE_ROW],
      festivalRows: [createFestivalRow(2, { title: '2026 동해 등불축제', progresstype: '취소' })],
      standardFestivalRows: [STANDARD_ROW],
    });

    expect(placeIds).toEqual(['kto-1']);
  });
});
