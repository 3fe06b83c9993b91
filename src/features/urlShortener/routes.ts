export type UrlShortenerRoutes = Record<never, undefined>;
