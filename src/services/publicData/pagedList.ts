import { z, type ZodType } from 'zod';

import type { EpochMs } from '../../domain/time/koreanTime';
import type { Clock } from '../interfaces/device';
import type { CacheStore } from '../interfaces/storage';
import type { Gateway } from './gateway';
import type { Operation, RequestParams } from './operations';
import { parseRows } from './parseReply';
import { createSingleFlight } from './singleFlight';

const PAGE_SIZE = 1000;

export interface SourceContext {
  gateway: Gateway;
  cache: CacheStore;
  clock: Clock;
}

interface ListDefinition<Row> {
  /** Unique among lists: part of the cache key. */
  name: string;
  operation: Operation;
  getParams?: () => RequestParams;
  /** Converts a provider's row. */
  replyRowSchema: ZodType<Row>;
  storedRowSchema: ZodType<Row>;
}

export interface PagedList<Row> {
  /** Requests the pages that are not stored, or were stored before `freshAfter`. */
  load(freshAfter: EpochMs): Promise<Row[]>;
  /** Returns the stored pages of any age. Makes no request. */
  readStored(): Promise<Row[]>;
}

/** Each page is stored as it arrives, so an interrupted load resumes at the missing page. */
export function createPagedList<Row>(
  { gateway, cache, clock }: SourceContext,
  { name, operation, getParams, replyRowSchema, storedRowSchema }: ListDefinition<Row>,
): PagedList<Row> {
  const pageSchema = z.object({
    fetchedAt: z.number(),
    /** The provider's rows up to the end of this page, skipped ones included. */
    receivedCount: z.number(),
    isLast: z.boolean(),
    rows: z.array(storedRowSchema),
  });
  type Page = z.infer<typeof pageSchema>;

  const shareLoad = createSingleFlight<Row[]>();
  const sharePageRequest = createSingleFlight<Page>();
  const getCacheKey = (pageNo: number) => `list:${name}:${pageNo}`;

  async function requestPage(pageNo: number, previousCount: number): Promise<Page> {
    const reply = await gateway.request(operation, {
      ...getParams?.(),
      numOfRows: PAGE_SIZE,
      pageNo,
    });
    const receivedCount = previousCount + reply.rows.length;
    const page = {
      fetchedAt: clock.getNow(),
      receivedCount,
      isLast: reply.rows.length === 0 || receivedCount >= reply.totalCount,
      rows: parseRows(reply.rows, replyRowSchema),
    };
    await cache.write(getCacheKey(pageNo), page);
    return page;
  }

  async function loadPage(pageNo: number, previousCount: number, freshAfter: EpochMs) {
    const stored = await cache.read(getCacheKey(pageNo), pageSchema);
    if (stored && freshAfter <= stored.fetchedAt && stored.fetchedAt <= clock.getNow())
      return stored;
    return sharePageRequest(String(pageNo), () => requestPage(pageNo, previousCount));
  }

  async function collectRows(
    getPage: (pageNo: number, previousCount: number) => Promise<Page | null>,
  ): Promise<Row[]> {
    const pages: Page[] = [];
    let page = await getPage(1, 0);
    while (page) {
      pages.push(page);
      page = page.isLast ? null : await getPage(pages.length + 1, page.receivedCount);
    }
    return pages.flatMap(({ rows }) => rows);
  }

  return {
    load: (freshAfter) =>
      shareLoad(String(freshAfter), () =>
        collectRows((pageNo, previousCount) => loadPage(pageNo, previousCount, freshAfter)),
      ),
    readStored: () => collectRows((pageNo) => cache.read(getCacheKey(pageNo), pageSchema)),
  };
}
