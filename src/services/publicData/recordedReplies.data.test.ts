import { readdirSync, readFileSync } from 'node:fs';

import {
  loadReferenceDataset,
  readReferenceCsv,
  readReferenceJsonLines,
} from '../../../dev/publicDataServer/referenceDataset';
import { createTestClient, setUpTestServer } from '../../../dev/publicDataServer/testClient';
import { getReferencePath } from '../../../dev/testing/referenceData';
import { joinRelatedPlaces } from '../../domain/places/joinRelatedPlaces';
import { parseMarketDays } from '../../domain/places/marketDays';
import { parseReply, parseRows } from './parseReply';
import {
  areaRowSchema,
  festivalRowSchema,
  openingInfoRowSchema,
  relatedRowSchema,
  standardFestivalRowSchema,
  standardMarketRowSchema,
} from './replyRows';

const serveRows = setUpTestServer();

const FILE_NAMES = readdirSync(getReferencePath('places/replies'));
const ERROR_FILE_NAMES = FILE_NAMES.filter((fileName) => fileName.startsWith('gateway_error'));
const SUCCESS_FILE_NAMES = FILE_NAMES.filter((fileName) => !ERROR_FILE_NAMES.includes(fileName));

const readReplyFile = (fileName) =>
  readFileSync(getReferencePath(`places/replies/${fileName}`), 'utf8');

/** Restores the envelope of a recording that holds only the body or the item. */
function readReplies(fileName) {
  if (fileName.endsWith('.jsonl')) {
    return readReferenceJsonLines(`replies/${fileName}`).map(({ reply }) => reply);
  }
  const recording = JSON.parse(readReplyFile(fileName));
  if (recording.response) return [recording];
  const body = recording.item ? { items: { item: recording.item }, numOfRows: 1 } : recording;
  return [{ response: { header: { resultCode: '00' }, body } }];
}

const parseRecording = (reply) => parseReply('recording', 200, JSON.stringify(reply));

const readRows = (filePrefix) =>
  FILE_NAMES.filter((fileName) => fileName.startsWith(filePrefix))
    .flatMap(readReplies)
    .flatMap((reply) => parseRecording(reply).rows);

const hasPhotoAndPosition = ({ firstimage, mapy }) => firstimage !== '' && Number(mapy) > 33;

describe('recorded replies', () => {
  it.each(SUCCESS_FILE_NAMES)('reads every row of %s', (fileName) => {
    const replies = readReplies(fileName);

    expect(replies.map((reply) => parseRecording(reply).rows.length)).toEqual(
      replies.map(({ response }) => response.body.numOfRows),
    );
  });

  it.each(ERROR_FILE_NAMES)('reads %s as a denied key', (fileName) => {
    expect(() => parseReply('recording', 200, readReplyFile(fileName))).toThrow('keyDenied');
  });

  it.each([
    ['areaBasedList2', areaRowSchema, () => readRows('areaBasedList2')],
    ['searchFestival2', festivalRowSchema, () => readRows('searchFestival2')],
    ['the July lists', areaRowSchema, () => readReferenceJsonLines('tour_list_rows_2026-07.jsonl')],
  ])('keeps each row of %s that has a photo and a position', (_name, schema, getRows) => {
    const rows = getRows();

    expect(rows.length).toBeGreaterThan(0);
    expect(parseRows(rows, schema).map(({ contentId }) => contentId)).toEqual(
      rows.filter(hasPhotoAndPosition).map(({ contentid }) => contentid),
    );
  });

  it('finds hours in over 90% of the detailIntro2 replies', () => {
    const rows = readRows('detailIntro2');
    const withHours = parseRows(rows, openingInfoRowSchema).filter(({ openInfo }) => openInfo);

    expect(withHours.length / rows.length).toBeGreaterThan(0.9);
  });

  it('reads the recorded sun times', async () => {
    const server = serveRows();
    const [reply] = readReplies('riseset_item_2026-12.json');
    server.interceptor = () => ({ status: 200, body: JSON.stringify(reply) });
    const { sunSource } = createTestClient(server);

    const { sunset } = await sunSource.fetchSunTimes('2026-12-02', '351:1290');
    expect(sunset).toBe(Date.parse('2026-12-02T17:12+09:00'));
  });
});

describe('published files', () => {
  it('reads the days of every periodic market', () => {
    const rows = readReferenceCsv('standard_markets_2025-11.csv').filter(
      ({ latitude, mrktEstblCycle }) => latitude && mrktEstblCycle !== '매일',
    );
    const markets = parseRows(rows, standardMarketRowSchema);

    expect(markets.map(({ marketDays }) => marketDays.map((day) => `${day}일`).join('+'))).toEqual(
      rows.map(({ mrktEstblCycle }) => mrktEstblCycle),
    );
  });

  it('reads the days of exactly the titles that state them', () => {
    const titles = readReferenceCsv('tour_places_nationwide_2025-03.csv')
      .filter(({ contenttypeid }) => contenttypeid === '38')
      .map(({ title }) => title);

    expect(titles.filter(parseMarketDays)).toEqual(
      titles.filter((title) => /\d ?일\)/.test(title)),
    );
  });

  it('reads over 95% of the standard festivals that have a position', () => {
    const rows = readReferenceCsv('standard_festivals_2026-11.csv').filter((row) => row.latitude);

    expect(parseRows(rows, standardFestivalRowSchema).length / rows.length).toBeGreaterThan(0.95);
  });

  it('joins the related places of Haeundae', () => {
    const listings = parseRows(loadReferenceDataset().listRows, areaRowSchema);
    const rows = parseRows(
      readReferenceJsonLines('related_haeundae_202608.jsonl'),
      relatedRowSchema,
    );
    const startCount = new Set(rows.map(({ name }) => name)).size;

    const joinedCount = Object.keys(joinRelatedPlaces(rows, '26350', listings)).length;
    expect(joinedCount / startCount).toBeGreaterThan(1 / 3);
  });
});
