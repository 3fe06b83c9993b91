import { randomUUID } from 'node:crypto';
import type { ShortLink } from '../src/features/urlShortener/schemas';

export function buildShortLink(overrides: Partial<ShortLink> = {}): ShortLink {
  return {
    id: randomUUID(),
    longUrl: 'https://www.exams.example/timetable',
    shortUrl: 'https://mynah.example/s/k7Qw2mXp',
    createdAt: '2025-03-14T12:00:00.000Z',
    ...overrides,
  };
}
