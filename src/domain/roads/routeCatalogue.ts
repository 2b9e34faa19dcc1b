import type { Language } from '../language';
import type { RouteId } from './types';

type LocalizedName = Readonly<Record<Language, string>>;

export interface Route {
  routeId: RouteId;
  number: number;
  /** The legal name, which can differ from where the road starts and ends today. */
  name: LocalizedName;
  /** The official figure, which counts a shared road under one route only. */
  lengthKm: number;
  /** The town at the south end of a `northSouth` route, or the west end of an `eastWest` one. */
  start: LocalizedName;
  end: LocalizedName;
  axis: 'northSouth' | 'eastWest';
}

type RouteRow = readonly [
  number: number,
  lengthKm: number,
  nameKo: string,
  nameEn: string,
  startKo: string,
  startEn: string,
  endKo: string,
  endEn: string,
];

/** Route 82 lies wholly in Hwaseong, so its ends are named after that city's districts. */
const ROUTE_ROWS: readonly RouteRow[] = [
  [1, 519.2, '목포~신의주선', 'Mokpo–Sinuiju', '목포', 'Mokpo', '파주', 'Paju'],
  [2, 437.4, '신안~부산선', 'Sinan–Busan', '신안', 'Sinan', '부산', 'Busan'],
  [3, 596.6, '남해~초산선', 'Namhae–Chosan', '남해', 'Namhae', '철원', 'Cheorwon'],
  [4, 389.8, '군산~경주선', 'Gunsan–Gyeongju', '부안', 'Buan', '경주', 'Gyeongju'],
  [5, 572.6, '거제~중강진선', 'Geoje–Junggangjin', '거제', 'Geoje', '철원', 'Cheorwon'],
  [6, 272.3, '인천~강릉선', 'Incheon–Gangneung', '인천', 'Incheon', '강릉', 'Gangneung'],
  [7, 508.3, '부산~온성선', 'Busan–Onseong', '부산', 'Busan', '고성', 'Goseong'],
  [13, 324.5, '완도~금산선', 'Wando–Geumsan', '완도', 'Wando', '금산', 'Geumsan'],
  [14, 316.2, '거제~포항선', 'Geoje–Pohang', '거제', 'Geoje', '포항', 'Pohang'],
  [15, 161.3, '고흥~담양선', 'Goheung–Damyang', '고흥', 'Goheung', '임실', 'Imsil'],
  [17, 425, '여수~용인선', 'Yeosu–Yongin', '여수', 'Yeosu', '용인', 'Yongin'],
  [18, 232.2, '진도~구례선', 'Jindo–Gurye', '진도', 'Jindo', '구례', 'Gurye'],
  [19, 454.2, '남해~홍천선', 'Namhae–Hongcheon', '남해', 'Namhae', '홍천', 'Hongcheon'],
  [20, 238.5, '산청~포항선', 'Sancheong–Pohang', '산청', 'Sancheong', '포항', 'Pohang'],
  [21, 347.7, '남원~이천선', 'Namwon–Icheon', '순창', 'Sunchang', '음성', 'Eumseong'],
  [22, 181.2, '정읍~순천선', 'Jeongeup–Suncheon', '정읍', 'Jeongeup', '순천', 'Suncheon'],
  [23, 372.2, '강진~천안선', 'Gangjin–Cheonan', '강진', 'Gangjin', '세종', 'Sejong'],
  [24, 372.6, '신안~울산선', 'Sinan–Ulsan', '신안', 'Sinan', '울산', 'Ulsan'],
  [25, 272.8, '진해~청주선', 'Jinhae–Cheongju', '창원', 'Changwon', '청주', 'Cheongju'],
  [26, 178.4, '군산~대구선', 'Gunsan–Daegu', '군산', 'Gunsan', '대구', 'Daegu'],
  [27, 175.3, '고흥~군산선', 'Goheung–Gunsan', '완도', 'Wando', '군산', 'Gunsan'],
  [28, 199.6, '영주~포항선', 'Yeongju–Pohang', '영주', 'Yeongju', '포항', 'Pohang'],
  [29, 313.1, '보성~서산선', 'Boseong–Seosan', '보성', 'Boseong', '서산', 'Seosan'],
  [30, 313.6, '부안~대구선', 'Buan–Daegu', '부안', 'Buan', '대구', 'Daegu'],
  [31, 611.3, '부산~신고산선', 'Busan–Singosan', '부산', 'Busan', '양구', 'Yanggu'],
  [32, 176.3, '태안~대전선', 'Taean–Daejeon', '태안', 'Taean', '대전', 'Daejeon'],
  [33, 199.6, '고성~구미선', 'Goseong–Gumi', '고성', 'Goseong', '구미', 'Gumi'],
  [34, 289.4, '당진~영덕선', 'Dangjin–Yeongdeok', '당진', 'Dangjin', '영덕', 'Yeongdeok'],
  [35, 321.5, '부산~강릉선', 'Busan–Gangneung', '부산', 'Busan', '강릉', 'Gangneung'],
  [36, 288.5, '보령~울진선', 'Boryeong–Uljin', '보령', 'Boryeong', '울진', 'Uljin'],
  [37, 403.2, '거창~파주선', 'Geochang–Paju', '거창', 'Geochang', '파주', 'Paju'],
  [38, 353.5, '서산~동해선', 'Seosan–Donghae', '서산', 'Seosan', '동해', 'Donghae'],
  [39, 227.9, '부여~의정부선', 'Buyeo–Uijeongbu', '부여', 'Buyeo', '의정부', 'Uijeongbu'],
  [40, 130.8, '당진~공주선', 'Dangjin–Gongju', '당진', 'Dangjin', '공주', 'Gongju'],
  [42, 306.4, '인천~동해선', 'Incheon–Donghae', '인천', 'Incheon', '동해', 'Donghae'],
  [43, 262.6, '세종~고성선', 'Sejong–Goseong', '세종', 'Sejong', '철원', 'Cheorwon'],
  [44, 132.2, '양평~양양선', 'Yangpyeong–Yangyang', '양평', 'Yangpyeong', '양양', 'Yangyang'],
  [45, 162.6, '서산~가평선', 'Seosan–Gapyeong', '서산', 'Seosan', '가평', 'Gapyeong'],
  [46, 220.1, '인천~고성선', 'Incheon–Goseong', '인천', 'Incheon', '고성', 'Goseong'],
  [47, 114, '안산~철원선', 'Ansan–Cheorwon', '안산', 'Ansan', '철원', 'Cheorwon'],
  [48, 65.5, '강화~서울선', 'Ganghwa–Seoul', '강화', 'Ganghwa', '서울', 'Seoul'],
  [56, 179.9, '철원~양양선', 'Cheorwon–Yangyang', '철원', 'Cheorwon', '양양', 'Yangyang'],
  [58, 95.6, '진해~청도선', 'Jinhae–Cheongdo', '창원', 'Changwon', '청도', 'Cheongdo'],
  [59, 391.8, '광양~양양선', 'Gwangyang–Yangyang', '광양', 'Gwangyang', '양양', 'Yangyang'],
  [67, 36.4, '칠곡~군위선', 'Chilgok–Gunwi', '칠곡', 'Chilgok', '군위', 'Gunwi'],
  [75, 66.1, '가평~화천선', 'Gapyeong–Hwacheon', '가평', 'Gapyeong', '화천', 'Hwacheon'],
  [77, 674.5, '부산~파주선', 'Busan–Paju', '창원', 'Changwon', '파주', 'Paju'],
  [79, 82.2, '의령~창녕선', 'Uiryeong–Changnyeong', '의령', 'Uiryeong', '창녕', 'Changnyeong'],
  [82, 22.6, '평택~화성선', 'Pyeongtaek–Hwaseong', '우정', 'Ujeong', '향남', 'Hyangnam'],
  [87, 63.4, '포천~철원선', 'Pocheon–Cheorwon', '포천', 'Pocheon', '철원', 'Cheorwon'],
  [88, 38.3, '영양~울진선', 'Yeongyang–Uljin', '영양', 'Yeongyang', '울진', 'Uljin'],
];

/** Odd routes run south to north and even routes west to east, apart from these. */
const EVEN_NORTH_SOUTH_NUMBERS = [14, 58];

/** The 51 routes of the collection, in number order. */
export const ROUTES: readonly Route[] = ROUTE_ROWS.map(toRoute);

/** In the road data and open to drive, but not one of the 51. */
const SAEMANGEUM_ROUTE = toRoute([
  12,
  32,
  '새만금 동서도로',
  'Saemangeum East–West Road',
  '새만금',
  'Saemangeum',
  '김제',
  'Gimje',
]);

const routeById = new Map([...ROUTES, SAEMANGEUM_ROUTE].map((route) => [route.routeId, route]));

export function findRoute(routeId: RouteId): Route | undefined {
  return routeById.get(routeId);
}

function toRoute(row: RouteRow): Route {
  const [number, lengthKm, nameKo, nameEn, startKo, startEn, endKo, endEn] = row;
  const isNorthSouth = number % 2 === 1 || EVEN_NORTH_SOUTH_NUMBERS.includes(number);
  return {
    routeId: String(number),
    number,
    name: { ko: nameKo, en: nameEn },
    lengthKm,
    start: { ko: startKo, en: startEn },
    end: { ko: endKo, en: endEn },
    axis: isNorthSouth ? 'northSouth' : 'eastWest',
  };
}
