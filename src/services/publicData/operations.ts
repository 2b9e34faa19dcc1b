export interface BaseUrls {
  /** The origin of the tourism and astronomy services. */
  services: string;
  /** The origin of the standard datasets. */
  standardData: string;
}

export const DEFAULT_BASE_URLS: BaseUrls = {
  services: 'https://apis.data.go.kr',
  standardData: 'https://api.data.go.kr',
};

/** Each provider has its own host and its own common parameters. */
export type Provider = 'tourism' | 'standardData' | 'astronomy';

export const OPERATIONS = {
  areaList: { provider: 'tourism', path: '/B551011/KorService2/areaBasedList2' },
  festivalList: { provider: 'tourism', path: '/B551011/KorService2/searchFestival2' },
  openingInfo: { provider: 'tourism', path: '/B551011/KorService2/detailIntro2' },
  relatedList: { provider: 'tourism', path: '/B551011/TarRlteTarService1/areaBasedList1' },
  standardMarkets: { provider: 'standardData', path: '/openapi/tn_pubr_public_trdit_mrkt_api' },
  standardFestivals: { provider: 'standardData', path: '/openapi/tn_pubr_public_cltur_fstvl_api' },
  sunTimes: {
    provider: 'astronomy',
    path: '/B090041/openapi/service/RiseSetInfoService/getLCRiseSetInfo',
  },
} as const satisfies Record<string, { provider: Provider; path: string }>;

export type Operation = keyof typeof OPERATIONS;

export type RequestParams = Record<string, string | number>;
