export type WebToPdfRoutes = Record<never, undefined>;
