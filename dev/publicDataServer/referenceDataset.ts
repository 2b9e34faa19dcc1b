import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';

import { getReferencePath } from '../testing/referenceData';
import type { Dataset, Row } from './dataset';

/** The nationwide file predates the class codes, so a title decides them. The first match wins. */
const CLASS_CODES_BY_TITLE: [RegExp, string][] = [
  [/전망대|타워/, 'VE010200'],
  [/등대/, 'VE010800'],
  [/해수욕장|해변/, 'NA020900'],
  [/해안/, 'NA020800'],
  [/박물관|미술관|기념관|전시관/, 'VE070100'],
  [/도서관/, 'VE090300'],
  [/문화원|회관|센터|극장|아트홀/, 'VE060100'],
  [/리조트|온천|스파/, 'VE050200'],
  [/공원/, 'VE030100'],
  [/(산|숲|폭포|계곡|호|섬|휴양림|수목원)($|\()/, 'NA010100'],
  [/(사|암|궁|성|루|정|서원|향교|고택|릉|탑)($|\()/, 'HS010100'],
];

/** The provinces that merged in July 2026. */
const MERGED_PROVINCE_PATTERN = /^(전라남도|광주광역시)/;

const INTRO_FIELDS_BY_TYPE: Partial<Record<string, [hours: string, closedDays: string]>> = {
  '12': ['usetime', 'restdate'],
  '14': ['usetimeculture', 'restdateculture'],
  '38': ['opentime', 'restdateshopping'],
};

export function readReferenceCsv(fileName: string): Row[] {
  const content = readFileSync(getReferencePath(`places/${fileName}`));
  return parse<Row>(content, { columns: true, bom: true });
}

export function readReferenceJsonLines<Value>(fileName: string): Value[] {
  const content = readFileSync(getReferencePath(`places/${fileName}`), 'utf8');
  return content
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line) as Value);
}

function deriveRegionFields(address: string, districts: readonly Row[]): Row {
  const currentAddress = address.replace(MERGED_PROVINCE_PATTERN, '전남광주통합특별시');
  const inProvince = districts.filter(({ areaNm = '' }) => currentAddress.startsWith(areaNm));
  const { areaCd = '', signguCd = '' } =
    inProvince.find(({ signguNm = '' }) => currentAddress.includes(` ${signguNm}`)) ??
    // A city that was divided into wards after the address was written.
    inProvince.find(({ signguNm = '' }) => currentAddress.includes(signguNm.replace(/ .*/, ''))) ??
    inProvince[0] ??
    {};
  return areaCd === '36'
    ? { lDongRegnCd: signguCd, lDongSignguCd: signguCd }
    : { lDongRegnCd: areaCd, lDongSignguCd: signguCd.slice(2) };
}

function deriveClassCode({ contenttypeid, title = '' }: Row): string {
  if (contenttypeid === '15') return 'EV010100';
  if (contenttypeid === '38') return /일\)|[5오]일/.test(title) ? 'SH060100' : 'SH060200';
  return CLASS_CODES_BY_TITLE.find(([pattern]) => pattern.test(title))?.[1] ?? 'EX070200';
}

function toListRow(row: Row, districts: readonly Row[]): Row {
  const classCode = deriveClassCode(row);
  return {
    ...row,
    ...deriveRegionFields(row.addr1 ?? '', districts),
    lclsSystm1: classCode.slice(0, 2),
    lclsSystm2: classCode.slice(0, 4),
    lclsSystm3: classCode,
    cpyrhtDivCd: 'Type1',
    modifiedtime: '20250301090000',
  };
}

function toIntroRow({ contentid = '', contenttypeid = '', hours = '', closed = '' }: Row): Row[] {
  const [hoursField, closedField] = INTRO_FIELDS_BY_TYPE[contenttypeid] ?? [];
  if (!hoursField || !closedField) return [];
  return [{ contentid, contenttypeid, [hoursField]: hours, [closedField]: closed }];
}

/** Loads the nationwide files of REFERENCE_DATA_DIR in the shape of today's replies. */
export function loadReferenceDataset(): Dataset {
  const districts = readReferenceCsv('district_codes_2026.csv');
  const festivalIntroRows = readReferenceCsv('tour_festival_intro_2026-10.csv').map((row): Row => ({
    ...row,
    contenttypeid: '15',
  }));
  return {
    listRows: readReferenceCsv('tour_places_nationwide_2025-03.csv').map((row) =>
      toListRow(row, districts),
    ),
    festivalRows: readReferenceCsv('tour_festivals_2026-10.csv').map((row) =>
      toListRow({ ...row, contenttypeid: '15' }, districts),
    ),
    introRows: [
      ...readReferenceCsv('opening_hours_2025-09.csv').flatMap(toIntroRow),
      ...festivalIntroRows,
    ],
    relatedRows: readReferenceJsonLines<Row>('related_haeundae_202608.jsonl').map((row) =>
      Object.fromEntries(Object.entries(row).filter(([name]) => name !== 'baseYm')),
    ),
    standardMarketRows: readReferenceCsv('standard_markets_2025-11.csv'),
    standardFestivalRows: readReferenceCsv('standard_festivals_2026-11.csv'),
  };
}
