import axios, {
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import { delay } from 'es-toolkit/promise/delay';
import type { z } from 'zod';

import { serverUrl } from '@/device/system/config';

const TIMEOUT_MS = 15_000;
/** A retry with less time left than this would only fail. */
const SHORTEST_TRY_MS = 1_000;
const RETRY_SPREAD_MS = 1_000;

type ApiFailure =
  'offline' | 'timeout' | 'refused' | 'malformed' | 'incomplete';

export class ApiError extends Error {
  constructor(
    readonly failure: ApiFailure,
    cause?: unknown,
  ) {
    super(`The request failed: ${failure}`, { cause });
  }
}

/** Whether the server answered that it did nothing. After any other failure it may have acted. */
export function wasTurnedAway(error: unknown): boolean {
  const cause = error instanceof ApiError && error.cause;
  const status = (isAxiosError(cause) && cause.response?.status) || 0;
  return status >= 400 && status < 500;
}

// React Native sends and keeps cookies unless told not to.
const http = axios.create({ baseURL: serverUrl, withCredentials: false });

/** Calls our server and checks the reply. Every failure is an `ApiError`. */
export const request = <Reply>(
  config: AxiosRequestConfig,
  replySchema: z.ZodType<Reply>,
): Promise<Reply> => call(config, ({ data }) => replySchema.parse(data));

/** For a call whose answer is its status. Any but the expected ones is a failure. */
export const statusOf = (
  config: AxiosRequestConfig,
  expected: number[],
): Promise<number> =>
  call(
    { ...config, validateStatus: status => expected.includes(status) },
    ({ status }) => status,
  );

async function call<Reply>(
  { timeout = TIMEOUT_MS, ...config }: AxiosRequestConfig,
  read: (response: AxiosResponse) => Reply,
): Promise<Reply> {
  // axios's own timeout counts only idle time on iOS.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), timeout);
  try {
    return read(
      await send({ ...config, signal: deadline.signal }, Date.now() + timeout),
    );
  } catch (error) {
    if (deadline.signal.aborted) {
      throw new ApiError('timeout', error);
    }
    if (isAxiosError(error)) {
      throw new ApiError(error.response ? 'refused' : 'offline', error);
    }
    throw new ApiError('malformed', error);
  } finally {
    clearTimeout(timer);
  }
}

/** Repeats a request that a busy server turns away, for as long as its `Retry-After` fits before `endsAt`. */
async function send(
  config: AxiosRequestConfig,
  endsAt: number,
): Promise<AxiosResponse> {
  try {
    return await http.request(config);
  } catch (error) {
    const reply = isAxiosError(error) ? error.response : undefined;
    const wait = Number(reply?.headers['retry-after']) * 1000;
    const spare = endsAt - SHORTEST_TRY_MS - (Date.now() + wait);
    if (reply?.status !== 429 || !(spare >= 0)) {
      throw error;
    }
    // A crowd that was turned away together must not return together.
    await delay(wait + Math.random() * Math.min(spare, RETRY_SPREAD_MS));
    return send(config, endsAt);
  }
}
