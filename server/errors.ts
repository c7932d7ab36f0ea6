/** A mistake that whoever runs the command can fix. It is printed without a stack. */
export class InputError extends Error {}

/** A request that is turned down. The message goes to the sender. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
  }
}

export const busy = () =>
  new Refusal(429, 'the server is busy with other uploads', 1);

/** The system's code for an error, such as `ENOSPC`, else its name. Unlike a message, it holds no path or address. */
export function codeOf(error: unknown): string {
  const { code, name } = Object(error) as { code?: unknown; name?: unknown };
  return String(code ?? name);
}

export function messageOf(error: unknown): string {
  return String((Object(error) as { message?: unknown }).message ?? error);
}

/** For `catch`: turns a missing file or folder into `fallback`. */
export const ifMissing =
  <T>(fallback: T) =>
  (error: unknown): T => {
    if (codeOf(error) === 'ENOENT') return fallback;
    throw error;
  };
