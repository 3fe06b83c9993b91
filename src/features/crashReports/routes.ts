export type CrashReportsRoutes = Record<never, undefined>;
