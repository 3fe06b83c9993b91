import { randomUUID } from 'node:crypto';

export function buildTodo(overrides = {}) {
  return {
    id: randomUUID(),
    title: 'Pay rent',
    due: null,
    priority: 2,
    done: false,
    createdAt: '2026-07-01T09:00:00.000Z',
    ...overrides,
  };
}
