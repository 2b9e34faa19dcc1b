import { calculateSunTimes } from '../../src/domain/sun/calculateSunTimes';
import { type EpochMs, toKoreanTime } from '../../src/domain/time/koreanTime';
import type { Dataset, Row } from './dataset';

export type Query = Partial<Record<string, string>>;

/** The providers' documented contracts, written apart from the client so that they check it. */
interface Contract {
  envelope: 'tourism' | 'standardData' | 'astronomy';
  required: string[];
  optional: string[];
  selectRows(dataset: Dataset, query: Query): Row[];
}

const TOURISM_REQUIRED = ['MobileOS', 'MobileApp'];
const TOURISM_OPTIONAL = ['_type', 'numOfRows', 'pageNo'];
const LIST_FILTERS = ['lDongRegnCd', 'lDongSignguCd', 'lclsSystm1', 'lclsSystm2', 'lclsSystm3'];

/** A filter is valid only together with the level above it. */
export const PARENT_FILTERS: Query = {
  lDongSignguCd: 'lDongRegnCd',
  lclsSystm2: 'lclsSystm1',
  lclsSystm3: 'lclsSystm2',
};

const matchesFilters = (row: Row, query: Query) =>
  LIST_FILTERS.every((name) => query[name] === undefined || query[name] === row[name]);

function createStandardContract(selectRows: Contract['selectRows']): Contract {
  return {
    envelope: 'standardData',
    required: [],
    optional: ['type', 'numOfRows', 'pageNo'],
    selectRows,
  };
}

function selectSunRows({ locdate = '', latitude, longitude }: Query): Row[] {
  const date = `${locdate.slice(0, 4)}-${locdate.slice(4, 6)}-${locdate.slice(6)}`;
  const times = calculateSunTimes(date, { lat: Number(latitude), lng: Number(longitude) });
  const formatTime = (at: EpochMs) => `${toKoreanTime(at).format('HHmm')}  `;
  return [{ locdate, sunrise: formatTime(times.sunrise), sunset: formatTime(times.sunset) }];
}

export const CONTRACTS_BY_PATH: Partial<Record<string, Contract>> = {
  '/B551011/KorService2/areaBasedList2': {
    envelope: 'tourism',
    required: TOURISM_REQUIRED,
    optional: [...TOURISM_OPTIONAL, ...LIST_FILTERS, 'contentTypeId', 'arrange'],
    selectRows: ({ listRows }, query) =>
      listRows.filter(
        (row) =>
          (query.contentTypeId ?? row.contenttypeid) === row.contenttypeid &&
          matchesFilters(row, query),
      ),
  },
  '/B551011/KorService2/searchFestival2': {
    envelope: 'tourism',
    required: [...TOURISM_REQUIRED, 'eventStartDate'],
    optional: [...TOURISM_OPTIONAL, ...LIST_FILTERS, 'arrange'],
    selectRows: ({ festivalRows }, query) =>
      festivalRows.filter(
        (row) =>
          Number(row.eventenddate) >= Number(query.eventStartDate) && matchesFilters(row, query),
      ),
  },
  '/B551011/KorService2/detailIntro2': {
    envelope: 'tourism',
    required: [...TOURISM_REQUIRED, 'contentId', 'contentTypeId'],
    optional: TOURISM_OPTIONAL,
    selectRows: ({ introRows }, { contentId, contentTypeId }) =>
      introRows.filter((row) => row.contentid === contentId && row.contenttypeid === contentTypeId),
  },
  '/B551011/TarRlteTarService1/areaBasedList1': {
    envelope: 'tourism',
    required: [...TOURISM_REQUIRED, 'baseYm', 'areaCd', 'signguCd'],
    optional: TOURISM_OPTIONAL,
    selectRows: ({ relatedRows }, { baseYm, areaCd, signguCd }) =>
      relatedRows.filter(
        (row) =>
          (row.baseYm ?? baseYm) === baseYm && row.areaCd === areaCd && row.signguCd === signguCd,
      ),
  },
  '/openapi/tn_pubr_public_trdit_mrkt_api': createStandardContract(
    ({ standardMarketRows }) => standardMarketRows,
  ),
  '/openapi/tn_pubr_public_cltur_fstvl_api': createStandardContract(
    ({ standardFestivalRows }) => standardFestivalRows,
  ),
  '/B090041/openapi/service/RiseSetInfoService/getLCRiseSetInfo': {
    envelope: 'astronomy',
    required: ['locdate', 'longitude', 'latitude', 'dnYn'],
    optional: ['_type'],
    selectRows: (_dataset, query) => selectSunRows(query),
  },
};
