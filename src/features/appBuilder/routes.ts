export type AppBuilderRoutes = Record<never, undefined>;
