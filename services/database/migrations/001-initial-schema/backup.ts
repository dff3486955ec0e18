export const BACKUP_TABLES = '';
