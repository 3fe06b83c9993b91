export type TranslateRoutes = Record<never, undefined>;
