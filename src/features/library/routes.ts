export type LibraryRoutes = Record<never, undefined>;
