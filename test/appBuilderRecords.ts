import { randomUUID } from 'node:crypto';
import type { AppProject } from '../src/features/appBuilder/schemas';

export function buildApp(overrides: Partial<AppProject> = {}): AppProject {
  return {
    id: randomUUID(),
    name: 'Market News',
    iconUri: null,
    iconAspectRatio: 1,
    colour: '#1d4ed8',
    sourceType: 'url',
    sourceRef: 'https://news.example.com',
    packageId: 'com.example.news',
    ...overrides,
  };
}
