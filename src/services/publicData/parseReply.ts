import { XMLParser } from 'fast-xml-parser';
import { z, type ZodType } from 'zod';

import { type FailureKind, PublicDataError } from './publicDataError';

export interface Reply {
  rows: unknown[];
  /** The row count of all pages together. */
  totalCount: number;
}

const SUCCESS_CODE = 0;
const NO_DATA_CODE = 3;

/** Any other result code is a provider fault. */
const FAILURE_KIND_BY_CODE: Partial<Record<number, FailureKind>> = {
  10: 'badRequest',
  11: 'badRequest',
  12: 'badRequest',
  20: 'keyDenied',
  21: 'keyDenied',
  22: 'quotaSpent',
  23: 'rateLimited',
  29: 'keyDenied',
  30: 'keyDenied',
  31: 'keyDenied',
  32: 'keyDenied',
  33: 'keyDenied',
};

const FAILURE_KIND_BY_TEXT = new Map<string, FailureKind>([
  ['Unauthorized', 'keyDenied'],
  ['Forbidden', 'keyDenied'],
  ['API not found', 'badRequest'],
  ['API token quota exceeded', 'quotaSpent'],
  ['API rate limit exceeded', 'rateLimited'],
]);

const FAILURE_KIND_BY_STATUS: Partial<Record<number, FailureKind>> = {
  400: 'badRequest',
  401: 'keyDenied',
  403: 'keyDenied',
  404: 'badRequest',
  429: 'rateLimited',
};

const codeSchema = z.union([
  z.number(),
  z
    .string()
    .regex(/^\d{1,4}$/)
    .transform(Number),
]);

const contentSchema = z.object({
  header: z.object({ resultCode: codeSchema }),
  body: z.unknown().optional(),
});

const envelopeSchema = z.union([
  z.object({ response: contentSchema }).transform(({ response }) => response),
  contentSchema,
  z.object({ resultCode: codeSchema }).transform((header) => ({ header, body: null })),
  z
    .object({
      OpenAPI_ServiceResponse: z.object({
        cmmMsgHeader: z.object({ returnReasonCode: codeSchema }),
      }),
    })
    .transform(({ OpenAPI_ServiceResponse: { cmmMsgHeader } }) => ({
      header: { resultCode: cmmMsgHeader.returnReasonCode },
      body: null,
    })),
]);

/** `items` is an array, `{ item: [...] }`, `{ item: {...} }`, or empty when there are no rows. */
const bodySchema = z.object({
  items: z
    .union([
      z.array(z.unknown()),
      z.object({ item: z.unknown().optional() }).transform(({ item }) => [item ?? []].flat()),
      z.literal('').transform(() => []),
    ])
    .nullish(),
  totalCount: z.coerce.number().optional(),
});

// Values stay text, so that "0714" keeps its leading zero.
const xmlParser = new XMLParser({ parseTagValue: false });

/** The gateway answers in XML, JSON or plain text whichever format was requested. */
function parseDocument(text: string): unknown {
  try {
    return text.startsWith('<') ? xmlParser.parse(text) : JSON.parse(text);
  } catch {
    return null;
  }
}

/** Throws a `PublicDataError` for every form of refusal and fault. */
export function parseReply(path: string, status: number, bodyText: string): Reply {
  const createError = (kind: FailureKind | undefined, detail: string) =>
    new PublicDataError(
      kind ?? 'providerFault',
      `${path} failed (${kind ?? 'providerFault'}): HTTP ${status}, ${detail}`,
    );

  const text = bodyText.trim();
  const envelope = envelopeSchema.safeParse(parseDocument(text)).data;
  if (!envelope) {
    throw createError(
      FAILURE_KIND_BY_TEXT.get(text) ?? FAILURE_KIND_BY_STATUS[status],
      'no result code',
    );
  }

  const { resultCode } = envelope.header;
  if (resultCode === NO_DATA_CODE) return { rows: [], totalCount: 0 };
  if (resultCode !== SUCCESS_CODE) {
    throw createError(FAILURE_KIND_BY_CODE[resultCode], `result code ${resultCode}`);
  }

  const body = bodySchema.safeParse(envelope.body).data;
  if (!body) throw createError('providerFault', 'malformed body');
  const rows = body.items ?? [];
  return { rows, totalCount: body.totalCount ?? rows.length };
}

/** Skips the rows that do not match `schema`. */
export function parseRows<Row>(rows: readonly unknown[], schema: ZodType<Row>): Row[] {
  return rows.map((row) => schema.safeParse(row).data).filter((row) => row !== undefined);
}
