import { Mutex } from 'async-mutex';
import axios, { isAxiosError } from 'axios';

import {
  DAY_MS,
  type EpochMs,
  getKoreanDate,
  getKoreanMidnight,
  MINUTE_MS,
  SECOND_MS,
} from '../../domain/time/koreanTime';
import type { Clock, DeviceService } from '../interfaces/device';
import {
  type BaseUrls,
  DEFAULT_BASE_URLS,
  type Operation,
  OPERATIONS,
  type Provider,
  type RequestParams,
} from './operations';
import { parseReply, type Reply } from './parseReply';
import { hasFailureKind, PublicDataError } from './publicDataError';

const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;
/** Keeps any one second to at most five requests. */
const REQUEST_INTERVAL_MS = 210;
const RETRY_DELAY_MS = SECOND_MS;
/** A new key starts to work 10 to 30 minutes after it is issued. */
const KEY_DENIED_SUSPENSION_MS = 10 * MINUTE_MS;

export interface GatewayOptions {
  /** The portal's Encoding or Decoding form. */
  serviceKey: string | undefined;
  baseUrls?: BaseUrls;
  platform: DeviceService['platform'];
  clock: Clock;
  delay?: (durationMs: number) => Promise<void>;
  timeoutMs?: number;
}

export interface Gateway {
  request(operation: Operation, params: RequestParams): Promise<Reply>;
}

function delayWithTimer(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Returns the Decoding form, which axios then encodes exactly once. */
function decodeServiceKey(serviceKey: string | undefined): string {
  if (!serviceKey?.trim()) {
    throw new PublicDataError('keyDenied', 'serviceKey is empty: supply a data.go.kr service key');
  }
  try {
    return decodeURIComponent(serviceKey.trim());
  } catch {
    throw new PublicDataError('keyDenied', 'serviceKey contains a malformed percent escape');
  }
}

/** The one path to data.go.kr: adds the key, limits the rate, retries once and obeys refusals. */
export function createGateway(options: GatewayOptions): Gateway {
  const { platform, clock, baseUrls = DEFAULT_BASE_URLS } = options;
  const { delay = delayWithTimer, timeoutMs = REQUEST_TIMEOUT_MS } = options;
  const rateLimiter = new Mutex();
  const suspensions = new Map<Operation, { error: PublicDataError; until: EpochMs }>();
  const providers: Record<Provider, { baseUrl: string; commonParams: RequestParams }> = {
    tourism: {
      baseUrl: baseUrls.services,
      commonParams: {
        MobileOS: platform === 'ios' ? 'IOS' : 'AND',
        MobileApp: 'Gilmok',
        _type: 'json',
      },
    },
    standardData: { baseUrl: baseUrls.standardData, commonParams: { type: 'json' } },
    astronomy: { baseUrl: baseUrls.services, commonParams: {} },
  };

  async function acquireSendSlot(operation: Operation): Promise<void> {
    // Opening hours come in batches, which must not hold up a list or the sun times.
    const release = await rateLimiter.acquire(operation === 'openingInfo' ? 0 : 1);
    const suspension = suspensions.get(operation);
    if (suspension && clock.getNow() < suspension.until) {
      release();
      throw suspension.error;
    }
    void delay(REQUEST_INTERVAL_MS).then(release);
  }

  function suspendIfRefused(operation: Operation, error: unknown): void {
    if (!hasFailureKind(error, 'quotaSpent', 'keyDenied')) return;
    const now = clock.getNow();
    const until =
      error.kind === 'quotaSpent'
        ? getKoreanMidnight(getKoreanDate(now + DAY_MS))
        : now + KEY_DENIED_SUSPENSION_MS;
    suspensions.set(operation, { error, until });
  }

  async function sendRequest(operation: Operation, params: RequestParams): Promise<Reply> {
    const serviceKey = decodeServiceKey(options.serviceKey);
    const { provider, path } = OPERATIONS[operation];
    const { baseUrl, commonParams } = providers[provider];
    await acquireSendSlot(operation);

    const response = await axios
      .get<string>(path, {
        baseURL: baseUrl,
        params: { serviceKey, ...commonParams, ...params },
        timeout: timeoutMs,
        responseType: 'text',
        validateStatus: null,
      })
      .catch((error: unknown) => {
        // An axios error holds the URL and so the key: only its code is passed on.
        const code = (isAxiosError(error) ? error.code : undefined) ?? 'unknown error';
        throw new PublicDataError('unreachable', `${path} failed (unreachable): ${code}`);
      });

    try {
      return parseReply(path, response.status, response.data);
    } catch (error) {
      suspendIfRefused(operation, error);
      throw error;
    }
  }

  return {
    async request(operation, params) {
      try {
        return await sendRequest(operation, params);
      } catch (error) {
        if (!hasFailureKind(error, 'providerFault', 'rateLimited')) throw error;
        await delay(RETRY_DELAY_MS);
        return sendRequest(operation, params);
      }
    },
  };
}
