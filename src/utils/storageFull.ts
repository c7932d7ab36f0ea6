import { causesOf } from './logger';

/** How POSIX, SQLite, iOS (Cocoa error 640, whose text is translated) and browsers say it. */
const STORAGE_FULL =
  /ENOSPC|No space left|disk is full|SQLITE_FULL|NSCocoaErrorDomain(?::| Code=)640\b|QuotaExceeded/i;

/** Whether an error, or one that it wraps, says that the device has no room. */
export const isStorageFull = (error: unknown): boolean =>
  causesOf(error).some(({ name, code, message }) =>
    STORAGE_FULL.test(`${name} ${code} ${message}`),
  );
