import type { Job } from '@/type/backup';
import { isStorageFull } from '@/utils/storageFull';

type Refusal =
  | 'cancelled'
  | 'storage'
  | 'failed'
  | 'unreadable'
  | 'notZip'
  | 'damaged'
  | 'encrypted'
  | 'compression'
  | 'unsafePath'
  | 'tooLarge'
  | 'tooManyFiles'
  | 'fileTooLarge'
  | 'foreign'
  | 'severalBackups'
  | 'notUtf8'
  | 'notJson'
  | 'newerVersion'
  | 'badField'
  | 'missingPhoto'
  | 'badPhoto';

export class BackupError extends Error {
  readonly reason: Refusal;
  /** The file or field at fault, or the limit that was passed. */
  readonly where: string;

  constructor(reason: Refusal, where = '', cause?: unknown) {
    super(where ? `${reason}: ${where}` : reason, { cause });
    this.name = 'BackupError';
    this.reason = reason;
    this.where = where;
  }
}

/** Gives `reason` to an error that has none of its own. */
export const asBackupError = (error: unknown, reason: Refusal): BackupError =>
  error instanceof BackupError ? error : new BackupError(reason, '', error);

/** What the fan is told. A full disk comes first, since it can make a good file look bad. */
export const asRefusal = (error: unknown): BackupError =>
  isStorageFull(error)
    ? new BackupError('storage', '', error)
    : asBackupError(error, 'failed');

/** Hermes's signals have no `throwIfAborted`. */
export function stopIfCancelled({ signal }: Job): void {
  if (signal.aborted) {
    throw new BackupError('cancelled');
  }
}
