import XMLBuilder from 'fast-xml-builder';

import { CONTRACTS_BY_PATH, PARENT_FILTERS, type Query } from './contracts';
import type { Dataset } from './dataset';

export interface HttpReply {
  status: number;
  body: string;
}

const DEFAULT_PAGE_SIZE = 10;

function serialize(document: object, format: 'json' | 'xml'): string {
  return format === 'json'
    ? JSON.stringify(document)
    : `<?xml version="1.0" encoding="UTF-8"?>${new XMLBuilder().build(document)}`;
}

/** The gateway's own refusal, which does not follow the requested format. */
export function createGatewayError(
  status: number,
  returnReasonCode: string,
  format: 'json' | 'xml' = 'xml',
): HttpReply {
  const cmmMsgHeader = { errMsg: 'SERVICE ERROR', returnReasonCode };
  return { status, body: serialize({ OpenAPI_ServiceResponse: { cmmMsgHeader } }, format) };
}

/** A provider reports a bad (10) or missing (11) parameter with HTTP 200. */
function createParameterError(resultCode: '10' | '11', name: string): HttpReply {
  const resultMsg = `${resultCode === '10' ? 'INVALID' : 'NO_MANDATORY'}_REQUEST_PARAMETER(${name})`;
  return { status: 200, body: JSON.stringify({ resultCode, resultMsg }) };
}

export function createReply(dataset: Dataset, path: string, query: Query): HttpReply {
  const contract = CONTRACTS_BY_PATH[path];
  if (!contract) return { status: 404, body: 'API not found' };

  const { envelope, required, optional } = contract;
  const names = Object.keys(query);
  const unknownName = names.find((name) => ![...required, ...optional].includes(name));
  if (unknownName) return createParameterError('10', unknownName);
  const missingName = [...required, ...names.flatMap((name) => PARENT_FILTERS[name] ?? [])].find(
    (name) => !query[name],
  );
  if (missingName) return createParameterError('11', missingName);

  const allRows = contract.selectRows(dataset, query);
  const pageNo = Number(query.pageNo ?? 1);
  const pageSize = Number(query.numOfRows ?? DEFAULT_PAGE_SIZE);
  const rows = allRows.slice((pageNo - 1) * pageSize, pageNo * pageSize);
  const content = {
    header: { resultCode: envelope === 'tourism' ? '0000' : '00', resultMsg: 'OK' },
    body: {
      items: rows.length === 0 ? '' : { item: envelope === 'astronomy' ? rows[0] : rows },
      numOfRows: rows.length,
      pageNo,
      totalCount: allRows.length,
    },
  };
  const isJson = (query._type ?? query.type) === 'json';
  const document = isJson && envelope === 'standardData' ? content : { response: content };
  return { status: 200, body: serialize(document, isJson ? 'json' : 'xml') };
}
