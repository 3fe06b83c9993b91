export type CoursesRoutes = Record<never, undefined>;
