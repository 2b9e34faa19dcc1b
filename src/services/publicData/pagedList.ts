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

  async function loadPages(freshAfter: EpochMs): Promise<Row[]> {
    const pages: Page[] = [];
    while (!pages.at(-1)?.isLast) {
      const pageNo = pages.length + 1;
      const stored = await cache.read(getCacheKey(pageNo), pageSchema);
      const isFresh =
        stored && stored.fetchedAt >= freshAfter && stored.fetchedAt <= clock.getNow();
      pages.push(isFresh ? stored : await requestPage(pageNo, pages.at(-1)?.receivedCount ?? 0));
    }
    return pages.flatMap(({ rows }) => rows);
  }

  return {
    load: (freshAfter) => shareLoad(String(freshAfter), () => loadPages(freshAfter)),

    async readStored() {
      const pages: Page[] = [];
      while (!pages.at(-1)?.isLast) {
        const page = await cache.read(getCacheKey(pages.length + 1), pageSchema);
        if (!page) break;
        pages.push(page);
      }
      return pages.flatMap(({ rows }) => rows);
    },
  };
}
