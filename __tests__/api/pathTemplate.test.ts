import { expandPathTemplate } from '../../src/api/pathTemplate';

test.each([
  [7, '/topics/7/replies'],
  ['a/b?c#d', '/topics/a%2Fb%3Fc%23d/replies'],
])('expands the value %p within one path segment', (id, expectedPath) => {
  expect(expandPathTemplate('/topics/{id}/replies', { id })).toBe(expectedPath);
});

test('names a missing parameter', () => {
  expect(() => expandPathTemplate('/topics/{id}')).toThrow(
    'Path parameter "id" is missing for /topics/{id}',
  );
});
