export { createBackupLogStore } from './backupLogStore';
export { clearLocalData } from './clearLocalData';
export { restoreBackup, type BackupSummary } from './restoreBackup';
export { shareBackup } from './shareBackup';
