export { MAX_TODO_TITLE_LENGTH, type Todo } from './schemas';
export { groupTodos } from './todoGroups';
export { findTodos, openTodo } from './todoSearch';
export { createTodo, loadTodos } from './todoStore';
