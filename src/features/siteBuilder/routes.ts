export type SiteBuilderRoutes = Record<never, undefined>;
