import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';

import type { Query } from './contracts';
import type { Dataset } from './dataset';
import { createGatewayError, createReply, type HttpReply } from './replies';

const HOST = '127.0.0.1';

export interface RecordedRequest {
  /** The last path segment, such as "detailIntro2". */
  operation: string;
  /** Decoded once. */
  serviceKey: string | undefined;
  /** Without `serviceKey`. */
  query: Query;
  headers: IncomingHttpHeaders;
}

/** Returns a reply to send instead of the contract's, or undefined to let the request through. */
type Interceptor = (
  request: RecordedRequest,
) => HttpReply | undefined | Promise<HttpReply | undefined>;

export interface PublicDataServer {
  origin: string;
  dataset: Dataset;
  requests: RecordedRequest[];
  interceptor: Interceptor | null;
  close(): Promise<void>;
}

/** Accepts any key. One that still holds a percent escape was encoded twice. */
function findKeyError(serviceKey: string | undefined): HttpReply | undefined {
  if (!serviceKey) return { status: 401, body: 'Unauthorized' };
  return /[% ]/.test(serviceKey) ? createGatewayError(403, '30') : undefined;
}

/** Starts a loopback stand-in for data.go.kr. Port 0 takes any free port. */
export async function startServer(dataset: Dataset, port = 0): Promise<PublicDataServer> {
  const httpServer = createServer().listen(port, HOST);
  await once(httpServer, 'listening');

  const server: PublicDataServer = {
    origin: `http://${HOST}:${(httpServer.address() as AddressInfo).port}`,
    dataset,
    requests: [],
    interceptor: null,
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };

  async function handleRequest(url: string, headers: IncomingHttpHeaders): Promise<HttpReply> {
    const { pathname, searchParams } = new URL(url, server.origin);
    const { serviceKey, ...query }: Query = Object.fromEntries(searchParams);
    const request = { operation: pathname.replace(/.*\//, ''), serviceKey, query, headers };
    server.requests.push(request);
    return (
      (await server.interceptor?.(request)) ??
      findKeyError(serviceKey) ??
      createReply(server.dataset, pathname, query)
    );
  }

  httpServer.on('request', ({ url = '/', headers }, response) => {
    void handleRequest(url, headers)
      .catch((error: unknown) => ({ status: 500, body: String(error) }))
      .then(({ status, body }) => {
        response.writeHead(status, {
          'Access-Control-Allow-Origin': '*',
          'Content-Type': 'text/plain; charset=utf-8',
        });
        response.end(body);
      });
  });
  return server;
}
