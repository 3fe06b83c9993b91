import {
  getGroupName,
  groupTodos,
  sortByCompletion,
} from '../../../src/features/todos/todoGroups';
import { buildTodo } from '../../../test/todos';

const TODAY = '2026-07-10';

function listTitles(todos) {
  return todos.map(todo => todo.title);
}

test.each([
  ['2025-12-31', 'overdue'],
  ['2026-07-09', 'overdue'],
  ['2026-07-10', 'today'],
  ['2026-07-11', 'upcoming'],
  [null, 'noDate'],
])('puts a task due %s in the group %s', (due, expected) => {
  expect(getGroupName(due, TODAY)).toBe(expected);
});

test('orders the groups by urgency and omits empty ones', () => {
  const todos = [null, '2026-07-11', '2026-07-09'].map(due =>
    buildTodo({ due }),
  );

  expect(groupTodos(todos, TODAY).map(group => group.name)).toEqual([
    'overdue',
    'upcoming',
    'noDate',
  ]);
});

test('orders a group by priority and then by due date', () => {
  const todos = [
    buildTodo({ title: 'Low', priority: 3, due: '2026-07-11' }),
    buildTodo({ title: 'High, later', priority: 1, due: '2026-07-20' }),
    buildTodo({ title: 'High, sooner', priority: 1, due: '2026-07-12' }),
  ];

  expect(listTitles(groupTodos(todos, TODAY)[0].todos)).toEqual([
    'High, sooner',
    'High, later',
    'Low',
  ]);
});

test('orders done tasks by most recent completion', () => {
  const todos = [
    buildTodo({
      title: 'Earlier',
      lastCompletedAt: '2026-07-08T10:00:00.000Z',
    }),
    buildTodo({ title: 'Later', lastCompletedAt: '2026-07-09T10:00:00.000Z' }),
  ];

  expect(listTitles(sortByCompletion(todos))).toEqual(['Later', 'Earlier']);
});
