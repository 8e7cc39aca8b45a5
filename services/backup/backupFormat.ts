// docs/file-format.md describes the format.
export const BACKUP_FORMAT = 'loadline-backup';
export const BACKUP_FORMAT_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 10;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1_000_000;

/** Bounds the link check and the restore screen. It exceeds the panel limit, because the user can restore a subset. */
export const MAX_BACKUP_PANEL_COUNT = 50;
