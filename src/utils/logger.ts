// The app's one log. It lives in memory, and leaves only when the fan copies it.

const MAX_ENTRIES = 50;
const MAX_CAUSES = 4;
const MAX_FRAMES = 6;

/** The fields in which our own errors and the native libraries name a failure. */
const TAG_FIELDS = ['name', 'code', 'reason', 'failure', 'status'];
const TAG = /^[\w.-]{1,48}$/;
const SYSTEM_CODE =
  /\b(?:E(?:NOSPC|NOENT|ACCES|PERM|EXIST|ROFS|IO)|Error code \d{1,4}|Code=-?\d{1,5})\b/g;
/** The end of a V8 or Hermes stack line: `at name (…:line:column)`. */
const FRAME = /^\s+at (?:async )?(?:([\w$.<>]+) \()?.*?(:\d+:\d+)\)?$/;

const entries: string[] = [];

/** An error, then the errors that it wraps. */
export function causesOf(error: unknown): Record<string, unknown>[] {
  const causes: Record<string, unknown>[] = [];
  let next = error;
  while (next != null && causes.length < MAX_CAUSES) {
    const cause: Record<string, unknown> =
      typeof next === 'object'
        ? (next as Record<string, unknown>)
        : { name: typeof next, message: String(next) };
    causes.push(cause);
    next = cause.cause;
  }
  return causes;
}

// A message can quote a memo, a file name or a link's key, so only its system codes are kept.
function tagsOf(cause: Record<string, unknown>): string {
  const tags = TAG_FIELDS.map(field => String(cause[field] ?? ''));
  const codes = String(cause.message).match(SYSTEM_CODE) ?? [];
  return [...new Set([...tags.filter(tag => TAG.test(tag)), ...codes])].join(
    ' ',
  );
}

function framesOf({ stack, message }: Record<string, unknown> = {}): string[] {
  return String(stack)
    .replace(String(message), '')
    .split('\n')
    .flatMap(line => {
      const frame = FRAME.exec(line);
      return frame ? [`  at ${frame[1] ?? '?'}${frame[2]}`] : [];
    })
    .slice(0, MAX_FRAMES);
}

/** `where` is a fixed name such as `links.revoke`, never a value. */
export function logError(where: string, error: unknown): void {
  const causes = causesOf(error);
  const heading = `${new Date().toISOString()} ${where}: ${causes.map(tagsOf).join(' < ')}`;
  entries.push([heading, ...framesOf(causes[0])].join('\n'));
  entries.splice(0, entries.length - MAX_ENTRIES);
}

/** A `catch` handler for a failure that the fan need not hear of: `.catch(logged('photos.tidy'))`. */
export function logged(where: string): (error: unknown) => undefined;
export function logged<Fallback>(
  where: string,
  fallback: Fallback,
): (error: unknown) => Fallback;
export function logged(where: string, fallback?: unknown) {
  return (error: unknown) => {
    logError(where, error);
    return fallback;
  };
}

/** The latest errors, oldest first. */
export const readLog = (): readonly string[] => entries;
