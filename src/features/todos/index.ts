export { MAX_TODO_TITLE_LENGTH, type Todo } from './schemas';
export { openTodo } from './todoSearch';
export { createTodo, loadTodos } from './todoStore';
