/**
 * Runs each scripts/content/<name>/build.ts into src/generated/<name>.
 * Arguments restrict the run to the named steps.
 */
import { mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';

interface ContentStep {
  buildContent(outputDirectory: string): void | Promise<void>;
}

const STEP_DIRECTORY = path.join(__dirname, 'content');
const GENERATED_DIRECTORY = path.join(__dirname, '../src/generated');

function listStepNames(): string[] {
  return readdirSync(STEP_DIRECTORY, { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
}

async function main(): Promise<void> {
  const requestedNames = process.argv.slice(2);
  const stepNames =
    requestedNames.length > 0 ? requestedNames : listStepNames();
  for (const name of stepNames) {
    const step: ContentStep = require(path.join(STEP_DIRECTORY, name, 'build'));
    const outputDirectory = path.join(GENERATED_DIRECTORY, name);
    mkdirSync(outputDirectory, { recursive: true });
    await step.buildContent(outputDirectory);
  }
}

void main();
