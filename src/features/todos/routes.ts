export type TodosRoutes = Record<never, undefined>;
