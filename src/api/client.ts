import axios, {
  isAxiosError,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type { z } from 'zod';

import { serverUrl } from '@/device/system/config';

const TIMEOUT_MS = 15_000;

type ApiFailure = 'offline' | 'timeout' | 'refused' | 'malformed';

export class ApiError extends Error {
  constructor(
    readonly failure: ApiFailure,
    cause?: unknown,
  ) {
    super(`The request failed: ${failure}`, { cause });
  }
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
  config: AxiosRequestConfig,
  read: (response: AxiosResponse) => Reply,
): Promise<Reply> {
  // axios's own timeout counts only idle time on iOS.
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
  try {
    return read(await http.request({ ...config, signal: deadline.signal }));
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
