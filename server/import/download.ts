import { readLimited } from '../content/text';
import { codeOf, InputError } from '../errors';

const DOWNLOAD_SECONDS = 60;

export type Download = {
  bytes: Buffer;
  /** The headers that ask for the file only if it has changed. */
  conditions: Record<string, string>;
};

export class NotFoundError extends InputError {}

/** Gives `previous` back if the host says that it is still current. */
export async function download(
  url: string,
  previous?: Download,
): Promise<Download> {
  try {
    const signal = AbortSignal.timeout(DOWNLOAD_SECONDS * 1_000);
    const { ok, status, headers, body } = await fetch(url, {
      signal,
      headers: previous?.conditions,
    });
    if (status === 304 && previous) return previous;
    if (!ok || !body) {
      await body?.cancel();
      const Failure = status === 404 ? NotFoundError : InputError;
      throw new Failure(`answered with status ${status}`);
    }
    const etag = headers.get('etag');
    const modified = headers.get('last-modified');
    return {
      bytes: await readLimited(body),
      conditions: {
        ...(etag && { 'if-none-match': etag }),
        ...(!etag && modified && { 'if-modified-since': modified }),
      },
    };
  } catch (error) {
    if (error instanceof InputError) throw error;
    const { name, cause } = error as Error;
    throw new InputError(
      name === 'TimeoutError'
        ? `did not arrive within ${DOWNLOAD_SECONDS} seconds`
        : `cannot be downloaded (${codeOf(cause ?? error)})`,
    );
  }
}
