export type BackupRoutes = Record<never, undefined>;
