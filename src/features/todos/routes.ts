export type TodosRoutes = {
  /** `todoId` opens that task's sheet over the list. */
  Todos: { todoId: string } | undefined;
};
