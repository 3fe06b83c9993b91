export type UrlShortenerRoutes = {
  UrlShortener: undefined;
};
