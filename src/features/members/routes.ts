export type MembersRoutes = Record<never, undefined>;
