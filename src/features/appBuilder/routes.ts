export type AppBuilderRoutes = {
  AppList: undefined;
  AppEditor: { appId: string };
};
