import { readFileSync } from 'node:fs';
import path from 'node:path';
import type {
  BookInfo,
  EditionId,
} from '../../../src/features/library/content/contentTypes';

export const PROJECT_DIRECTORY = path.join(__dirname, '../../..');

/** The markup of each verse of each chapter, with typographic punctuation. */
export type BookVerses = string[][];

export interface SourceBook {
  info: BookInfo;
  editions: Partial<Record<EditionId, BookVerses>>;
}

/** Reads by path, because some of the packages do not export their data files. */
export function readPackageText(filePath: string): string {
  return readFileSync(
    path.join(PROJECT_DIRECTORY, 'node_modules', filePath),
    'utf8',
  );
}

export function readPackageJson<Value>(filePath: string): Value {
  return JSON.parse(readPackageText(filePath));
}
