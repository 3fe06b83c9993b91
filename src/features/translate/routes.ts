export type TranslateRoutes = {
  Translate: undefined;
  TranslateHistory: undefined;
};
