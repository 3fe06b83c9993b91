export type CbtRoutes = Record<never, undefined>;
