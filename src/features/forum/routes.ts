export type ForumRoutes = Record<never, undefined>;
