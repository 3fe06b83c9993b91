export type ConnectRoutes = Record<never, undefined>;
