import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildSync } from 'esbuild';

const SOURCE_DIRECTORY = path.join(__dirname, '../../../webScripts');

/** Bundles each webScripts/<name>/main.ts into <name>.json, which holds the script as one string. */
export function buildContent(outputDirectory: string): void {
  for (const name of readdirSync(SOURCE_DIRECTORY)) {
    const entryPath = path.join(SOURCE_DIRECTORY, name, 'main.ts');
    if (existsSync(entryPath)) {
      writeFileSync(
        path.join(outputDirectory, `${name}.json`),
        JSON.stringify(bundleScript(entryPath)),
      );
    }
  }
}

function bundleScript(entryPath: string): string {
  const { outputFiles } = buildSync({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    format: 'iife',
    // The system WebView of an old Android phone can be years out of date.
    target: 'es2017',
    write: false,
  });
  return outputFiles.map(file => file.text).join('');
}
