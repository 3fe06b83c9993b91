export type IpLookupRoutes = Record<never, undefined>;
