export type FormsRoutes = Record<never, undefined>;
