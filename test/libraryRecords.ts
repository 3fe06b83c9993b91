import { getLocationId } from '../src/features/library/content/locations';

export function buildBookmark(location, note = '') {
  return {
    id: getLocationId(location),
    ...location,
    note,
    createdAt: '2026-03-02T09:00:00.000Z',
  };
}
