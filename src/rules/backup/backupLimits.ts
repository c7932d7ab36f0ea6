export const MEGABYTE = 1024 * 1024;

export const BACKUP_LIMITS = {
  archiveBytes: 32 * 1024 * MEGABYTE,
  files: 100_000,
  fileBytes: 32 * MEGABYTE,
};
